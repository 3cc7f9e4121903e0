export { ClipRecorderPage as default } from '@/components/clips/ClipRecorderPage';
