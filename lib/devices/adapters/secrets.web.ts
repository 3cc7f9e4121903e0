import type { SecretStore } from '../storage';

const KEY = 'thrum.tokens';

/** A browser has no keychain. The server's content security policy keeps foreign scripts out. */
export const secrets: SecretStore = {
  read: async () => localStorage.getItem(KEY),
  write: async (value) => localStorage.setItem(KEY, value),
  clear: async () => localStorage.removeItem(KEY),
};
