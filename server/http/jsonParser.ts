import { setImmediate } from 'node:timers/promises';
import type { FastifyInstance } from 'fastify';

const LARGE_BODY_BYTES = 64 * 1024;

/**
 * Parses at most one large JSON body per event-loop iteration. In a burst of uploads, the live boards' timer
 * then fires on time, and waiting bodies stay in memory as bytes instead of as much larger objects.
 */
export function registerJsonParser(app: FastifyInstance): void {
  const defaultParser = app.getDefaultJsonParser('error', 'error');
  let queueTail: Promise<unknown> = Promise.resolve();

  app.addContentTypeParser('application/json', { parseAs: 'buffer' }, (request, body, done) => {
    const parseBody = () => defaultParser(request, body.toString(), done);
    if (body.length < LARGE_BODY_BYTES) parseBody();
    else queueTail = queueTail.then(() => setImmediate()).then(parseBody);
  });
}
