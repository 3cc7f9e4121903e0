import { z } from 'zod';
import { clipFieldsSchema, clipSchema } from '../clip';
import { commentInputSchema, commentSchema } from '../comment';
import { doneSchema, idParamsSchema, idSchema } from '../common';
import { fitnessTestSchema, testInputSchema } from '../fitnessTest';
import type { Route } from '../route';
import {
  attachmentsSchema,
  workoutChangesQuerySchema,
  workoutChangesSchema,
  workoutDetailSchema,
  workoutPatchSchema,
  workoutListQuerySchema,
  workoutListSchema,
  workoutSchema,
  workoutUploadSchema,
} from '../workout';

export const trainingRoutes = {
  uploadWorkout: {
    method: 'POST',
    path: '/workouts',
    summary: 'Upload a workout; a known id answers 200 and changes nothing',
    body: workoutUploadSchema,
    reply: workoutSchema,
    creates: true,
  },
  listWorkouts: {
    method: 'GET',
    path: '/workouts',
    summary: 'List summaries between two local dates, newest first',
    query: workoutListQuerySchema,
    reply: workoutListSchema,
  },
  listChanges: {
    method: 'GET',
    path: '/workouts/changes',
    summary: "List one's own summaries changed since a cursor, deleted ones too",
    query: workoutChangesQuerySchema,
    reply: workoutChangesSchema,
  },
  readWorkout: {
    method: 'GET',
    path: '/workouts/:id',
    summary: 'Read a workout with its samples, comments and clips',
    params: idParamsSchema,
    reply: workoutDetailSchema,
  },
  readAttachments: {
    method: 'GET',
    path: '/workouts/:id/attachments',
    summary: "Read only a workout's comments and clips",
    params: idParamsSchema,
    reply: attachmentsSchema,
  },
  editWorkout: {
    method: 'PATCH',
    path: '/workouts/:id',
    summary: 'Edit title or notes',
    params: idParamsSchema,
    body: workoutPatchSchema,
    reply: workoutSchema,
  },
  deleteWorkout: {
    method: 'DELETE',
    path: '/workouts/:id',
    summary: 'Delete a workout, also one whose upload has not arrived yet',
    params: idParamsSchema,
    reply: doneSchema,
  },
  addComment: {
    method: 'POST',
    path: '/workouts/:id/comments',
    summary: "Comment on a member's workout",
    params: idParamsSchema,
    body: commentInputSchema,
    reply: commentSchema,
    creates: true,
  },
  uploadClip: {
    method: 'POST',
    path: '/clips',
    summary: "Add a clip to one's own workout",
    form: clipFieldsSchema,
    reply: clipSchema,
    creates: true,
  },
  saveTest: {
    method: 'POST',
    path: '/tests',
    summary: 'Save a fitness test; a known id answers 200',
    body: testInputSchema,
    reply: fitnessTestSchema,
    creates: true,
  },
  listTests: {
    method: 'GET',
    path: '/tests',
    summary: 'List fitness tests, newest first',
    query: z.object({ user_id: idSchema.optional() }),
    reply: z.object({ tests: z.array(fitnessTestSchema) }),
  },
} as const satisfies Record<string, Route>;
