import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { inMegabytes } from '@/core/limits';
import { Refusal } from '@/core/refusal';

/** The driver's own error. Its wrapper quotes the query's values, which must stay out of the log. */
export function rootCause(error: Error): Error & { code?: string } {
  return error.cause instanceof Error ? rootCause(error.cause) : error;
}

/** Socket errors, and SQLSTATE 08 (connection), 40 (conflict), 53 (resources), 55 (not ready), 57 (shutdown). */
const TRANSIENT_ERROR_PATTERN = /^(ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|08|40|53|55|57)|connect/i;

export function replyWithError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  if (error instanceof Refusal)
    return reply.code(error.status).send({ message: error.message, fields: error.fields });
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    // Closing at once would reset the connection before the sender has read why.
    reply.removeHeader('connection');
    return reply
      .code(413)
      .send({ message: `This request can be at most ${inMegabytes(request.routeOptions.bodyLimit)}` });
  }
  if (error.statusCode && error.statusCode < 500)
    return reply.code(error.statusCode).send({ message: error.message });

  request.log.error({ err: error }, 'A request failed');
  const cause = rootCause(error);
  if (TRANSIENT_ERROR_PATTERN.test(cause.code ?? cause.message)) {
    return reply.code(503).send({ message: 'The server is unavailable for a moment. Try again shortly.' });
  }
  return reply.code(500).send({ message: 'Something went wrong on the server' });
}
