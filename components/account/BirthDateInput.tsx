import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform, Pressable } from 'react-native';
import { dateOf, formatDate, noonOf, shiftMonths } from '@/core/calendar';
import { useToday } from '@/lib/hooks/useServices';
import { classes } from '../ui/classes';
import { inputFrame, type ValueInputProps } from '../ui/field';
import { Text } from '../ui/text';

const STARTING_AGE = 30;

export function BirthDateInput({ value, isInvalid, onChange }: ValueInputProps) {
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const words = value ? formatDate(value, 'd MMMM yyyy') : 'Choose a date';
  const picker = {
    value: noonOf(value || shiftMonths(today, -12 * STARTING_AGE)),
    minimumDate: noonOf('1900-01-01'),
    maximumDate: noonOf(today),
    mode: 'date',
    display: 'spinner',
    onValueChange: (_event: unknown, date: Date) => onChange(dateOf(date)),
  } as const;

  return (
    <>
      <Pressable
        role="button"
        aria-label={`Birth date: ${words}`}
        onPress={() => (Platform.OS === 'android' ? DateTimePickerAndroid.open(picker) : setIsOpen(!isOpen))}
        className={classes(inputFrame(isInvalid), 'justify-center active:bg-muted')}
      >
        <Text tone={value ? 'foreground' : 'subtle'}>{words}</Text>
      </Pressable>
      {isOpen && <DateTimePicker {...picker} />}
    </>
  );
}
