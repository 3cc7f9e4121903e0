import { z } from 'zod';
import { LIMITS } from '../limits';
import { ageOn, type LocalDate } from '../time';
import { typedNumber, typedText } from './common';

export const sexSchema = z.enum(['f', 'm', 'x'], 'Choose female, male or other');
export type Sex = z.infer<typeof sexSchema>;

export const roleSchema = z.enum(['member', 'trainer', 'admin'], 'Choose member, trainer or admin');
export type Role = z.infer<typeof roleSchema>;

export const weightSchema = typedNumber({ label: 'Weight', min: 25, max: 300, unit: 'kg', decimals: true });
export const maxHrSchema = typedNumber({ label: 'Max HR', min: 100, max: 230, unit: 'bpm' });

export const suggestedMaxHr = (age: number) => 220 - age;

export const AGE_FAULT = 'Age must be between 13 and 100';

/** The one rule of the profile that depends on the date, so it stands beside the schema. */
export function isOfAge(birthDate: LocalDate, today: LocalDate): boolean {
  const age = ageOn(birthDate, today);
  return age >= 13 && age <= 100;
}

export const profileInputSchema = z
  .object({
    name: typedText('Name', LIMITS.nameChars).min(1, 'Enter your name'),
    birth_date: z.iso.date('Enter your birth date'),
    sex: sexSchema,
    height_cm: typedNumber({ label: 'Height', min: 100, max: 250, unit: 'cm' }),
    weight_kg: weightSchema,
    rest_hr: typedNumber({ label: 'Resting HR', min: 30, max: 120, unit: 'bpm' }),
    max_hr: maxHrSchema,
  })
  .refine(({ rest_hr, max_hr }) => max_hr > rest_hr, {
    path: ['max_hr'],
    error: 'Max HR must be above resting HR',
  });
export type ProfileInput = z.output<typeof profileInputSchema>;

export const profileSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** A signed address under the server's origin. */
  photo_path: z.string().nullable(),
  birth_date: z.string(),
  sex: sexSchema,
  height_cm: z.number(),
  weight_kg: z.number(),
  rest_hr: z.number(),
  max_hr: z.number(),
  club_id: z.string().nullable(),
  role: roleSchema,
  last_test_at: z.string().nullable(),
});
export type Profile = z.infer<typeof profileSchema>;

/** Who is signed in. The profile is null until it has been set up. */
export const accountSchema = z.object({
  id: z.string(),
  email: z.string(),
  /** Where the same account opens in a browser. */
  web_url: z.string(),
  profile: profileSchema.nullable(),
});
export type Account = z.infer<typeof accountSchema>;
