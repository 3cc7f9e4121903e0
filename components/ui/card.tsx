import type { ReactNode } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';
import { classes } from './classes';
import { Heading } from './text';

const FRAME = 'gap-3 rounded-lg border border-border bg-card p-4';

interface Props {
  title?: string;
  /** At the other end of the title's row. */
  aside?: ReactNode;
  className?: string;
  children?: ReactNode;
}

export function Card({ title, aside, className, children }: Props) {
  return (
    <View className={classes(FRAME, className)} {...(title && { role: 'group', 'aria-label': title })}>
      {title !== undefined && (
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Heading>{title}</Heading>
          {aside}
        </View>
      )}
      {children}
    </View>
  );
}

export function PressableCard({ className, ...props }: PressableProps) {
  return <Pressable role="button" className={classes(FRAME, 'active:bg-muted', className)} {...props} />;
}
