import type { WebSocket } from '@fastify/websocket';
import { CLOSE_CODES, type Effort, type LiveTick } from '@/core/contracts/live';
import { crediblePoints, TICK_INTERVAL_MS } from '@/core/live';
import { Refusal } from '@/core/refusal';
import { toInstant } from '@/core/time';
import type { Viewer } from '../auth/signIns';
import type { ServerContext } from '../context';
import { participants } from '../db/schema';
import { startRelay } from './relay';
import { Room, sayClosed } from './room';
import { readSession } from './sessions';

const TURNS = 8;

export function closeFor(socket: WebSocket, error: unknown): void {
  socket.close(error instanceof Refusal ? 4000 + error.status : CLOSE_CODES.tryAgain);
}

export type Hub = Awaited<ReturnType<typeof startHub>>;

/** The live sessions that have a socket on this process. */
export async function startHub({ config, db, access, signIns }: ServerContext) {
  const rooms = new Map<string, Room>();
  const outgoing: LiveTick[] = [];
  let turn = 0;
  let noticeCount = 0;

  function endRoom(sessionId: string): void {
    for (const socket of rooms.get(sessionId)?.seats.keys() ?? []) sayClosed(socket);
    rooms.delete(sessionId);
  }

  /** A socket stays only while its sign-in, and the role it came in with, still hold. */
  async function recheck(room: Room, socket: WebSocket, seated: Viewer): Promise<void> {
    try {
      access.requireRole(await signIns.viewerOf(seated.signInId), seated.role, room.session.club_id);
      const { id, ends_at } = await readSession(db, room.session.id);
      if (Date.parse(ends_at) <= Date.now()) endRoom(id);
    } catch (error) {
      closeFor(socket, error);
    }
  }

  function recheckWhere(isInDoubt: (viewer: Viewer) => boolean): void {
    for (const room of rooms.values()) {
      for (const [socket, viewer] of room.seats) if (isInDoubt(viewer)) void recheck(room, socket, viewer);
    }
  }

  const relay = await startRelay(config.DATABASE_URL, {
    onTick: (tick) => rooms.get(tick.session_id)?.note(tick),
    onNotice(notice) {
      noticeCount += 1;
      if ('userId' in notice) recheckWhere((viewer) => viewer.id === notice.userId);
      else endRoom(notice.endedSessionId);
    },
    onReconnect: () => recheckWhere(() => true),
  });

  const beat = setInterval(() => {
    turn = (turn + 1) % TURNS;
    relay.send(outgoing.splice(0));
    for (const [id, room] of rooms) {
      if (Date.now() >= room.endsAtMs) endRoom(id);
      else if (room.turn === turn && room.seats.size > 0) room.sendBoard();
    }
  }, TICK_INTERVAL_MS / TURNS);

  return {
    /** Seats a socket, and gives the function that takes its ticks. Null when the session is over. */
    async admit(
      socket: WebSocket,
      sessionId: string,
      token: string,
    ): Promise<((effort: Effort) => void) | null> {
      const noticesBefore = noticeCount;
      const viewer = await signIns.viewerOf(signIns.readAccessToken(token));
      const session = rooms.get(sessionId)?.session ?? (await readSession(db, sessionId));
      access.requireRole(viewer, 'member', session.club_id);
      if (Date.parse(session.ends_at) <= Date.now()) sayClosed(socket);
      else
        await db
          .insert(participants)
          .values({ user_id: viewer.id, session_id: sessionId })
          .onConflictDoNothing();
      if (socket.readyState !== socket.OPEN) return null;

      const room = rooms.get(sessionId) ?? new Room(session, (turn + 1 + rooms.size) % TURNS);
      rooms.set(sessionId, room);
      room.seats.set(socket, viewer);
      socket.once('close', () => room.seats.delete(socket));
      // A notice that came during the checks above did not find this seat.
      if (noticeCount !== noticesBefore) await recheck(room, socket, viewer);
      room.sendBoard([socket]);

      return ({ bpm, zone, effort_points }) => {
        const nowMs = Date.now();
        const tick: LiveTick = {
          session_id: sessionId,
          user_id: viewer.id,
          name: viewer.name ?? '',
          bpm,
          zone,
          effort_points: crediblePoints(effort_points, nowMs - room.startedAtMs),
          sent_at: toInstant(nowMs),
        };
        room.note(tick);
        outgoing.push(tick);
      };
    },

    async stop(): Promise<void> {
      clearInterval(beat);
      await relay.stop();
    },
  };
}
