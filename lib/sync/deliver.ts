import type { OutboxItem, OutboxItemOf } from '@/core/contracts/outbox';
import { ROUTES } from '@/core/contracts/routes';
import type { Streams, Workout } from '@/core/contracts/workout';
import { MINUTE_MS } from '@/core/time';
import type { ApiCall } from '../api/client';
import type { ClipFiles } from '../devices/media';
import type { TestHistory } from '../fitness/testHistory';
import type { Replica } from '../journal/replica';

/** What a sample takes to send at 10 KB a second, the least that counts as a connection. */
const SEND_MS_PER_SAMPLE = 5;
const CLIP_TIMEOUT_MS = 10 * MINUTE_MS;

export function uploadWorkout(call: ApiCall, workout: Workout, streams: Streams): Promise<Workout> {
  const timeoutMs = 20_000 + SEND_MS_PER_SAMPLE * (streams.hr_samples.length + streams.gps_points.length);
  return call(ROUTES.uploadWorkout, { body: { ...workout, ...streams }, timeoutMs });
}

interface Parts {
  call: ApiCall;
  replica: Replica;
  tests: TestHistory;
  clipFiles: ClipFiles;
}

async function deliverClip(
  { call, clipFiles }: Parts,
  { id, subjectId, start_ms, length_ms }: OutboxItemOf<'clip'>,
) {
  const file = await clipFiles.open(id);
  // The file goes before its item does, so the app was stopped between the two.
  if (!file) return;
  const form = {
    id,
    workout_id: subjectId,
    start_ms: String(start_ms),
    length_ms: String(length_ms),
    file: file.part,
  };
  await call(ROUTES.uploadClip, { form, timeoutMs: CLIP_TIMEOUT_MS });
}

/** Sends one item and keeps the answer. Doing it twice has the effect of doing it once. */
export async function deliver(parts: Parts, item: OutboxItem): Promise<void> {
  const { call, replica, tests } = parts;
  const params = { id: item.subjectId };
  switch (item.kind) {
    case 'upload': {
      const { streams } = await replica.samples.read(item.subjectId);
      const stored = await uploadWorkout(call, item.workout, { ...streams, pauses: item.pauses });
      await replica.samples.markSynced(stored.id);
      return replica.accept([stored]);
    }
    case 'edit':
      return replica.accept([
        await call(ROUTES.editWorkout, { params, body: { ...item.edit, edit_id: item.id } }),
      ]);
    case 'delete':
      await call(ROUTES.deleteWorkout, { params });
      return replica.erase([item.subjectId]);
    case 'test':
      return tests.accept([await call(ROUTES.saveTest, { body: item.test })]);
    case 'clip':
      return deliverClip(parts, item);
  }
}
