import type { Effort } from '@/core/contracts/live';
import { zoneOrNull } from '@/core/zones';
import { isUnderWay, type RecorderState } from '@/stores/recorderStore';
import { followSession } from '../api/liveSocket';
import type { Recorder } from './recorder';
import type { SensorLink } from './sensorLink';

/** Takes part in the live session of any club workout under way. It only ever reads the recorder. */
export function broadcastClubWorkouts(
  socket: Parameters<typeof followSession>[0],
  recorder: Recorder,
  sensor: SensorLink,
): () => void {
  let sessionId: string | undefined;
  let leave: (() => void) | undefined;

  function readEffort(): Effort {
    const { bpm } = sensor.store.getState();
    const { workout, totals } = recorder.store.getState();
    const zone = workout && zoneOrNull(bpm, workout.biometrics.max_hr);
    return { bpm, zone, effort_points: totals?.effort_points ?? 0 };
  }

  function follow(state: RecorderState): void {
    const wanted = isUnderWay(state) ? state.workout?.club?.id : undefined;
    if (wanted === sessionId) return;
    sessionId = wanted;
    leave?.();
    leave = wanted ? followSession(socket, wanted, readEffort) : undefined;
  }

  follow(recorder.store.getState());
  const unsubscribe = recorder.store.subscribe(follow);
  return () => {
    unsubscribe();
    leave?.();
  };
}
