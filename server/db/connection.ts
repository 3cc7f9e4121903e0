import { userInfo } from 'node:os';
import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { defaults, Pool } from 'pg';

// As psql does; pg alone looks only at $USER, which services often lack.
defaults.user ??= userInfo().username;

const CONNECT_TIMEOUT_MS = 10_000;

/** A database or a transaction on it. */
export type Queries = PgDatabase<NodePgQueryResultHKT>;
export type Database = Queries & { $client: Pool };

export function connectDatabase(url: string): Database {
  const pool = new Pool({
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
  });
  // A lost connection fails the query that runs on it and is replaced. Unheard, it ends the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return drizzle(pool);
}

/** Drizzle's own `transaction` never gives the connection back when BEGIN fails. */
export async function inTransaction<Result>(
  db: Database,
  work: (tx: Queries) => Promise<Result>,
): Promise<Result> {
  const client = await db.$client.connect();
  try {
    return await drizzle(client).transaction(work);
  } finally {
    client.release();
  }
}
