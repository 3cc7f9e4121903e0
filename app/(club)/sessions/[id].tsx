export { ClassBoardPage as default } from '@/components/live/ClassBoardPage';
