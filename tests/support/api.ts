import { randomUUID } from 'node:crypto';

import { create } from 'axios';

export const PASSWORD = 'a long test password';
export const DEFAULT_PROFILE = {
  name: 'Alex Doe',
  birth_date: '1990-04-01',
  sex: 'm',
  height_cm: 180,
  weight_kg: 80,
  rest_hr: 60,
  max_hr: 190,
};

export const generateEmail = () => `${randomUUID()}@example.com`;

/** A black-box client for the HTTP API: it uses literal paths and status codes, not the route contracts. */
export function createTestApi(origin, adapter = 'http') {
  const http = create({
    baseURL: `${origin}/api`,
    adapter,
    validateStatus: null,
    proxy: false,
    maxRedirects: 0,
  });

  function createClient(accessToken) {
    async function sendRequest(method, path, data, options = {}) {
      const [url, query] = path.split('?');
      const params = Object.fromEntries(new URLSearchParams(query));
      const headers = { ...(accessToken && { Authorization: `Bearer ${accessToken}` }), ...options.headers };
      const response = await http.request({ method, url, params, data, ...options, headers });
      return { status: response.status, body: response.data, headers: response.headers };
    }

    /** Returns the response body. Throws unless the status is 2xx. */
    async function fetchBody(method, path, data, options) {
      const { status, body } = await sendRequest(method, path, data, options);
      if (status >= 300) throw new Error(`${method} ${path} returned status ${status}: ${body.message}`);
      return body;
    }

    async function fetchStatus(method, path, data, options) {
      return (await sendRequest(method, path, data, options)).status;
    }

    return { sendRequest, fetchBody, fetchStatus };
  }

  const anonymous = createClient(null);

  async function createUser(profileOverrides = {}) {
    const email = generateEmail();
    const tokens = await anonymous.fetchBody('POST', '/auth/signup', { email, password: PASSWORD });
    const client = createClient(tokens.access_token);
    const { id, name } = await client.fetchBody('PUT', '/profile', {
      ...DEFAULT_PROFILE,
      ...profileOverrides,
    });
    return { ...client, id, name, email, tokens };
  }

  async function createClub(clubName = 'Harbour Gym') {
    const admin = await createUser({ name: 'Ada Admin' });
    const club = await admin.fetchBody('POST', '/clubs', { name: clubName });

    async function addMember(name, role = 'member') {
      const user = await createUser({ name });
      await user.fetchBody('POST', '/clubs/join', { code: club.join_code });
      if (role !== 'member') await admin.fetchBody('PATCH', `/clubs/${club.id}/members/${user.id}`, { role });
      return user;
    }

    const trainer = await addMember('Tess Trainer', 'trainer');
    const member = await addMember('Mia Member');
    return { club, admin, trainer, member, addMember };
  }

  return { origin, anonymous, createClient, createUser, createClub };
}
