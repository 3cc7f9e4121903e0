import { randomInt } from 'node:crypto';
import { and, eq, gt } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { RESET_CODE_LENGTH, RESET_CODE_MINUTES } from '@/core/contracts/auth';
import { DONE } from '@/core/contracts/common';
import { ROUTES } from '@/core/contracts/routes';
import { drawCode } from '@/core/membership';
import { Refusal } from '@/core/refusal';
import { MINUTE_MS, toInstant } from '@/core/time';
import { confirmPassword, hashPassword } from '../auth/passwords';
import type { ServerContext } from '../context';
import { inTransaction, type Queries } from '../db/connection';
import { resetCodes, users } from '../db/schema';
import { serve } from '../http/serve';

const resetMailText = (code: string) => `Your code for a new Thrum password is ${code}

It works once, for ${RESET_CODE_MINUTES} minutes.
If you did not ask for it, ignore this mail: your password is unchanged.
`;

export function servePasswords(api: FastifyInstance, context: ServerContext): void {
  const { db, attempts, mailer, signer, signIns } = context;
  const hashOf = (email: string, code: string) => signer.digest('reset', `${email} ${code}`);

  async function mailResetCode(email: string): Promise<void> {
    const [user] = await db.select({ id: users.id }).from(users).where(eq(users.email, email));
    if (!user) return;
    const code = drawCode(RESET_CODE_LENGTH, randomInt);
    const stored = {
      hash: hashOf(email, code),
      expires_at: toInstant(Date.now() + RESET_CODE_MINUTES * MINUTE_MS),
    };
    await db
      .insert(resetCodes)
      .values({ user_id: user.id, ...stored })
      .onConflictDoUpdate({ target: resetCodes.user_id, set: stored });
    await mailer.send({ to: email, subject: 'Your Thrum reset code', text: resetMailText(code) });
  }

  async function replacePassword(tx: Queries, userId: string, password_hash: string, keptSignInId?: string) {
    await tx.update(users).set({ password_hash }).where(eq(users.id, userId));
    await tx.delete(resetCodes).where(eq(resetCodes.user_id, userId));
    await signIns.closeAll(tx, userId, keptSignInId);
  }

  serve(api, ROUTES.forgotPassword, async ({ body, request }) => {
    await attempts.count('reset requests', body.email);
    // Not awaited: the time to answer must not tell whether the address has an account.
    // Only the code is logged, since a mail server's message quotes the address.
    mailResetCode(body.email).catch(({ code }) => request.log.error({ code }, 'A reset mail was not sent'));
    return DONE;
  });

  serve(api, ROUTES.resetPassword, async ({ body }) => {
    const wrong = Refusal.of('code', 'This code is wrong or has expired');
    const isGivenCode = and(
      eq(resetCodes.hash, hashOf(body.email, body.code)),
      gt(resetCodes.expires_at, toInstant(Date.now())),
    );
    const lookUp = async () => (await db.select().from(resetCodes).where(isGivenCode))[0];
    const { user_id } = await attempts.guess('wrong reset codes', body.email, lookUp, wrong);
    const passwordHash = await hashPassword(body.password);
    await inTransaction(db, async (tx) => {
      const [spent] = await tx.delete(resetCodes).where(isGivenCode).returning();
      if (!spent) throw wrong;
      await replacePassword(tx, user_id, passwordHash);
    });
    return signIns.open(user_id);
  });

  serve(api, ROUTES.changePassword, async ({ viewer, body }) => {
    await confirmPassword(context, viewer.id, 'current_password', body.current_password);
    const passwordHash = await hashPassword(body.new_password);
    await inTransaction(db, (tx) => replacePassword(tx, viewer.id, passwordHash, viewer.signInId));
    return DONE;
  });
}
