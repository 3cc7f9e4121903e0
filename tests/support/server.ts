import { readdirSync } from 'node:fs';
import { createScratch } from '@/dev/scratch';
import { mountThrum } from '@/server/app';
import { readConfig } from '@/server/config';
import { createFastify } from '@/server/http/fastify';
import { createSmtpMailer } from '@/server/mail';
import { createTestApi } from './api';

/**
 * Starts the real server in this process. It gets a new database and media directory, or uses those of
 * `sharedScratch`. ffmpeg is disabled unless `settings` sets FFMPEG_PATH.
 */
export async function startServer({ settings = {}, webRoot = undefined, sharedScratch = undefined } = {}) {
  const scratch = sharedScratch ?? (await createScratch(process.env.TEMPLATE_DATABASE));
  const config = readConfig({ ...scratch.settings, FFMPEG_PATH: 'no-such-program', ...settings });
  const logLines = [];
  const registeredRoutes = new Set();
  let app;

  async function startListening(port) {
    app = await createFastify(config, { write: (line) => logLines.push(line) });
    app.addHook('onRoute', (route) => {
      for (const method of [route.method].flat()) registeredRoutes.add(`${method} ${route.url}`);
    });
    await mountThrum(app, { config, mailer: createSmtpMailer(config), webRoot });
    return app.listen({ host: '127.0.0.1', port });
  }

  async function closeApp() {
    // Keep-alive connections would block `close` until their timeout.
    const disconnectTimer = setInterval(() => app.server.closeAllConnections(), 20);
    await app.close().finally(() => clearInterval(disconnectTimer));
  }

  const origin = await startListening(0);

  return {
    ...createTestApi(origin),
    scratch,
    logLines,
    registeredRoutes,
    runSql: scratch.sql,
    listMediaFiles() {
      const entries = readdirSync(config.MEDIA_DIR, { recursive: true, withFileTypes: true });
      return entries.filter((entry) => entry.isFile()).map((entry) => `${entry.parentPath}/${entry.name}`);
    },
    async restart() {
      await closeApp();
      await startListening(Number(new URL(origin).port));
    },
    async stop() {
      await closeApp();
      if (!sharedScratch) await scratch.remove();
    },
  };
}
