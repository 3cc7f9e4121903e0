import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';

interface Props {
  icon: LucideIcon;
  title: string;
  hint?: string;
  /** The next step. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, hint, children }: Props) {
  return (
    <View className="items-center gap-3 px-2 py-8">
      <View className="h-16 w-16 items-center justify-center rounded-full bg-muted">
        <Icon as={icon} size={28} tone="accent" />
      </View>
      <Text variant="heading" className="text-center">
        {title}
      </Text>
      {hint !== undefined && (
        <Text variant="small" tone="subtle" className="max-w-sm text-center">
          {hint}
        </Text>
      )}
      {children}
    </View>
  );
}
