import { randomUUID } from 'node:crypto';

const METRES_PER_DEGREE = 111_195;

export const DEFAULT_BIOMETRICS = { sex: 'm', age: 30, weight_kg: 80, max_hr: 190 };

export function buildSamples(bpm, durationS, { startS = 0, intervalS = 1 } = {}) {
  return Array.from({ length: durationS / intervalS }, (_, index) => ({
    t_ms: (startS + index * intervalS) * 1000,
    bpm,
  }));
}

/** A GPS fix at `second`, `northM` metres north of a fixed origin. */
export function buildFix(second, northM, accuracyM = 5) {
  return { t_ms: second * 1000, lat: 50 + northM / METRES_PER_DEGREE, lon: 8, acc_m: accuracyM };
}

export function buildStraightTrack(durationS, speedMPerS = 6) {
  return Array.from({ length: durationS + 1 }, (_, second) => buildFix(second, second * speedMPerS));
}

export function buildUpload({
  durationS = 600,
  bpm = 160,
  started_at = '2026-03-02T09:00:00.000Z',
  ...overrides
} = {}) {
  return {
    id: randomUUID(),
    kind: 'indoor',
    started_at,
    ended_at: new Date(Date.parse(started_at) + durationS * 1000).toISOString(),
    utc_offset_min: 0,
    title: 'Intervals',
    notes: '',
    biometrics: DEFAULT_BIOMETRICS,
    pauses: [],
    hr_samples: overrides.hr_samples ?? buildSamples(bpm, durationS),
    gps_points: [],
    ...overrides,
  };
}

export function buildFitnessTest(overrides = {}) {
  return {
    id: randomUUID(),
    taken_at: '2026-03-02T09:00:00.000Z',
    peak_hr: 170,
    hr_after_60: 140,
    ...overrides,
  };
}
