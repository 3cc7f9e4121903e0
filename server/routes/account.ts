import { Readable } from 'node:stream';
import type { FastifyInstance } from 'fastify';
import { DONE } from '@/core/contracts/common';
import { ROUTES } from '@/core/contracts/routes';
import { archiveOf } from '../account/archive';
import { eraseAccount } from '../account/erase';
import { readProfile } from '../account/profile';
import { confirmPassword, emailOf } from '../auth/passwords';
import type { ServerContext } from '../context';
import { serve } from '../http/serve';

export function serveAccount(api: FastifyInstance, context: ServerContext): void {
  serve(api, ROUTES.readAccount, async ({ viewer }) => {
    const [email, profile] = await Promise.all([emailOf(context, viewer.id), readProfile(context, viewer)]);
    return { id: viewer.id, email, profile, web_url: context.config.PUBLIC_URL };
  });

  serve(api, ROUTES.deleteAccount, async ({ viewer, body }) => {
    await confirmPassword(context, viewer.id, 'password', body.password);
    await eraseAccount(context, viewer);
    return DONE;
  });

  serve(api, ROUTES.requestArchive, async ({ viewer }) => ({
    path: context.signer.signAddress(ROUTES.downloadArchive.path, viewer),
  }));

  serve(api, ROUTES.downloadArchive, async ({ viewer, reply }) => {
    reply.type('application/zip').header('content-disposition', 'attachment; filename="thrum-data.zip"');
    return Readable.from(archiveOf(context, viewer), { objectMode: false });
  });
}
