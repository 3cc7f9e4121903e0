import { Platform } from 'react-native';
import BackgroundService from 'react-native-background-actions';
import { BRAND } from '../../theme/palette';
import type { BackgroundWork } from '../backgroundWork';
import { hasBluetoothPermission } from './bluetoothPermission';

/** The task only has to exist: while it does, Android keeps timers and Bluetooth events coming. */
const untilStopped = () => new Promise<void>(() => {});

/** Android's foreground service. iOS needs none, as its Bluetooth mode wakes the app for each packet. */
export const backgroundWork: BackgroundWork = {
  async start() {
    if (Platform.OS !== 'android' || BackgroundService.isRunning()) return;
    // Android 14 kills an app that starts this type of service without the permission.
    if (!(await hasBluetoothPermission(false))) return;
    await BackgroundService.start(untilStopped, {
      taskName: 'heart-rate',
      taskTitle: 'Thrum is recording',
      taskDesc: 'Your heart rate is being recorded.',
      taskIcon: { name: 'notification_icon', type: 'drawable' },
      color: BRAND,

      foregroundServiceType: ['connectedDevice'],
    });
  },

  async stop() {
    if (BackgroundService.isRunning()) await BackgroundService.stop();
  },
};
