import { join } from 'node:path';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { Database } from './connection';

/** Serialises schema changes across server processes with a PostgreSQL advisory lock. */
export async function runWithMigrationLock(db: Database, callback: () => Promise<void>): Promise<void> {
  const client = await db.$client.connect();
  try {
    await client.query(`select pg_advisory_lock(hashtext('thrum migrations'))`);
    await callback();
  } finally {
    // Closing the connection releases the lock.
    client.release(true);
  }
}

export function migrateDatabase(db: Database): Promise<void> {
  return runWithMigrationLock(db, () => migrate(db, { migrationsFolder: join(__dirname, 'migrations') }));
}
