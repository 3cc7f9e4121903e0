import type { ViewProps } from 'react-native';
import Animated from 'react-native-reanimated';

/** A flex child that moves to its new `flexGrow`. */
export function Growing({ style, durationMs = 400 }: Pick<ViewProps, 'style'> & { durationMs?: number }) {
  return (
    <Animated.View
      style={[
        style,
        {
          transitionProperty: 'flexGrow',
          transitionDuration: durationMs,
          transitionTimingFunction: 'linear',
        },
      ]}
    />
  );
}
