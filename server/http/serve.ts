import type { FastifyInstance, FastifyReply, FastifyRequest, RouteShorthandOptions } from 'fastify';
import type { Route, RouteReply, RouteRequest } from '@/core/contracts/route';
import type { Viewer } from '../auth/signIns';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on every route that is not public. */
    viewer: Viewer;
  }
  interface FastifyContextConfig {
    access?: Route['access'];
  }
}

/** Enough for several hundred people behind one club's Wi-Fi. Signed-in routes are not counted. */
const PER_ADDRESS_LIMIT = { max: 600, timeWindow: '1 minute' };

type Call<R extends Route> = RouteRequest<R> & {
  viewer: Viewer;
  request: FastifyRequest;
  reply: FastifyReply;
};

/** Serves a route from the contracts, which validate its input and filter its reply. */
export function serve<R extends Route>(
  app: FastifyInstance,
  route: R,
  handle: (call: Call<R>) => Promise<RouteReply<R>>,
  { config, ...options }: RouteShorthandOptions = {},
): void {
  const { method, path, access, params, query, body, reply: replySchema } = route;
  app.route({
    ...options,
    method,
    url: path,
    config: { access, rateLimit: access === 'public' && PER_ADDRESS_LIMIT, ...config },
    schema: {
      ...(params && { params }),
      ...(query && { querystring: query }),
      ...(body && { body }),
      ...(replySchema && { response: { '2xx': replySchema } }),
    },
    handler(request, reply) {
      if (route.creates) reply.code(201);
      const { viewer, params, query, body } = request;
      return handle({ viewer, params, query, body, request, reply } as unknown as Call<R>);
    },
  });
}
