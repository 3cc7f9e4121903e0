export { PrivacyPage as default } from '@/components/account/PrivacyPage';
