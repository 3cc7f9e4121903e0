import { CLOSE_CODES, serverMessageSchema, type ClientMessage, type Effort } from '@/core/contracts/live';
import { API_PREFIX } from '@/core/contracts/route';
import { parseJson } from '@/core/json';
import { rankTicks, TICK_INTERVAL_MS } from '@/core/live';
import type { BoardStore } from '@/stores/boardStore';
import { backoffMs } from '../backoff';
import { hasPassed } from '../devices/clock';
import type { Network, Socket } from '../devices/network';
import type { Pulse } from '../pulse';
import type { SignedInApi } from './signedInApi';

/** Boards come every 2 s, so a socket that is quiet this long is dead, whatever it says. */
const DEAD_AFTER_MS = 8000;
const RETRY = { firstMs: 1000, longestMs: 15_000 };
/** The pulse beats about once a second, and may come a little early for a tick. */
const TICK_SLACK_MS = 100;

export const liveSocketUrl = (origin: string, sessionId: string) =>
  `${origin.replace(/^http/, 'ws')}${API_PREFIX}/live/${encodeURIComponent(sessionId)}`;

interface Parts {
  network: Network;
  pulse: Pulse;
  api: SignedInApi;
  board: BoardStore;
}

/**
 * Follows a live session's board until the returned function is called. With `readEffort` it takes
 * part; without, it watches. It keeps the server's pace, so it reads real time.
 */
export function followSession(
  { network, pulse, api, board }: Parts,
  sessionId: string,
  readEffort?: () => Effort,
): () => void {
  const url = liveSocketUrl(network.origin, sessionId);
  let attempt: { socket?: Socket; isOpen?: boolean } | null = null;
  let expiredToken: string | null = null;
  let failures = 0;
  let waitMs = 0;
  let lastEventAtMs = 0;
  let lastTickAtMs = 0;
  let serverLeadMs = -Infinity;

  const say = (message: ClientMessage) => attempt?.socket?.send(JSON.stringify(message));

  function hangUp(): void {
    const socket = attempt?.socket;
    attempt = null;
    socket?.close();
  }

  function stop(): void {
    stopStepping();
    hangUp();
  }

  function end(link: 'ended' | 'refused'): void {
    stop();
    board.setState(link === 'ended' ? { link } : { link, ticks: [] });
  }

  function retryLater(): void {
    hangUp();
    waitMs = backoffMs(failures++, RETRY);
    lastEventAtMs = Date.now();
    board.setState({ link: 'reconnecting' });
  }

  function hear(text: string): void {
    const message = parseJson(serverMessageSchema, text);
    if (!message) return;
    if (message.type === 'closed') return end('ended');
    failures = 0;
    lastEventAtMs = Date.now();
    // The newest tick ever seen says how far the server's clock is from this one.
    for (const tick of message.ticks)
      serverLeadMs = Math.max(serverLeadMs, Date.parse(tick.sent_at) - lastEventAtMs);
    board.setState({ link: 'live', ticks: message.ticks });
  }

  function onClose(code: number, token: string): void {
    if (code === CLOSE_CODES.signedOut) expiredToken = token;
    // A demoted trainer may reconnect as a participant, but not as a watcher.
    const canRejoin = readEffort !== undefined && board.getState().link === 'live';
    const isFinal = code === CLOSE_CODES.unknownSession || (code === CLOSE_CODES.refused && !canRejoin);
    if (isFinal) end('refused');
    else retryLater();
  }

  async function connect(): Promise<void> {
    const mine: NonNullable<typeof attempt> = (attempt = {});
    lastEventAtMs = Date.now();
    try {
      const token = await (expiredToken ? api.renew(expiredToken) : api.accessToken());
      expiredToken = null;
      if (attempt !== mine) return;
      mine.socket = network.openSocket(url, {
        onOpen() {
          if (attempt !== mine) return;
          mine.isOpen = true;
          say({ type: 'auth', token });
          step();
        },
        onMessage: (text) => attempt === mine && hear(text),
        onClose: (code) => attempt === mine && onClose(code, token),
      });
    } catch {
      if (attempt === mine) retryLater();
    }
  }

  function dropTheSilent(nowMs: number): void {
    const { link, ticks } = board.getState();
    if (link === 'live' || ticks.length === 0) return;
    const heard = rankTicks(ticks, nowMs + serverLeadMs);
    if (heard.length < ticks.length) board.setState({ ticks: heard });
  }

  function step(): void {
    const nowMs = Date.now();
    dropTheSilent(nowMs);
    if (!attempt) {
      if (hasPassed(waitMs, lastEventAtMs, nowMs)) void connect();
    } else if (hasPassed(DEAD_AFTER_MS, lastEventAtMs, nowMs)) retryLater();
    else if (
      readEffort &&
      attempt.isOpen &&
      hasPassed(TICK_INTERVAL_MS - TICK_SLACK_MS, lastTickAtMs, nowMs)
    ) {
      lastTickAtMs = nowMs;
      say({ type: 'tick', ...readEffort() });
    }
  }

  board.setState(board.getInitialState());
  const stopStepping = pulse.onBeat(step);
  step();
  return stop;
}
