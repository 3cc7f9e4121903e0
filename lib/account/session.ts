import type { TokenPair } from '@/core/contracts/auth';
import { accountSchema, type Account } from '@/core/contracts/profile';
import { ROUTES } from '@/core/contracts/routes';
import { createSessionStore } from '@/stores/sessionStore';
import type { ApiCall } from '../api/client';
import { createSignedInApi, keepTokens, readStoredTokens, readTokens } from '../api/signedInApi';
import type { Devices } from '../devices';
import { ignore } from '../ignore';
import type { Records } from '../storage/records';
import { clearCaches } from './clearCaches';

const ACCOUNT_KEY = 'account';

export type Session = ReturnType<typeof createSession>;

/** Who is signed in. The account is kept on the device, so the app opens without a network. */
export function createSession(
  { secrets, locks, system }: Pick<Devices, 'secrets' | 'locks' | 'system'>,
  records: Records,
  send: ApiCall,
) {
  const store = createSessionStore();
  let leaving = Promise.resolve();

  /** Replaces an account record that exists but is corrupt. Rejects while the server is unreachable. */
  async function refetchCorruptAccount(): Promise<Account | null> {
    const tokens = (await records.keys()).includes(ACCOUNT_KEY) && (await readStoredTokens(secrets));
    if (!tokens) return null;
    const api = createSignedInApi({ secrets, locks }, send, tokens.accountId, ignore);
    const account = await api.call(ROUTES.readAccount, {});
    await records.write(ACCOUNT_KEY, account);
    return account;
  }

  async function readAccount(): Promise<Account | null> {
    const account = (await records.read(ACCOUNT_KEY, accountSchema)) ?? (await refetchCorruptAccount());
    // A keychain that cannot be read just now is no reason to sign anyone out.
    return account && (await readTokens(secrets, account.id).catch(() => true)) ? account : null;
  }

  function signOut({ wasRefused = false } = {}): Promise<void> {
    const { account } = store.getState();
    if (!account) return leaving;
    store.setState({ account: null, wasRefused });
    return (leaving = removeAccountData(account.id).catch(ignore));
  }

  async function removeAccountData(accountId: string): Promise<void> {
    await records.remove([ACCOUNT_KEY]);
    await locks.run('tokens', async () => {
      const tokens = await readTokens(secrets, accountId).catch(ignore);
      if (tokens) send(ROUTES.signOut, { body: { refresh_token: tokens.refresh_token } }).catch(ignore);
      await secrets.clear();
    });
    await clearCaches(records, locks);
    await system.clearMediaCache?.();
  }

  records.onChangeElsewhere((key) => {
    if (key === ACCOUNT_KEY) readAccount().then((account) => store.setState({ account }), ignore);
  });

  return {
    store,
    signOut,

    async restore(): Promise<void> {
      const account = await readAccount().catch(ignore);
      store.setState({ account: account ?? null, isRestored: true });
      // Finishes a sign-out that was cut short.
      if (account === null) leaving = clearCaches(records, locks).catch(ignore);
    },

    /** Takes the tokens from signing up, signing in or resetting a password. */
    async enter(tokens: TokenPair): Promise<void> {
      const account = await send(ROUTES.readAccount, { accessToken: tokens.access_token });
      await leaving;
      await locks.run('tokens', () => keepTokens(secrets, account.id, tokens));
      await records.write(ACCOUNT_KEY, account);
      store.setState({ account, wasRefused: false });
    },

    /** Takes what the server now says about the account, unless it has been left meanwhile. */
    async amend(accountId: string, change: Partial<Account>): Promise<void> {
      const before = store.getState().account;
      if (before?.id !== accountId) return;
      const account = { ...before, ...change };
      if (JSON.stringify(account) === JSON.stringify(before)) return;
      store.setState({ account });
      await records.write(ACCOUNT_KEY, account).catch(ignore);
    },
  };
}
