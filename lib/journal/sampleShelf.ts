import { z } from 'zod';
import type { Streams } from '@/core/contracts/workout';
import type { HeartCurve } from '@/core/curve';
import { NO_STREAMS } from '@/core/workout';
import type { Clock } from '../devices/clock';
import { joinStreams, packedTextSchema, toPackedText } from '../storage/packedStreams';
import { numberedKeys, type Records } from '../storage/records';

/** About an hour: far below the 2 MB that Android can read back as one row. */
const SAMPLES_PER_CHUNK = 4000;
/** Leaves most of a browser's 5 million characters to summaries and unsynced work. */
const CACHE_CHARS = 1_000_000;

// Heart rate and GPS are packed separately, so that a chart does not wait for the larger route to be decoded.
const curveChunkSchema = z.object({ of: z.number(), curve: packedTextSchema });
const chunkSchema = curveChunkSchema.extend({ route: packedTextSchema });
const encodedChunkSchema = z.object({ curve: z.string(), route: z.string() });
const markSchema = z.object({ chars: z.number(), keptAtMs: z.number() });

function toChunks({ pauses, hr_samples, gps_points }: Streams) {
  const of = Math.max(1, Math.ceil(Math.max(hr_samples.length, gps_points.length) / SAMPLES_PER_CHUNK));
  return Array.from({ length: of }, (_, index) => {
    const part = <Item>(items: Item[]) =>
      items.slice(index * SAMPLES_PER_CHUNK, (index + 1) * SAMPLES_PER_CHUNK);

    return {
      of,
      curve: toPackedText({ ...NO_STREAMS, pauses: index === 0 ? pauses : [], hr_samples: part(hr_samples) }),
      route: toPackedText({ ...NO_STREAMS, gps_points: part(gps_points) }),
    };
  });
}

const countChunkChars = (chunks: z.infer<typeof encodedChunkSchema>[]) =>
  chunks.reduce((sum, chunk) => sum + chunk.curve.length + chunk.route.length, 0);

const hasAllChunks = (chunks: { of: number }[]) => chunks.length === chunks[0]?.of;

/** Workouts' samples, packed and in chunks. Only those with a mark, which means synced, are ever evicted. */
export function createSampleShelf(account: Records, clock: Clock) {
  const samples = account.within('samples');
  const marks = account.within('evictable');

  async function readChunks<Schema extends z.ZodType>(id: string, schema: Schema) {
    const records = samples.within(id);
    const chunks = await records.readMany(numberedKeys(await records.keys()), schema);
    return chunks.filter((chunk) => chunk !== undefined);
  }

  async function remove(ids: readonly string[]): Promise<void> {
    if (ids.length === 0) return;
    await samples.remove((await samples.keys()).filter((key) => ids.includes(key.split('/')[0]!)));
    await marks.remove(ids);
  }

  async function oldestFirst() {
    const ids = await marks.keys();
    const found = await marks.readMany(ids, markSchema);
    return ids
      .map((id, index) => ({ id, chars: 0, keptAtMs: 0, ...found[index] }))
      .sort((a, b) => a.keptAtMs - b.keptAtMs);
  }

  async function markEvictable(id: string, chars: number): Promise<void> {
    const others = (await oldestFirst()).filter((other) => other.id !== id);
    let excess = others.reduce((sum, other) => sum + other.chars, chars) - CACHE_CHARS;
    const evicted: string[] = [];
    for (const other of others) {
      if (excess > 0) evicted.push(other.id);
      excess -= other.chars;
    }
    await remove(evicted);
    await marks.writeIfRoom(id, { chars, keptAtMs: clock.now() });
  }

  return {
    remove,

    async keepUnsynced(id: string, streams: Streams): Promise<void> {
      for (const [index, chunk] of toChunks(streams).entries()) await samples.write(`${id}/${index}`, chunk);
    },

    async markSynced(id: string): Promise<void> {
      const chunks = await readChunks(id, encodedChunkSchema);
      await markEvictable(id, countChunkChars(chunks)).catch(() => remove([id]));
    },

    /** Keeps what was fetched, if there is room for it. */
    async cache(id: string, streams: Streams): Promise<void> {
      const chunks = toChunks(streams);
      try {
        await markEvictable(id, countChunkChars(chunks));
        for (const [index, chunk] of chunks.entries()) await samples.writeIfRoom(`${id}/${index}`, chunk);
      } catch {
        await remove([id]);
      }
    },

    /** All chunks that can be read, and whether those are all. */
    async read(id: string): Promise<{ streams: Streams; isWhole: boolean }> {
      const chunks = await readChunks(id, chunkSchema);
      return {
        streams: joinStreams(chunks.flatMap((chunk) => [chunk.curve, chunk.route])),
        isWhole: hasAllChunks(chunks),
      };
    },

    /** Returns null unless every chunk is stored and valid. */
    async readCurve(id: string): Promise<HeartCurve | null> {
      const chunks = await readChunks(id, curveChunkSchema);
      return hasAllChunks(chunks) ? joinStreams(chunks.map((chunk) => chunk.curve)) : null;
    },

    async evictOne(): Promise<boolean> {
      const [oldest] = await oldestFirst();
      if (oldest) await remove([oldest.id]);
      return oldest !== undefined;
    },
  };
}
