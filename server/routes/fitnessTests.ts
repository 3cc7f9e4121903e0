import { desc, eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { ROUTES } from '@/core/contracts/routes';
import { scoredTest } from '@/core/fitnessTest';
import { orNotFound } from '@/core/refusal';
import type { ServerContext } from '../context';
import { fitnessTests } from '../db/schema';
import { serve } from '../http/serve';

export function serveFitnessTests(api: FastifyInstance, { db, access }: ServerContext): void {
  serve(api, ROUTES.saveTest, async ({ viewer, body, reply }) => {
    const { rowCount } = await db
      .insert(fitnessTests)
      .values({ ...body, user_id: viewer.id })
      .onConflictDoNothing();
    if (rowCount === 1) return scoredTest(body, viewer.id);
    const [row] = await db.select().from(fitnessTests).where(eq(fitnessTests.id, body.id));
    const known = orNotFound(row, 'test');
    access.requireOwner(viewer, known.user_id);
    reply.code(200);
    return scoredTest(known, viewer.id);
  });

  serve(api, ROUTES.listTests, async ({ viewer, query }) => {
    const ownerId = query.user_id ?? viewer.id;
    await access.requireReader(viewer, ownerId);
    const rows = await db
      .select()
      .from(fitnessTests)
      .where(eq(fitnessTests.user_id, ownerId))
      .orderBy(desc(fitnessTests.taken_at));
    return { tests: rows.map((row) => scoredTest(row, ownerId)) };
  });
}
