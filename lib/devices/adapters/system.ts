import { randomUUID } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openSettings, sendIntent } from 'expo-linking';
import { Platform } from 'react-native';
import { ignore } from '../../ignore';
import type { System } from '../system';
import { visibility } from './visibility';

const ANDROID_PAGES = {
  bluetooth: 'android.settings.BLUETOOTH_SETTINGS',
  location: 'android.settings.LOCATION_SOURCE_SETTINGS',
};

export const system: System = {
  ...visibility,
  newId: randomUUID,
  keepScreenOn() {
    const tag = randomUUID();
    activateKeepAwakeAsync(tag).catch(ignore);
    return () => void deactivateKeepAwake(tag).catch(ignore);
  },
  buzz: () => void notificationAsync(NotificationFeedbackType.Success).catch(ignore),
  openSettings(page) {
    // iOS lets an app open only its own page.
    (page !== 'app' && Platform.OS === 'android' ? sendIntent(ANDROID_PAGES[page]) : openSettings()).catch(
      ignore,
    );
  },
};
