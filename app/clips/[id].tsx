export { ClipPage as default } from '@/components/clips/ClipPage';
