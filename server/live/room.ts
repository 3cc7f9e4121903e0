import type { WebSocket } from '@fastify/websocket';
import { CLOSE_CODES, type LiveTick, type ServerMessage } from '@/core/contracts/live';
import { rankTicks, type ScheduledSession } from '@/core/live';
import type { Viewer } from '../auth/signIns';

/** A client with this much unread is not keeping up, and would otherwise hold the server's memory. */
const MAX_UNREAD_BYTES = 256 * 1024;

const encode = (message: ServerMessage) => Buffer.from(JSON.stringify(message));
const AS_TEXT = { binary: false };

export function sayClosed(socket: WebSocket): void {
  socket.send(encode({ type: 'closed' }), AS_TEXT);
  socket.close(CLOSE_CODES.ended);
}

/** One live session as one process sees it: its own sockets, and everyone's newest tick. */
export class Room {
  readonly seats = new Map<WebSocket, Viewer>();
  readonly startedAtMs: number;
  readonly endsAtMs: number;
  private readonly ticks = new Map<string, LiveTick>();

  constructor(
    readonly session: ScheduledSession,
    /** Rooms take turns, so that boards do not all go out in one burst. */
    readonly turn: number,
  ) {
    this.startedAtMs = Date.parse(session.started_at);
    this.endsAtMs = Date.parse(session.ends_at);
  }

  note(tick: LiveTick): void {
    this.ticks.set(tick.user_id, tick);
  }

  sendBoard(sockets: Iterable<WebSocket> = this.seats.keys()): void {
    const board = encode({ type: 'board', ticks: rankTicks(this.ticks.values(), Date.now()) });
    for (const socket of sockets) {
      if (socket.bufferedAmount > MAX_UNREAD_BYTES) socket.terminate();
      else socket.send(board, AS_TEXT);
    }
  }
}
