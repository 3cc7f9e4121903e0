import { v4 as uuid } from 'uuid';
import { ignore } from '../../ignore';
import type { System } from '../system';
import { visibility } from './visibility';

const BUZZ_MS = 80;

export const system: System = {
  ...visibility,
  newId: () => uuid(),
  keepScreenOn() {
    const request = () => navigator.wakeLock?.request('screen').catch(ignore);
    let lock = request();
    // A browser takes the lock away whenever the page is hidden.
    const stopWatching = visibility.onVisibilityChange(() => {
      if (visibility.isVisible()) lock = request();
    });
    return () => {
      stopWatching();
      void lock?.then((held) => held?.release());
    };
  },
  buzz() {
    if (navigator.userActivation?.hasBeenActive) navigator.vibrate?.(BUZZ_MS);
  },
};
