export { ClubTab as default } from '@/components/club/ClubTab';
