import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Pressable, View } from 'react-native';
import { IconButton } from '../ui/button';
import { Icon } from '../ui/icon';
import { Heading, Text } from '../ui/text';

interface Props {
  title: string;
  unit: 'week' | 'month' | 'year';
  isLatest?: boolean;
  onStep(by: -1 | 1): void;
  onTitlePress?(): void;
}

export function PeriodStepper({ title, unit, isLatest, onStep, onTitlePress }: Props) {
  return (
    <View className="flex-row items-center gap-1">
      <IconButton
        icon={ChevronLeft}
        label={`Previous ${unit}`}
        onPress={() => onStep(-1)}
        className="bg-muted"
      />
      {onTitlePress ? (
        <Pressable
          role="button"
          onPress={onTitlePress}
          className="min-h-11 flex-1 flex-row items-center justify-center gap-1 active:opacity-60"
        >
          <Text variant="heading" className="shrink text-center">
            {title}
          </Text>
          <Icon as={ChevronDown} size={16} tone="subtle" />
        </Pressable>
      ) : (
        <Heading className="flex-1 text-center">{title}</Heading>
      )}
      <IconButton
        icon={ChevronRight}
        label={`Next ${unit}`}
        disabled={isLatest}
        onPress={() => onStep(1)}
        className="bg-muted"
      />
    </View>
  );
}
