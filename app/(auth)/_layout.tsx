export { GroupStack as default } from '@/components/shell/GroupStack';

export const unstable_settings = { anchor: 'sign-in' };
