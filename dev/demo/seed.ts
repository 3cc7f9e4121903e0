import { eq } from 'drizzle-orm';
import { biometricsOn } from '@/core/biometrics';
import { dateOf, noonOf, shiftDays } from '@/core/calendar';
import type { ProfileInput } from '@/core/contracts/profile';
import { DAY_MS, HOUR_MS, MINUTE_MS, toInstant, type LocalDate } from '@/core/time';
import { summarise, type ClubSetting } from '@/core/workout';
import { hashPassword } from '@/server/auth/passwords';
import type { Database } from '@/server/db/connection';
import { clubs, comments, fitnessTests, liveSessions, profiles, users } from '@/server/db/schema';
import { createWorkoutTable } from '@/server/workouts/table';
import { pickFrom, seededRandom } from '../random';
import { DEMO_PASSWORD, DEMO_PEOPLE } from './people';
import { CLASSES, generateUpload, OUTSIDE_ACTIVITIES, type Activity } from './workouts';

const CLUB = { id: '7c3aee00-0000-4000-8000-000000000001', name: 'Riverside Athletic', join_code: 'THRUM7' };
const DAYS = 92;
const NOTES = [
  '',
  '',
  '',
  'Legs felt heavy at first.',
  'Slept well and it showed.',
  'Windy on the way back.',
];
const COMMENTS = ['Good pacing. Keep the recoveries this easy.', 'Strong finish! Take it gently tomorrow.'];

type Person = ProfileInput & { id: string };

async function addPeople(db: Database): Promise<Person[]> {
  const password_hash = await hashPassword(DEMO_PASSWORD);
  const accounts = await db
    .insert(users)
    .values(DEMO_PEOPLE.map(({ email }) => ({ email, password_hash })))
    .returning();
  await db.insert(clubs).values({ ...CLUB, created_by: accounts[0]!.id });
  const rows = DEMO_PEOPLE.map(({ profile, role }, index) => ({
    ...profile,
    role,
    id: accounts[index]!.id,
    club_id: CLUB.id,
  }));
  return db.insert(profiles).values(rows).returning();
}

async function addTraining(db: Database, people: Person[], random: () => number): Promise<void> {
  const workouts = createWorkoutTable(db);
  const trainer = people[1]!;
  const at = (date: LocalDate, hour: number) => noonOf(date).getTime() + Math.round((hour - 12) * HOUR_MS);

  async function add(
    person: Person,
    activity: Activity,
    startMs: number,
    club: ClubSetting | null,
  ): Promise<void> {
    const minutes = activity.minutes * (club ? 0.96 + 0.04 * random() : 0.8 + 0.4 * random());
    if (startMs + minutes * MINUTE_MS > Date.now()) return;
    const start = new Date(startMs);
    const occasion = {
      startMs,
      random,
      utc_offset_min: 0 - start.getTimezoneOffset(),
      biometrics: biometricsOn(person, dateOf(start)),
    };
    const upload = generateUpload({ ...activity, minutes }, occasion);
    if (club) upload.kind = 'live';
    else upload.notes = pickFrom(NOTES, random);
    if (!club && random() < 0.2) upload.pauses = [{ from_ms: 14 * MINUTE_MS, to_ms: 16 * MINUTE_MS }];
    const { workout, streams } = summarise(upload, person.id, club);
    await workouts.insert(workout, streams);
    if (random() < 0.15) {
      await db.insert(comments).values({
        workout_id: workout.id,
        author_id: trainer.id,
        body: pickFrom(COMMENTS, random),
        created_at: workout.ended_at,
      });
    }
  }

  for (let daysAgo = DAYS; daysAgo >= 0; daysAgo--) {
    const date = shiftDays(dateOf(new Date()), -daysAgo);
    const lesson = CLASSES.find(({ weekday }) => weekday === noonOf(date).getDay());
    if (lesson && at(date, lesson.hour + 1) < Date.now()) {
      const times = {
        started_at: toInstant(at(date, lesson.hour)),
        ends_at: toInstant(at(date, lesson.hour + 1)),
      };
      const host = {
        club_id: CLUB.id,
        club_name: CLUB.name,
        trainer_id: trainer.id,
        trainer_name: trainer.name,
      };
      const [session] = await db
        .insert(liveSessions)
        .values({ ...times, ...host, title: lesson.title })
        .returning();
      for (const person of people)
        if (random() < 0.62) await add(person, lesson, at(date, lesson.hour), session!);
    }
    for (const person of people) {
      if (random() < 0.38)
        await add(
          person,
          pickFrom(OUTSIDE_ACTIVITIES, random),
          at(date, pickFrom([8, 12, 16, 19], random) + random() / 2),
          null,
        );
    }
  }
}

/** A club with three months of training up to now. It does nothing when the club is there. */
export async function seedDemoData(db: Database): Promise<void> {
  if (await db.$count(clubs, eq(clubs.id, CLUB.id))) return;
  const random = seededRandom(7);
  const people = await addPeople(db);
  await addTraining(db, people, random);
  const tests = people.flatMap(({ id: user_id, max_hr }, index) =>
    [0, 1].map((round) => {
      const peak_hr = Math.round(0.88 * max_hr);
      const taken_at = toInstant(Date.now() - (50 + 4 * index - 44 * round) * DAY_MS);
      return {
        id: crypto.randomUUID(),
        user_id,
        taken_at,
        peak_hr,
        hr_after_60: peak_hr - 14 - Math.round(12 * random()) - 5 * round,
      };
    }),
  );
  await db.insert(fitnessTests).values(tests);
}
