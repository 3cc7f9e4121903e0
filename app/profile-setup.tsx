export { ProfileSetupPage as default } from '@/components/account/ProfilePages';
