export { RootNavigator as default } from '@/components/shell/RootNavigator';
export { CrashPage as ErrorBoundary } from '@/components/shell/Mishaps';
