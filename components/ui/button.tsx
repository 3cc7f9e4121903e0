import { cva } from 'class-variance-authority';
import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, Pressable } from 'react-native';
import { usePalette } from '@/lib/theme/usePalette';
import { classes } from './classes';
import { Icon } from './icon';
import { Text, type Tone } from './text';

const TONES = {
  filled: 'white',
  destructive: 'white',
  outline: 'foreground',
  plain: 'accent',
  warning: 'danger',
} as const;

const buttonLook = cva(
  'min-h-12 max-w-full flex-row items-center justify-center gap-2 rounded-md px-4 py-2 active:opacity-70',
  {
    variants: {
      variant: {
        filled: 'bg-brand',
        destructive: 'bg-red-700',
        outline: 'border border-border',
        plain: '',
        warning: '',
      },
      disabled: { true: 'opacity-50' },
    },
  },
);

interface Props {
  label: string;
  onPress(): void;
  variant?: keyof typeof TONES;
  icon?: LucideIcon;
  disabled?: boolean;
  isBusy?: boolean;
  className?: string;
}

export function Button({ label, onPress, variant = 'filled', icon, disabled, isBusy, className }: Props) {
  const palette = usePalette();
  const tone = TONES[variant];
  return (
    <Pressable
      role="button"
      aria-busy={isBusy}
      disabled={disabled}
      onPress={() => isBusy || onPress()}
      className={classes(buttonLook({ variant, disabled }), className)}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={tone === 'white' ? '#ffffff' : palette[tone]} />
      ) : (
        icon && <Icon as={icon} tone={tone} />
      )}
      <Text variant="strong" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}

/** An action in a heading's row. It is as tall as a thumb needs, and takes only a line's room. */
export function InlineButton({ label, onPress }: Pick<Props, 'label' | 'onPress'>) {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="-my-3 min-h-11 min-w-11 items-end justify-center active:opacity-60"
    >
      <Text variant="label" tone="accent">
        {label}
      </Text>
    </Pressable>
  );
}

type IconButtonProps = Pick<Props, 'label' | 'onPress' | 'disabled' | 'className'> & {
  icon: LucideIcon;
  tone?: Tone;
};

export function IconButton({ label, icon, tone, onPress, disabled, className }: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={classes(
        'h-11 w-11 items-center justify-center rounded-full active:opacity-60',
        disabled && 'opacity-30',
        className,
      )}
    >
      <Icon as={icon} size={24} tone={tone} />
    </Pressable>
  );
}
