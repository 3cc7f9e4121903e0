import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  customType,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import type { Clip } from '@/core/contracts/clip';
import type { Role, Sex } from '@/core/contracts/profile';
import type { Biometrics, Workout } from '@/core/contracts/workout';

/** A time that reads and writes as the ISO 8601 UTC text of the API. */
const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamptz',
  fromDriver: (value) => new Date(value).toISOString(),
});

const bytes = customType<{ data: Uint8Array }>({ dataType: () => 'bytea' });

/** Whatever names a user this way goes when the account does. */
const ownedByUser = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });
const partOfWorkout = () =>
  uuid()
    .notNull()
    .references(() => workouts.id, { onDelete: 'cascade' });

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  password_hash: text().notNull(),
  created_at: instant()
    .notNull()
    .default(sql`now()`),
  /** The place of the newest change in this user's feed. */
  change_seq: bigint({ mode: 'number' }).notNull().default(0),
});

/** One signed-in device. */
export const signIns = pgTable(
  'sign_ins',
  { id: uuid().primaryKey().defaultRandom(), user_id: ownedByUser(), expires_at: instant().notNull() },
  (table) => [index().on(table.user_id)],
);

export const refreshTokens = pgTable(
  'refresh_tokens',
  {
    hash: text().primaryKey(),
    sign_in_id: uuid()
      .notNull()
      .references(() => signIns.id, { onDelete: 'cascade' }),
    parent_hash: text(),
  },
  (table) => [index().on(table.sign_in_id)],
);

export const resetCodes = pgTable('reset_codes', {
  user_id: ownedByUser().primaryKey(),
  hash: text().notNull(),
  expires_at: instant().notNull(),
});

export const attempts = pgTable('attempts', {
  key: text().primaryKey(),
  count: integer().notNull(),
  expires_at: instant().notNull(),
});

export const clubs = pgTable('clubs', {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  logo_file: text(),
  join_code: text().notNull().unique(),
  created_by: uuid().references(() => users.id, { onDelete: 'set null' }),
});

export const profiles = pgTable(
  'profiles',
  {
    id: ownedByUser().primaryKey(),
    name: text().notNull(),
    photo_file: text(),
    birth_date: date().notNull(),
    sex: text().$type<Sex>().notNull(),
    height_cm: integer().notNull(),
    weight_kg: doublePrecision().notNull(),
    rest_hr: integer().notNull(),
    max_hr: integer().notNull(),
    club_id: uuid().references(() => clubs.id),
    role: text().$type<Role>().notNull().default('member'),
  },
  (table) => [index().on(table.club_id)],
);

/** The code that was valid when someone was removed, which no longer lets them in. */
export const barredCodes = pgTable(
  'barred_codes',
  { user_id: ownedByUser(), join_code: text().notNull() },
  (table) => [primaryKey({ columns: [table.user_id, table.join_code] })],
);

/** Sessions outlive their club and carry its name, so that a late upload is still a club session. */
export const liveSessions = pgTable(
  'live_sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    club_id: uuid().notNull(),
    club_name: text().notNull(),
    trainer_id: uuid().references(() => users.id, { onDelete: 'set null' }),
    trainer_name: text(),
    title: text().notNull(),
    started_at: instant().notNull(),
    ends_at: instant().notNull(),
  },
  (table) => [index().on(table.club_id, table.ends_at), index().on(table.trainer_id, table.ends_at)],
);

export const participants = pgTable(
  'participants',
  {
    user_id: ownedByUser(),
    session_id: uuid()
      .notNull()
      .references(() => liveSessions.id),
  },
  (table) => [primaryKey({ columns: [table.user_id, table.session_id] })],
);

export const workouts = pgTable(
  'workouts',
  {
    id: uuid().primaryKey(),
    user_id: ownedByUser(),
    club_id: uuid(),
    club_name: text(),
    trainer_name: text(),
    source: text().$type<Workout['source']>().notNull(),
    kind: text().$type<Workout['kind']>().notNull(),
    live_session_id: uuid(),
    started_at: instant().notNull(),
    ended_at: instant().notNull(),
    utc_offset_min: integer().notNull(),
    title: text().notNull(),
    notes: text().notNull(),
    biometrics: jsonb().$type<Biometrics>().notNull(),
    duration_s: integer().notNull(),
    avg_hr: integer(),
    max_hr: integer(),
    calories: integer().notNull(),
    effort_points: integer().notNull(),
    zone_s: jsonb().$type<number[]>().notNull(),
    distance_m: integer(),
    route_duration_s: integer().notNull(),
    deleted: boolean().notNull(),
    local_date: date().notNull(),
    change_seq: bigint({ mode: 'number' }).notNull(),
    /** The idempotency keys of the latest edits, newest first. */
    edit_ids: uuid().array().notNull().default([]),
    /** Pauses, samples and fixes, as `core/packing` writes them. */
    streams: bytes().notNull(),
  },
  (table) => [
    index().on(table.user_id, table.local_date, table.started_at, table.id),
    index().on(table.user_id, table.change_seq),
    index()
      .on(table.live_session_id)
      .where(sql`live_session_id is not null`),
  ],
);

export const comments = pgTable(
  'comments',
  {
    id: uuid().primaryKey().defaultRandom(),
    workout_id: partOfWorkout(),
    author_id: ownedByUser(),
    body: text().notNull(),
    created_at: instant()
      .notNull()
      .default(sql`now()`),
  },
  (table) => [index().on(table.workout_id), index().on(table.author_id)],
);

export const clips = pgTable(
  'clips',
  {
    id: uuid().primaryKey(),
    workout_id: partOfWorkout(),
    user_id: uuid().notNull(),
    video_file: text().notNull(),
    overlay_state: text().$type<Clip['overlay_state']>().notNull().default('queued'),
    start_ms: integer().notNull(),
    length_ms: integer().notNull(),
  },
  (table) => [index().on(table.workout_id)],
);

export const fitnessTests = pgTable(
  'fitness_tests',
  {
    id: uuid().primaryKey(),
    user_id: ownedByUser(),
    taken_at: instant().notNull(),
    peak_hr: integer().notNull(),
    hr_after_60: integer().notNull(),
  },
  (table) => [index().on(table.user_id, table.taken_at)],
);
