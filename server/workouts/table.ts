import { randomUUID } from 'node:crypto';
import {
  and,
  arrayContains,
  between,
  desc,
  eq,
  getTableColumns,
  gt,
  not,
  sql,
  type Placeholder,
  type SQL,
} from 'drizzle-orm';
import {
  WORKOUTS_PER_PAGE,
  type Streams,
  type Workout,
  type WorkoutPatch,
  type WorkoutListQuery,
} from '@/core/contracts/workout';
import { packStreams, unpackStreams } from '@/core/packing';
import { workoutDate } from '@/core/time';
import { deletionMarker, ERASED, NO_STREAMS } from '@/core/workout';
import { inTransaction, type Database } from '../db/connection';
import { clips, comments, workouts } from '../db/schema';
import { nextChange } from './changeFeed';

const { change_seq: changeSeq, edit_ids: editIds, ...givenColumns } = getTableColumns(workouts);
const { local_date: localDate, streams: packedStreams, ...summary } = givenColumns;
const { placeholder } = sql;
const MAX_EDIT_IDS = 50;

const toRow = (workout: Workout, streams: Streams) => ({
  ...workout,
  local_date: workoutDate(workout),
  streams: packStreams(streams),
});

export type WorkoutTable = ReturnType<typeof createWorkoutTable>;

/** The queries on workouts. The frequent ones are prepared once. */
export function createWorkoutTable(db: Database) {
  const hasId = eq(workouts.id, placeholder('id'));
  const isUsers = eq(workouts.user_id, placeholder('user_id'));

  const placeholders = Object.fromEntries(Object.keys(givenColumns).map((name) => [name, placeholder(name)]));
  const insertion = nextChange(db, placeholder('user_id'));
  const insertNew = insertion.writer
    .insert(workouts)
    .values({
      ...(placeholders as Record<keyof typeof givenColumns, Placeholder>),
      change_seq: insertion.change_seq,
    })
    .onConflictDoNothing()
    .prepare('insert_workout');

  const selectOne = db.select(summary).from(workouts).where(hasId).prepare('workout');
  const selectWhole = db
    .select({ workout: summary, packed: packedStreams })
    .from(workouts)
    .where(and(hasId, not(workouts.deleted)))
    .prepare('whole_workout');

  const selectPage = (name: string, after?: SQL) =>
    db
      .select(summary)
      .from(workouts)
      .where(
        and(
          isUsers,
          not(workouts.deleted),
          between(localDate, placeholder('from'), placeholder('to')),
          after,
        ),
      )
      .orderBy(desc(localDate), desc(workouts.started_at), desc(workouts.id))
      .limit(WORKOUTS_PER_PAGE + 1)
      .prepare(name);
  const firstPage = selectPage('first_workouts');
  const laterPage = selectPage(
    'later_workouts',
    sql`(local_date, started_at, id) < (select local_date, started_at, id from ${workouts} where ${hasId} and ${isUsers})`,
  );

  const selectChanges = db
    .select({ ...summary, changeSeq })
    .from(workouts)
    .where(and(isUsers, gt(changeSeq, placeholder('cursor'))))
    .orderBy(changeSeq)
    .limit(WORKOUTS_PER_PAGE + 1)
    .prepare('workout_changes');

  return {
    /** False, and nothing changes, when the id is known. */
    async insert(workout: Workout, streams: Streams): Promise<boolean> {
      return (await insertNew.execute(toRow(workout, streams))).rowCount === 1;
    },

    /** Finds deleted workouts too. */
    find: async (id: string): Promise<Workout | undefined> => (await selectOne.execute({ id }))[0],

    async findWithStreams(id: string) {
      const [row] = await selectWhole.execute({ id });
      return row && { workout: row.workout, streams: unpackStreams(row.packed) };
    },

    async idsOf(userId: string): Promise<string[]> {
      const rows = await db.select({ id: workouts.id }).from(workouts).where(eq(workouts.user_id, userId));
      return rows.map((row) => row.id);
    },

    async list(user_id: string, { from = '-infinity', to = 'infinity', cursor }: WorkoutListQuery) {
      const rows = await (cursor ? laterPage : firstPage).execute({ user_id, from, to, id: cursor });
      const page = rows.slice(0, WORKOUTS_PER_PAGE);
      return { workouts: page, next_cursor: rows.length > page.length ? page.at(-1)!.id : null };
    },

    async changesSince(user_id: string, cursor: string) {
      const rows = await selectChanges.execute({ user_id, cursor });
      const page = rows.slice(0, WORKOUTS_PER_PAGE);
      return {
        workouts: page,
        cursor: String(page.at(-1)?.changeSeq ?? cursor),
        more: rows.length > page.length,
      };
    },

    /** Returns undefined if the user has no such workout, has deleted it, or `edit_id` was already applied. */
    async edit(userId: string, id: string, patch: WorkoutPatch): Promise<Workout | undefined> {
      const { edit_id = randomUUID(), ...fields } = patch;
      const { writer, change_seq } = nextChange(db, userId);
      const isEditable = and(eq(workouts.id, id), eq(workouts.user_id, userId), not(workouts.deleted));
      const edit_ids = sql`(array_prepend(${edit_id}::uuid, ${editIds}))[1:${MAX_EDIT_IDS}]`;
      const [workout] = await writer
        .update(workouts)
        .set({ ...fields, change_seq, edit_ids })
        .where(and(isEditable, not(arrayContains(editIds, [edit_id]))))
        .returning(summary);
      return workout;
    },

    /** Leaves only a marker. False when the id is someone else's. */
    erase: (userId: string, id: string) =>
      inTransaction(db, async (tx) => {
        const { writer, change_seq } = nextChange(tx, userId);
        const marker = toRow(deletionMarker(id, userId, Date.now()), NO_STREAMS);
        const { rowCount } = await writer
          .insert(workouts)
          .values({ ...marker, change_seq })
          .onConflictDoUpdate({
            target: workouts.id,
            set: { ...ERASED, streams: marker.streams, change_seq },
            setWhere: eq(workouts.user_id, userId),
          });
        if (rowCount === 0) return false;
        await tx.delete(comments).where(eq(comments.workout_id, id));
        await tx.delete(clips).where(eq(clips.workout_id, id));
        return true;
      }),
  };
}
