import { expect, test } from 'vitest';
import { judgeTest, scoreRecovery, testUrgency } from '@/core/fitnessTest';
import { buildSamples } from '../support/workouts';

function buildTestSamples(effortBpm, recoveryBpm) {
  return [...buildSamples(effortBpm, 181), ...buildSamples(recoveryBpm, 60, { startS: 181 })];
}

test.each([
  [-3, 'low'],
  [11, 'low'],
  [12, 'fair'],
  [19, 'fair'],
  [20, 'good'],
  [29, 'good'],
  [30, 'excellent'],
])('a score of %i is %s', (score, category) => {
  expect(scoreRecovery({ peak_hr: 170, hr_after_60: 170 - score })).toEqual({ score, category });
});

test('the peak comes from the effort phase only', () => {
  expect(judgeTest(buildTestSamples(170, 180), 240_000, 190)).toEqual({
    outcome: 'valid',
    peak_hr: 170,
    hr_after_60: 180,
  });
});

test.each([
  [142, 'tooEasy'],
  [143, 'valid'],
])('an effort average of %i BPM with max HR 190 is %s', (effortBpm, expectedOutcome) => {
  expect(judgeTest(buildTestSamples(effortBpm, 120), 240_000, 190).outcome).toBe(expectedOutcome);
});

test.each([
  ['effort', 60],
  ['recovery', 200],
])('5 s without a sample in the %s phase is a drop-out', (_phase, startIndex) => {
  const samples = buildTestSamples(170, 140).toSpliced(startIndex, 4);
  expect(judgeTest(samples, 240_000, 190)).toEqual({ outcome: 'dropOut' });
});

test.each([
  ['2026-02-11', 'upcoming'],
  ['2026-02-12', 'due'],
  ['2026-02-26', 'due'],
  ['2026-02-27', 'overdue'],
])('on %s, the test after one taken on 1 January is %s', (today, expectedUrgency) => {
  expect(testUrgency('2026-01-01', today)).toBe(expectedUrgency);
});
