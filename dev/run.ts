import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';
import cors from '@fastify/cors';
import { spawnExpo } from '@/scripts/expo';
import { mountThrum } from '@/server/app';
import { readConfig } from '@/server/config';
import { connectDatabase } from '@/server/db/connection';
import { createFastify } from '@/server/http/fastify';
import type { Mailer } from '@/server/mail';
import { DEMO_LOGINS, DEMO_PASSWORD } from './demo/people';
import { seedDemoData } from './demo/seed';
import { API_PORT, APP_PORT } from './ports';
import { createDatabaseIfMissing, findPostgres } from './postgres';

const isOnLan = process.argv.includes('--lan');
const lanAddress = Object.values(networkInterfaces())
  .flat()
  .find((address) => address?.family === 'IPv4' && !address.internal)?.address;
const host = (isOnLan && lanAddress) || 'localhost';
const [apiUrl, appUrl] = [`http://${host}:${API_PORT}`, `http://${host}:${APP_PORT}`];

const terminalMailer: Mailer = {
  send: async ({ to, subject, text }) => console.log(`\nMail to ${to}: ${subject}\n${text}`),
};

async function requireFreePort(port: number, setting: string): Promise<void> {
  const probe = createServer().listen(port);
  await once(probe, 'listening').catch(() => {
    throw new Error(`Port ${port} is taken: stop what uses it, or run ${setting}=${port + 1} npm run dev.`);
  });
  await once(probe.close(), 'close');
}

async function startServer() {
  const databaseName = process.env.DATABASE_URL && new URL(process.env.DATABASE_URL).pathname.slice(1);
  const config = readConfig({
    LOG_LEVEL: 'warn',
    MEDIA_DIR: '.cache/dev-media',
    ...process.env,
    DATABASE_URL: await createDatabaseIfMissing(await findPostgres(), databaseName || 'thrum_dev'),
    TOKEN_SECRET: 'a secret for development, and for nothing else',
    PUBLIC_URL: appUrl,
    SMTP_URL: 'smtp://unused',
    MAIL_FROM: 'thrum@thrum.test',
  });
  const app = await createFastify(config);
  await app.register(cors, {
    origin: [appUrl, `http://localhost:${APP_PORT}`, `http://127.0.0.1:${APP_PORT}`],
    methods: '*',
    maxAge: 600,
  });
  await mountThrum(app, { config, mailer: terminalMailer });
  const db = connectDatabase(config.DATABASE_URL);
  await seedDemoData(db).finally(() => db.$client.end());
  await app.listen({ port: API_PORT, host: isOnLan ? '0.0.0.0' : 'localhost' });
}

async function main(): Promise<void> {
  await requireFreePort(API_PORT, 'PORT');
  await requireFreePort(APP_PORT, 'APP_PORT');
  await startServer();

  const expo = spawnExpo(
    'dev',
    ['start', isOnLan ? '--lan' : '--localhost', '--dev-client', '--port', String(APP_PORT)],
    { EXPO_PUBLIC_API_URL: apiUrl },
  );
  expo.once('exit', (code) => process.exit(code ?? 0));
  process.once('exit', () => expo.kill());
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => expo.kill());

  while (!(await fetch(`${appUrl}/status`).catch(() => null))) await sleep(250);
  console.log(`
Thrum is running. The first page takes a minute to build. Ctrl-C ends it.

  App       ${appUrl}
  API       ${apiUrl}/api
  Sign in   ${Object.values(DEMO_LOGINS).join(', ')}
  Password  ${DEMO_PASSWORD}
`);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
