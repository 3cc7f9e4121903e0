import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { recentStretch, routeLines, routeOf } from '@/core/route';
import { Tally } from '@/core/tally';
import { summarise } from '@/core/workout';
import { buildFix, buildStraightTrack, buildUpload, DEFAULT_BIOMETRICS } from '../support/workouts';

const PAUSE = { from_ms: 40_000, to_ms: 60_000 };

function computeDistance(gps_points, pauses = []) {
  return summarise(buildUpload({ gps_points, pauses }), 'user-id', null).workout.distance_m;
}

test('distance is null without fixes', () => {
  expect(computeDistance([])).toBeNull();
});

test('100 s at 6 m/s is 600 m', () => {
  expect(computeDistance(buildStraightTrack(100))).toBe(600);
});

test.each([null, -1, 30.5])('a fix with accuracy %s is ignored', (accuracyM) => {
  expect(computeDistance([...buildStraightTrack(100), buildFix(101, 630, accuracyM)])).toBe(600);
});

test('jitter while standing still adds no distance', () => {
  const fixes = Array.from({ length: 300 }, (_, second) => buildFix(second, 2 * Math.sin(second)));
  expect(computeDistance(fixes)).toBe(0);
});

test('movement during a pause adds no distance', () => {
  expect(computeDistance(buildStraightTrack(100), [PAUSE])).toBe((39 + 40) * 6);
});

test('the drawn route breaks at a pause', () => {
  expect(routeLines(routeOf({ pauses: [PAUSE], gps_points: buildStraightTrack(100) }))).toHaveLength(2);
});

test('live pace covers the last 30 s', () => {
  const route = routeOf({ pauses: [], gps_points: buildStraightTrack(100) });
  expect(recentStretch(route, 100_000)).toEqual({ seconds: 30, metres: expect.closeTo(180, 1) });
});

test('property: an outlier at any index has the effect of a missing fix', () => {
  fc.assert(
    fc.property(fc.nat(30), fc.integer({ min: 2000, max: 900_000 }), (outlierIndex, offsetM) => {
      const track = buildStraightTrack(30);
      const withOutlier = track.with(outlierIndex, buildFix(outlierIndex, offsetM));
      expect(computeDistance(withOutlier)).toBe(computeDistance(track.toSpliced(outlierIndex, 1)));
    }),
  );
});

test('property: the order in which fixes arrive does not change the live distance', () => {
  const track = buildStraightTrack(20);
  fc.assert(
    fc.property(fc.shuffledSubarray(track, { minLength: track.length }), (fixes) => {
      const tally = new Tally(DEFAULT_BIOMETRICS);
      let totals;
      for (const fix of fixes) {
        tally.addFix(fix);
        totals = tally.totalsAt(20_000);
      }
      expect(totals.distance_m).toBe(120);
    }),
  );
});
