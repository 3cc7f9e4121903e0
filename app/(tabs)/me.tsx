export { MeTab as default } from '@/components/account/MeTab';
