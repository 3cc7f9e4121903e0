import Search from 'lucide-react-native/icons/search';
import { View } from 'react-native';
import { Input } from './field';
import { Icon } from './icon';

export function SearchBox({
  label,
  value,
  onChange,
}: {
  label: string;
  value: string;
  onChange(text: string): void;
}) {
  return (
    <View className="justify-center">
      <Input
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        inputMode="search"
        autoCorrect={false}
        clearButtonMode="while-editing"
        className="pl-10"
      />
      <View className="pointer-events-none absolute left-3">
        <Icon as={Search} tone="subtle" />
      </View>
    </View>
  );
}
