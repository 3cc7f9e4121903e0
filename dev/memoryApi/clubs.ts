import { randomInt, randomUUID } from 'node:crypto';
import { isWithin, shiftDays, weekOf } from '@/core/calendar';
import { JOIN_CODE_LENGTH, type Club, type Member } from '@/core/contracts/club';
import { DONE } from '@/core/contracts/common';
import type { Role } from '@/core/contracts/profile';
import { ROUTES } from '@/core/contracts/routes';
import { wholeMinutes } from '@/core/format';
import { DEFAULT_SESSION_TITLE, SESSION_MAX_MS, sessionAt } from '@/core/live';
import { drawCode, holdsRole, requireAnotherAdmin } from '@/core/membership';
import { orNotFound, Refusal } from '@/core/refusal';
import { reportOf } from '@/core/reports';
import { ageOn, localDateAt, toInstant, workoutDate, type LocalDate } from '@/core/time';
import { newestFirst } from '@/core/workout';
import { forbidUnless, on, type Call, type State, type User } from './state';

const rosterOf = (state: State, clubId: string | null) =>
  [...state.users.values()].filter((user) => user.club_id === clubId);

function clubFor({ state, user }: Call, role: Role, id = user.club_id): Club {
  forbidUnless(holdsRole(user, role, id));
  const club = state.clubs.get(id!)!;
  const trainers = rosterOf(state, id).filter((person) => person.role !== 'member');
  return {
    ...club,
    join_code: user.role === 'admin' ? club.join_code : null,
    trainers: trainers.map((person) => ({ ...person, ...person.profile! })),
  };
}

function enter(user: User, club_id: string, role: Role): void {
  if (user.club_id || !user.profile) throw new Refusal(409, 'Joining needs a profile, and no other club');
  Object.assign(user, { club_id, role });
}

function leave(state: State, person: User) {
  requireAnotherAdmin(
    person,
    rosterOf(state, person.club_id).filter((other) => other !== person),
  );
  Object.assign(person, { club_id: null, role: 'member' });
  return DONE;
}

function administered(call: Call, { id, userId }: { id: string; userId: string }): User {
  return orNotFound(
    rosterOf(call.state, clubFor(call, 'admin', id).id).find((person) => person.id === userId),
    'member',
  );
}

function describeMember(state: State, person: User, weekFrom?: LocalDate): Member {
  const today = localDateAt(Date.now(), 0);
  const from = weekFrom ?? weekOf(today, 'monday').from;
  const all = newestFirst(
    [...state.workouts.values()]
      .map((row) => row.workout)
      .filter(({ user_id, deleted }) => user_id === person.id && !deleted),
  );
  const week = reportOf(
    all.filter((workout) => isWithin(workoutDate(workout), { from, to: shiftDays(from, 6) })),
  );
  return {
    ...person,
    ...person.profile!,
    age: ageOn(person.profile!.birth_date, today),
    week_minutes: wholeMinutes(week.duration_s),
    last_workout: all[0] ?? null,
  };
}

const openSessions = ({ state, user }: Call) =>
  [...state.sessions.values()]
    .map((session) => sessionAt(session, Date.now()))
    .filter((session) => session.club_id === user.club_id && session.state === 'open');

export const clubHandlers = [
  on(ROUTES.createClub, (call) => {
    const club = {
      ...call.body,
      id: randomUUID(),
      join_code: drawCode(JOIN_CODE_LENGTH, randomInt),
      logo_path: null,
      created_by: call.user.id,
    };
    enter(call.user, club.id, 'admin');
    call.state.clubs.set(club.id, club);
    return clubFor(call, 'admin');
  }),

  on(ROUTES.joinClub, (call) => {
    const { id } = orNotFound(
      [...call.state.clubs.values()].find((club) => club.join_code === call.body.code),
      'club',
    );
    if (call.user.club_id !== id) enter(call.user, id, 'member');
    return clubFor(call, 'member');
  }),

  on(ROUTES.leaveClub, ({ state, user }) => leave(state, user)),

  on(ROUTES.readClub, (call) => clubFor(call, 'member', call.params.id)),

  on(ROUTES.uploadLogo, (call) => {
    call.state.clubs.get(clubFor(call, 'admin', call.params.id).id)!.logo_path = `/logo/${randomUUID()}`;
    return clubFor(call, 'admin');
  }),

  on(ROUTES.listMembers, (call) => ({
    members: rosterOf(call.state, clubFor(call, 'trainer', call.params.id).id).map((person) =>
      describeMember(call.state, person, call.query.week_from),
    ),
  })),

  on(ROUTES.changeRole, (call) => {
    const person = administered(call, call.params);
    if (call.body.role !== 'admin') requireAnotherAdmin(person, rosterOf(call.state, person.club_id));
    person.role = call.body.role;
    return DONE;
  }),

  on(ROUTES.removeMember, (call) => leave(call.state, administered(call, call.params))),

  on(ROUTES.listLiveSessions, (call) => ({ sessions: openSessions(call) })),

  on(ROUTES.startLiveSession, (call) => {
    const { id: club_id, name: club_name } = clubFor(call, 'trainer');
    const { id: trainer_id, profile } = call.user;
    if (openSessions(call).some((open) => open.trainer_id === trainer_id))
      throw new Refusal(409, 'You already have an open session');
    const times = { started_at: toInstant(Date.now()), ends_at: toInstant(Date.now() + SESSION_MAX_MS) };
    const session = {
      ...times,
      id: randomUUID(),
      club_id,
      club_name,
      trainer_id,
      trainer_name: profile!.name,
      title: call.body?.title || DEFAULT_SESSION_TITLE,
    };
    call.state.sessions.set(session.id, session);
    return sessionAt(session, Date.now());
  }),

  on(ROUTES.endLiveSession, (call) => {
    const session = orNotFound(call.state.sessions.get(call.params.id), 'session');
    clubFor(call, session.trainer_id === call.user.id ? 'trainer' : 'admin', session.club_id);
    session.ends_at = toInstant(Math.min(Date.now(), Date.parse(session.ends_at)));
    return sessionAt(session, Date.now());
  }),
];
