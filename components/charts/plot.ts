import type { HrSample } from '@/core/contracts/workout';
import { MINUTE_MS } from '@/core/time';

const BPM_MARGIN = 8;
const TICK_STEPS_MIN = [1, 2, 5, 10, 15, 20, 30, 60, 120, 180, 360, 720];

/** Where times and readings fall in a drawing. */
export interface Plot {
  left: number;
  right: number;
  bottom: number;
  x(t_ms: number): number;
  y(bpm: number): number;
}

export function fitPlot(
  lines: HrSample[][],
  fromMs: number,
  toMs: number,
  { left, right, bottom }: Omit<Plot, 'x' | 'y'>,
): Plot {
  const readings = lines.flat().map((sample) => sample.bpm);
  const low = Math.min(...readings, 100) - BPM_MARGIN;
  const high = Math.max(...readings, 140) + BPM_MARGIN;
  return {
    left,
    right,
    bottom,
    x: (t_ms) => left + ((right - left) * (t_ms - fromMs)) / Math.max(1, toMs - fromMs),
    y: (bpm) => (bottom * (high - bpm)) / (high - low),
  };
}

const pointsOf = (line: HrSample[], { x, y }: Plot) =>
  line.map(({ t_ms, bpm }) => `${x(t_ms).toFixed(1)} ${y(bpm).toFixed(1)}`).join('L');

/** The closing step makes a lone reading a dot. */
export const strokePath = (lines: HrSample[][], plot: Plot) =>
  lines.map((line) => `M${pointsOf(line, plot)}h0.1`).join('');

export const areaPath = (lines: HrSample[][], plot: Plot) =>
  lines
    .map((line) => `M${pointsOf(line, plot)}V${plot.bottom}H${plot.x(line[0]!.t_ms).toFixed(1)}Z`)
    .join('');

/** At most four round times, the last of them clear of the right edge. */
export function timeTicks(spanMs: number): { t_ms: number; label: string }[] {
  const lastMin = (0.87 * spanMs) / MINUTE_MS;
  const step = TICK_STEPS_MIN.find((minutes) => lastMin / minutes < 4) ?? 720;
  return Array.from({ length: Math.floor(lastMin / step) + 1 }, (_, index) => ({
    t_ms: index * step * MINUTE_MS,
    label: step < 60 ? `${index * step} min` : `${(index * step) / 60} h`,
  }));
}
