import { and, eq, gt, sql } from 'drizzle-orm';
import { LIMITS } from '@/core/limits';
import { Refusal } from '@/core/refusal';
import { MINUTE_MS, toInstant } from '@/core/time';
import type { Queries } from '../db/connection';
import { attempts } from '../db/schema';
import type { Signer } from './signer';

type Kind = 'wrong passwords' | 'wrong reset codes' | 'wrong join codes' | 'reset requests';

const LIMIT_TEXT = `the limit is ${LIMITS.wrongGuesses} in ${LIMITS.wrongGuessWindowMs / MINUTE_MS} minutes`;

export type Attempts = ReturnType<typeof createAttempts>;

/** Counts per account, in the database, so that neither a new address nor another process resets it. */
export function createAttempts(db: Queries, signer: Signer) {
  const tooMany = (kind: Kind) => new Refusal(429, `Too many ${kind}: ${LIMIT_TEXT}. Try again later.`);

  async function requireRoom(kind: Kind, account: string): Promise<void> {
    const [row] = await db
      .select()
      .from(attempts)
      .where(
        and(eq(attempts.key, signer.digest(kind, account)), gt(attempts.expires_at, toInstant(Date.now()))),
      );
    if (row && row.count >= LIMITS.wrongGuesses) throw tooMany(kind);
  }

  async function count(kind: Kind, account: string): Promise<void> {
    const isCurrent = gt(attempts.expires_at, toInstant(Date.now()));
    const [row] = await db
      .insert(attempts)
      .values({
        key: signer.digest(kind, account),
        count: 1,
        expires_at: toInstant(Date.now() + LIMITS.wrongGuessWindowMs),
      })
      .onConflictDoUpdate({
        target: attempts.key,
        set: {
          count: sql`case when ${isCurrent} then ${attempts.count} + 1 else 1 end`,
          expires_at: sql`case when ${isCurrent} then ${attempts.expires_at} else excluded.expires_at end`,
        },
      })
      .returning();
    if (row!.count > LIMITS.wrongGuesses) throw tooMany(kind);
  }

  return {
    count,

    /** Runs a look-up that finds something only for the right secret, and counts it when it does not. */
    async guess<Found>(
      kind: Kind,
      account: string,
      lookUp: () => Promise<Found | undefined>,
      wrong: Refusal,
    ): Promise<Found> {
      await requireRoom(kind, account);
      const found = await lookUp();
      if (found === undefined) {
        await count(kind, account);
        throw wrong;
      }
      // Asked again, or a burst of parallel guesses would all pass the first check.
      await requireRoom(kind, account);
      return found;
    },
  };
}
