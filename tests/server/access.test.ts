import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { buildClipForm, buildFileForm, readSampleImage } from '@/dev/sampleUploads';
import { connectToSession } from '../support/liveSocket';
import { startServer } from '../support/server';
import { buildFitnessTest, buildUpload } from '../support/workouts';

const ADMIN = ['admin'];
const OWNER = ['owner'];
const STAFF = ['trainer', 'admin'];
const OWNER_AND_STAFF = [...OWNER, ...STAFF];
// The former trainer was demoted and is still a member.
const CLUB = ['fellowMember', 'formerTrainer', ...OWNER_AND_STAFF];
const SIGNED_IN = ['otherTrainer', ...CLUB];
const EVERYONE = ['anonymous', ...SIGNED_IN];

/**
 * The roles that each route admits. Other roles get 403, and `anonymous` gets 401. Requests target the
 * owner's data. Routes that act only on the caller have no `buildBody`, so an admitted role gets a 400.
 */
const ACCESS_TABLE = {
  'GET /health': { roles: EVERYONE },
  'POST /auth/signup': { roles: EVERYONE, status: 400 },
  'POST /auth/login': { roles: EVERYONE, status: 400 },
  'POST /auth/refresh': { roles: EVERYONE, status: 400 },
  'POST /auth/logout': { roles: EVERYONE, status: 400 },
  'POST /auth/forgot-password': { roles: EVERYONE, status: 400 },
  'POST /auth/reset-password': { roles: EVERYONE, status: 400 },
  'POST /auth/change-password': { roles: SIGNED_IN, status: 400 },
  'GET /account': { roles: SIGNED_IN },
  'DELETE /account': { roles: SIGNED_IN, status: 400 },
  'POST /account/archive': { roles: SIGNED_IN },
  'GET /account/archive': { roles: SIGNED_IN },
  'GET /profile': { roles: SIGNED_IN },
  'PUT /profile': { roles: SIGNED_IN, status: 400 },
  'POST /profile/photo': { roles: SIGNED_IN, status: 400 },
  'GET /media/:scope/:ownerId/:folder/:file': { roles: OWNER_AND_STAFF },
  'POST /workouts': { roles: OWNER, buildBody: () => data.upload },
  'GET /workouts': { roles: OWNER_AND_STAFF },
  'GET /workouts/changes': { roles: SIGNED_IN },
  'GET /workouts/:id': { roles: OWNER_AND_STAFF },
  'GET /workouts/:id/attachments': { roles: OWNER_AND_STAFF },
  'PATCH /workouts/:id': { roles: OWNER, buildBody: () => ({ title: 'Edited' }) },
  'DELETE /workouts/:id': { roles: OWNER, isDestructive: true },
  'POST /workouts/:id/comments': { roles: STAFF, status: 201, buildBody: () => ({ body: 'Comment' }) },
  'POST /clips': { roles: OWNER, status: 201, buildBody: () => buildClipForm(data.upload.id) },
  'POST /tests': { roles: OWNER, buildBody: () => data.fitnessTest },
  'GET /tests': { roles: OWNER_AND_STAFF },
  'POST /clubs': { roles: SIGNED_IN, status: 400 },
  'POST /clubs/preview': { roles: SIGNED_IN, status: 400 },
  'POST /clubs/join': { roles: SIGNED_IN, status: 400 },
  'POST /clubs/leave': { roles: SIGNED_IN, isDestructive: true },
  'GET /clubs/:id': { roles: CLUB },
  'PATCH /clubs/:id': { roles: ADMIN, buildBody: () => ({ name: 'Renamed' }) },
  'POST /clubs/:id/code': { roles: ADMIN },
  'POST /clubs/:id/logo': { roles: ADMIN, buildBody: () => buildFileForm(readSampleImage()) },
  'GET /clubs/:id/members': { roles: STAFF },
  'GET /clubs/:id/members/:userId': { roles: STAFF },
  'PATCH /clubs/:id/members/:userId': { roles: ADMIN, buildBody: () => ({ role: 'member' }) },
  'DELETE /clubs/:id/members/:userId': { roles: ADMIN, isDestructive: true },
  'GET /live-sessions': { roles: SIGNED_IN },
  'POST /live-sessions': {
    roles: ['otherTrainer', ...STAFF],
    status: 201,
    isDestructive: true,
    endSessionFirst: true,
  },
  'POST /live-sessions/:id/end': { roles: STAFF, isDestructive: true },
  'GET /live/:sessionId': { roles: CLUB, isSocket: true },
};

