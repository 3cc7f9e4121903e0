export { ChangePasswordPage as default } from '@/components/account/ChangePasswordPage';
