import type { Storage } from '@/lib/devices/storage';
import { ignore } from '@/lib/ignore';
import type { ManualClock } from '../devices/clock';
import type { Controls } from '../devices/controls';

const KEY = 'thrum-dev-panel';
const FOLLOW_MS = 50;

/** Restores the panel's settings, and gives the time that its clock has reached since. */
export async function restoreControls(controls: Controls, storage: Storage): Promise<number> {
  const [text] = await storage.read([KEY]);
  const { values = {}, nowMs = Date.now(), realMs = Date.now() } = JSON.parse(text ?? '{}');
  controls.setState({ ...values, notes: [] });
  return nowMs + (Date.now() - realMs) * Math.min(1, controls.getState().clockSpeed);
}

/** Drives the clock at the panel's speed and keeps both over a reload. Gives the way to skip ahead. */
export function followRealTime(
  controls: Controls,
  clock: ManualClock,
  storage: Storage,
): (ms: number) => void {
  let realMs = Date.now();
  const keep = () =>
    storage
      .write(KEY, JSON.stringify({ values: controls.getState(), nowMs: clock.now(), realMs }))
      .catch(ignore);

  controls.subscribe(keep);
  setInterval(() => {
    const { clockSpeed } = controls.getState();
    const passedMs = Date.now() - realMs;
    realMs += passedMs;
    clock.advance(passedMs * clockSpeed);
    if (clockSpeed > 1) void keep();
  }, FOLLOW_MS);

  return (ms) => {
    clock.advance(ms);
    void keep();
  };
}
