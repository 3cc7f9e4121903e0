export { StartTab as default } from '@/components/recording/StartTab';
