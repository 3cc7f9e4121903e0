import { setTimeout as sleep } from 'node:timers/promises';
import { WebSocket } from 'ws';
import type { ClientMessage } from '@/core/contracts/live';
import { ROUTES } from '@/core/contracts/routes';
import { TICK_INTERVAL_MS } from '@/core/live';
import { MINUTE_MS } from '@/core/time';
import { zoneOf } from '@/core/zones';
import { createApiCall } from '@/lib/api/client';
import { liveSocketUrl } from '@/lib/api/liveSocket';
import { intervals, simulateHeart } from './body';
import { DEMO_PASSWORD, DEMO_PEOPLE } from './demo/people';
import { API_PORT } from './ports';
import { seededRandom } from './random';

const origin = `http://localhost:${API_PORT}`;
const send = createApiCall({ origin, transport: 'http' });

/** One demo member, who joins the club's next session and ticks until it ends. */
async function attend({ email, profile }: (typeof DEMO_PEOPLE)[number], index: number): Promise<void> {
  const { access_token: token } = await send(ROUTES.signIn, { body: { email, password: DEMO_PASSWORD } });
  let session;
  while (!(session = (await send(ROUTES.listLiveSessions, { accessToken: token })).sessions[0]))
    await sleep(TICK_INTERVAL_MS);

  const random = seededRandom(index);
  const plan = intervals(60 + 90 * random(), 60, 0.75 + 0.22 * random(), 0.6, 30 * random());
  const nextBpm = simulateHeart(plan, profile.max_hr, random);
  const socket = new WebSocket(liveSocketUrl(origin, session.id));
  const say = (message: ClientMessage) => socket.send(JSON.stringify(message));
  let points = 0;

  socket.once('open', () => {
    say({ type: 'auth', token });
    const ticking = setInterval(() => {
      const bpm = nextBpm();
      const zone = zoneOf(bpm, profile.max_hr);
      points += (zone * TICK_INTERVAL_MS) / MINUTE_MS;
      say({ type: 'tick', bpm, zone, effort_points: Math.floor(points) });
    }, TICK_INTERVAL_MS);
    socket.once('close', () => clearInterval(ticking));
  });
}

console.log(
  "Demo members are joining the demo club's open session, or its next one. They stay until it ends.",
);
Promise.all(DEMO_PEOPLE.slice(3).map(attend)).catch((error: Error) => {
  console.error(`${error.message} Is npm run dev running?`);
  process.exit(1);
});
