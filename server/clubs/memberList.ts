import { and, between, desc, eq, not, sql, type SQL } from 'drizzle-orm';
import { weekOf } from '@/core/calendar';
import type { Member } from '@/core/contracts/club';
import { wholeMinutes } from '@/core/format';
import { ageOn, localDateAt, type LocalDate } from '@/core/time';
import type { Viewer } from '../auth/signIns';
import type { ServerContext } from '../context';
import { profiles, workouts } from '../db/schema';

/** One query, however many members: two index look-ups for each. */
export async function readMembers(
  { db, media }: ServerContext,
  viewer: Viewer,
  which: SQL | undefined,
  weekFrom?: LocalDate,
): Promise<Member[]> {
  const today = localDateAt(Date.now(), 0);
  const from = weekFrom ?? weekOf(today, 'monday').from;
  const isMembers = and(eq(workouts.user_id, profiles.id), not(workouts.deleted));
  const latest = db
    .select({
      id: workouts.id,
      title: workouts.title,
      started_at: workouts.started_at,
      utc_offset_min: workouts.utc_offset_min,
    })
    .from(workouts)
    .where(isMembers)
    .orderBy(desc(workouts.local_date), desc(workouts.started_at))
    .limit(1)
    .as('latest');
  const week = db
    .select({ seconds: sql<number>`coalesce(sum(${workouts.duration_s}), 0)::float8`.as('seconds') })
    .from(workouts)
    .where(and(isMembers, between(workouts.local_date, from, sql`${from}::date + 6`)))
    .as('week');

  const { id, name, role, weight_kg, rest_hr, max_hr, birth_date, photo_file } = profiles;
  const rows = await db
    .select({
      ...{ id, name, role, weight_kg, rest_hr, max_hr, birth_date, photo_file },
      weekSeconds: week.seconds,
      last_workout: {
        id: latest.id,
        title: latest.title,
        started_at: latest.started_at,
        utc_offset_min: latest.utc_offset_min,
      },
    })
    .from(profiles)
    .leftJoinLateral(latest, sql`true`)
    .crossJoinLateral(week)
    .where(which)
    .orderBy(sql`lower(${name})`, id);

  return rows.map((row) => ({
    ...row,
    age: ageOn(row.birth_date, today),
    photo_path: row.photo_file && media.addressOf(row.photo_file, viewer),
    week_minutes: wholeMinutes(row.weekSeconds),
  }));
}
