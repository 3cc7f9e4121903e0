import * as fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { daysIn, monthOf, weekOf, weeksCovering } from '@/core/calendar';
import { dailyReports, reportsFor } from '@/core/reports';
import { ageOn, HOUR_MS, workoutDate } from '@/core/time';
import { summarise } from '@/core/workout';
import { buildUpload } from '../support/workouts';

const TIME_ZONES = [
  'UTC',
  'Europe/Bucharest',
  'America/Los_Angeles',
  'America/Santiago',
  'Pacific/Kiritimati',
];

const buildSummary = (overrides) =>
  summarise(buildUpload({ durationS: 60, ...overrides }), 'user-id', null).workout;

describe.each(TIME_ZONES)('for a viewer in %s', (timeZone) => {
  beforeAll(() => void vi.stubEnv('TZ', timeZone));
  afterAll(() => void vi.unstubAllEnvs());

  test('a workout belongs to the date where it started', () => {
    expect(workoutDate({ started_at: '2024-12-31T23:00:00Z', utc_offset_min: 60 })).toBe('2025-01-01');
  });

  test.each([
    ['monday', [2, 1]],
    ['sunday', [1, 2]],
  ])('weeks starting on %s group 30 Dec, 5 Jan and 6 Jan as %j', (weekStart, expectedCounts) => {
    const dates = ['2024-12-30', '2025-01-05', '2025-01-06'];
    const workouts = dates.map((date) => buildSummary({ started_at: `${date}T00:00:00Z` }));
    const weeks = weeksCovering({ from: '2024-12-30', to: '2025-01-06' }, weekStart);
    expect(reportsFor(workouts, weeks).map((report) => report.count)).toEqual(expectedCounts);
  });

  test('a leap year with daylight-saving changes has 366 distinct days', () => {
    expect(new Set(daysIn({ from: '2024-01-01', to: '2024-12-31' })).size).toBe(366);
  });

  test('February 2024 ends on the 29th', () => {
    expect(monthOf('2024-02-10')).toEqual({ from: '2024-02-01', to: '2024-02-29' });
  });

  test('property: daily reports add up to the weekly report', () => {
    const week = weekOf('2025-03-30', 'monday');
    const upload = fc.record({
      started_at: fc
        .nat(240)
        .map((hours) => new Date(Date.parse('2025-03-23') + hours * HOUR_MS).toISOString()),
      utc_offset_min: fc.integer({ min: -720, max: 840 }),
      bpm: fc.integer({ min: 60, max: 200 }),
    });
    fc.assert(
      fc.property(fc.array(upload.map(buildSummary)), (workouts) => {
        const dailyCalories = dailyReports(workouts, week).reduce((sum, day) => sum + day.calories, 0);
        expect(dailyCalories).toBe(reportsFor(workouts, [week])[0].calories);
      }),
    );
  });
});

test('age increases on the birthday', () => {
  expect([ageOn('1990-04-01', '2020-03-31'), ageOn('1990-04-01', '2020-04-01')]).toEqual([29, 30]);
});
