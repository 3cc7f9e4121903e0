import { create, isAxiosError } from 'axios';
import { errorReplySchema } from '@/core/contracts/common';
import { API_PREFIX, type Route, type RouteInput, type RouteReply } from '@/core/contracts/route';
import { Refusal } from '@/core/refusal';
import type { FilePart } from '../devices/media';
import type { Network } from '../devices/network';

const DEFAULT_TIMEOUT_MS = 20_000;

/** The request did not reach the server. */
export class Offline extends Error {
  constructor() {
    super('Thrum cannot reach its server. Check your connection.');
  }
}

/** The server, or something in the way, did not answer properly. Trying later may work. */
export class Unavailable extends Error {
  constructor(message = 'The server is not answering properly. Try again shortly.') {
    super(message);
  }
}

interface Extras {
  /** The parts of a multipart body. */
  form?: Record<string, string | FilePart>;
  timeoutMs?: number;
  signal?: AbortSignal;
  accessToken?: string;
}

/** Makes a call from the contracts. Rejects with `Offline`, `Unavailable` or the server's `Refusal`. */
export type ApiCall = <R extends Route>(route: R, input: RouteInput<R> & Extras) => Promise<RouteReply<R>>;

function toFormData(parts: NonNullable<Extras['form']>): FormData {
  const form = new FormData();
  for (const [name, part] of Object.entries(parts)) form.append(name, part as string | Blob);
  return form;
}

export function createApiCall(network: Pick<Network, 'origin' | 'transport'>): ApiCall {
  const http = create({
    baseURL: network.origin + API_PREFIX,
    adapter: network.transport,
    validateStatus: null,
    transitional: { clarifyTimeoutError: true, forcedJSONParsing: true, silentJSONParsing: true },
  });

  return async <R extends Route>(route: R, input: RouteInput<R> & Extras) => {
    const { form, timeoutMs = DEFAULT_TIMEOUT_MS, signal, accessToken } = input;
    const { params, query, body } = input as {
      params?: Record<string, string>;
      query?: object;
      body?: unknown;
    };
    const startMs = Date.now();
    const response = await http
      .request({
        method: route.method,
        url: route.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params?.[name] ?? '')),
        params: query,
        data: form ? toFormData(form) : (body ?? (route.method === 'POST' ? {} : undefined)),
        headers: accessToken ? { Authorization: `Bearer ${accessToken}` } : {},
        timeout: timeoutMs,
        signal,
      })
      .catch((error: unknown) => {
        // Android reports an exceeded `timeout` as a generic network error.
        const isTimeout =
          (isAxiosError(error) && error.code === 'ETIMEDOUT') || Date.now() - startMs >= timeoutMs;
        throw isTimeout ? new Unavailable('The server took too long to answer.') : new Offline();
      });

    // Only a reply in the contract's shape is the server's: a captive portal can send any status.
    if (response.status < 300) {
      const reply = route.reply?.safeParse(response.data);
      if (!reply?.success) throw new Unavailable();
      return reply.data as RouteReply<R>;
    }
    const fault = errorReplySchema.safeParse(response.data).data;
    const isFinal = response.status < 500 && response.status !== 408 && response.status !== 429;
    throw fault && isFinal
      ? new Refusal(response.status, fault.message, fault.fields)
      : new Unavailable(fault?.message);
  };
}

/** Words for the member. Errors from anywhere else speak to programmers. */
export function describeFailure(error: unknown, otherwise = 'That did not work. Try again.'): string {
  return error instanceof Refusal || error instanceof Offline || error instanceof Unavailable
    ? error.message
    : otherwise;
}
