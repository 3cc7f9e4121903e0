import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';
import { orNotFound, parseOrRefuse, Refusal } from '@/core/refusal';
import { accountHandlers } from './accounts';
import { clubHandlers } from './clubs';
import { createState, forbidUnless, type State } from './state';
import { trainingHandlers } from './training';

const HANDLERS = [...accountHandlers, ...trainingHandlers, ...clubHandlers].map((handler) => ({
  ...handler,
  pattern: new RegExp(`^${handler.route.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`),
}));

interface Modes {
  latencyMs: number;
  isOffline: boolean;
  /** Every signed-in request gets a 403. */
  isForbidding: boolean;
}

function answer(
  state: State,
  modes: Modes,
  { method, url = '', params, data, headers }: InternalAxiosRequestConfig,
) {
  const found = HANDLERS.find(
    ({ route, pattern }) => route.method === method?.toUpperCase() && pattern.test(url),
  );
  const { route, pattern, handle } = orNotFound(found, 'route');
  const user = state.accessTokens.get(String(headers.Authorization).replace('Bearer ', ''));
  if (route.access !== 'public') {
    if (!user) throw new Refusal(401, 'Sign in first');
    forbidUnless(!modes.isForbidding);
  }
  let status = route.creates ? 201 : 200;
  const request = {
    params: route.params && parseOrRefuse(route.params, pattern.exec(url)?.groups),
    query: route.query && parseOrRefuse(route.query, params ?? {}),
    body: route.body && parseOrRefuse(route.body, JSON.parse(data)),
    fields: route.form && Object.fromEntries(data),
  };
  const reply = handle({ ...request, state, user: user!, markKnown: () => (status = 200) });
  return { status, data: route.reply?.parse(reply) };
}

/**
 * The REST routes in memory, as a transport for the app's client. It keeps no files, sends no mail
 * and has no socket.
 */
export function createMemoryApi() {
  const state = createState();
  const modes: Modes = { latencyMs: 0, isOffline: false, isForbidding: false };

  const transport: AxiosAdapter = async (config) => {
    if (modes.isOffline) throw new AxiosError('Offline', AxiosError.ERR_NETWORK);
    const { latencyMs } = modes;
    const waitMs = Math.min(latencyMs, config.timeout || Infinity);
    if (waitMs > 0) await new Promise((resolve) => setTimeout(resolve, waitMs));
    if (waitMs < latencyMs) throw new AxiosError('Timeout', AxiosError.ETIMEDOUT);

    const envelope = { config, headers: {}, statusText: '' };
    try {
      return { ...envelope, ...answer(state, modes, config) };
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return { ...envelope, status: error.status, data: { message: error.message, fields: error.fields } };
    }
  };
  return { transport, modes, state };
}
