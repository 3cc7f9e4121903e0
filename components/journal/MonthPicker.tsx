import { useState } from 'react';
import { View } from 'react-native';
import { formatDate, shiftMonths } from '@/core/calendar';
import type { LocalDate } from '@/core/time';
import { Button } from '../ui/button';
import { Dialog } from '../ui/dialog';
import { PeriodStepper } from './PeriodStepper';

interface Props {
  /** The first day of the month that is showing. */
  current: LocalDate;
  onPick(firstDay: LocalDate): void;
}

export function MonthPicker({ current, onPick }: Props) {
  const [january, setJanuary] = useState(`${current.slice(0, 4)}-01-01`);
  return (
    <Dialog title="Go to a month" onClose={() => onPick(current)}>
      <PeriodStepper
        unit="year"
        title={january.slice(0, 4)}
        onStep={(by) => setJanuary(shiftMonths(january, 12 * by))}
      />
      <View className="flex-row flex-wrap gap-2">
        {Array.from({ length: 12 }, (_, index) => shiftMonths(january, index)).map((month) => (
          <Button
            key={month}
            variant={month === current ? 'filled' : 'outline'}
            label={formatDate(month, 'MMM')}
            onPress={() => onPick(month)}
            className="w-[30%] grow"
          />
        ))}
      </View>
      <Button variant="plain" label="Cancel" onPress={() => onPick(current)} />
    </Dialog>
  );
}
