import type { ReactNode, Ref } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { TextInput, View, type TextInputProps } from 'react-native';

import { classes } from './classes';
import { Text } from './text';

export const inputFrame = (isInvalid?: boolean) =>
  classes(
    'min-h-12 rounded-md border bg-background px-3 py-2 font-normal text-base text-foreground placeholder:text-subtle',
    isInvalid ? 'border-danger' : 'border-subtle/60',
  );

interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  className?: string;
}

export function Field({ label, hint, error, className, children }: FieldProps & { children: ReactNode }) {
  return (
    <View className={classes('gap-1.5', className)}>
      <Text variant="label">{label}</Text>
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" variant="small" tone="danger">
          {error}
        </Text>
      ) : (
        hint !== undefined && (
          <Text variant="caption" tone="subtle">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

export function Input({
  isInvalid,
  className,
  ...props
}: TextInputProps & { isInvalid?: boolean; ref?: Ref<TextInput> }) {
  return (
    <TextInput
      aria-invalid={isInvalid}

      textAlignVertical={props.multiline ? 'top' : 'center'}
      className={classes(inputFrame(isInvalid), props.multiline && 'min-h-24', className)}
      {...props}
    />
  );
}

type FormInputProps<Typed extends FieldValues, Checked> = Omit<FieldProps, 'error'> &
  TextInputProps & { control: Control<Typed, unknown, Checked>; name: Path<Typed> };

/** A text field of a form from `useCheckedForm`. */
export function FormInput<Typed extends FieldValues, Checked>({
  control,
  name,
  label,
  hint,
  className,
  onChangeText,
  ...props
}: FormInputProps<Typed, Checked>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message} className={className}>
      <Input
        ref={ref}
        aria-label={label}
        isInvalid={fieldState.invalid}
        value={String(value ?? '')}
        onBlur={onBlur}
        onChangeText={(text) => {
          onChange(text);
          onChangeText?.(text);
        }}
        {...props}
      />
    </Field>
  );
}

/** For an input that has a phone version and a browser version. */
export interface ValueInputProps {
  value: string;
  isInvalid: boolean;
  onChange(value: string): void;
}
