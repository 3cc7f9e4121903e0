import { escapeIdentifier } from 'pg';
import { connectDatabase } from '@/server/db/connection';

/** Over TCP, or through the socket folder of Debian or of Homebrew. */
const LOCAL_SERVERS = [
  'postgres://localhost/postgres',
  'postgres:///postgres?host=/var/run/postgresql',
  'postgres:///postgres?host=/tmp',
];

export async function runSql(url: string, text: string, values?: unknown[]) {
  const pool = connectDatabase(url).$client;
  return pool.query(text, values).finally(() => pool.end());
}

function withDatabase(url: string, name: string): string {
  return Object.assign(new URL(url), { pathname: `/${name}` }).href;
}

/** The address of the running server's own `postgres` database. */
export async function findPostgres(): Promise<string> {
  const given = process.env.DATABASE_URL;
  for (const url of given ? [withDatabase(given, 'postgres')] : LOCAL_SERVERS) {
    if (await runSql(url, 'select 1').catch(() => null)) return url;
  }
  throw new Error(
    given
      ? 'PostgreSQL does not answer at DATABASE_URL: start it, or correct the address, user and password.'
      : 'PostgreSQL does not answer on localhost for your user: start it, or set DATABASE_URL.',
  );
}

export async function createDatabaseIfMissing(
  serverUrl: string,
  name: string,
  template = 'template1',
): Promise<string> {
  const { rowCount } = await runSql(serverUrl, 'select from pg_database where datname = $1', [name]);
  if (!rowCount)
    await runSql(
      serverUrl,
      `create database ${escapeIdentifier(name)} template ${escapeIdentifier(template)}`,
    );
  return withDatabase(serverUrl, name);
}
