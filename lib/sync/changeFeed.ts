import { ROUTES } from '@/core/contracts/routes';
import type { ApiCall } from '../api/client';
import { ignore } from '../ignore';
import type { Replica } from '../journal/replica';

/** Fetches what changed elsewhere. The cursor moves only past what is stored, so a kill skips nothing. */
export async function pullChanges(call: ApiCall, replica: Replica): Promise<void> {
  let cursor = await replica.summaries.takeCursor();
  for (let hasMore = true; hasMore;) {
    const page = await call(ROUTES.listChanges, { query: { cursor } });
    await replica.accept(page.workouts);
    if (page.cursor !== cursor) await replica.summaries.keepCursor(page.cursor);
    cursor = page.cursor;
    hasMore = page.more;
  }
  await replica.summaries.persistPending().catch(ignore);
}
