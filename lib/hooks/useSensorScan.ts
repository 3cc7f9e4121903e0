import { useCallback, useEffect, useRef, useState } from 'react';
import { SECOND_MS } from '@/core/time';
import type { BluetoothState } from '@/stores/sensorStore';
import type { FoundSensor } from '../devices/bluetooth';
import { useServices } from './useServices';

/** Also keeps within Android's limit of five scan starts in 30 s. */
const SCAN_MS = 15 * SECOND_MS;

interface Scan {
  status: 'waiting' | 'scanning' | 'done';
  bluetooth: BluetoothState;
  /** In the order of first sight, so that rows stay under the finger. */
  found: FoundSensor[];
}

function withSighting(found: FoundSensor[], sensor: FoundSensor): FoundSensor[] {
  return [...new Map([...found, sensor].map((seen) => [seen.device_id, seen])).values()];
}

/** Scans when the screen opens, and again on the way back from the system's settings. */
export function useSensorScan() {
  const { sensor, devices } = useServices();
  const { bluetooth, clock, system } = devices;
  const [scan, setScan] = useState<Scan>({ status: 'waiting', bluetooth: 'ready', found: [] });
  const running = useRef<{ control: AbortController; done: Promise<unknown> }>(null);

  const stop = useCallback(async () => {
    running.current?.control.abort();
    await running.current?.done;
  }, []);

  /** Gives the last sensor seen, which in a browser is the one chosen. */
  const start = useCallback(async () => {
    const previous = stop();
    const control = new AbortController();
    let last: FoundSensor | undefined;

    async function look(): Promise<BluetoothState> {
      await previous;
      const state = await sensor.check(true);
      if (state !== 'ready' || control.signal.aborted) return state;
      setScan({ status: 'scanning', bluetooth: state, found: [] });
      const stopTimer = clock.every(SCAN_MS, () => control.abort());
      const onFound = (seen: FoundSensor) => {
        last = seen;
        setScan((before) => ({ ...before, found: withSighting(before.found, seen) }));
      };
      return bluetooth.scan(onFound, control.signal).finally(stopTimer);
    }

    const done = look().then((state) =>
      setScan((before) => ({ ...before, status: 'done', bluetooth: state })),
    );
    running.current = { control, done };
    await done;
    return last;
  }, [bluetooth, clock, sensor, stop]);

  useEffect(() => {
    if (bluetooth.hasOwnChooser)
      void sensor.check(false).then((state) => setScan((before) => ({ ...before, bluetooth: state })));
    else void start();
    return () => void stop();
  }, [bluetooth, sensor, start, stop]);

  const isBlocked = scan.bluetooth !== 'ready' && !bluetooth.hasOwnChooser;
  useEffect(() => {
    if (!isBlocked) return;
    // Looks without asking first: a permission question itself hides and shows the app.
    return system.onVisibilityChange(async () => {
      if (system.isVisible() && (await sensor.check(false)) === 'ready') await start();
    });
  }, [isBlocked, sensor, start, system]);

  return { ...scan, start, stop };
}
