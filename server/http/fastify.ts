import { constants } from 'node:zlib';
import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import jwt from '@fastify/jwt';
import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import websocket from '@fastify/websocket';
import Fastify, { type FastifyInstance } from 'fastify';
import type { z } from 'zod';
import { parseOrRefuse, Refusal } from '@/core/refusal';
import { MINUTE_MS } from '@/core/time';
import type { Config } from '../config';
import { replyWithError, rootCause } from './errors';
import { registerJsonParser } from './jsonParser';

/** Room for an access token, and little else. */
const MAX_SOCKET_MESSAGE_BYTES = 2048;

/** A Fastify instance with everything that is the same for all routes. */
export async function createFastify(
  config: Config,
  logStream?: { write(line: string): void },
): Promise<FastifyInstance> {
  const app = Fastify({
    trustProxy: config.TRUST_PROXY,
    requestTimeout: 15 * MINUTE_MS,
    frameworkErrors: replyWithError,
    logger: {
      level: config.LOG_LEVEL,
      stream: logStream,
      serializers: {
        // The route's pattern stands for the address, whose query can hold a signature.
        req: (request) => ({ method: request.method, url: request.routeOptions.url }),
        err: (error) => {
          const { name, message, code, stack = '' } = rootCause(error);
          return { type: name, message, code, stack };
        },
      },
    },
  });

  registerJsonParser(app);
  app.setErrorHandler(replyWithError);
  app.setValidatorCompiler<z.ZodType>(({ schema }) => (input) => ({ value: parseOrRefuse(schema, input) }));
  app.setSerializerCompiler<z.ZodType>(
    ({ schema }) =>
      (output) =>
        JSON.stringify(schema.parse(output)),
  );

  const isHttps = config.PUBLIC_URL.startsWith('https:');
  await app.register(helmet, {
    strictTransportSecurity: isHttps,
    crossOriginResourcePolicy: { policy: 'same-site' },
    contentSecurityPolicy: {
      directives: {
        'img-src': ["'self'", 'blob:', 'data:'],
        'media-src': ["'self'", 'blob:'],
        'connect-src': ["'self'", 'blob:', config.PUBLIC_URL.replace(/^http/, 'ws')],
        'upgrade-insecure-requests': isHttps ? [] : null,
      },
    },
  });
  await app.register(compress, {
    globalDecompression: false,
    encodings: ['br', 'gzip'],
    zlibOptions: { level: 1 },
    brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
  });
  await app.register(rateLimit, {
    global: false,
    errorResponseBuilder: (_request, { max }) =>
      new Refusal(429, `Too many requests from this address: the limit is ${max} a minute`),
  });
  await app.register(jwt, { secret: config.TOKEN_SECRET });
  await app.register(multipart);
  await app.register(websocket, {
    options: { maxPayload: MAX_SOCKET_MESSAGE_BYTES },
    errorHandler: (_error, socket) => socket.terminate(),
  });
  return app;
}
