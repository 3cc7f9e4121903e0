import { and, eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { ROUTES } from '@/core/contracts/routes';
import { DEFAULT_SESSION_TITLE, SESSION_MAX_MS, sessionAt } from '@/core/live';
import { orNotFound, Refusal } from '@/core/refusal';
import { toInstant } from '@/core/time';
import type { ServerContext } from '../context';
import { inTransaction } from '../db/connection';
import { clubs, liveSessions, profiles } from '../db/schema';
import { serve } from '../http/serve';
import { endSessions, isOpenNow, readSession } from '../live/sessions';

export function serveLiveSessions(api: FastifyInstance, { db, access }: ServerContext): void {
  serve(api, ROUTES.listLiveSessions, async ({ viewer }) => {
    if (!viewer.club_id) return { sessions: [] };
    const rows = await db
      .select()
      .from(liveSessions)
      .where(and(eq(liveSessions.club_id, viewer.club_id), isOpenNow()))
      .orderBy(liveSessions.started_at);
    return { sessions: rows.map((row) => sessionAt(row, Date.now())) };
  });

  serve(api, ROUTES.startLiveSession, async ({ viewer, body }) => {
    access.requireRole(viewer, 'trainer', viewer.club_id);
    return inTransaction(db, async (tx) => {
      // The lock on the trainer's row makes a double tap start one session.
      const [host] = await tx
        .select({
          trainer_id: profiles.id,
          trainer_name: profiles.name,
          club_id: clubs.id,
          club_name: clubs.name,
        })
        .from(profiles)
        .innerJoin(clubs, eq(clubs.id, profiles.club_id))
        .where(eq(profiles.id, viewer.id))
        .for('no key update', { of: profiles });
      if (await tx.$count(liveSessions, and(eq(liveSessions.trainer_id, viewer.id), isOpenNow()))) {
        throw new Refusal(409, 'You already have an open session. End it first.');
      }
      const nowMs = Date.now();
      const [session] = await tx
        .insert(liveSessions)
        .values({
          ...orNotFound(host, 'club'),
          title: body?.title || DEFAULT_SESSION_TITLE,
          started_at: toInstant(nowMs),
          ends_at: toInstant(nowMs + SESSION_MAX_MS),
        })
        .returning();
      return sessionAt(session!, nowMs);
    });
  });

  serve(api, ROUTES.endLiveSession, async ({ viewer, params }) => {
    const session = await readSession(db, params.id);
    access.requireSessionHost(viewer, session);
    const [ended = session] = await endSessions(db, eq(liveSessions.id, session.id));
    return sessionAt(ended, Date.now());
  });
}
