import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { View } from 'react-native';
import { InlineButton } from './button';
import { classes } from './classes';
import { Icon } from './icon';
import { Text } from './text';

interface Props {
  /** Without a message nothing is drawn. */
  message: string | null | undefined | false;
  isFault?: boolean;
  icon?: LucideIcon;
  action?: { label: string; onPress(): void };
}

export function Notice({ message, isFault, icon = isFault ? CircleAlert : Info, action }: Props) {
  if (!message) return null;
  return (
    <View
      role={isFault ? 'alert' : 'status'}
      aria-live="polite"
      className={classes(
        'flex-row items-center gap-3 rounded-lg border p-3',
        isFault ? 'border-danger bg-card' : 'border-muted bg-muted',
      )}
    >
      <Icon as={icon} tone={isFault ? 'danger' : 'foreground'} />
      <Text variant="small" className="flex-1">
        {message}
      </Text>
      {action && <InlineButton {...action} />}
    </View>
  );
}
