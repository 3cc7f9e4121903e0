import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { CLIP_TOO_LONG } from '@/core/contracts/clip';
import { ROUTES } from '@/core/contracts/routes';
import { LIMITS } from '@/core/limits';
import { orNotFound, parseOrRefuse, Refusal } from '@/core/refusal';
import { requireClipCount } from '@/core/workout';
import type { ServerContext } from '../context';
import { inTransaction } from '../db/connection';
import { clips } from '../db/schema';
import { serve } from '../http/serve';
import { workoutFolder } from '../media/files';
import { receiveFile } from '../media/receive';
import { inspectVideo } from '../media/video';
import { describeClip, holdWorkout } from '../workouts/attachments';

export function serveClips(api: FastifyInstance, context: ServerContext): void {
  const { db, access, media, overlays, workouts } = context;

  serve(api, ROUTES.uploadClip, async ({ viewer, request, reply }) => {
    const upload = await receiveFile(request, 'A clip', LIMITS.clipBytes);
    const { id = randomUUID(), ...fields } = parseOrRefuse(ROUTES.uploadClip.form, upload.fields);
    access.requireOwner(viewer, orNotFound(await workouts.find(fields.workout_id), 'workout').user_id);

    const video = await inspectVideo(upload.path);
    if (!video)
      throw Refusal.of('file', 'This file is not a video that Thrum can read. Use MP4, MOV or WebM.', 415);
    if (video.lengthMs > LIMITS.clipAcceptedMs) throw Refusal.of('file', CLIP_TOO_LONG);

    const video_file = `${workoutFolder(viewer.id, fields.workout_id)}/${id}.${video.extension}`;
    const { clip, isNew } = await inTransaction(db, async (tx) => {
      await holdWorkout(tx, fields.workout_id);
      const { rowCount } = await tx
        .insert(clips)
        .values({ ...fields, id, user_id: viewer.id, video_file })
        .onConflictDoNothing();
      requireClipCount(await tx.$count(clips, eq(clips.workout_id, fields.workout_id)));
      if (rowCount === 1) await media.copyFile(upload.path, video_file);
      return {
        clip: orNotFound((await tx.select().from(clips).where(eq(clips.id, id)))[0], 'clip'),
        isNew: rowCount === 1,
      };
    });
    access.requireOwner(viewer, clip.user_id);

    if (clip.overlay_state === 'queued') await overlays.add(id);
    if (!isNew) reply.code(200);
    return describeClip(context, viewer, clip);
  });
}
