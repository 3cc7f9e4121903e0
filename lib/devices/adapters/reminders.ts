import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Reminders } from '../reminders';

const ID = 'fitness-test';

/** Android 13 shows its permission question only once a channel exists. */
async function makeChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(ID, {
    name: 'Fitness test reminder',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

export const reminders: Reminders = {
  async askPermission() {
    await makeChannel();
    await Notifications.requestPermissionsAsync();
  },

  async set(epochMs) {
    await Notifications.cancelScheduledNotificationAsync(ID);
    if (epochMs === null) return;
    await makeChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: ID,
      content: {
        title: 'Your fitness test is due',
        body: 'Four minutes show how your recovery has changed.',
      },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: epochMs, channelId: ID },
    });
  },
};
