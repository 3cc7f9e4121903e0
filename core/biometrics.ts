import { AGE_FAULT, isOfAge, type ProfileInput } from './contracts/profile';
import type { Biometrics } from './contracts/workout';
import { Refusal } from './refusal';
import { ageOn, localDateAt, type LocalDate } from './time';

export function biometricsOn(
  { sex, birth_date, weight_kg, max_hr }: ProfileInput,
  today: LocalDate,
): Biometrics {
  return { sex, age: Math.max(0, ageOn(birth_date, today)), weight_kg, max_hr };
}

const FURTHEST_OFFSETS_MIN = [-12 * 60, 14 * 60];

/** For a server, which does not know the member's date: any date in force on Earth will do. */
export function requireOfAge(birthDate: LocalDate, nowMs: number): void {
  if (!FURTHEST_OFFSETS_MIN.some((offset) => isOfAge(birthDate, localDateAt(nowMs, offset)))) {
    throw Refusal.of('birth_date', AGE_FAULT);
  }
}
