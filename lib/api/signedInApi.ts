import { z } from 'zod';
import { tokenPairSchema, type TokenPair } from '@/core/contracts/auth';
import { ROUTES } from '@/core/contracts/routes';
import { parseJson } from '@/core/json';
import { Refusal } from '@/core/refusal';
import type { Devices } from '../devices';
import type { SecretStore } from '../devices/storage';
import { Unavailable, type ApiCall } from './client';

const storedTokensSchema = tokenPairSchema.extend({ format: z.literal(1), accountId: z.string() });

export const keepTokens = (secrets: SecretStore, accountId: string, tokens: TokenPair) =>
  secrets.write(JSON.stringify({ format: 1, accountId, ...tokens }));

export async function readStoredTokens(secrets: SecretStore) {
  return parseJson(storedTokensSchema, (await secrets.read()) ?? '');
}

/** Undefined when the device holds no tokens of that account. Rejects when it cannot tell. */
export async function readTokens(secrets: SecretStore, accountId: string): Promise<TokenPair | undefined> {
  const tokens = await readStoredTokens(secrets);
  return tokens?.accountId === accountId ? tokens : undefined;
}

const isUnauthorised = (error: unknown) => error instanceof Refusal && error.status === 401;

export type SignedInApi = ReturnType<typeof createSignedInApi>;

/** Calls as one account, and never with another's tokens, whoever signs in meanwhile. */
export function createSignedInApi(
  { secrets, locks }: Pick<Devices, 'secrets' | 'locks'>,
  send: ApiCall,
  accountId: string,
  onRefreshRefused: () => void,
) {
  const closing = new AbortController();
  const { signal } = closing;

  async function currentTokens(): Promise<TokenPair> {
    const tokens = await readTokens(secrets, accountId);
    if (!tokens || signal.aborted) throw new Unavailable('You are signed out.');
    return tokens;
  }

  /** Callers take turns, and all but the first find that the token has been renewed already. */
  const renew = (expiredToken: string) =>
    locks.run('tokens', async () => {
      const { access_token, refresh_token } = await currentTokens();
      if (access_token !== expiredToken) return access_token;
      const renewed = await send(ROUTES.refresh, { body: { refresh_token }, signal }).catch(
        (error: unknown) => {
          if (isUnauthorised(error)) onRefreshRefused();
          throw error;
        },
      );
      await keepTokens(secrets, accountId, renewed);
      return renewed.access_token;
    });

  const accessToken = async () => (await currentTokens()).access_token;

  const call: ApiCall = async (route, input) => {
    const sendWith = (token: string) => send(route, { ...input, accessToken: token, signal });
    const token = await accessToken();
    return sendWith(token)
      .catch(async (error: unknown) => {
        if (!isUnauthorised(error)) throw error;
        return sendWith(await renew(token));
      })
      .catch((error: unknown) => {
        // Being signed out says nothing against the item that was being sent.
        throw isUnauthorised(error) ? new Unavailable('Sign in again to go on.') : error;
      });
  };

  return { call, accessToken, renew, close: () => closing.abort() };
}
