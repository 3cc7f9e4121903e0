import type { OutboxItem } from '@/core/contracts/outbox';
import { formatCount } from '@/core/format';

const NOUNS: Record<OutboxItem['kind'], string> = {
  upload: 'workout',
  edit: 'edit',
  delete: 'deletion',
  test: 'fitness test',
  clip: 'clip',
};

/** "2 workouts, 1 clip", or nothing when nothing waits. */
export function describeWaiting(waiting: readonly OutboxItem[]): string {
  return Object.entries(NOUNS)
    .flatMap(([kind, noun]) => {
      const count = waiting.filter((item) => item.kind === kind).length;
      return count > 0 ? formatCount(count, noun) : [];
    })
    .join(', ');
}
