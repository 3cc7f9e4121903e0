import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { and, eq } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';
import PgBoss from 'pg-boss';
import { unpackStreams } from '@/core/packing';
import { SECOND_MS } from '@/core/time';
import { inTransaction, type Database } from '../db/connection';
import { runWithMigrationLock } from '../db/migrate';
import { clips, workouts } from '../db/schema';
import { overlayFileOf, type MediaFiles } from './files';
import { drawOverlay, RENDER_TIMEOUT_MS, runProgram } from './overlay';

const QUEUE = 'clip-overlay';
const POLL_INTERVAL_MS = 1000;
const RETRIES = { retryLimit: 2, retryDelay: 10, expireInSeconds: (2 * RENDER_TIMEOUT_MS) / SECOND_MS };

export interface OverlayQueue {
  /** False on a server without ffmpeg. Clips then wait for a start that has it. */
  isAvailable: boolean;
  add(clipId: string): Promise<void>;
  stop(): Promise<void>;
}

interface Parts {
  db: Database;
  media: MediaFiles;
  ffmpegPath: string;
  log: FastifyBaseLogger;
}

const isQueued = eq(clips.overlay_state, 'queued');

async function renderClip(
  { db, media, ffmpegPath }: Parts,
  clipId: string,
  signal: AbortSignal,
): Promise<void> {
  const isDue = and(eq(clips.id, clipId), isQueued);
  const [row] = await db
    .select()
    .from(clips)
    .innerJoin(workouts, eq(workouts.id, clips.workout_id))
    .where(isDue);
  if (!row) return;
  const { clips: clip, workouts: workout } = row;
  const overlay = { ...clip, curve: unpackStreams(workout.streams), maxHr: workout.biometrics.max_hr };
  const workFolder = await mkdtemp(join(tmpdir(), 'thrum-overlay-'));
  try {
    const drawn = await drawOverlay(media.pathOf(clip.video_file), overlay, {
      ffmpegPath,
      workFolder,
      signal,
    });
    await inTransaction(db, async (tx) => {
      // Holding the row while writing means that a clip deleted meanwhile leaves no file behind.
      const { rowCount } = await tx.update(clips).set({ overlay_state: 'ready' }).where(isDue);
      if (rowCount === 1) await media.copyFile(drawn, overlayFileOf(clip.video_file));
    });
  } finally {
    await rm(workFolder, { recursive: true, force: true });
  }
}

/** Draws overlays one at a time in each process, from a queue in the database that all share. */
export async function startOverlayQueue(parts: Parts): Promise<OverlayQueue> {
  const { db, ffmpegPath, log } = parts;
  if (!(await runProgram(ffmpegPath, ['-version']).catch(() => null))) {
    log.warn('ffmpeg was not found, so clips are shared without heart rate drawn in');
    return { isAvailable: false, add: async () => {}, stop: async () => {} };
  }

  const stopping = new AbortController();
  const boss = new PgBoss({
    db: { executeSql: (text, values) => db.$client.query(text, values) },
    schedule: false,
  });
  const logQueueError = (err: unknown) => log.warn({ err }, `A query on the ${QUEUE} queue failed`);
  boss.on('error', logQueueError);
  await runWithMigrationLock(db, async () => {
    await boss.start();
    await boss.createQueue(QUEUE);
  });

  /** Returns false when the queue is empty. */
  async function processNextJob(): Promise<boolean> {
    const [job] = await boss.fetch<{ clipId: string }>(QUEUE, { includeMetadata: true });
    if (!job) return false;
    try {
      await renderClip(parts, job.data.clipId, stopping.signal);
      await boss.complete(QUEUE, job.id);
    } catch (err) {
      // `err` is not stored with the job, because ffmpeg's message has a path with the user id.
      await boss.fail(QUEUE, job.id);
      if (job.retryCount >= RETRIES.retryLimit && !stopping.signal.aborted) {
        log.error({ err }, `Overlay rendering failed after ${job.retryCount} retries`);
        await db.update(clips).set({ overlay_state: 'unavailable' }).where(eq(clips.id, job.data.clipId));
      }
    }
    return true;
  }

  // `boss.work` does not await `complete` or `fail`, so a database outage would crash the process.
  async function runWorker(): Promise<void> {
    const { signal } = stopping;
    while (!signal.aborted) {
      const hasProcessedJob = await processNextJob().catch(logQueueError);
      if (!hasProcessedJob) await sleep(POLL_INTERVAL_MS, null, { signal }).catch(() => {});
    }
  }
  const worker = runWorker();

  async function add(clipId: string): Promise<void> {
    await boss.send(QUEUE, { clipId }, RETRIES);
  }
  // Clips from a time without ffmpeg, and any that a crash left without a job.
  for (const { id } of await db.select({ id: clips.id }).from(clips).where(isQueued)) await add(id);

  return {
    isAvailable: true,
    add,
    async stop() {
      stopping.abort();
      await worker;
      await boss.stop({ graceful: false });
    },
  };
}
