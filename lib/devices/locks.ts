/** Keeps browser tabs, and tasks within one app, from doing the same work at once. */
export interface Locks {
  /** Waits for its turn. */
  run<Result>(name: string, work: () => Promise<Result>): Promise<Result>;
  /** Takes the lock until the returned function is called. Null when it is taken. */
  tryHold(name: string): Promise<(() => void) | null>;
}

/** Enough where only one copy of the app runs. */
export function createProcessLocks(): Locks {
  const queues = new Map<string, Promise<unknown>>();
  const held = new Set<string>();
  return {
    run(name, work) {
      const turn = (queues.get(name) ?? Promise.resolve()).then(work, work);
      queues.set(name, turn);
      return turn;
    },
    async tryHold(name) {
      if (held.has(name)) return null;
      held.add(name);
      return () => held.delete(name);
    },
  };
}
