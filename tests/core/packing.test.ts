import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { packStreams, unpackStreams } from '@/core/packing';
import { tidyStreams } from '@/core/streams';
import { DAY_MS } from '@/core/time';
import { buildSamples } from '../support/workouts';

const PACKED = packStreams({ pauses: [], hr_samples: buildSamples(150, 600), gps_points: [] });

test('property: unpacking returns exactly the streams that were packed', () => {
  const t_ms = fc.nat(DAY_MS);
  const buildRange = (min, max) => fc.double({ min, max, noNaN: true });
  const rawStreams = fc.record({
    pauses: fc.array(fc.record({ from_ms: t_ms, to_ms: t_ms }), { maxLength: 2 }),
    hr_samples: fc.array(fc.record({ t_ms, bpm: fc.integer({ min: 30, max: 230 }) })),
    gps_points: fc.array(
      fc.record({ t_ms, lat: buildRange(-90, 90), lon: buildRange(-180, 180), acc_m: buildRange(0, 30) }),
    ),
  });
  fc.assert(
    fc.property(rawStreams, (raw) => {
      const streams = tidyStreams(raw, DAY_MS);
      expect(unpackStreams(packStreams(streams))).toEqual(streams);
    }),
  );
});

test('an unknown format version throws', () => {
  expect(() => unpackStreams(PACKED.with(0, 2))).toThrow(/format/);
});

test('truncated data throws', () => {
  expect(() => unpackStreams(PACKED.subarray(0, PACKED.length - 8))).toThrow();
});
