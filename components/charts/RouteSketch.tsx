import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import type { RoutePoint } from '@/core/track';
import { usePalette } from '@/lib/theme/usePalette';
import { Measured } from './Measured';

const MARGIN = 18;
/** About 100 m, so that the first few steps do not fill the picture. */
const LEAST_SPAN_DEGREES = 0.001;

export interface RouteProps {
  /** From `routeLines`, with at least one point. */
  lines: RoutePoint[][];
  height: number;
}

function project({ lines, height }: RouteProps, width: number) {
  const origin = lines[0]![0]!;
  const narrowing = Math.cos((origin.lat * Math.PI) / 180);
  // Measured from the first point, a route across the date line stays in one piece.
  const flat = lines.map((line) =>
    line.map(({ lat, lon }) => ({ x: (((lon - origin.lon + 540) % 360) - 180) * narrowing, y: -lat })),
  );
  const extent = (axis: 'x' | 'y') => {
    const values = flat.flat().map((point) => point[axis]);
    const [low, high] = [Math.min(...values), Math.max(...values)];
    return { middle: (low + high) / 2, span: Math.max(high - low, LEAST_SPAN_DEGREES) };
  };
  const [across, down] = [extent('x'), extent('y')];
  const scale = Math.min((width - 2 * MARGIN) / across.span, (height - 2 * MARGIN) / down.span);
  return flat.map((line) =>
    line.map(({ x, y }) => ({
      cx: width / 2 + (x - across.middle) * scale,
      cy: height / 2 + (y - down.middle) * scale,
    })),
  );
}

/** The route's shape, north up, where there is no map to put under it. */
export function RouteSketch(route: RouteProps) {
  const { accent, card } = usePalette();
  return (
    <View className="rounded-md bg-muted">
      <Measured label="Route" height={route.height}>
        {(width) => {
          const lines = project(route, width);
          const path = lines
            .map((line) => `M${line.map(({ cx, cy }) => `${cx.toFixed(1)} ${cy.toFixed(1)}`).join('L')}`)
            .join('');
          return (
            <Svg width={width} height={route.height}>
              <Path
                d={path}
                fill="none"
                stroke={accent}
                strokeWidth={3}
                strokeLinejoin="round"
                strokeLinecap="round"
              />
              <Circle {...lines[0]?.[0]} r={5} fill={card} stroke={accent} strokeWidth={3} />
              <Circle {...lines.at(-1)?.at(-1)} r={6} fill={accent} stroke={card} strokeWidth={2} />
            </Svg>
          );
        }}
      </Measured>
    </View>
  );
}
