export { ResetPasswordPage as default } from '@/components/account/ResetPasswordPage';
