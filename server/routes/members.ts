import { and, eq, sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { DONE } from '@/core/contracts/common';
import { ROUTES } from '@/core/contracts/routes';
import type { Membership } from '@/core/membership';
import { orNotFound } from '@/core/refusal';
import type { Viewer } from '../auth/signIns';
import { readMembers } from '../clubs/memberList';
import { assignRole, changeRoster, leaveClub } from '../clubs/roster';
import type { ServerContext } from '../context';
import type { Queries } from '../db/connection';
import { barredCodes, clubs, profiles } from '../db/schema';
import { serve } from '../http/serve';

export function serveMembers(api: FastifyInstance, context: ServerContext): void {
  const { access } = context;

  async function administer(
    viewer: Viewer,
    { id: clubId, userId }: { id: string; userId: string },
    change: (tx: Queries, roster: Membership[], person: Membership) => Promise<void>,
  ) {
    access.requireRole(viewer, 'admin', clubId);
    await changeRoster(context, clubId, (tx, roster) =>
      change(
        tx,
        roster,
        orNotFound(
          roster.find(({ id }) => id === userId),
          'member',
        ),
      ),
    );
    return DONE;
  }

  serve(api, ROUTES.listMembers, async ({ viewer, params, query }) => {
    access.requireRole(viewer, 'trainer', params.id);
    return { members: await readMembers(context, viewer, eq(profiles.club_id, params.id), query.week_from) };
  });

  serve(api, ROUTES.readMember, async ({ viewer, params, query }) => {
    access.requireRole(viewer, 'trainer', params.id);
    await access.requireReader(viewer, params.userId);
    const isAsked = and(eq(profiles.club_id, params.id), eq(profiles.id, params.userId));
    return orNotFound((await readMembers(context, viewer, isAsked, query.week_from))[0], 'member');
  });

  serve(api, ROUTES.changeRole, ({ viewer, params, body }) =>
    administer(viewer, params, (tx, roster, person) => assignRole(tx, roster, person, body.role)),
  );

  serve(api, ROUTES.removeMember, ({ viewer, params }) =>
    administer(viewer, params, async (tx, roster, person) => {
      await leaveClub(tx, roster, person.id);
      const currentCode = tx.select({ code: clubs.join_code }).from(clubs).where(eq(clubs.id, params.id));
      await tx
        .insert(barredCodes)
        .values({ user_id: person.id, join_code: sql`${currentCode}` })
        .onConflictDoNothing();
    }),
  );

  serve(api, ROUTES.leaveClub, async ({ viewer }) => {
    await changeRoster(context, viewer.club_id, (tx, roster) => leaveClub(tx, roster, viewer.id));
    return DONE;
  });
}
