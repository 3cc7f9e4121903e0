import type { Biometrics } from './contracts/workout';

const KJ_PER_KCAL = 4.184;

/** The heart-rate formula of Keytel et al. (2005). */
export function kcalPerMinute(bpm: number, { sex, weight_kg, age }: Biometrics): number {
  const male = -55.0969 + 0.6309 * bpm + 0.1988 * weight_kg + 0.2017 * age;
  const female = -20.4022 + 0.4472 * bpm - 0.1263 * weight_kg + 0.074 * age;
  const kilojoules = sex === 'm' ? male : sex === 'f' ? female : (male + female) / 2;
  return Math.max(0, kilojoules / KJ_PER_KCAL);
}
