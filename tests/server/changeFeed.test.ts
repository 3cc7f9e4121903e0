import { expect } from 'vitest';
import { test } from '../support/serverSuite';
import { buildUpload } from '../support/workouts';

test('a reader that polls during concurrent writes misses no change', async ({ user }) => {
  const titlesById = new Map();
  let cursor = '0';

  async function pollChanges() {
    const page = await user.fetchBody('GET', `/workouts/changes?cursor=${cursor}`);
    for (const workout of page.workouts)
      titlesById.set(workout.id, workout.deleted ? 'Deleted' : workout.title);
    cursor = page.cursor;
  }

  async function writeWorkout(index) {
    const { id } = await user.fetchBody('POST', '/workouts', buildUpload({ durationS: 60 }));
    if (index % 3 === 1) await user.fetchBody('PATCH', `/workouts/${id}`, { title: 'Edited' });
    if (index % 3 === 2) await user.fetchBody('DELETE', `/workouts/${id}`);
    return [id, ['Intervals', 'Edited', 'Deleted'][index % 3]];
  }

  let isWriting = true;
  const writes = Promise.all(Array.from({ length: 150 }, (_, index) => writeWorkout(index))).finally(
    () => (isWriting = false),
  );
  while (isWriting) await pollChanges();
  await pollChanges();

  expect(titlesById).toEqual(new Map(await writes));
});

test('a write that commits late is not skipped by the cursor of a later write', async ({ server, user }) => {
  await server.runSql(`
    create function delay_commit() returns trigger language plpgsql as 'begin perform pg_sleep(0.5); return new; end';
    create trigger delay_commit after insert on workouts for each row when (new.title = 'Slow') execute function delay_commit()`);
  const slowWrite = user.fetchBody('POST', '/workouts', buildUpload({ title: 'Slow' }));
  const sleepingSql = `select from pg_stat_activity where wait_event = 'PgSleep' and datname = current_database()
    union all select from workouts where title = 'Slow'`;
  await expect.poll(() => server.runSql(sleepingSql)).toHaveLength(1);

  await user.fetchBody('POST', '/workouts', buildUpload({ title: 'Fast' }));
  const firstPage = await user.fetchBody('GET', '/workouts/changes');
  await slowWrite;
  const secondPage = await user.fetchBody('GET', `/workouts/changes?cursor=${firstPage.cursor}`);

  expect([...firstPage.workouts, ...secondPage.workouts].map((workout) => workout.title)).toEqual([
    'Slow',
    'Fast',
  ]);
});
