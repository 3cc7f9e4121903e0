import { Pressable, View } from 'react-native';
import { classes } from './classes';
import { Text } from './text';

interface Props<Value extends string> {
  label: string;
  /** Each value with its words, in order. */
  options: Record<Value, string>;
  value: Value | undefined;
  onChange(value: NoInfer<Value>): void;
}

const entriesOf = <Value extends string>(options: Record<Value, string>) =>
  Object.entries(options) as [Value, string][];

export function Segmented<Value extends string>({ label, options, value, onChange }: Props<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap rounded-md bg-muted p-0.5">
      {entriesOf(options).map(([option, words]) => (
        <Pressable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          className={classes(
            'min-h-11 min-w-[30%] grow items-center justify-center rounded px-2 active:opacity-70',
            option === value && 'bg-brand',
          )}
        >
          <Text variant="label" tone={option === value ? 'white' : 'foreground'}>
            {words}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

export function TopTabs<Value extends string>({ label, options, value, onChange }: Props<Value>) {
  return (
    <View className="z-10 border-b border-border">
      <View role="tablist" aria-label={label} className="w-full max-w-2xl flex-row flex-wrap self-center">
        {entriesOf(options).map(([option, words]) => (
          <Pressable
            key={option}
            role="tab"
            aria-selected={option === value}
            onPress={() => onChange(option)}
            className={classes(
              '-mb-px min-h-12 min-w-[21%] grow items-center justify-center border-b-2 px-1 active:bg-muted',
              option === value ? 'border-accent' : 'border-transparent',
            )}
          >
            <Text variant="label" tone={option === value ? 'accent' : 'subtle'}>
              {words}
            </Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}
