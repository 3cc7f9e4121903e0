import { SECOND_MS } from '@/core/time';
import type { Clock } from '@/lib/devices/clock';
import type { Fix, Locator } from '@/lib/devices/locator';
import { simulateRoute } from '../body';
import { seededRandom } from '../random';
import type { Controls } from './controls';

/** A run at about 5:30 a kilometre around a 4 km loop. */
export function createSimulatedLocator(controls: Controls, clock: Clock): Locator {
  const nextPlace = simulateRoute(3, 1333, seededRandom(2));
  let handle: ((fixes: Fix[]) => Promise<void>) | undefined;
  let stopSending: (() => void) | undefined;
  return {
    worksInBackground: true,
    request: async () => (controls.getState().refusesLocation ? 'denied' : 'precise'),
    onFixes: (handler) => (handle = handler),
    stop: async () => stopSending?.(),
    async start() {
      stopSending = clock.every(SECOND_MS, () => void handle?.([{ ...nextPlace(), epochMs: clock.now() }]));
    },
  };
}
