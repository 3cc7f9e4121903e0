import { z } from 'zod';
import { isValidBpm } from '../heartRate';
import { idSchema, instantSchema } from './common';

const readingSchema = z.int().refine(isValidBpm, 'A heart rate is between 30 and 230 bpm');

export const testInputSchema = z.object({
  id: idSchema,
  taken_at: instantSchema,
  peak_hr: readingSchema,
  hr_after_60: readingSchema,
});
export type TestInput = z.infer<typeof testInputSchema>;

export const fitnessTestSchema = z.object({
  id: z.string(),
  user_id: z.string(),
  taken_at: z.string(),
  peak_hr: z.number(),
  hr_after_60: z.number(),
  score: z.number(),
  category: z.enum(['low', 'fair', 'good', 'excellent']),
});
export type FitnessTest = z.infer<typeof fitnessTestSchema>;
