import { View } from 'react-native';
import { classes } from '../ui/classes';
import { Text } from '../ui/text';

export function LegendItem({ label, swatchClassName }: { label: string; swatchClassName: string }) {
  return (
    <View className="flex-row items-center gap-1.5">
      <View className={classes('h-3 w-3 rounded-sm', swatchClassName)} />
      <Text variant="caption" tone="subtle">
        {label}
      </Text>
    </View>
  );
}
