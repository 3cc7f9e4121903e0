import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOnline } from '@/lib/hooks/useServices';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

export function OfflineStrip() {
  if (useIsOnline()) return null;
  return (
    <View role="status" className="flex-row items-center justify-center gap-2 bg-muted px-4 py-1">
      <Icon as={WifiOff} size={16} />
      <Text variant="caption" className="shrink">
        Offline. Workouts will sync later.
      </Text>
    </View>
  );
}

export function HeaderBar({
  left,
  right,
  children,
}: {
  left: ReactNode;
  right: ReactNode;
  children: ReactNode;
}) {
  return (
    <View
      role="banner"
      className="border-b border-border bg-background"
      style={{ paddingTop: useSafeAreaInsets().top }}
    >
      <View className="min-h-[60px] w-full max-w-2xl flex-row items-center gap-1 self-center px-2">
        <View className="min-w-16 items-start">{left}</View>
        <View className="flex-1 items-center">{children}</View>
        <View className="min-w-16 items-end">{right}</View>
      </View>
      <OfflineStrip />
    </View>
  );
}
