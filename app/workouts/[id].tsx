export { WorkoutPage as default } from '@/components/workout/WorkoutPage';
