import { AppState } from 'react-native';
import type { System } from '../system';

export const visibility: Pick<System, 'isVisible' | 'onVisibilityChange'> = {
  isVisible: () => AppState.currentState !== 'background',
  onVisibilityChange(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
