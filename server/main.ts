import { join } from 'node:path';
import { mountThrum } from './app';
import { readConfig } from './config';
import { rootCause } from './http/errors';
import { createFastify } from './http/fastify';
import { createSmtpMailer } from './mail';

/** Requests under way get this long to finish when the server is told to stop. */
const GRACE_MS = 20_000;
const IDLE_CHECK_MS = 100;

async function start(): Promise<void> {
  const config = readConfig(process.env);
  const app = await createFastify(config);
  await mountThrum(app, { config, mailer: createSmtpMailer(config), webRoot: join(__dirname, '../web') });
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      // A connection that was busy at the signal would otherwise be kept alive after its reply.
      setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_MS);
      setTimeout(() => app.server.closeAllConnections(), GRACE_MS);
      void app.close().then(() => process.exit(0));
    });
  }
  await app.listen({ host: config.HOST, port: config.PORT });
}

start().catch((error: Error) => {
  const { message, code } = rootCause(error);
  console.error(`Thrum cannot start:\n${message || code}`);
  process.exit(1);
});
