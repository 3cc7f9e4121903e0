import { z } from 'zod';
import { LIMITS } from '../limits';
import { idSchema, localDateSchema, typedCode, typedText } from './common';
import { profileSchema, roleSchema } from './profile';
import { workoutSchema } from './workout';

export const JOIN_CODE_LENGTH = 6;

export const clubInputSchema = z.object({
  name: typedText('A club name', LIMITS.nameChars).min(1, "Enter the club's name"),
});
export const joinSchema = z.object({ code: typedCode('join code', JOIN_CODE_LENGTH) });
export const roleChangeSchema = z.object({ role: roleSchema });
export const memberParamsSchema = z.object({ id: idSchema, userId: idSchema });

export const clubSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** A signed address under the server's origin. */
  logo_path: z.string().nullable(),
  /** Null for everyone but admins. */
  join_code: z.string().nullable(),
  created_by: z.string().nullable(),
  trainers: z.array(profileSchema.pick({ id: true, name: true, role: true })),
});
export type Club = z.infer<typeof clubSchema>;

export const memberQuerySchema = z.object({
  /** The first day of the viewer's week. Without it, the Monday of this week in UTC. */
  week_from: localDateSchema.optional(),
});

/** What trainers see of a member: never the e-mail address or the birth date. */
export const memberSchema = profileSchema
  .pick({ id: true, name: true, photo_path: true, role: true, weight_kg: true, rest_hr: true, max_hr: true })
  .extend({
    age: z.number(),
    week_minutes: z.number(),
    last_workout: workoutSchema
      .pick({ id: true, title: true, started_at: true, utc_offset_min: true })
      .nullable(),
  });
export type Member = z.infer<typeof memberSchema>;
