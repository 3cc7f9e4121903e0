import { createProcessLocks, type Locks } from '../locks';

/** A page that reloads gives up its locks a moment after the new one has started. */
const HANDOVER_MS = 500;

const webLocks: Locks = {
  run: async (name, work) => navigator.locks.request(`thrum ${name}`, work),
  tryHold: (name) =>
    new Promise((answer) => {
      const hold = () => new Promise<void>((release) => answer(release));
      navigator.locks
        .request(`thrum ${name}`, { signal: AbortSignal.timeout(HANDOVER_MS) }, hold)
        .catch(() => {
          // The page may only have been too busy to hear of its turn in time.
          void navigator.locks.request(`thrum ${name}`, { ifAvailable: true }, (lock) =>
            lock ? hold() : answer(null),
          );
        });
    }),
};

// Browsers keep Web Locks from pages that come over plain HTTP.
export const locks = window.isSecureContext ? webLocks : createProcessLocks();
