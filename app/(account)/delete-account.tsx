export { DeleteAccountPage as default } from '@/components/account/DeleteAccountPage';
