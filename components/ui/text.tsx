import { cva, type VariantProps } from 'class-variance-authority';
import { Text as NativeText, type TextProps } from 'react-native';
import { classes } from './classes';

// The base classes give text in a browser the flex defaults that it has on a phone.
const textLook = cva('min-w-0 max-w-full shrink-0', {
  variants: {
    variant: {
      title: 'font-bold text-2xl',
      heading: 'font-semibold text-lg',
      strong: 'font-semibold text-base',
      body: 'font-normal text-base',
      label: 'font-semibold text-sm',
      small: 'font-normal text-sm',
      caption: 'font-normal text-xs',
    },
    tone: {
      foreground: 'text-foreground',
      subtle: 'text-subtle',
      accent: 'text-accent',
      club: 'text-club',
      danger: 'text-danger',
      white: 'text-white',
    },
  },
  defaultVariants: { variant: 'body', tone: 'foreground' },
});

export type Tone = NonNullable<VariantProps<typeof textLook>['tone']>;

export function Text({ variant, tone, className, ...props }: TextProps & VariantProps<typeof textLook>) {
  return <NativeText className={classes(textLook({ variant, tone }), className)} {...props} />;
}

/** Digits of one width, so that a changing figure does not jitter. */
export function Figure({ style, ...props }: Parameters<typeof Text>[0]) {
  return <Text style={[{ fontVariant: ['tabular-nums'] }, style]} {...props} />;
}

export function Heading({ level = 2, ...props }: Parameters<typeof Text>[0] & { level?: 1 | 2 }) {
  return <Text variant="heading" role="heading" aria-level={level} {...props} />;
}
