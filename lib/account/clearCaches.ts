import type { Locks } from '../devices/locks';
import type { Records } from '../storage/records';
import { SYNC_LOCK } from '../sync/syncer';

/** Held while a workout's samples are on the device and its outbox item is not there yet. */
export const SAVE_LOCK = 'save';

async function removeCached(accounts: Records): Promise<void> {
  const keys = new Set(await accounts.keys());
  const isUnsynced = (key: string) => {
    const [accountId, shelf, id] = key.split('/');
    return shelf === 'outbox' || (shelf === 'samples' && keys.has(`${accountId}/outbox/${id}`));
  };
  const cached = [...keys].filter((key) => !isUnsynced(key));
  // A cursor that outlived the workouts behind it would hide them for good.
  await accounts.remove(cached.filter((key) => key.endsWith('/cursor')));
  await accounts.remove(cached);
}

/** Removes all that is kept for any account, except unsynced work: the outbox and its samples. */
export function clearCaches(records: Records, locks: Locks): Promise<void> {
  return locks.run(SYNC_LOCK, () => locks.run(SAVE_LOCK, () => removeCached(records.within('accounts'))));
}
