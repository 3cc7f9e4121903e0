import { SECOND_MS } from '@/core/time';
import type { Devices } from './devices';
import { createSignal } from './signal';

export type Pulse = ReturnType<typeof createPulse>;

/**
 * Runs every step that may be due: saving, ticking, retrying. A locked phone stops timers, so
 * each packet, location batch and change of visibility beats too. Steps judge by the time alone.
 */
export function createPulse({ clock, system }: Pick<Devices, 'clock' | 'system'>) {
  const steps = createSignal<number>();
  const beat = () => steps.emit(clock.now());
  clock.every(SECOND_MS, beat);
  system.onVisibilityChange(beat);
  return { beat, onBeat: steps.listen };
}
