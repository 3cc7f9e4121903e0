import files from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { API_PREFIX } from '@/core/contracts/route';

/** The bundler puts a hash of the content in these names. */
const HASHED_FILE = /[-.][0-9a-f]{32}[.@]/;

/** Serves the exported web app, and its page for every address that its router may know. */
export async function serveWebApp(app: FastifyInstance, webRoot: string | undefined): Promise<void> {
  if (webRoot) {
    await app.register(files, {
      root: webRoot,
      wildcard: false,
      preCompressed: true,
      cacheControl: false,
      setHeaders(response, path) {
        response.setHeader(
          'cache-control',
          HASHED_FILE.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
        );
        response.setHeader('vary', 'accept-encoding');
      },
    });
  }
  app.setNotFoundHandler((request, reply) => {
    const [path = ''] = request.url.split('?');
    const isPage =
      ['GET', 'HEAD'].includes(request.method) && !path.startsWith(`${API_PREFIX}/`) && !path.includes('.');
    return webRoot && isPage
      ? reply.sendFile('index.html')
      : reply.code(404).send({ message: 'There is no such route' });
  });
}
