import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { classes } from './classes';
import { Icon } from './icon';
import { Text, type Tone } from './text';

interface Props {
  title: string;
  detail?: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** In place of an icon. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

const FRAME = 'min-h-12 flex-row items-center gap-3 py-1.5';

export function RowContent({ title, detail, icon, tone, leading, trailing }: Props) {
  return (
    <>
      {icon ? <Icon as={icon} size={24} tone={tone ?? 'accent'} /> : leading}
      <View className="flex-1">
        <Text variant="strong" tone={tone} numberOfLines={2}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="small" tone="subtle">
            {detail}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );
}

export function Row({ onPress, ...content }: Props & { onPress?(): void }) {
  if (!onPress)
    return (
      <View className={FRAME}>
        <RowContent {...content} />
      </View>
    );
  return (
    <Pressable role="button" onPress={() => onPress()} className={classes(FRAME, 'active:opacity-60')}>
      <RowContent {...content} />
      <Icon as={ChevronRight} tone="subtle" />
    </Pressable>
  );
}

/** The whole row is the switch, so that it is large enough for a thumb. */
export function SwitchRow({
  isOn,
  onChange,
  ...content
}: Props & { isOn: boolean; onChange(isOn: boolean): void }) {
  return (
    <Pressable
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      className={classes(FRAME, 'active:opacity-60')}
    >
      <RowContent {...content} />
      <View
        className={classes('w-12 rounded-full p-0.5', isOn ? 'items-end bg-brand' : 'items-start bg-subtle')}
      >
        <View className="h-6 w-6 rounded-full bg-white" />
      </View>
    </Pressable>
  );
}
