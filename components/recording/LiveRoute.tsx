import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { memo, useDeferredValue } from 'react';
import { routeLines } from '@/core/route';
import { useRecorder, useServices } from '@/lib/hooks/useServices';
import { RouteMap } from '../charts/RouteMap';
import { Notice } from '../ui/notice';

const REDRAW_EVERY_M = 20;

const Trace = memo(function Trace({ stage }: { stage: number | null }) {
  const lines = routeLines(useServices().recorder.current()?.route ?? []);
  if (stage === null || lines.length === 0)
    return <Notice icon={LocateFixed} message="Waiting for a GPS signal…" />;
  return <RouteMap lines={lines} height={180} />;
});

export function LiveRoute() {
  const stage = useRecorder(({ totals }) =>
    totals && totals.distance_m !== null ? Math.ceil(totals.distance_m / REDRAW_EVERY_M) : null,
  );
  return <Trace stage={useDeferredValue(stage)} />;
}
