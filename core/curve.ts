import type { HrSample, Pause } from './contracts/workout';
import { SAMPLE_HOLD_MS } from './heartRate';
import { nextPauseStart, pausesEndedBy } from './pauses';
import { countLeading } from './sorted';

export interface HeartCurve {
  pauses: readonly Pause[];
  hr_samples: readonly HrSample[];
}

/** The moment at which a sample stops counting if no other follows it. */
export const holdEnd = (sample: HrSample, pauses: readonly Pause[]) =>
  Math.min(sample.t_ms + SAMPLE_HOLD_MS, nextPauseStart(pauses, sample.t_ms));

/** The reading that counted at that moment, or null in a gap or a pause. */
export function readingAt({ pauses, hr_samples }: HeartCurve, t_ms: number): number | null {
  const sample = hr_samples[countLeading(hr_samples, (earlier) => earlier.t_ms <= t_ms) - 1];
  return sample && t_ms < holdEnd(sample, pauses) ? sample.bpm : null;
}

function hasGapLongerThan(
  gapMs: number,
  sample: HrSample,
  next: HrSample,
  pauses: readonly Pause[],
): boolean {
  // The first comparison avoids searching `pauses` for almost every sample.
  return next.t_ms - sample.t_ms > gapMs && next.t_ms - holdEnd(sample, pauses) > gapMs;
}

/**
 * The curve as unbroken lines, for a chart in which `stepMs` is too short to see. Of each step it
 * keeps the lowest and the highest reading, so no peak is lost, and each line keeps its ends.
 */
export function thinCurve({ pauses, hr_samples }: HeartCurve, stepMs: number): HrSample[][] {
  const lines: HrSample[][] = [];
  let line: HrSample[] = [];
  let low: HrSample | undefined;
  let high: HrSample | undefined;
  const keep = (sample: HrSample) => line.at(-1) !== sample && line.push(sample);

  hr_samples.forEach((sample, index) => {
    if (line.length === 0) keep(sample);
    if (!low || sample.bpm < low.bpm) low = sample;
    if (!high || sample.bpm > high.bpm) high = sample;

    const next = hr_samples[index + 1];
    const endsLine = !next || hasGapLongerThan(stepMs / 2, sample, next, pauses);
    if (!endsLine && Math.floor(next.t_ms / stepMs) === Math.floor(sample.t_ms / stepMs)) return;
    (low.t_ms < high.t_ms ? [low, high] : [high, low]).forEach(keep);
    low = high = undefined;
    if (endsLine) {
      keep(sample);
      lines.push(line);
      line = [];
    }
  });
  return lines;
}

export interface ChartCurve extends HeartCurve {
  endMs: number;
}

/** Limits each pause to `maxPauseMs` and shifts the later samples, so that a long pause cannot fill a chart. */
export function shortenPauses(curve: HeartCurve, elapsedMs: number, maxPauseMs: number): ChartCurve {
  // offsetsMs[n] is the time removed from the first n pauses.
  const offsetsMs = [0];
  for (const pause of curve.pauses)
    offsetsMs.push(offsetsMs.at(-1)! + Math.max(0, pause.to_ms - pause.from_ms - maxPauseMs));
  if (offsetsMs.at(-1) === 0) return { ...curve, endMs: elapsedMs };

  const shiftTime = (t_ms: number) => t_ms - offsetsMs[pausesEndedBy(curve.pauses, t_ms)]!;
  return {
    endMs: shiftTime(elapsedMs),
    pauses: curve.pauses.map((pause) => ({
      from_ms: shiftTime(pause.from_ms),
      to_ms: shiftTime(pause.to_ms),
    })),
    hr_samples: curve.hr_samples.map(({ t_ms, bpm }) => ({ t_ms: shiftTime(t_ms), bpm })),
  };
}
