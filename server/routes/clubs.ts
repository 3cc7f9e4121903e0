import { randomInt } from 'node:crypto';
import { and, eq, isNull, ne } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { JOIN_CODE_LENGTH, type Club } from '@/core/contracts/club';
import type { Role } from '@/core/contracts/profile';
import { ROUTES } from '@/core/contracts/routes';
import { drawCode } from '@/core/membership';
import { orNotFound, Refusal } from '@/core/refusal';
import { requireProfile } from '../account/profile';
import type { Viewer } from '../auth/signIns';
import type { ServerContext } from '../context';
import { inTransaction, type Queries } from '../db/connection';
import { barredCodes, clubs, profiles } from '../db/schema';
import { serve } from '../http/serve';
import { clubFolder } from '../media/files';
import { replacePicture } from '../media/pictures';

export function serveClubs(api: FastifyInstance, context: ServerContext): void {
  const { db, access, attempts, media } = context;

  async function describeClub(viewer: Viewer, id: string): Promise<Club> {
    const [[row], trainers] = await Promise.all([
      db.select().from(clubs).where(eq(clubs.id, id)),
      db
        .select({ id: profiles.id, name: profiles.name, role: profiles.role })
        .from(profiles)
        .where(and(eq(profiles.club_id, id), ne(profiles.role, 'member')))
        .orderBy(profiles.name),
    ]);
    const club = orNotFound(row, 'club');
    return {
      ...club,
      trainers,
      logo_path: club.logo_file && media.addressOf(club.logo_file, viewer),
      join_code: access.seesJoinCode(viewer, id) ? club.join_code : null,
    };
  }

  async function unusedCode(): Promise<string> {
    const code = drawCode(JOIN_CODE_LENGTH, randomInt);
    return (await db.$count(clubs, eq(clubs.join_code, code))) === 0 ? code : unusedCode();
  }

  async function clubBehindCode(viewer: Viewer, code: string) {
    const lookUp = async () => (await db.select().from(clubs).where(eq(clubs.join_code, code)))[0];
    const club = await attempts.guess(
      'wrong join codes',
      viewer.id,
      lookUp,
      Refusal.of('code', 'No club has this code', 404),
    );
    if (
      await db.$count(barredCodes, and(eq(barredCodes.user_id, viewer.id), eq(barredCodes.join_code, code)))
    ) {
      throw Refusal.of('code', 'You were removed from this club. Ask its admin for a new code.', 403);
    }
    return club;
  }

  async function enter(tx: Queries, viewer: Viewer, club_id: string, role: Role): Promise<Viewer> {
    requireProfile(viewer);
    const { rowCount } = await tx
      .update(profiles)
      .set({ club_id, role })
      .where(and(eq(profiles.id, viewer.id), isNull(profiles.club_id)));
    if (rowCount === 0) throw new Refusal(409, 'Leave your present club first');
    return { ...viewer, club_id, role };
  }

  async function amendClub(viewer: Viewer, id: string, values: Partial<typeof clubs.$inferInsert>) {
    access.requireRole(viewer, 'admin', id);
    await db.update(clubs).set(values).where(eq(clubs.id, id));
    return describeClub(viewer, id);
  }

  serve(api, ROUTES.createClub, async ({ viewer, body }) => {
    const join_code = await unusedCode();
    const admin = await inTransaction(db, async (tx) => {
      const [club] = await tx
        .insert(clubs)
        .values({ ...body, join_code, created_by: viewer.id })
        .returning();
      return enter(tx, viewer, club!.id, 'admin');
    });
    return describeClub(admin, admin.club_id!);
  });

  serve(api, ROUTES.previewClub, ({ viewer, body }) => clubBehindCode(viewer, body.code));

  serve(api, ROUTES.joinClub, async ({ viewer, body }) => {
    const { id } = await clubBehindCode(viewer, body.code);
    return describeClub(viewer.club_id === id ? viewer : await enter(db, viewer, id, 'member'), id);
  });

  serve(api, ROUTES.readClub, async ({ viewer, params }) => {
    access.requireRole(viewer, 'member', params.id);
    return describeClub(viewer, params.id);
  });

  serve(api, ROUTES.renameClub, ({ viewer, params, body }) => amendClub(viewer, params.id, body));

  serve(api, ROUTES.renewJoinCode, async ({ viewer, params }) =>
    amendClub(viewer, params.id, { join_code: await unusedCode() }),
  );

  serve(api, ROUTES.uploadLogo, async ({ viewer, params, request }) => {
    access.requireRole(viewer, 'admin', params.id);
    await replacePicture(context, request, 'logo', clubFolder(params.id), (tx, logo_file) =>
      tx.update(clubs).set({ logo_file }).where(eq(clubs.id, params.id)).returning(),
    );
    return describeClub(viewer, params.id);
  });
}
