import { randomUUID } from 'node:crypto';
import * as fc from 'fast-check';
import { expect } from 'vitest';
import { DEFAULT_PROFILE, generateEmail, PASSWORD } from '../support/api';
import { test } from '../support/serverSuite';
import { buildFitnessTest, buildUpload, DEFAULT_BIOMETRICS } from '../support/workouts';

const JSON_HEADERS = { headers: { 'content-type': 'application/json' }, transformRequest: [] };

const EDGE_VALUES = [
  ...[null, true, [], {}, [null], '', 'a\0b', '\ud800', "'; drop table users; --", 'x'.repeat(5000)],
  ...[0, -1, 1.5, 2 ** 31, 2 ** 53, 1e308, -1e308],
  ...[
    '0000-01-01',
    '0000-01-01T00:00:00Z',
    '9999-12-31T23:59:59Z',
    '2026-02-30T00:00:00Z',
    '2026-03-02T09:00:00+23:59',
  ],
];

const BODY_BUILDERS = {
  'POST /auth/signup': () => ({ email: generateEmail(), password: PASSWORD }),
  'POST /auth/refresh': () => ({ refresh_token: 'token' }),
  'POST /auth/reset-password': () => ({ email: generateEmail(), password: PASSWORD, code: 'ABCDEFGH' }),
  'PUT /profile': () => DEFAULT_PROFILE,
  'POST /workouts': () => buildUpload({ durationS: 5, live_session_id: randomUUID() }),
  'POST /tests': buildFitnessTest,
  'POST /clubs': () => ({ name: 'Club' }),
  'POST /clubs/join': () => ({ code: 'ABCDEF' }),
};

test.for(Object.keys(BODY_BUILDERS))(
  '%s returns no 5xx for edge values in any field',
  async (route, { user }) => {
    const [method, path] = route.split(' ');
    const buildBody = BODY_BUILDERS[route];
    for (const field of Object.keys(buildBody())) {
      for (const value of EDGE_VALUES) {
        const status = await user.fetchStatus(method, path, { ...buildBody(), [field]: value });
        expect(status, `${field} = ${JSON.stringify(value)}`).toBeLessThan(500);
      }
    }
  },
);

test('property: an upload with arbitrary numbers in its streams is stored', async ({ user }) => {
  const number = fc.oneof(fc.double({ noNaN: true, noDefaultInfinity: true }), fc.nat(200), fc.nat(600_000));
  const streams = fc.record({
    pauses: fc.array(fc.record({ from_ms: number, to_ms: number })),
    hr_samples: fc.array(fc.record({ t_ms: number, bpm: number })),
    gps_points: fc.array(fc.record({ t_ms: number, lat: number, lon: number, acc_m: fc.option(number) })),
  });
  await fc.assert(
    fc.asyncProperty(streams, async (overrides) => {
      expect(await user.fetchStatus('POST', '/workouts', buildUpload(overrides))).toBe(201);
    }),
  );
});

test.for([
  '/workouts/not-an-id',
  '/workouts/%ff',
  '/workouts?from=yesterday',
  '/workouts?from=0000-01-01',
  '/workouts?cursor=1',
  '/workouts/changes?cursor=99999999999999999999',
  '/tests?user_id=1',
])('GET %s returns 400', async (path, { user }) => {
  expect(await user.sendRequest('GET', path)).toMatchObject({
    status: 400,
    body: { message: expect.any(String) },
  });
});

test('malformed JSON returns 400', async ({ user }) => {
  expect(await user.fetchStatus('POST', '/workouts', '{"id":', JSON_HEADERS)).toBe(400);
});

test('an error names a nested field', async ({ user }) => {
  const upload = buildUpload({ biometrics: { ...DEFAULT_BIOMETRICS, max_hr: 0 } });
  const { body } = await user.sendRequest('POST', '/workouts', upload);
  expect(Object.keys(body.fields)).toEqual(['biometrics.max_hr']);
});

test('an upload over 20 MB returns 413 and names the limit', async ({ user }) => {
  const response = await user.sendRequest('POST', '/workouts', ' '.repeat(21 * 2 ** 20), JSON_HEADERS);
  expect(response).toMatchObject({ status: 413, body: { message: 'This request can be at most 20 MB' } });
});

test('markup and SQL in a title are stored verbatim', async ({ user }) => {
  const title = `<script>alert(1)</script> '; drop table workouts; --`;
  const { id } = await user.fetchBody('POST', '/workouts', buildUpload({ title }));
  expect((await user.fetchBody('GET', `/workouts/${id}`)).title).toBe(title);
});
