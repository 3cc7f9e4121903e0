import { z } from 'zod';
import { LIMITS } from '../limits';
import { elapsedMsOf } from '../time';
import { clipSchema } from './clip';
import { commentSchema } from './comment';
import { idSchema, instantSchema, localDateSchema, longList, typedText } from './common';
import { maxHrSchema, sexSchema, weightSchema } from './profile';

export const workoutKindSchema = z.enum(['indoor', 'gps', 'live']);
export type WorkoutKind = z.infer<typeof workoutKindSchema>;

/** The member's body as it was when the workout started. */
export const biometricsSchema = z.object({
  sex: sexSchema,
  age: z.number(),
  weight_kg: z.number(),
  max_hr: z.number(),
});
export type Biometrics = z.infer<typeof biometricsSchema>;

export const pauseSchema = z.object({ from_ms: z.number(), to_ms: z.number() });
export type Pause = z.infer<typeof pauseSchema>;

const hrSampleSchema = z.object({ t_ms: z.number(), bpm: z.number() });
export type HrSample = z.infer<typeof hrSampleSchema>;

const gpsPointSchema = z.object({ t_ms: z.number(), lat: z.number(), lon: z.number(), acc_m: z.number() });
export type GpsPoint = z.infer<typeof gpsPointSchema>;

const rawFixSchema = gpsPointSchema.extend({ acc_m: z.number().nullish() });
export type RawFix = z.infer<typeof rawFixSchema>;

const streamsSchema = z.object({
  pauses: z.array(pauseSchema),
  hr_samples: z.array(hrSampleSchema),
  gps_points: z.array(gpsPointSchema),
});
export type Streams = z.infer<typeof streamsSchema>;

const titleSchema = typedText('Title', LIMITS.titleChars);
const notesSchema = typedText('Notes', LIMITS.notesChars);

export const workoutUploadSchema = z
  .object({
    id: idSchema,
    kind: workoutKindSchema,
    live_session_id: idSchema.nullish(),
    started_at: instantSchema,
    ended_at: instantSchema,
    utc_offset_min: z
      .int()
      .min(-14 * 60)
      .max(14 * 60),
    title: titleSchema.default(''),
    notes: notesSchema.default(''),
    biometrics: z.object({
      sex: sexSchema,
      // Wider than the profile's rule: a birthday or a wrong clock must not cost a workout.
      age: z.int().min(0).max(150),
      weight_kg: weightSchema,
      max_hr: maxHrSchema,
    }),
    pauses: longList(pauseSchema).default([]),
    hr_samples: longList(hrSampleSchema).default([]),
    gps_points: longList(rawFixSchema).default([]),
  })
  .refine((upload) => !(elapsedMsOf(upload) < 0), {
    path: ['ended_at'],
    error: 'A workout cannot end before it starts',
  })
  .refine((upload) => !(elapsedMsOf(upload) > LIMITS.workoutMs), {
    path: ['ended_at'],
    error: 'A workout can last at most 24 hours',
  });
export type WorkoutUpload = z.output<typeof workoutUploadSchema>;

export const workoutEditSchema = z.object({ title: titleSchema.optional(), notes: notesSchema.optional() });
export type WorkoutEdit = z.infer<typeof workoutEditSchema>;

/** `edit_id` is an idempotency key: a repeated or delayed request cannot overwrite a newer edit. */
export const workoutPatchSchema = workoutEditSchema.extend({ edit_id: idSchema.optional() });
export type WorkoutPatch = z.infer<typeof workoutPatchSchema>;

const totalsSchema = z.object({
  duration_s: z.number(),
  avg_hr: z.number().nullable(),
  max_hr: z.number().nullable(),
  calories: z.number(),
  effort_points: z.number(),
  zone_s: z.array(z.number()).length(5),
  distance_m: z.number().nullable(),
  /** The time over which `distance_m` was measured. GPS may cover only part of a workout. */
  route_duration_s: z.number(),
});
export type Totals = z.infer<typeof totalsSchema>;

/** A workout's summary: all of it but its samples. */
export const workoutSchema = z.object({
  id: z.string(),
  user_id: z.string(),
  club_id: z.string().nullable(),
  club_name: z.string().nullable(),
  trainer_name: z.string().nullable(),
  source: z.enum(['app', 'club']),
  kind: workoutKindSchema,
  live_session_id: z.string().nullable(),
  started_at: z.string(),
  ended_at: z.string(),
  utc_offset_min: z.number(),
  title: z.string(),
  notes: z.string(),
  biometrics: biometricsSchema,
  ...totalsSchema.shape,
  deleted: z.boolean(),
});
export type Workout = z.infer<typeof workoutSchema>;

/** What can be added to a workout after it was recorded. */
export const attachmentsSchema = z.object({ comments: z.array(commentSchema), clips: z.array(clipSchema) });
export type Attachments = z.infer<typeof attachmentsSchema>;

export const workoutDetailSchema = workoutSchema.extend({
  ...streamsSchema.shape,
  ...attachmentsSchema.shape,
});

const BAD_CURSOR = 'This cursor did not come from this server';

export const workoutListQuerySchema = z.object({
  from: localDateSchema.optional(),
  to: localDateSchema.optional(),
  user_id: idSchema.optional(),
  /** The id of the last workout on the page before. */
  cursor: z.guid(BAD_CURSOR).optional(),
});
export type WorkoutListQuery = z.infer<typeof workoutListQuerySchema>;

export const workoutListSchema = z.object({
  workouts: z.array(workoutSchema),
  next_cursor: z.string().nullable(),
});

export const workoutChangesQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,15}$/, BAD_CURSOR)
    .default('0'),
});

export const workoutChangesSchema = z.object({
  workouts: z.array(workoutSchema),
  cursor: z.string(),
  more: z.boolean(),
});

export const WORKOUTS_PER_PAGE = 200;
