import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { BRAND } from '../../theme/palette';
import { toFix, type Fix, type Locator } from '../locator';

const TASK = 'thrum-route';

/** Call it while the entry file loads: an event for a task that is not defined unregisters the task. */
export function createLocator(): Locator {
  let handle: ((fixes: Fix[]) => Promise<void>) | undefined;

  defineTask<{ locations?: Location.LocationObject[] } | null>(TASK, async ({ data }) => {
    await handle?.((data?.locations ?? []).map(toFix));
  });

  return {
    worksInBackground: true,
    onFixes: (handler) => (handle = handler),

    // "While using the app" is enough, given Android's service and iOS's location mode.
    async request() {
      const { granted, ios, android } = await Location.requestForegroundPermissionsAsync();
      if (!granted || !(await Location.hasServicesEnabledAsync())) return 'denied';
      return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse' ? 'approximate' : 'precise';
    },

    start: () =>
      Location.startLocationUpdatesAsync(TASK, {
        accuracy: Location.Accuracy.BestForNavigation,
        activityType: Location.ActivityType.Fitness,
        pausesUpdatesAutomatically: false,
        showsBackgroundLocationIndicator: true,
        timeInterval: 1000,
        distanceInterval: 0,
        foregroundService: {
          notificationTitle: 'Thrum is recording',
          notificationBody: 'Your route is being recorded.',
          notificationColor: BRAND,
        },
      }),

    async stop() {
      if (await Location.hasStartedLocationUpdatesAsync(TASK)) await Location.stopLocationUpdatesAsync(TASK);
    },
  };
}
