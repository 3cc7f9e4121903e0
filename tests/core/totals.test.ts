import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { summarise } from '@/core/workout';
import { buildSamples, buildStraightTrack, buildUpload, DEFAULT_BIOMETRICS } from '../support/workouts';

const computeSummary = (overrides) => summarise(buildUpload(overrides), 'user-id', null).workout;

test.each([
  ['m', 441],
  ['f', 278],
  ['x', 360],
])('30 minutes at 150 BPM for sex %s burns %i kcal', (sex, calories) => {
  const biometrics = { ...DEFAULT_BIOMETRICS, sex };
  expect(computeSummary({ durationS: 1800, bpm: 150, biometrics })).toMatchObject({
    calories,
    effort_points: 90,
  });
});

test('negative calorie rates are floored at 0', () => {
  expect(computeSummary({ bpm: 40 }).calories).toBe(0);
});

test.each([0.25, 1, 2])('600 s at 160 BPM sampled every %s s gives 40 points', (intervalS) => {
  expect(computeSummary({ hr_samples: buildSamples(160, 600, { intervalS }) }).effort_points).toBe(40);
});

test('effort points are floored once, at the end', () => {
  expect(computeSummary({ durationS: 100 }).effort_points).toBe(6);
});

test('invalid readings do not affect the average', () => {
  const hr_samples = [150, 150, 0, 0, 150].map((bpm, second) => ({ t_ms: second * 1000, bpm }));
  expect(computeSummary({ durationS: 5, hr_samples }).avg_hr).toBe(150);
});

test('the average is weighted by time', () => {
  const hr_samples = [
    { t_ms: 0, bpm: 100 },
    { t_ms: 4000, bpm: 200 },
  ];
  expect(computeSummary({ durationS: 5, hr_samples }).avg_hr).toBe(120);
});

test('a sample counts for at most 5 s', () => {
  const summary = computeSummary({ hr_samples: [{ t_ms: 0, bpm: 160 }] });
  expect(summary).toMatchObject({ duration_s: 600, zone_s: [0, 0, 0, 5, 0] });
});

test('the later of two samples with the same time wins', () => {
  const hr_samples = [
    { t_ms: 0, bpm: 200 },
    { t_ms: 0, bpm: 100 },
  ];
  expect(computeSummary({ hr_samples })).toMatchObject({ avg_hr: 100, max_hr: 100 });
});

test('a pause and its samples are excluded', () => {
  const summary = computeSummary({ durationS: 720, pauses: [{ from_ms: 300_000, to_ms: 420_000 }] });
  expect(summary).toMatchObject({ duration_s: 600, zone_s: [0, 0, 0, 600, 0] });
});

test('a workout without samples has no heart-rate totals', () => {
  expect(computeSummary({ hr_samples: [] })).toMatchObject({
    avg_hr: null,
    max_hr: null,
    calories: 0,
    effort_points: 0,
  });
});

test.each([
  [1.4, 'Morning walk'],
  [3, 'Morning run'],
  [7, 'Morning ride'],
])('the default title at %s m/s is "%s"', (speedMPerS, expectedTitle) => {
  expect(computeSummary({ title: '', gps_points: buildStraightTrack(600, speedMPerS) }).title).toBe(
    expectedTitle,
  );
});

/** Reference implementation: evaluates every second of the workout on its own. */
function computeZoneSecondsNaively(samples, pauses, durationS) {
  const zoneSeconds = [0, 0, 0, 0, 0];
  let currentSample = null;
  for (let t_ms = 0; t_ms < durationS * 1000; t_ms += 1000) {
    const validSample = samples.findLast(
      (sample) => sample.t_ms === t_ms && sample.bpm >= 30 && sample.bpm <= 230,
    );
    const isPaused = pauses.some((pause) => pause.from_ms <= t_ms && t_ms < pause.to_ms);
    currentSample = isPaused ? null : (validSample ?? currentSample);
    if (!currentSample || t_ms - currentSample.t_ms >= 5000) continue;
    const zoneIndex = [114, 133, 152, 171].filter((floorBpm) => currentSample.bpm >= floorBpm).length;
    zoneSeconds[zoneIndex] += 1;
  }
  return zoneSeconds;
}

test('property: zone times equal those of a second-by-second reference', () => {
  const time = fc.integer({ min: -5, max: 125 }).map((second) => second * 1000);
  const samples = fc.array(fc.record({ t_ms: time, bpm: fc.nat(255) }), { maxLength: 80, size: 'max' });
  const pauseList = fc.array(fc.record({ from_ms: time, to_ms: time }), { maxLength: 3 });
  fc.assert(
    fc.property(samples, pauseList, (hr_samples, pauses) => {
      const expectedZoneSeconds = computeZoneSecondsNaively(hr_samples, pauses, 120);
      expect(computeSummary({ durationS: 120, hr_samples, pauses }).zone_s).toEqual(expectedZoneSeconds);
    }),
  );
});

test('speed is measured over the part of the workout that GPS covers', () => {
  const summary = computeSummary({ title: '', durationS: 1800, gps_points: buildStraightTrack(900, 3) });
  expect(summary).toMatchObject({ distance_m: 2700, route_duration_s: 900, title: 'Morning run' });
});
