export { ProfileEditPage as default } from '@/components/account/ProfilePages';
