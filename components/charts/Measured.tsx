import { useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';

/** A drawing as wide as its place, and one picture to a screen reader. */
export function Measured({
  label,
  height,
  children,
}: {
  label: string;
  height: number;
  children(width: number): ReactNode;
}) {
  const [width, setWidth] = useState(0);
  const viewRef = useRef<View>(null);
  // `onLayout` fires a frame later, so the first width is read synchronously.
  useLayoutEffect(() => setWidth(viewRef.current?.offsetWidth ?? 0), []);

  return (
    <View
      ref={viewRef}
      accessible
      role="img"
      aria-label={label}
      style={{ height }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && children(width)}
    </View>
  );
}
