import { randomUUID } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openSettings, sendIntent } from 'expo-linking';
import { Platform } from 'react-native';
import { ignore } from '../../ignore';
import type { System } from '../system';
import { clearMediaCache } from './mediaCache';
import { visibility } from './visibility';

const ANDROID_PAGES = {
  bluetooth: 'android.settings.BLUETOOTH_SETTINGS',
  location: 'android.settings.LOCATION_SOURCE_SETTINGS',
};

let screenOnCount = 0;

async function updateKeepAwake(): Promise<void> {
  // Android keeps the tag of a destroyed Activity, and ignores activation while any tag remains.
  await deactivateKeepAwake().catch(ignore);
  if (screenOnCount > 0) await activateKeepAwakeAsync().catch(ignore);
}

function keepScreenOn(): () => void {
  screenOnCount += 1;
  void updateKeepAwake();
  return () => {
    screenOnCount -= 1;
    void updateKeepAwake();
  };
}

export const system: System = {
  ...visibility,
  newId: randomUUID,
  keepScreenOn,
  clearMediaCache,
  buzz: () => void notificationAsync(NotificationFeedbackType.Success).catch(ignore),
  openSettings(page) {
    // iOS lets an app open only its own page.
    (page !== 'app' && Platform.OS === 'android' ? sendIntent(ANDROID_PAGES[page]) : openSettings()).catch(
      ignore,
    );
  },
};
