import { beforeEach, describe, expect, onTestFinished } from 'vitest';
import { HOUR_MS } from '@/core/time';
import { connectToSession, startBackdatedSession } from '../support/liveSocket';
import { startServer } from '../support/server';
import { advanceSystemTime, test } from '../support/serverSuite';

let session;

/** Connects `user` to the session on `server` and waits for the first board. */
async function joinSession(server, user) {
  const connection = await connectToSession(server.origin, session.id, user.tokens.access_token);
  onTestFinished(() => connection.socket.terminate());
  await expect.poll(connection.getLatestBoard).toBeDefined();
  return connection;
}

beforeEach(async ({ server, club }) => {
  session = await startBackdatedSession(server, club.trainer);
});

test('the board ranks participants by effort points and omits watchers', async ({ server, club }) => {
  (await joinSession(server, club.member)).sendTick({ effort_points: 10 });
  (await joinSession(server, club.admin)).sendTick({ effort_points: 20 });
  const watcher = await joinSession(server, club.trainer);
  await expect.poll(watcher.getRankedNames).toEqual(['Ada Admin', 'Mia Member']);
});

test('ties are ordered by user id', async ({ server, club }) => {
  const users = [club.member, club.admin].sort((a, b) => (a.id < b.id ? -1 : 1));
  for (const user of users.toReversed()) (await joinSession(server, user)).sendTick();
  const watcher = await joinSession(server, club.trainer);
  await expect.poll(watcher.getRankedNames).toEqual(users.map((user) => user.name));
});

test('the server sets the identity in a tick', async ({ server, club }) => {
  (await joinSession(server, club.member)).sendTick({ user_id: club.admin.id, name: 'Impostor' });
  const watcher = await joinSession(server, club.trainer);
  await expect.poll(watcher.getLatestBoard).toMatchObject([{ user_id: club.member.id, name: 'Mia Member' }]);
});

test('effort points are capped at 5 per minute of the session', async ({ server, club }) => {
  (await joinSession(server, club.member)).sendTick({ effort_points: 9999 });
  const watcher = await joinSession(server, club.trainer);
  await expect.poll(watcher.getLatestBoard).toMatchObject([{ effort_points: 300 }]);
});

test('a participant without a heart rate stays on the board', async ({ server, club }) => {
  (await joinSession(server, club.member)).sendTick({ bpm: null, zone: null });
  const watcher = await joinSession(server, club.trainer);
  await expect.poll(watcher.getLatestBoard).toMatchObject([{ bpm: null, zone: null }]);
});

test('a participant is dropped after 15 s without a tick', async ({ server, club }) => {
  (await joinSession(server, club.member)).sendTick();
  const watcher = await joinSession(server, club.trainer);
  await expect.poll(watcher.getRankedNames).toEqual(['Mia Member']);
  advanceSystemTime(15_001);
  await expect.poll(watcher.getRankedNames).toEqual([]);
});

test('a session closes after 3 hours, across a server restart', async ({ server, club }) => {
  await server.restart();
  const connection = await joinSession(server, club.member);
  advanceSystemTime(3 * HOUR_MS);
  await expect.poll(() => connection.messages.at(-1)).toEqual({ type: 'closed' });
});

test("removing a member closes that member's socket", async ({ server, club }) => {
  const connection = await joinSession(server, club.member);
  await club.admin.fetchBody('DELETE', `/clubs/${club.id}/members/${club.member.id}`);
  await expect.poll(() => connection.closeCode).toBe(4403);
});

test("demoting a trainer closes that trainer's socket", async ({ server, club }) => {
  const trainer = await club.addMember('Second Trainer', 'trainer');
  const connection = await joinSession(server, trainer);
  await club.admin.fetchBody('PATCH', `/clubs/${club.id}/members/${trainer.id}`, { role: 'member' });
  await expect.poll(() => connection.closeCode).toBe(4403);
});

test('a tick before authentication closes the socket', async ({ server }) => {
  const connection = await connectToSession(server.origin, session.id);
  connection.sendTick();
  await expect.poll(() => connection.closeCode).toBe(4401);
});

const PROTOCOL_VIOLATIONS = {
  'sends invalid JSON': (connection) => connection.socket.send('{'),
  'sends an invalid tick': (connection) => connection.sendTick({ bpm: 999 }),
  'sends an oversized message': (connection) => connection.socket.send('x'.repeat(100_000)),
  'sends 200 ticks at once': (connection) => Array.from({ length: 200 }, () => connection.sendTick()),
};

test.for(Object.keys(PROTOCOL_VIOLATIONS))(
  'only the client that %s is disconnected',
  async (name, { server, club }) => {
    const validClient = await joinSession(server, club.trainer);
    const invalidClient = await joinSession(server, club.member);
    PROTOCOL_VIOLATIONS[name](invalidClient);
    await expect.poll(() => invalidClient.closeCode).not.toBeNull();
    expect(validClient.closeCode).toBeNull();
  },
);

describe('with a second server on the same database', () => {
  let secondServer;

  beforeEach(async ({ server }) => {
    secondServer = await startServer({ sharedScratch: server.scratch });
    return secondServer.stop;
  });

  test('a batch of ticks larger than one NOTIFY payload reaches the other server', async ({
    server,
    club,
  }) => {
    const members = await Promise.all(Array.from({ length: 24 }, () => club.addMember('𠮷'.repeat(80))));
    const connections = await Promise.all(members.map((member) => joinSession(server, member)));
    const watcher = await joinSession(secondServer, club.trainer);
    for (const connection of connections) connection.sendTick();
    await expect.poll(watcher.getLatestBoard).toHaveLength(24);
  });

  test('ending the session closes sockets on the other server', async ({ club }) => {
    const connection = await joinSession(secondServer, club.member);
    await club.trainer.fetchBody('POST', `/live-sessions/${session.id}/end`, {});
    await expect.poll(() => connection.messages.at(-1)).toEqual({ type: 'closed' });
  });
});
