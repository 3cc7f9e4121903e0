import { useState, type ReactNode } from 'react';
import { Platform, Pressable, ScrollView, View } from 'react-native';
import { useStore } from 'zustand';
import { classes } from '@/components/ui/classes';
import { Text } from '@/components/ui/text';
import { MINUTE_MS } from '@/core/time';
import { DEMO_LOGINS, DEMO_PASSWORD } from '../demo/people';
import { SWITCHES, type Controls } from '../devices/controls';

function Chip({ label, isOn, onPress }: { label: string; isOn?: boolean; onPress(): void }) {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={classes('rounded-md px-2.5 py-2 active:opacity-60', isOn ? 'bg-brand' : 'bg-zinc-700')}
    >
      <Text variant="caption" tone="white">
        {label}
      </Text>
    </Pressable>
  );
}

function Group({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View className="flex-row flex-wrap items-center gap-1.5">
      <Text variant="caption" tone="white" className="w-10 font-semibold">
        {title}
      </Text>
      {children}
    </View>
  );
}

/** Sits below the app and takes its own room, so that it covers nothing. */
export function DevPanel({ controls, advance }: { controls: Controls; advance(ms: number): void }) {
  const [isOpen, setIsOpen] = useState(false);
  const values = useStore(controls);
  return (
    <View
      role="complementary"
      aria-label="Stand-ins"
      className={classes('bg-zinc-900', Platform.OS !== 'web' && 'pb-8')}
    >
      <Pressable
        role="button"
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        className="items-center py-1"
      >
        <Text variant="caption" tone="white">
          {isOpen ? 'Hide the dev panel' : 'Dev panel'}
        </Text>
      </Pressable>
      {isOpen && (
        <ScrollView className="max-h-64" contentContainerClassName="gap-3 p-3">
          <Group title="BPM">
            {[null, 100, 114, 140, 160, 170, 182].map((bpm) => (
              <Chip
                key={bpm}
                label={`${bpm ?? 'Intervals'}`}
                isOn={values.bpm === bpm}
                onPress={() => controls.setState({ bpm })}
              />
            ))}
          </Group>
          <Group title="Clock">
            {[0, 1, 10, 60].map((clockSpeed) => (
              <Chip
                key={clockSpeed}
                label={`× ${clockSpeed}`}
                isOn={values.clockSpeed === clockSpeed}
                onPress={() => controls.setState({ clockSpeed })}
              />
            ))}
            <Chip label="+ 1 min" onPress={() => advance(MINUTE_MS)} />
          </Group>
          <Group title="Faults">
            {(Object.keys(SWITCHES) as (keyof typeof SWITCHES)[]).map((name) => (
              <Chip
                key={name}
                label={SWITCHES[name]}
                isOn={values[name]}
                onPress={() => controls.setState({ [name]: !values[name] })}
              />
            ))}
          </Group>
          <Text selectable variant="caption" tone="white">
            Sign in as {Object.values(DEMO_LOGINS).join(', ')} with the password {DEMO_PASSWORD}
          </Text>
          {values.notes.slice(-4).map((note, index) => (
            <Text key={index} selectable variant="caption" className="text-zinc-400">
              {note}
            </Text>
          ))}
        </ScrollView>
      )}
    </View>
  );
}
