import type { FastifyInstance } from 'fastify';
import { DONE } from '@/core/contracts/common';
import { ROUTES } from '@/core/contracts/routes';
import { LIMITS } from '@/core/limits';
import { orNotFound } from '@/core/refusal';
import { withoutPrivateEnds } from '@/core/route';
import { summarise } from '@/core/workout';
import type { Viewer } from '../auth/signIns';
import type { ServerContext } from '../context';
import { inTransaction } from '../db/connection';
import { comments } from '../db/schema';
import { serve } from '../http/serve';
import { clubSettingOf } from '../live/sessions';
import { workoutFolder } from '../media/files';
import { holdWorkout, readAttachments } from '../workouts/attachments';

export function serveWorkouts(api: FastifyInstance, context: ServerContext): void {
  const { db, access, media, workouts } = context;
  const ownerOf = async (id: string) => orNotFound(await workouts.find(id), 'workout').user_id;

  async function ownWorkout(viewer: Viewer, id: string) {
    const workout = orNotFound(await workouts.find(id), 'workout');
    access.requireOwner(viewer, workout.user_id);
    return workout;
  }

  serve(
    api,
    ROUTES.uploadWorkout,
    async ({ viewer, body, reply }) => {
      const { workout, streams } = summarise(body, viewer.id, await clubSettingOf(db, viewer, body));
      if (await workouts.insert(workout, streams)) return workout;
      reply.code(200);
      return ownWorkout(viewer, body.id);
    },
    { bodyLimit: LIMITS.workoutBytes },
  );

  serve(api, ROUTES.listWorkouts, async ({ viewer, query }) => {
    const ownerId = query.user_id ?? viewer.id;
    await access.requireReader(viewer, ownerId);
    return workouts.list(ownerId, query);
  });

  serve(api, ROUTES.listChanges, ({ viewer, query }) => workouts.changesSince(viewer.id, query.cursor));

  serve(api, ROUTES.readWorkout, async ({ viewer, params }) => {
    const [stored, attachments] = await Promise.all([
      workouts.findWithStreams(params.id),
      readAttachments(context, viewer, params.id),
    ]);
    const { workout, streams } = orNotFound(stored, 'workout');
    await access.requireReader(viewer, workout.user_id);
    const gps_points = access.seesWholeRoute(viewer, workout.user_id)
      ? streams.gps_points
      : withoutPrivateEnds(streams);
    return { ...workout, ...streams, gps_points, ...attachments };
  });

  serve(api, ROUTES.readAttachments, async ({ viewer, params }) => {
    await access.requireReader(viewer, await ownerOf(params.id));
    return readAttachments(context, viewer, params.id);
  });

  serve(
    api,
    ROUTES.editWorkout,
    async ({ viewer, params, body }) =>
      (await workouts.edit(viewer.id, params.id, body)) ?? ownWorkout(viewer, params.id),
  );

  serve(api, ROUTES.deleteWorkout, async ({ viewer, params }) => {
    if (!(await workouts.erase(viewer.id, params.id))) await ownWorkout(viewer, params.id);
    await media.remove(workoutFolder(viewer.id, params.id));
    return DONE;
  });

  serve(api, ROUTES.addComment, async ({ viewer, params, body }) => {
    await access.requireCommenter(viewer, await ownerOf(params.id));
    return inTransaction(db, async (tx) => {
      await holdWorkout(tx, params.id);
      const [comment] = await tx
        .insert(comments)
        .values({ ...body, workout_id: params.id, author_id: viewer.id })
        .returning();
      return { ...comment!, author_name: viewer.name! };
    });
  });
}
