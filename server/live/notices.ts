import { sql } from 'drizzle-orm';
import type { Queries } from '../db/connection';

export const NOTICE_CHANNEL = 'thrum_notices';

/** Someone's access may have ended, or a session has. */
export type Notice = { userId: string } | { endedSessionId: string };

/** Tells every server process, this one too. Inside a transaction it is sent at the commit. */
export async function announce(db: Queries, notice: Notice): Promise<void> {
  await db.execute(sql`select pg_notify(${NOTICE_CHANNEL}, ${JSON.stringify(notice)})`);
}
