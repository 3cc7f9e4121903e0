import { randomUUID } from 'node:crypto';
import { isWithin } from '@/core/calendar';
import type { Clip } from '@/core/contracts/clip';
import { DONE } from '@/core/contracts/common';
import { ROUTES } from '@/core/contracts/routes';
import { WORKOUTS_PER_PAGE, type Streams, type Workout } from '@/core/contracts/workout';
import { scoredTest } from '@/core/fitnessTest';
import { isClubWorkout } from '@/core/live';
import { orNotFound, parseOrRefuse } from '@/core/refusal';
import { withoutPrivateEnds } from '@/core/route';
import { toInstant, workoutDate } from '@/core/time';
import { deletionMarker, ERASED, newestFirst, NO_STREAMS, requireClipCount, summarise } from '@/core/workout';
import { coaches, forbidUnless, on, requireReader, type Call, type State } from './state';

function keep(state: State, workout: Workout, streams: Streams): Workout {
  const { comments = [], clips = [] } = workout.deleted ? {} : (state.workouts.get(workout.id) ?? {});
  state.workouts.delete(workout.id);
  state.workouts.set(workout.id, { workout, streams, comments, clips, change: ++state.changes });
  return workout;
}

function own({ state, user }: Call, id: string) {
  const row = state.workouts.get(id);
  forbidUnless(!row || row.workout.user_id === user.id);
  return row;
}

function readable(call: Call, id: string) {
  const found = call.state.workouts.get(id);
  const row = orNotFound(found?.workout.deleted ? null : found, 'workout');
  requireReader(call, row.workout.user_id);
  return row;
}

export const trainingHandlers = [
  on(ROUTES.uploadWorkout, (call) => {
    const { state, user, body } = call;
    const known = own(call, body.id);
    if (known) call.markKnown();
    const session = state.sessions.get(body.live_session_id ?? '');
    const club = session && isClubWorkout(body, session, { ...user, joined: false }) ? session : null;
    const { workout, streams } = summarise(body, user.id, club);
    return known?.workout ?? keep(state, workout, streams);
  }),

  on(ROUTES.listWorkouts, (call) => {
    const { user_id = call.user.id, cursor, ...range } = call.query;
    requireReader(call, user_id);
    const all = newestFirst([...call.state.workouts.values()].map((row) => row.workout));
    const rest = all
      .slice(all.findIndex(({ id }) => id === cursor) + 1)
      .filter(
        (workout) => workout.user_id === user_id && !workout.deleted && isWithin(workoutDate(workout), range),
      );
    const workouts = rest.slice(0, WORKOUTS_PER_PAGE);
    return { workouts, next_cursor: rest.length > workouts.length ? workouts.at(-1)!.id : null };
  }),

  on(ROUTES.listChanges, ({ state, user, query }) => {
    const rest = [...state.workouts.values()].filter(
      (row) => row.workout.user_id === user.id && row.change > Number(query.cursor),
    );
    const page = rest.slice(0, WORKOUTS_PER_PAGE);
    return {
      workouts: page.map((row) => row.workout),
      cursor: String(page.at(-1)?.change ?? query.cursor),
      more: rest.length > page.length,
    };
  }),

  on(ROUTES.readWorkout, (call) => {
    const { workout, streams, ...attachments } = readable(call, call.params.id);
    const gps_points = workout.user_id === call.user.id ? streams.gps_points : withoutPrivateEnds(streams);
    return { ...workout, ...streams, ...attachments, gps_points };
  }),

  on(ROUTES.readAttachments, (call) => readable(call, call.params.id)),

  on(ROUTES.editWorkout, (call) => {
    const { workout, streams } = orNotFound(own(call, call.params.id), 'workout');
    const { edit_id = randomUUID(), ...fields } = call.body;
    if (workout.deleted || call.state.appliedEditIds.has(edit_id)) return workout;
    call.state.appliedEditIds.add(edit_id);
    return keep(call.state, { ...workout, ...fields }, streams);
  }),

  on(ROUTES.deleteWorkout, (call) => {
    const workout =
      own(call, call.params.id)?.workout ?? deletionMarker(call.params.id, call.user.id, Date.now());
    keep(call.state, { ...workout, ...ERASED }, NO_STREAMS);
    return DONE;
  }),

  on(ROUTES.addComment, (call) => {
    const { workout, comments } = readable(call, call.params.id);
    forbidUnless(coaches(call, workout.user_id));
    const author = { author_id: call.user.id, author_name: call.user.profile?.name ?? '' };
    comments.push({
      ...call.body,
      ...author,
      id: randomUUID(),
      workout_id: workout.id,
      created_at: toInstant(Date.now()),
    });
    return comments.at(-1)!;
  }),

  on(ROUTES.uploadClip, (call) => {
    const { id = randomUUID(), ...fields } = parseOrRefuse(ROUTES.uploadClip.form, call.fields);
    own(call, fields.workout_id);
    const { clips } = readable(call, fields.workout_id);
    const files = {
      video_path: `/clip/${id}`,
      overlay_path: null,
      overlay_state: 'unavailable',
      upload_state: 'uploaded',
    } as const;
    const clip: Clip = { ...fields, ...files, id, user_id: call.user.id };
    if (clips.some((known) => known.id === id)) call.markKnown();
    else {
      requireClipCount(clips.length + 1);
      clips.push(clip);
    }
    return clip;
  }),

  on(ROUTES.saveTest, ({ state, user, body, markKnown }) => {
    if (state.tests.has(body.id)) markKnown();
    else state.tests.set(body.id, scoredTest(body, user.id));
    const test = state.tests.get(body.id)!;
    forbidUnless(test.user_id === user.id);
    return test;
  }),

  on(ROUTES.listTests, (call) => {
    const { user_id = call.user.id } = call.query;
    requireReader(call, user_id);
    return {
      tests: [...call.state.tests.values()]
        .filter((test) => test.user_id === user_id)
        .sort((a, b) => b.taken_at.localeCompare(a.taken_at)),
    };
  }),
];
