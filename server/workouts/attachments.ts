import { and, eq, getTableColumns, not } from 'drizzle-orm';
import type { Clip } from '@/core/contracts/clip';
import type { Attachments } from '@/core/contracts/workout';
import { orNotFound } from '@/core/refusal';
import type { Viewer } from '../auth/signIns';
import type { ServerContext } from '../context';
import type { Queries } from '../db/connection';
import { clips, comments, profiles, workouts } from '../db/schema';
import { overlayFileOf } from '../media/files';

export function describeClip(
  { media, overlays }: ServerContext,
  viewer: Viewer,
  { video_file, ...clip }: typeof clips.$inferSelect,
): Clip {
  const isReady = clip.overlay_state === 'ready';
  return {
    ...clip,
    video_path: media.addressOf(video_file, viewer),
    overlay_path: isReady ? media.addressOf(overlayFileOf(video_file), viewer) : null,
    overlay_state: isReady || overlays.isAvailable ? clip.overlay_state : 'unavailable',
    upload_state: 'uploaded',
  };
}

export async function readAttachments(
  context: ServerContext,
  viewer: Viewer,
  workoutId: string,
): Promise<Attachments> {
  const { db } = context;
  const [commentRows, clipRows] = await Promise.all([
    db
      .select({ ...getTableColumns(comments), author_name: profiles.name })
      .from(comments)
      .innerJoin(profiles, eq(profiles.id, comments.author_id))
      .where(eq(comments.workout_id, workoutId))
      .orderBy(comments.created_at),
    db.select().from(clips).where(eq(clips.workout_id, workoutId)).orderBy(clips.start_ms),
  ]);
  return { comments: commentRows, clips: clipRows.map((clip) => describeClip(context, viewer, clip)) };
}

/** Keeps a workout from being deleted, or added to by another, until the transaction ends. */
export async function holdWorkout(tx: Queries, id: string): Promise<void> {
  const [held] = await tx
    .select({ id: workouts.id })
    .from(workouts)
    .where(and(eq(workouts.id, id), not(workouts.deleted)))
    .for('no key update');
  orNotFound(held, 'workout');
}
