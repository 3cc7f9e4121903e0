import { mkdir } from 'node:fs/promises';
import files from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { ROUTES } from '@/core/contracts/routes';
import type { ServerContext } from '../context';
import { serve } from '../http/serve';

export async function serveMedia(api: FastifyInstance, { config, access }: ServerContext): Promise<void> {
  await mkdir(config.MEDIA_DIR, { recursive: true });
  await api.register(files, { serve: false, root: config.MEDIA_DIR, cacheControl: false });

  serve(api, ROUTES.readMedia, async ({ viewer, params: { scope, ownerId, folder, file }, reply }) => {
    await access.requireMediaReader(viewer, scope, ownerId);
    // A browser may keep the file, but has to ask each time whether it may still show it.
    return reply
      .header('cache-control', 'private, no-cache')
      .sendFile(`${scope}/${ownerId}/${folder}/${file}`);
  });
}
