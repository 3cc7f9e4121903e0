import { eq } from 'drizzle-orm';
import type { Role } from '@/core/contracts/profile';
import type { ScheduledSession } from '@/core/live';
import { holdsRole, type Membership } from '@/core/membership';
import { Refusal } from '@/core/refusal';
import type { Queries } from './db/connection';
import { profiles } from './db/schema';

const HOLDERS: Record<Role, string> = { member: 'members', trainer: 'trainers', admin: 'admins' };

function allowIf(isAllowed: boolean, message: string): void {
  if (!isAllowed) throw new Refusal(403, message);
}

export type Access = ReturnType<typeof createAccess>;

/** Every rule on who may see or do what. Each `require` throws a 403 when it is not met. */
export function createAccess(db: Queries) {
  async function coaches(viewer: Membership, userId: string): Promise<boolean> {
    const [person] = await db
      .select({ club_id: profiles.club_id })
      .from(profiles)
      .where(eq(profiles.id, userId));
    return holdsRole(viewer, 'trainer', person?.club_id ?? null);
  }

  function requireRole(viewer: Membership, role: Role, clubId: string | null): void {
    allowIf(holdsRole(viewer, role, clubId), `Only the club's ${HOLDERS[role]} can do this`);
  }

  /** Workouts, tests, clips and photo: for their owner and the trainers of the owner's club. */
  async function requireReader(viewer: Membership, ownerId: string): Promise<void> {
    allowIf(
      viewer.id === ownerId || (await coaches(viewer, ownerId)),
      'Only its owner and their trainers can see this',
    );
  }

  return {
    requireRole,
    requireReader,

    requireOwner(viewer: Membership, ownerId: string): void {
      allowIf(viewer.id === ownerId, 'This belongs to someone else');
    },

    async requireCommenter(viewer: Membership, ownerId: string): Promise<void> {
      allowIf(await coaches(viewer, ownerId), "Only the member's trainers can comment");
    },

    async requireMediaReader(viewer: Membership, scope: 'users' | 'clubs', ownerId: string): Promise<void> {
      if (scope === 'users') await requireReader(viewer, ownerId);
      else requireRole(viewer, 'member', ownerId);
    },

    requireSessionHost(viewer: Membership, session: ScheduledSession): void {
      const needed = session.trainer_id === viewer.id ? 'trainer' : 'admin';
      allowIf(holdsRole(viewer, needed, session.club_id), 'Only its trainer or an admin can end a session');
    },

    seesJoinCode: (viewer: Membership, clubId: string) => holdsRole(viewer, 'admin', clubId),

    /** Others get a route without its ends, which would show where the owner lives. */
    seesWholeRoute: (viewer: Membership, ownerId: string) => viewer.id === ownerId,
  };
}
