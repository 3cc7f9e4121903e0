import { shiftDays } from './calendar';
import type { FitnessTest, TestInput } from './contracts/fitnessTest';
import type { HrSample } from './contracts/workout';
import { readingAt } from './curve';
import { SAMPLE_HOLD_MS } from './heartRate';
import { MINUTE_MS, type LocalDate } from './time';
import { percentOfMax } from './zones';

export const EFFORT_MS = 3 * MINUTE_MS;
export const TEST_MS = EFFORT_MS + MINUTE_MS;
export const TARGET_PERCENT = 75;
const DUE_AFTER_DAYS = 6 * 7;
const OVERDUE_AFTER_DAYS = 8 * 7;

export const targetBpm = (maxHr: number) => Math.ceil((maxHr * TARGET_PERCENT) / 100);

export type Verdict =
  | { outcome: 'valid'; peak_hr: number; hr_after_60: number }
  | { outcome: 'tooEasy'; averagePercent: number }
  | { outcome: 'dropOut' };

/** Judges a test from its samples so far, the first of them at 0. Null while it should go on. */
export function judgeTest(samples: readonly HrSample[], elapsedMs: number, maxHr: number): Verdict | null {
  const heldMs = (index: number, untilMs: number) =>
    Math.max(0, Math.min(samples[index + 1]?.t_ms ?? elapsedMs, untilMs) - samples[index]!.t_ms);

  if (samples.some((_, index) => heldMs(index, TEST_MS) >= SAMPLE_HOLD_MS)) return { outcome: 'dropOut' };
  if (elapsedMs < EFFORT_MS) return null;

  const effort = samples.filter((sample) => sample.t_ms <= EFFORT_MS);
  const average = effort.reduce((sum, { bpm }, index) => sum + bpm * heldMs(index, EFFORT_MS), 0) / EFFORT_MS;
  const averagePercent = percentOfMax(average, maxHr);
  if (averagePercent < TARGET_PERCENT) return { outcome: 'tooEasy', averagePercent };
  if (elapsedMs < TEST_MS) return null;

  const hr_after_60 = readingAt({ pauses: [], hr_samples: samples }, TEST_MS);
  if (hr_after_60 === null) return { outcome: 'dropOut' };
  return { outcome: 'valid', peak_hr: Math.max(...effort.map((sample) => sample.bpm)), hr_after_60 };
}

export function scoreRecovery({
  peak_hr,
  hr_after_60,
}: Pick<TestInput, 'peak_hr' | 'hr_after_60'>): Pick<FitnessTest, 'score' | 'category'> {
  const score = peak_hr - hr_after_60;
  if (score < 12) return { score, category: 'low' };
  if (score < 20) return { score, category: 'fair' };
  return { score, category: score < 30 ? 'good' : 'excellent' };
}

export function scoredTest(test: TestInput, userId: string): FitnessTest {
  return { ...test, user_id: userId, ...scoreRecovery(test) };
}

export const nextTestDate = (lastTestDate: LocalDate) => shiftDays(lastTestDate, DUE_AFTER_DAYS);

export function testUrgency(lastTestDate: LocalDate, today: LocalDate): 'upcoming' | 'due' | 'overdue' {
  if (today > shiftDays(lastTestDate, OVERDUE_AFTER_DAYS)) return 'overdue';
  return today >= nextTestDate(lastTestDate) ? 'due' : 'upcoming';
}
