import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { createDatabaseIfMissing, findPostgres, runSql } from './postgres';

/** A database and a media folder for one test or benchmark, with the settings of a server on them. */
export async function createScratch(template?: string) {
  const postgres = await findPostgres();
  const name = `thrum_scratch_${randomBytes(6).toString('hex')}`;
  const settings = {
    DATABASE_URL: await createDatabaseIfMissing(postgres, name, template),
    MEDIA_DIR: await mkdtemp(join(tmpdir(), 'thrum-media-')),
    TOKEN_SECRET: randomBytes(32).toString('hex'),
    PUBLIC_URL: 'http://thrum.test',
    SMTP_URL: `smtp://127.0.0.1:${await freePort()}`,
    MAIL_FROM: 'thrum@thrum.test',
    LOG_LEVEL: 'error',
  };
  return {
    name,
    settings,
    sql: async (text: string, values?: unknown[]) => (await runSql(settings.DATABASE_URL, text, values)).rows,
    async remove(): Promise<void> {
      await runSql(postgres, `drop database ${name} with (force)`);
      await rm(settings.MEDIA_DIR, { recursive: true, force: true });
    },
  };
}

async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

export type ServerProcess = Awaited<ReturnType<typeof startProcess>>;

/** Runs a built server in a process of its own, and waits until it answers. */
export async function startProcess(settings: Record<string, string>, script = 'dist/server/main.js') {
  const PORT = settings.PORT ?? String(await freePort());
  const origin = `http://127.0.0.1:${PORT}`;
  const child = spawn(process.execPath, [script], {
    env: { ...process.env, ...settings, PORT },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exited = once(child, 'exit');
  while (!(await fetch(`${origin}/api/health`).catch(() => null))) {
    if (child.exitCode !== null) throw new Error(`${script} ended before it answered`);
    await sleep(50);
  }
  return {
    origin,
    pid: child.pid!,
    /** Gives the exit code. */
    async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}
