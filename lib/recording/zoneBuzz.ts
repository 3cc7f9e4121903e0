import { watchZones } from '@/core/zoneWatch';
import type { System } from '../devices/system';
import type { Preferences } from '../preferences';
import type { Recorder } from './recorder';
import type { SensorLink } from './sensorLink';

export function buzzOnZoneChanges(
  recorder: Recorder,
  sensor: SensorLink,
  preferences: Preferences,
  system: System,
): void {
  let watch: { workoutId: string; hasChanged: ReturnType<typeof watchZones> } | undefined;
  sensor.onReading(({ bpm, nowMs }) => {
    const { phase, workout } = recorder.store.getState();
    if (phase !== 'recording' || !workout) return;
    if (watch?.workoutId !== workout.id)
      watch = { workoutId: workout.id, hasChanged: watchZones(workout.biometrics.max_hr) };
    if (watch.hasChanged(bpm, nowMs) && preferences.store.getState().buzzOnZoneChange) system.buzz();
  });
}
