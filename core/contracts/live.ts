import { z } from 'zod';
import { isValidBpm } from '../heartRate';
import { LIMITS } from '../limits';
import { ZONES } from '../zones';
import { typedText } from './common';

export const liveSessionInputSchema = z.object({ title: typedText('Title', LIMITS.titleChars).optional() });

export const liveSessionSchema = z.object({
  id: z.string(),
  club_id: z.string(),
  club_name: z.string(),
  trainer_id: z.string().nullable(),
  trainer_name: z.string().nullable(),
  title: z.string(),
  state: z.enum(['open', 'closed']),
  started_at: z.string(),
  ended_at: z.string().nullable(),
});
export type LiveSession = z.infer<typeof liveSessionSchema>;

const effortSchema = z.object({
  bpm: z.int().refine(isValidBpm).nullable(),
  zone: z.literal(ZONES).nullable(),
  effort_points: z.number().min(0),
});
export type Effort = z.infer<typeof effortSchema>;

const liveTickSchema = effortSchema.extend({
  session_id: z.string(),
  user_id: z.string(),
  name: z.string(),
  sent_at: z.string(),
});
export type LiveTick = z.infer<typeof liveTickSchema>;

export const clientMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('auth'), token: z.string() }),
  effortSchema.extend({ type: z.literal('tick') }),
]);
export type ClientMessage = z.infer<typeof clientMessageSchema>;

export const serverMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('board'), ticks: z.array(liveTickSchema) }),
  z.object({ type: z.literal('closed') }),
]);
export type ServerMessage = z.infer<typeof serverMessageSchema>;

/** Why the server closed a socket: 4000 plus the HTTP status that would fit. */
export const CLOSE_CODES = {
  ended: 1000,
  tryAgain: 1013,
  malformed: 4400,
  signedOut: 4401,
  refused: 4403,
  unknownSession: 4404,
  flooding: 4429,
} as const;
