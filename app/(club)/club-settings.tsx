export { ClubSettingsPage as default } from '@/components/club/ClubSettingsPage';
