import { z } from 'zod';
import { LIMITS } from '../limits';
import { SECOND_MS } from '../time';
import { idSchema } from './common';

export const CLIP_TOO_LONG = `A clip can be at most ${LIMITS.clipMs / SECOND_MS} seconds long`;

/** The text parts that go with the file. Sending the same `id` again makes no second clip. */
export const clipFieldsSchema = z.object({
  id: idSchema.optional(),
  workout_id: idSchema,
  start_ms: z.coerce.number<number>().int().min(0).max(LIMITS.workoutMs),
  length_ms: z.coerce.number<number>().int().min(1).max(LIMITS.clipAcceptedMs, CLIP_TOO_LONG),
});

export const clipSchema = z.object({
  id: z.string(),
  workout_id: z.string(),
  user_id: z.string(),
  /** A signed address under the server's origin. */
  video_path: z.string(),
  /** The copy with heart rate and zone drawn in, once it exists. */
  overlay_path: z.string().nullable(),
  overlay_state: z.enum(['queued', 'ready', 'unavailable']),
  start_ms: z.number(),
  length_ms: z.number(),
  upload_state: z.enum(['local', 'uploading', 'uploaded', 'failed']),
});
export type Clip = z.infer<typeof clipSchema>;
