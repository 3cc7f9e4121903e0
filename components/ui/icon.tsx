import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { usePalette } from '@/lib/theme/usePalette';
import type { Tone } from './text';

interface Props {
  as: LucideIcon;
  size?: number;
  tone?: Tone;
  color?: string;
  /** For an icon that says something which no text beside it does. */
  label?: string;
}

export function Icon({ as: Drawing, size = 20, tone = 'foreground', color, label }: Props) {
  const palette = usePalette();
  return (
    <View {...(label ? { accessible: true, role: 'img', 'aria-label': label } : { 'aria-hidden': true })}>
      <Drawing size={size} color={color ?? (tone === 'white' ? '#ffffff' : palette[tone])} />
    </View>
  );
}
