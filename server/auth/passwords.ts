import { hash, verify } from '@node-rs/argon2';
import { eq } from 'drizzle-orm';
import { orNotFound, Refusal } from '@/core/refusal';
import type { ServerContext } from '../context';
import { users } from '../db/schema';

// Keyboards compose accents differently, and the password must be the same on all of them.
const canonical = (password: string) => password.normalize('NFKC');

export const hashPassword = (password: string) => hash(canonical(password));

/** The id of the user with these credentials. An unknown address takes as long as a known one. */
export function checkCredentials(
  { db, attempts }: ServerContext,
  email: string,
  password: string,
  wrong: Refusal,
): Promise<string> {
  const lookUp = async () => {
    const [user] = await db.select().from(users).where(eq(users.email, email));
    if (user) return (await verify(user.password_hash, canonical(password))) ? user.id : undefined;
    await hashPassword(password);
  };
  return attempts.guess('wrong passwords', email, lookUp, wrong);
}

export async function emailOf({ db }: ServerContext, userId: string): Promise<string> {
  const [user] = await db.select({ email: users.email }).from(users).where(eq(users.id, userId));
  return orNotFound(user, 'account').email;
}

/** Asks someone who is signed in for their password again. A 401 would only make the app refresh. */
export async function confirmPassword(
  context: ServerContext,
  userId: string,
  field: string,
  password: string,
): Promise<void> {
  await checkCredentials(
    context,
    await emailOf(context, userId),
    password,
    Refusal.of(field, 'That password is wrong', 403),
  );
}
