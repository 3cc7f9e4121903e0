import { useToday } from '@/lib/hooks/useServices';
import { inputFrame, type ValueInputProps } from '../ui/field';

export function BirthDateInput({ value, isInvalid, onChange }: ValueInputProps) {
  return (
    <input
      type="date"
      aria-label="Birth date"
      aria-invalid={isInvalid}
      autoComplete="bday"
      max={useToday()}
      value={value}
      onChange={({ target }) => onChange(target.value)}
      className={inputFrame(isInvalid)}
    />
  );
}
