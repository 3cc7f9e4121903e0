import { createStore } from 'zustand/vanilla';
import type { Account } from '@/core/contracts/profile';

interface SessionState {
  isRestored: boolean;
  account: Account | null;
  /** The server ended the sign-in; the member did not. */
  wasRefused: boolean;
}

export const createSessionStore = () =>
  createStore<SessionState>(() => ({ isRestored: false, account: null, wasRefused: false }));
