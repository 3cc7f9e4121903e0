import type { LiveSession, LiveTick } from './contracts/live';
import { HOUR_MS, MINUTE_MS, toInstant } from './time';

export const TICK_INTERVAL_MS = 2000;
export const SESSION_MAX_MS = 3 * HOUR_MS;
export const DEFAULT_SESSION_TITLE = 'Club session';
const SILENCE_MS = 15_000;
const MAX_POINTS_A_MINUTE = 5;

/** A session as it is stored. Its end is set from the start, so closing needs no timer. */
export type ScheduledSession = Omit<LiveSession, 'state' | 'ended_at'> & { ends_at: string };

export function sessionAt({ ends_at, ...session }: ScheduledSession, nowMs: number): LiveSession {
  const isOpen = nowMs < Date.parse(ends_at);
  return { ...session, state: isOpen ? 'open' : 'closed', ended_at: isOpen ? null : ends_at };
}

/** Whether a workout that names the session is a club session, however late it uploads. */
export function isClubWorkout(
  workout: { started_at: string; ended_at: string },
  session: ScheduledSession,
  member: { club_id: string | null; joined: boolean },
): boolean {
  const overlaps =
    Date.parse(workout.started_at) <= Date.parse(session.ends_at) &&
    Date.parse(workout.ended_at) >= Date.parse(session.started_at);
  return overlaps && (member.joined || member.club_id === session.club_id);
}

export function crediblePoints(claimed: number, sessionAgeMs: number): number {
  return Math.floor(Math.min(claimed, (MAX_POINTS_A_MINUTE * Math.max(0, sessionAgeMs)) / MINUTE_MS));
}

/** The leaderboard: most points first, ties in a fixed order, the silent left out. */
export function rankTicks(ticks: Iterable<LiveTick>, nowMs: number): LiveTick[] {
  const heardSince = toInstant(nowMs - SILENCE_MS);
  return [...ticks]
    .filter((tick) => tick.sent_at >= heardSince)
    .sort((a, b) => b.effort_points - a.effort_points || (a.user_id < b.user_id ? -1 : 1));
}
