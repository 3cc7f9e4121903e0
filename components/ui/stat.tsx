import type { ReactNode } from 'react';
import { View } from 'react-native';
import { classes } from './classes';
import { Figure, Text } from './text';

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
  return (
    <View
      accessible
      role="group"
      aria-label={`${value} ${label}`}
      className={classes('min-w-[33%]', isCentred ? 'grow items-center px-1' : 'pr-2')}
    >
      <Figure variant="title">{value}</Figure>
      <Text variant="caption" tone="subtle">
        {label}
      </Text>
    </View>
  );
}
