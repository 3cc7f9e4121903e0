export { MemberPage as default } from '@/components/club/MemberPage';
