import { and, eq, gt, type SQL } from 'drizzle-orm';
import type { WorkoutUpload } from '@/core/contracts/workout';
import { isClubWorkout, type ScheduledSession } from '@/core/live';
import type { Membership } from '@/core/membership';
import { orNotFound } from '@/core/refusal';
import { toInstant } from '@/core/time';
import type { ClubSetting } from '@/core/workout';
import type { Queries } from '../db/connection';
import { liveSessions, participants } from '../db/schema';
import { announce } from './notices';

export const isOpenNow = () => gt(liveSessions.ends_at, toInstant(Date.now()));

export async function readSession(db: Queries, id: string): Promise<ScheduledSession> {
  return orNotFound((await db.select().from(liveSessions).where(eq(liveSessions.id, id)))[0], 'session');
}

export async function endSessions(db: Queries, which: SQL): Promise<ScheduledSession[]> {
  const ended = await db
    .update(liveSessions)
    .set({ ends_at: toInstant(Date.now()) })
    .where(and(which, isOpenNow()))
    .returning();
  for (const { id } of ended) await announce(db, { endedSessionId: id });
  return ended;
}

/** The session that makes an upload a club session, if the one it names does. */
export async function clubSettingOf(
  db: Queries,
  member: Membership,
  upload: WorkoutUpload,
): Promise<ClubSetting | null> {
  if (!upload.live_session_id) return null;
  const [row] = await db
    .select({ session: liveSessions, participant: participants.user_id })
    .from(liveSessions)
    .leftJoin(
      participants,
      and(eq(participants.session_id, liveSessions.id), eq(participants.user_id, member.id)),
    )
    .where(eq(liveSessions.id, upload.live_session_id));
  if (!row) return null;
  return isClubWorkout(upload, row.session, { ...member, joined: row.participant !== null })
    ? row.session
    : null;
}
