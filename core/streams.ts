import type { HrSample, Pause, RawFix, Streams } from './contracts/workout';
import { usableFix } from './geo';
import { isValidBpm } from './heartRate';
import { isPausedAt, tidyPauses } from './pauses';

interface RawStreams {
  pauses: readonly Pause[];
  hr_samples: readonly HrSample[];
  gps_points: readonly RawFix[];
}

function usableSample({ t_ms, bpm }: HrSample): HrSample | null {
  return isValidBpm(bpm) && t_ms >= 0 ? { t_ms: Math.round(t_ms), bpm: Math.round(bpm) } : null;
}

/** Sorts what was recorded and drops what the rules drop. Of two at one time, the later stands. */
export function tidyStreams(raw: RawStreams, elapsedMs: number): Streams {
  const pauses = tidyPauses(raw.pauses, elapsedMs);
  const counted = <Item extends { t_ms: number }>(items: (Item | null)[]) =>
    items
      .filter(
        (item): item is Item => item !== null && item.t_ms <= elapsedMs && !isPausedAt(pauses, item.t_ms),
      )
      .sort((a, b) => a.t_ms - b.t_ms)
      .filter((item, index, sorted) => sorted[index + 1]?.t_ms !== item.t_ms);
  return {
    pauses,
    hr_samples: counted(raw.hr_samples.map(usableSample)),
    gps_points: counted(raw.gps_points.map(usableFix)),
  };
}
