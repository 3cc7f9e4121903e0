import type { WebSocket } from '@fastify/websocket';
import type { FastifyInstance } from 'fastify';
import { idSchema } from '@/core/contracts/common';
import { clientMessageSchema, CLOSE_CODES, type Effort } from '@/core/contracts/live';
import { parseJson } from '@/core/json';
import type { ServerContext } from '../context';
import { closeFor, startHub, type Hub } from './hub';

const AUTH_TIMEOUT_MS = 5000;
/** In this time a client sends five ticks, or some dozens in a burst after a stalled connection. */
const WATCH_MS = 10_000;
const MAX_FRAMES_A_WATCH = 60;
const MAX_SILENT_WATCHES = 3;

/** Cuts off a client that floods, and one that has gone without saying so. */
function guard(socket: WebSocket): void {
  let frames = 0;
  let silentWatches = 0;
  for (const frame of ['message', 'ping', 'pong']) {
    socket.on(frame, () => {
      if (++frames <= MAX_FRAMES_A_WATCH) return;
      socket.close(CLOSE_CODES.flooding);
      socket.terminate();
    });
  }
  const watch = setInterval(() => {
    silentWatches = frames > 0 ? 0 : silentWatches + 1;
    frames = 0;
    if (silentWatches >= MAX_SILENT_WATCHES) socket.terminate();
    else if (silentWatches > 0) socket.ping();
  }, WATCH_MS);
  socket.once('close', () => clearInterval(watch));
}

function converse(socket: WebSocket, hub: Hub, sessionId: string): void {
  let admission: Promise<((effort: Effort) => void) | null | void> | undefined;
  const authTimeout = setTimeout(() => admission ?? socket.close(CLOSE_CODES.signedOut), AUTH_TIMEOUT_MS);
  socket.once('close', () => clearTimeout(authTimeout));

  socket.on('message', (data) => {
    if (socket.readyState !== socket.OPEN) return;
    const message = parseJson(clientMessageSchema, String(data));
    if (!message) socket.close(CLOSE_CODES.malformed);
    else if (message.type === 'auth') {
      admission ??= hub.admit(socket, sessionId, message.token).catch((error) => closeFor(socket, error));
    } else if (admission) void admission.then((takeTick) => takeTick?.(message));
    else socket.close(CLOSE_CODES.signedOut);
  });
}

export async function serveLiveSocket(api: FastifyInstance, context: ServerContext): Promise<void> {
  const hub = await startHub(context);
  api.addHook('onClose', () => hub.stop());

  // Public because a browser cannot put a header on a socket: the first message signs in.
  api.get<{ Params: { sessionId: string } }>(
    '/live/:sessionId',
    { websocket: true, config: { access: 'public' } },
    (socket, request) => {
      guard(socket);
      const sessionId = idSchema.safeParse(request.params.sessionId).data;
      if (sessionId) converse(socket, hub, sessionId);
      else socket.close(CLOSE_CODES.unknownSession);
    },
  );
}
