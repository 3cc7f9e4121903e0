import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { percentOfMax, zoneFloorBpm, zoneOf } from '@/core/zones';
import { watchZones } from '@/core/zoneWatch';

test.each([
  [60, 31, 1],
  [151, 79, 3],
  [152, 80, 4],
  [170, 89, 4],
  [171, 90, 5],
  [200, 105, 5],
])('%i BPM of 190 is %i percent, zone %i', (bpm, expectedPercent, expectedZone) => {
  expect([percentOfMax(bpm, 190), zoneOf(bpm, 190)]).toEqual([expectedPercent, expectedZone]);
});

test('property: zoneFloorBpm is the lowest reading of its zone', () => {
  fc.assert(
    fc.property(fc.integer({ min: 2, max: 5 }), fc.integer({ min: 100, max: 230 }), (zone, maxHr) => {
      const floorBpm = zoneFloorBpm(zone, maxHr);
      expect([zoneOf(floorBpm - 1, maxHr), zoneOf(floorBpm, maxHr)]).toEqual([zone - 1, zone]);
    }),
  );
});

function countZoneChanges(readings) {
  const detectChange = watchZones(190);
  return readings.filter((bpm, second) => detectChange(bpm, second * 1000)).length;
}

test('a sustained change of zone is reported once', () => {
  expect(countZoneChanges([140, ...Array(30).fill(160)])).toBe(1);
});

test('oscillation around a zone boundary is not reported', () => {
  const cycle = [...Array(10).fill(151), ...Array(10).fill(153)];
  expect(countZoneChanges([...cycle, ...cycle])).toBe(0);
});

test('a spike shorter than 5 s is not reported', () => {
  expect(countZoneChanges([140, 180, 180, 180, ...Array(10).fill(140)])).toBe(0);
});
