import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';
import { classes } from '../ui/classes';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

type Props = Omit<PressableProps, 'children'> & {
  icon: LucideIcon;
  label: string;
  isMain?: boolean;
  /** Drawn inside the circle, behind the icon. */
  children?: ReactNode;
};

export function RoundControl({ icon, label, isMain, children, ...press }: Props) {
  return (
    <Pressable
      role="button"
      className={classes(
        'w-[88px] select-none items-center gap-1.5 active:opacity-80',
        press.disabled && 'opacity-50',
      )}
      {...press}
    >
      <View
        className={classes(
          'items-center justify-center overflow-hidden rounded-full',
          isMain ? 'h-[76px] w-[76px] bg-brand' : 'h-[60px] w-[60px] bg-muted',
        )}
      >
        {children}
        <Icon as={icon} size={isMain ? 32 : 24} tone={isMain ? 'white' : 'foreground'} />
      </View>
      <Text variant="caption" tone="subtle" maxFontSizeMultiplier={1.4} className="text-center">
        {label}
      </Text>
    </Pressable>
  );
}
