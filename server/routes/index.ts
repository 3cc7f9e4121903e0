import { sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { DONE } from '@/core/contracts/common';
import { ROUTES } from '@/core/contracts/routes';
import type { ServerContext } from '../context';
import { serve } from '../http/serve';
import { serveLiveSocket } from '../live/socket';
import { serveAccount } from './account';
import { serveAuth } from './auth';
import { serveClips } from './clips';
import { serveClubs } from './clubs';
import { serveFitnessTests } from './fitnessTests';
import { serveLiveSessions } from './liveSessions';
import { serveMedia } from './media';
import { serveMembers } from './members';
import { servePasswords } from './passwords';
import { serveProfile } from './profile';
import { serveWorkouts } from './workouts';

const ROUTE_GROUPS = [
  serveAuth,
  servePasswords,
  serveAccount,
  serveProfile,
  serveWorkouts,
  serveClips,
  serveFitnessTests,
  serveClubs,
  serveMembers,
  serveLiveSessions,
  serveLiveSocket,
  serveMedia,
];

export async function serveApi(api: FastifyInstance, context: ServerContext): Promise<void> {
  const { db, signer, signIns } = context;

  // Every route needs sign-in unless its contract says otherwise. This runs before a body is read.
  api.decorateRequest('viewer');
  api.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    const { access } = request.routeOptions.config;
    if (access === 'public') return;
    const token = request.headers.authorization?.replace(/^Bearer +/i, '');
    const isSigned = access === 'signed' && token === undefined;
    request.viewer = await signIns.viewerOf(
      isSigned ? signer.readAddress(request.url) : signIns.readAccessToken(token ?? ''),
    );
  });

  serve(api, ROUTES.health, () => db.execute(sql`select 1`).then(() => DONE), {
    logLevel: 'warn',
    config: { rateLimit: false },
  });
  for (const serveGroup of ROUTE_GROUPS) await serveGroup(api, context);
}
