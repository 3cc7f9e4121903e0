import { eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { requireOfAge } from '@/core/biometrics';
import { ROUTES } from '@/core/contracts/routes';
import { orNotFound } from '@/core/refusal';
import { readProfile, requireProfile } from '../account/profile';
import type { Viewer } from '../auth/signIns';
import type { ServerContext } from '../context';
import { profiles } from '../db/schema';
import { serve } from '../http/serve';
import { userFolder } from '../media/files';
import { replacePicture } from '../media/pictures';

export function serveProfile(api: FastifyInstance, context: ServerContext): void {
  const profileOf = async (viewer: Viewer) => orNotFound(await readProfile(context, viewer), 'profile yet');

  serve(api, ROUTES.readProfile, ({ viewer }) => profileOf(viewer));

  serve(api, ROUTES.saveProfile, async ({ viewer, body }) => {
    requireOfAge(body.birth_date, Date.now());
    await context.db
      .insert(profiles)
      .values({ ...body, id: viewer.id })
      .onConflictDoUpdate({ target: profiles.id, set: body });
    return profileOf(viewer);
  });

  serve(api, ROUTES.uploadPhoto, async ({ viewer, request }) => {
    requireProfile(viewer);
    await replacePicture(context, request, 'photo', userFolder(viewer.id), (tx, photo_file) =>
      tx.update(profiles).set({ photo_file }).where(eq(profiles.id, viewer.id)).returning(),
    );
    return profileOf(viewer);
  });
}
