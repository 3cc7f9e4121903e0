import type { Clip } from '@/core/contracts/clip';
import type { Comment } from '@/core/contracts/comment';
import type { FitnessTest } from '@/core/contracts/fitnessTest';
import type { ProfileInput } from '@/core/contracts/profile';
import type { Route, RouteReply, RouteRequest } from '@/core/contracts/route';
import type { Streams, Workout } from '@/core/contracts/workout';
import type { ScheduledSession } from '@/core/live';
import { holdsRole, type Membership } from '@/core/membership';
import { Refusal } from '@/core/refusal';

export interface User extends Membership {
  email: string;
  password: string;
  profile?: ProfileInput;
  photo_path: string | null;
}

export const createState = () => ({
  users: new Map<string, User>(),
  accessTokens: new Map<string, User>(),
  refreshTokens: new Map<string, { user: User; signInId: string; parent?: string }>(),
  /** In the order of their last change. */
  workouts: new Map<
    string,
    { workout: Workout; streams: Streams; comments: Comment[]; clips: Clip[]; change: number }
  >(),
  tests: new Map<string, FitnessTest>(),
  clubs: new Map<
    string,
    { id: string; name: string; join_code: string; logo_path: string | null; created_by: string }
  >(),
  sessions: new Map<string, ScheduledSession>(),
  appliedEditIds: new Set<string>(),
  changes: 0,
});
export type State = ReturnType<typeof createState>;

export interface Call {
  state: State;
  user: User;
  fields: unknown;
  /** Answers 200 on a route that otherwise answers 201. */
  markKnown(): void;
}

export interface Handler {
  route: Route;
  handle(call: Call): unknown;
}

export const on = <R extends Route>(
  route: R,
  handle: (call: Call & RouteRequest<R>) => RouteReply<R>,
): Handler => ({ route, handle });

export function forbidUnless(isAllowed: boolean): void {
  if (!isAllowed) throw new Refusal(403, 'You are not allowed to do this');
}

export const coaches = ({ state, user }: Call, ownerId: string) =>
  holdsRole(user, 'trainer', state.users.get(ownerId)?.club_id ?? null);
export const requireReader = (call: Call, ownerId: string) =>
  forbidUnless(call.user.id === ownerId || coaches(call, ownerId));
