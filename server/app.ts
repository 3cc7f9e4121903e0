import type { FastifyInstance } from 'fastify';
import { API_PREFIX } from '@/core/contracts/route';
import { HOUR_MS } from '@/core/time';
import { createAccess } from './access';
import { createAttempts } from './auth/attempts';
import { createSigner } from './auth/signer';
import { createSignIns } from './auth/signIns';
import type { Config } from './config';
import type { ServerContext } from './context';
import { connectDatabase } from './db/connection';
import { migrateDatabase } from './db/migrate';
import { sweepExpired } from './db/sweep';
import { serveWebApp } from './http/webApp';
import type { Mailer } from './mail';
import { createMediaFiles } from './media/files';
import { startOverlayQueue } from './media/overlayQueue';
import { serveApi } from './routes';
import { createWorkoutTable } from './workouts/table';

interface Parts {
  config: Config;
  mailer: Mailer;
  /** The exported web app. Without it only the API is served. */
  webRoot?: string;
}

/** Migrates the database and puts all of Thrum on an instance from `createFastify`. */
export async function mountThrum(app: FastifyInstance, { config, mailer, webRoot }: Parts): Promise<void> {
  const db = connectDatabase(config.DATABASE_URL);
  // Close hooks run last to first, so the pool outlives all that uses it.
  app.addHook('onClose', () => db.$client.end());
  await migrateDatabase(db);

  const signer = createSigner(config.TOKEN_SECRET);
  const media = createMediaFiles(config.MEDIA_DIR, signer);
  const overlays = await startOverlayQueue({ db, media, ffmpegPath: config.FFMPEG_PATH, log: app.log });
  const sweeping = setInterval(
    () => sweepExpired(db).catch((err) => app.log.warn({ err }, 'A sweep failed')),
    HOUR_MS,
  );
  app.addHook('onClose', async () => {
    clearInterval(sweeping);
    await overlays.stop();
  });

  const context: ServerContext = {
    config,
    db,
    mailer,
    signer,
    media,
    overlays,
    signIns: createSignIns(db, app.jwt, signer),
    attempts: createAttempts(db, signer),
    access: createAccess(db),
    workouts: createWorkoutTable(db),
  };
  await app.register((api) => serveApi(api, context), { prefix: API_PREFIX });
  await app.register((web) => serveWebApp(web, webRoot));
}
