export { FitnessTestPage as default } from '@/components/fitness/FitnessTestPage';
