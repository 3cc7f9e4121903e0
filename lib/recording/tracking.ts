import type { RecorderStore } from '@/stores/recorderStore';
import type { Devices } from '../devices';
import { createSwitch } from './deviceSwitch';

/** Switches location updates on and off, and reports a failed start as `locationFault`. */
export function createTrackingSwitch(
  { locator, system }: Pick<Devices, 'locator' | 'system'>,
  store: RecorderStore,
) {
  async function startTracking(): Promise<void> {
    const hasFailedBefore = store.getState().locationFault === 'stopped';
    try {
      await locator.start();
      if (hasFailedBefore) store.setState({ locationFault: null });
    } catch (error) {
      store.setState({ locationFault: 'stopped' });
      // A one-time permission expires when the app is killed. The switch retries the start afterwards.
      if (!hasFailedBefore) await locator.request();
      throw error;
    }
  }
  return createSwitch({ start: startTracking, stop: () => locator.stop() }, system);
}
