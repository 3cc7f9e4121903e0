export { SignUpPage as default } from '@/components/account/CredentialPages';
