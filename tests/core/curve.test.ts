import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { readingAt, shortenPauses, thinCurve } from '@/core/curve';
import { buildSamples } from '../support/workouts';

const CURVE_WITH_GAP = {
  pauses: [],
  hr_samples: [...buildSamples(120, 60), ...buildSamples(170, 60, { startS: 120 })],
};

test('a gap splits the curve into two lines', () => {
  expect(thinCurve(CURVE_WITH_GAP, 2000)).toHaveLength(2);
});

test.each([
  [63_999, 120],
  [64_000, null],
  [120_000, 170],
])('the reading at %i ms is %s', (t_ms, expectedBpm) => {
  expect(readingAt(CURVE_WITH_GAP, t_ms)).toBe(expectedBpm);
});

test('downsampling keeps at most two samples per step, plus the endpoints', () => {
  const hr_samples = buildSamples(0, 14_400).map(({ t_ms }, index) => ({ t_ms, bpm: 100 + (index % 71) }));
  expect(thinCurve({ pauses: [], hr_samples }, 80_000).flat().length).toBeLessThanOrEqual(2 * 180 + 2);
});

test('property: downsampling keeps the peak', () => {
  const readings = fc.array(fc.integer({ min: 30, max: 230 }), { minLength: 1, maxLength: 500, size: 'max' });
  fc.assert(
    fc.property(readings, fc.integer({ min: 1, max: 100_000 }), (bpms, stepMs) => {
      const hr_samples = bpms.map((bpm, second) => ({ t_ms: second * 1000, bpm }));
      const keptBpms = thinCurve({ pauses: [], hr_samples }, stepMs)
        .flat()
        .map((sample) => sample.bpm);
      expect(Math.max(...keptBpms)).toBe(Math.max(...bpms));
    }),
  );
});

test('shortening a pause shifts the later samples and the end', () => {
  const curve = shortenPauses(
    { ...CURVE_WITH_GAP, pauses: [{ from_ms: 60_000, to_ms: 120_000 }] },
    180_000,
    10_000,
  );
  expect(curve).toMatchObject({
    endMs: 130_000,
    pauses: [{ from_ms: 60_000, to_ms: 70_000 }],
    hr_samples: { 60: { t_ms: 70_000, bpm: 170 } },
  });
});
