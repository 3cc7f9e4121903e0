import { randomBytes, randomUUID } from 'node:crypto';
import type { JWT } from '@fastify/jwt';
import { and, eq, gt, inArray, ne, sql } from 'drizzle-orm';
import type { TokenPair } from '@/core/contracts/auth';
import type { Membership } from '@/core/membership';
import { Refusal } from '@/core/refusal';
import { DAY_MS, toInstant } from '@/core/time';
import { inTransaction, type Database, type Queries } from '../db/connection';
import { profiles, refreshTokens, signIns } from '../db/schema';
import { announce } from '../live/notices';
import type { Signer } from './signer';

const ACCESS_TOKEN_LIFE = '15m';
/** A device that is not used for this long has to sign in again. */
const IDLE_LIFE_MS = 180 * DAY_MS;

/** Who is asking. It is read afresh for every request, so that lost access ends at once. */
export interface Viewer extends Membership {
  signInId: string;
  /** Null until the profile is set up. */
  name: string | null;
}

export type SignIns = ReturnType<typeof createSignIns>;

export function createSignIns(db: Database, jwt: JWT, signer: Signer) {
  const hashOf = (refreshToken: string) => signer.digest('refresh', refreshToken);
  const nextExpiry = () => toInstant(Date.now() + IDLE_LIFE_MS);
  const holdsToken = (hash: string) =>
    inArray(
      signIns.id,
      db.select({ id: refreshTokens.sign_in_id }).from(refreshTokens).where(eq(refreshTokens.hash, hash)),
    );

  const viewerQuery = db
    .select({ id: signIns.user_id, name: profiles.name, club_id: profiles.club_id, role: profiles.role })
    .from(signIns)
    .leftJoin(profiles, eq(profiles.id, signIns.user_id))
    .where(eq(signIns.id, sql.placeholder('signInId')))
    .prepare('viewer');

  async function issuePair(
    tx: Queries,
    signIn: { id: string; user_id: string },
    parent_hash?: string,
  ): Promise<TokenPair> {
    const refresh_token = randomBytes(32).toString('base64url');
    await tx
      .insert(refreshTokens)
      .values({ hash: hashOf(refresh_token), sign_in_id: signIn.id, parent_hash });
    const claims = { sub: signIn.user_id, sid: signIn.id, jti: randomUUID() };
    return { access_token: jwt.sign(claims, { expiresIn: ACCESS_TOKEN_LIFE }), refresh_token };
  }

  return {
    open: (user_id: string) =>
      inTransaction(db, async (tx) => {
        const [signIn] = await tx.insert(signIns).values({ user_id, expires_at: nextExpiry() }).returning();
        return issuePair(tx, signIn!);
      }),

    /** A token stays good until one of its successors is used, since the reply may have been lost. */
    rotate: (refreshToken: string) =>
      inTransaction(db, async (tx) => {
        const hash = hashOf(refreshToken);
        const [signIn] = await tx
          .update(signIns)
          .set({ expires_at: nextExpiry() })
          .where(and(holdsToken(hash), gt(signIns.expires_at, toInstant(Date.now()))))
          .returning();
        // Asked again now that the row is locked: a rotation just before may have retired the token.
        if (!signIn || (await tx.$count(refreshTokens, eq(refreshTokens.hash, hash))) === 0) {
          throw new Refusal(401, 'You have been signed out. Sign in again.');
        }
        const isRetired = sql`${refreshTokens.hash} <> ${hash} and ${refreshTokens.parent_hash} is distinct from ${hash}`;
        await tx.delete(refreshTokens).where(and(eq(refreshTokens.sign_in_id, signIn.id), isRetired));
        return issuePair(tx, signIn, hash);
      }),

    async close(refreshToken: string): Promise<void> {
      const [closed] = await db
        .delete(signIns)
        .where(holdsToken(hashOf(refreshToken)))
        .returning();
      if (closed) await announce(db, { userId: closed.user_id });
    },

    async closeAll(tx: Queries, userId: string, keptSignInId?: string): Promise<void> {
      await tx
        .delete(signIns)
        .where(and(eq(signIns.user_id, userId), keptSignInId ? ne(signIns.id, keptSignInId) : undefined));
      await announce(tx, { userId });
    },

    /** The sign-in behind an access token, or null if the token is false or has expired. */
    readAccessToken(token: string): string | null {
      try {
        return jwt.verify<{ sid: string }>(token).sid;
      } catch {
        return null;
      }
    },

    async viewerOf(signInId: string | null): Promise<Viewer> {
      const [row] = signInId ? await viewerQuery.execute({ signInId }) : [];
      if (!signInId || !row) throw new Refusal(401, 'Sign in first');
      return { ...row, role: row.role ?? 'member', signInId };
    },
  };
}
