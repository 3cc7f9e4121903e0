export { LivePage as default } from '@/components/recording/LivePage';