let server;
let data;

async function createTestData() {
  const { club, admin, trainer, member: owner, addMember } = await server.createClub();
  const formerTrainer = await addMember('Former Trainer', 'trainer');
  await admin.fetchBody('PATCH', `/clubs/${club.id}/members/${formerTrainer.id}`, { role: 'member' });
  const fellowMember = await addMember('Fellow Member');
  const { trainer: otherTrainer } = await server.createClub('Other Gym');
  const upload = buildUpload();
  await owner.fetchBody('POST', '/workouts', upload);
  return {
    clients: {
      anonymous: server.anonymous,
      owner,
      fellowMember,
      trainer,
      admin,
      otherTrainer,
      formerTrainer,
    },
    club,
    upload,
    clip: await owner.fetchBody('POST', '/clips', buildClipForm(upload.id)),
    fitnessTest: await owner.fetchBody('POST', '/tests', buildFitnessTest()),
    session: await trainer.fetchBody('POST', '/live-sessions', {}),
  };
}

function resolvePath(pattern) {
  const ownerId = data.clients.owner.id;
  const path = pattern
    .replace('/workouts/:id', `/workouts/${data.upload.id}`)
    .replace('/clubs/:id', `/clubs/${data.club.id}`)
    .replace('/live-sessions/:id', `/live-sessions/${data.session.id}`)
    .replace(':userId', ownerId)
    .replace(':scope/:ownerId/:folder/:file', `users/${ownerId}/${data.upload.id}/${data.clip.id}.mp4`);
  return `${path}?user_id=${ownerId}`;
}

/** Returns 200 if the socket receives a board, or else the HTTP status encoded in its close code. */
async function fetchSocketStatus(client) {
  const connection = await connectToSession(
    server.origin,
    data.session.id,
    client.tokens?.access_token ?? 'invalid',
  );
  await expect.poll(() => connection.closeCode ?? connection.getLatestBoard()).toBeTruthy();
  connection.socket.close();
  return connection.getLatestBoard() ? 200 : connection.closeCode - 4000;
}

beforeAll(async () => {
  server = await startServer();
  data = await createTestData();
});
afterAll(() => server.stop());

test('the table covers every registered route', () => {
  const routes = [...server.registeredRoutes].filter((route) => !route.startsWith('HEAD '));
  expect(routes.map((route) => route.replace('/api', '')).sort()).toEqual(Object.keys(ACCESS_TABLE).sort());
});

describe.each(Object.entries(ACCESS_TABLE))('%s', (route, rule) => {
  const [method, pattern] = route.split(' ');
  const deniedRoles = EVERYONE.filter((role) => !rule.roles.includes(role));

  function fetchStatusAs(role) {
    const client = data.clients[role];
    if (rule.isSocket) return fetchSocketStatus(client);
    const body = rule.buildBody?.() ?? (method === 'GET' ? undefined : {});
    return client.fetchStatus(method, resolvePath(pattern), body);
  }

  beforeAll(async () => {
    if (rule.endSessionFirst)
      await data.clients.trainer.fetchBody('POST', `/live-sessions/${data.session.id}/end`, {});
  });
  afterAll(async () => {
    if (rule.isDestructive) data = await createTestData();
  });

  test.each(deniedRoles)('denies %s', async (role) => {
    expect(await fetchStatusAs(role)).toBe(role === 'anonymous' ? 401 : 403);
  });

  test.each(rule.roles)('admits %s', async (role) => {
    expect(await fetchStatusAs(role)).toBe(rule.status ?? 200);
  });
});
