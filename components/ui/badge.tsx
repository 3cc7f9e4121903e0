import { View } from 'react-native';
import { classes } from './classes';
import { Text } from './text';

const BORDERS = {
  accent: 'border-accent',
  club: 'border-club',
  danger: 'border-danger',
  subtle: 'border-subtle',
};

export function Badge({ label, tone }: { label: string; tone: keyof typeof BORDERS }) {
  return (
    <View className={classes('rounded-full border px-2 py-px', BORDERS[tone])}>
      <Text variant="caption" tone={tone} className="font-semibold">
        {label}
      </Text>
    </View>
  );
}
