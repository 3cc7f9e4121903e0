import { outboxItemSchema, type OutboxItem } from '@/core/contracts/outbox';
import type { SyncStore } from '@/stores/syncStore';
import type { ClipFiles } from '../devices/media';
import { ignore } from '../ignore';
import { createSignal } from '../signal';
import { loadOnce } from '../storage/loadOnce';
import type { Records } from '../storage/records';

type Unplaced<Item> = Item extends unknown ? Omit<Item, 'order'> : never;

export type Outbox = ReturnType<typeof createOutbox>;

/** What waits for the server. Each item is a record of its own, so tabs never overwrite each other. */
export function createOutbox(records: Records, store: SyncStore, clipFiles: ClipFiles) {
  const added = createSignal();
  let corruptIds = new Set<string>();
  const waiting = () => store.getState().waiting;
  let turn: Promise<unknown> = Promise.resolve();

  /** Keeps a read of the device from undoing a change that is made while it runs. */
  function inTurn(work: () => Promise<void>): Promise<void> {
    const done = turn.then(work);
    turn = done.catch(ignore);
    return done;
  }

  const loaded = loadOnce(() =>
    inTurn(async () => {
      const ids = await records.keys();
      const items = await records.readMany(ids, outboxItemSchema);
      corruptIds = new Set(ids.filter((_, index) => items[index] === undefined));
      store.setState({
        waiting: items.filter((item) => item !== undefined).sort((a, b) => a.order - b.order),
      });
    }),
  );

  async function items(): Promise<OutboxItem[]> {
    await loaded.get();
    return waiting();
  }

  return {
    items,
    onAdd: added.listen,
    getCorruptIds: (): ReadonlySet<string> => corruptIds,

    async removeCorruptItem(id: string): Promise<void> {
      await records.remove([id]);
      corruptIds.delete(id);
    },

    reload(): Promise<void> {
      loaded.forget();
      return loaded.get();
    },

    async add(unplaced: Unplaced<OutboxItem>): Promise<void> {
      await loaded.get();
      await inTurn(async () => {
        const item = { ...unplaced, order: (waiting().at(-1)?.order ?? 0) + 1 };
        await records.write(item.id, item);
        corruptIds.delete(item.id);
        store.setState({ waiting: [...waiting(), item] });
      });
      added.emit();
    },

    async remove(matches: (item: OutboxItem) => boolean): Promise<void> {
      for (const item of (await items()).filter(matches)) {
        if (item.kind === 'clip') await clipFiles.remove(item.id);
        await inTurn(async () => {
          await records.remove([item.id]);
          store.setState({ waiting: waiting().filter(({ id }) => id !== item.id) });
        });
      }
    },
  };
}
