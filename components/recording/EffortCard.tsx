import { memo, useDeferredValue } from 'react';
import Svg from 'react-native-svg';
import type { Totals } from '@/core/contracts/workout';
import { thinCurve } from '@/core/curve';
import { MINUTE_MS } from '@/core/time';
import { useRecorder, useServices } from '@/lib/hooks/useServices';
import { Measured } from '../charts/Measured';
import { fitPlot } from '../charts/plot';
import { ZoneBar } from '../charts/ZoneBar';
import { ZoneCurve } from '../charts/ZoneCurve';
import { ZoneLegend } from '../charts/ZoneTimes';
import { Card } from '../ui/card';

const TRACE_MS = 5 * MINUTE_MS;
const TRACE_STEP_MS = 3000;
const TRACE_HEIGHT = 72;

const Effort = memo(function Effort({ totals, maxHr }: { totals: Totals; maxHr: number }) {
  const recording = useServices().recorder.current();
  if (!recording) return null;
  const fromMs = Math.max(0, recording.position.t_ms - TRACE_MS);
  const curve = recording.curveSince(fromMs);
  const lines = thinCurve(curve, TRACE_STEP_MS);
  return (
    <Card>
      <Measured label="Heart rate in the last five minutes" height={TRACE_HEIGHT}>
        {(width) => (
          <Svg width={width} height={TRACE_HEIGHT}>
            <ZoneCurve
              lines={lines}
              pauses={curve.pauses}
              maxHr={maxHr}
              plot={fitPlot(lines, fromMs, fromMs + TRACE_MS, {
                left: 1,
                right: width - 1,
                bottom: TRACE_HEIGHT,
              })}
            />
          </Svg>
        )}
      </Measured>
      <ZoneBar zone_s={totals.zone_s} height={12} isAnimated />
      <ZoneLegend zone_s={totals.zone_s} />
    </Card>
  );
});

/** The trace and the zone split. They are drawn after the reading, so that they never hold it up. */
export function EffortCard({ maxHr }: { maxHr: number }) {
  const totals = useDeferredValue(useRecorder((recorder) => recorder.totals));
  return totals && totals.avg_hr !== null && <Effort totals={totals} maxHr={maxHr} />;
}
