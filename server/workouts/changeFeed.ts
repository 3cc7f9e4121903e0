import { eq, inArray, sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { Queries } from '../db/connection';
import { users, workouts } from '../db/schema';

// Places follow the clock, so that cursors from before a restored backup still skip nothing.
const nextPlaces = (count: SQL | number) =>
  sql`greatest(${users.change_seq}, (extract(epoch from clock_timestamp()) * 1000)::bigint) + ${count}`;

/**
 * Gives one write its place in the owner's change feed. It holds the owner's row until the commit,
 * so places become visible in order and a reader's cursor never passes an unfinished one.
 */
export function nextChange(db: Queries, userId: string | Placeholder) {
  const claim = db.$with('claim').as(
    db
      .update(users)
      .set({ change_seq: nextPlaces(1) })
      .where(eq(users.id, userId))
      .returning({ change_seq: users.change_seq }),
  );
  return { writer: db.with(claim), change_seq: sql<number>`(select change_seq from claim)` };
}

/** Changes many people's workouts inside a transaction, giving each its own place in their feed. */
export async function changeWorkouts(
  tx: Queries,
  which: SQL,
  values: Partial<typeof workouts.$inferInsert>,
): Promise<void> {
  const isOwner = inArray(users.id, tx.select({ id: workouts.user_id }).from(workouts).where(which));
  const ownCount = sql`(select count(*) from ${workouts} where ${workouts.user_id} = ${users.id} and ${which})`;
  await tx
    .update(users)
    .set({ change_seq: nextPlaces(ownCount) })
    .where(isOwner);

  const place = sql<number>`${users.change_seq} + 1 - row_number() over (partition by ${users.id})`.as(
    'place',
  );
  const placed = tx
    .select({ id: workouts.id, place })
    .from(workouts)
    .innerJoin(users, eq(users.id, workouts.user_id))
    .where(which)
    .as('placed');
  await tx
    .update(workouts)
    .set({ ...values, change_seq: sql`${placed.place}` })
    .from(placed)
    .where(eq(workouts.id, placed.id));
}
