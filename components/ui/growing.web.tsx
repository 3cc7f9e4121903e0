import { View, type ViewProps } from 'react-native';

/** A CSS transition, which spares the web app 130 KB of animation library. */
export function Growing({ style, durationMs = 400 }: Pick<ViewProps, 'style'> & { durationMs?: number }) {
  return (
    <View
      style={[
        style,
        {
          transitionProperty: 'flex-grow',
          transitionDuration: `${durationMs}ms`,
          transitionTimingFunction: 'linear',
        },
      ]}
    />
  );
}
