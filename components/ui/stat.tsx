import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { classes } from './classes';
import { Figure, Text } from './text';

/** Below this width, "1:05:00" at full size is wider than its column. */
const NARROW_SCREEN_WIDTH = 385;

/** Three to a row, and fewer when the text is large. */
export function StatGrid({ children }: { children: ReactNode }) {
  return <View className="flex-row flex-wrap gap-y-3">{children}</View>;
}

export function Stat({
  value,
  label,
  isCentred,
}: {
  value: string | number;
  label: string;
  isCentred?: boolean;
}) {
  const { width, fontScale } = useWindowDimensions();
  // A browser always reports a fontScale of 1, so there the minimum width is in rem.
  const minWidthClass = fontScale > 1.15 ? 'min-w-[50%]' : 'min-w-[33%] web:min-w-[max(33%,5rem)]';
  return (
    <View
      accessible
      role="group"
      aria-label={`${value} ${label}`}
      className={classes(minWidthClass, isCentred ? 'grow items-center px-1' : 'pr-2')}
    >
      <Figure variant="title" className={classes(width < NARROW_SCREEN_WIDTH && 'text-xl')}>
        {value}
      </Figure>
      <Text variant="caption" tone="subtle">
        {label}
      </Text>
    </View>
  );
}
