import type { FastifyInstance } from 'fastify';
import { DONE } from '@/core/contracts/common';
import { ROUTES } from '@/core/contracts/routes';
import { Refusal } from '@/core/refusal';
import { checkCredentials, hashPassword } from '../auth/passwords';
import type { ServerContext } from '../context';
import { users } from '../db/schema';
import { serve } from '../http/serve';

export function serveAuth(api: FastifyInstance, context: ServerContext): void {
  const { db, signIns } = context;

  serve(api, ROUTES.signUp, async ({ body }) => {
    const account = { email: body.email, password_hash: await hashPassword(body.password) };
    const [user] = await db.insert(users).values(account).onConflictDoNothing().returning();
    if (!user) throw Refusal.of('email', 'This e-mail address already has an account', 409);
    return signIns.open(user.id);
  });

  serve(api, ROUTES.signIn, async ({ body }) => {
    const wrong = new Refusal(401, 'The e-mail address or the password is wrong');
    return signIns.open(await checkCredentials(context, body.email, body.password, wrong));
  });

  serve(api, ROUTES.refresh, ({ body }) => signIns.rotate(body.refresh_token));

  serve(api, ROUTES.signOut, async ({ body }) => {
    await signIns.close(body.refresh_token);
    return DONE;
  });
}
