import { open } from 'node:fs/promises';
import { eq } from 'drizzle-orm';
import { strToU8, Zip, ZipDeflate, ZipPassThrough } from 'fflate';
import { emailOf } from '../auth/passwords';
import type { Viewer } from '../auth/signIns';
import type { ServerContext } from '../context';
import { comments, fitnessTests } from '../db/schema';
import { userFolder } from '../media/files';
import { readAttachments } from '../workouts/attachments';
import { readProfile } from './profile';

type Entry = [file: ZipDeflate | ZipPassThrough, content: AsyncIterable<Uint8Array> | Uint8Array[]];

// Signed addresses are keys to the account, and the files they lead to are in the archive.
const withoutAddresses = (key: string, value: unknown) => (key.endsWith('_path') ? undefined : value);
const jsonEntry = (name: string, value: unknown): Entry => [
  new ZipDeflate(name, { level: 1 }),
  [strToU8(JSON.stringify(value, withoutAddresses))],
];

async function* entriesOf(context: ServerContext, viewer: Viewer): AsyncGenerator<Entry> {
  const { db, media, workouts } = context;
  yield jsonEntry('account.json', {
    email: await emailOf(context, viewer.id),
    profile: await readProfile(context, viewer),
    fitness_tests: await db.select().from(fitnessTests).where(eq(fitnessTests.user_id, viewer.id)),
    comments_written: await db.select().from(comments).where(eq(comments.author_id, viewer.id)),
  });
  for (const id of await workouts.idsOf(viewer.id)) {
    const stored = await workouts.findWithStreams(id);
    if (!stored) continue;
    const detail = { ...stored.workout, ...stored.streams, ...(await readAttachments(context, viewer, id)) };
    yield jsonEntry(`workouts/${id}.json`, detail);
  }
  for (const { name, path } of await media.list(userFolder(viewer.id))) {
    yield [new ZipPassThrough(`media/${name}`), (await open(path)).createReadStream()];
  }
}

/** All of a person's data as a ZIP file, made piece by piece so that any history fits in memory. */
export async function* archiveOf(context: ServerContext, viewer: Viewer): AsyncGenerator<Uint8Array> {
  const ready: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    ready.push(chunk);
  });
  for await (const [file, content] of entriesOf(context, viewer)) {
    zip.add(file);
    for await (const chunk of content) {
      file.push(chunk);
      yield* ready.splice(0);
    }
    file.push(new Uint8Array(), true);
  }
  zip.end();
  yield* ready;
}
