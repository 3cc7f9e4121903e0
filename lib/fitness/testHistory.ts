import { fitnessTestSchema, type FitnessTest, type TestInput } from '@/core/contracts/fitnessTest';
import { scoredTest } from '@/core/fitnessTest';
import type { Records } from '../storage/records';
import type { Outbox } from '../sync/outbox';

export type TestHistory = ReturnType<typeof createTestHistory>;

/** The member's own fitness tests on the device. Tests never change, so copies are simply merged. */
export function createTestHistory(records: Records, outbox: Outbox, accountId: string) {
  return {
    add: (test: TestInput) => outbox.add({ kind: 'test', id: test.id, subjectId: test.id, test }),

    async accept(tests: readonly FitnessTest[]): Promise<void> {
      for (const test of tests) await records.write(test.id, test);
    },

    /** Newest first, unsynced ones too. */
    async list(): Promise<FitnessTest[]> {
      const waiting = (await outbox.items()).flatMap((item) =>
        item.kind === 'test' ? scoredTest(item.test, accountId) : [],
      );
      const stored = await records.readMany(await records.keys(), fitnessTestSchema);
      const byId = new Map(
        [...waiting, ...stored].flatMap((test) => (test ? [[test.id, test] as const] : [])),
      );
      return [...byId.values()].sort((a, b) => (a.taken_at < b.taken_at ? 1 : -1));
    },
  };
}
