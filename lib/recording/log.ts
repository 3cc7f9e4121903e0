import { z } from 'zod';
import { liveSessionSchema } from '@/core/contracts/live';
import { biometricsSchema, workoutKindSchema, type Streams } from '@/core/contracts/workout';
import { MINUTE_MS } from '@/core/time';
import { joinStreams, packedTextSchema, toPackedText } from '../storage/packedStreams';
import { numberedKeys, type Records } from '../storage/records';

const HEAD_KEY = 'head';
/** Only the newest page is ever rewritten, so a save costs the same in any hour. */
const PAGE_MS = MINUTE_MS;

const headSchema = z.object({
  id: z.string(),
  accountId: z.string(),
  kind: workoutKindSchema,
  started_at: z.string(),
  utc_offset_min: z.number(),
  biometrics: biometricsSchema,
  club: liveSessionSchema
    .pick({ id: true, club_id: true, club_name: true, trainer_name: true, title: true })
    .nullable(),
});
/** What is known at the start and never changes. */
export type RecordingHead = z.infer<typeof headSchema>;

const positionSchema = z.object({
  t_ms: z.number(),
  /** The wall time at which `t_ms` was 0. It moves when the clock is set back. */
  originMs: z.number(),
  pausedAtMs: z.number().nullable(),
  /** Set once the member has stopped, so that a kill while saving still ends in a saved workout. */
  endedAtMs: z.number().nullable(),
});
export type Position = z.infer<typeof positionSchema>;

const pageSchema = z.object({ position: positionSchema, streams: packedTextSchema });

export interface StoredRecording {
  head: RecordingHead;
  position?: Position;
  streams: Streams;
  nextPage: number;
}

/** The head goes first: pages without one are never taken for a workout. */
async function eraseLog(records: Records): Promise<void> {
  await records.remove([HEAD_KEY]);
  await records.remove(await records.keys());
}

/** The oldest recording on the device. A page that cannot be read becomes a gap. */
export async function findStoredRecording(logs: Records): Promise<StoredRecording | null> {
  const found: StoredRecording[] = [];
  for (const id of new Set((await logs.keys()).map((key) => key.split('/')[0]!))) {
    const records = logs.within(id);
    const head = await records.read(HEAD_KEY, headSchema);
    if (!head) {
      await eraseLog(records);
      continue;
    }
    const pageKeys = numberedKeys(await records.keys());
    const pages = (await records.readMany(pageKeys, pageSchema)).filter((page) => page !== undefined);
    const streams = joinStreams(pages.map((page) => page.streams));
    found.push({
      head,
      position: pages.at(-1)?.position,
      streams,
      nextPage: Number(pageKeys.at(-1) ?? -1) + 1,
    });
  }
  return found.sort((a, b) => (a.head.started_at < b.head.started_at ? -1 : 1))[0] ?? null;
}

/** One recording on disk: a head, and a page for each minute. What cannot be written waits in memory. */
export class RecordingLog {
  /** What was recorded since the page began. The recording adds to it. */
  page = joinStreams([]);
  private pageNumber: number;
  private pageStartMs: number;
  private readonly records: Records;
  private readonly unwritten = new Map<string, unknown>();
  private writing = Promise.resolve(true);

  constructor(logs: Records, { head, position, nextPage }: StoredRecording) {
    this.records = logs.within(head.id);
    this.pageNumber = nextPage;
    this.pageStartMs = position?.t_ms ?? 0;
    if (!position) this.unwritten.set(HEAD_KEY, head);
  }

  /** Answers whether everything up to now is on disk. */
  save(position: Position): Promise<boolean> {
    this.unwritten.set(String(this.pageNumber), {
      position: { ...position },
      streams: toPackedText(this.page),
    });
    if (position.t_ms - this.pageStartMs >= PAGE_MS) {
      this.page = joinStreams([]);
      this.pageNumber += 1;
      this.pageStartMs = position.t_ms;
    }
    return (this.writing = this.writing.then(() => this.writeInOrder()));
  }

  async erase(): Promise<void> {
    this.unwritten.clear();
    await this.writing;
    await eraseLog(this.records);
  }

  private async writeInOrder(): Promise<boolean> {
    try {
      for (const [key, value] of this.unwritten) {
        await this.records.write(key, value);
        if (this.unwritten.get(key) === value) this.unwritten.delete(key);
      }
      return true;
    } catch {
      return false;
    }
  }
}
