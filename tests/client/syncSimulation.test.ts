import { setTimeout as sleep } from 'node:timers/promises';
import { expect } from 'vitest';
import { pickFrom, seededRandom } from '@/dev/random';
import { PASSWORD } from '../support/api';
import { test } from '../support/serverSuite';
import {
  createModel,
  ENVIRONMENT_ACTIONS,
  MEMBER_ACTIONS,
  SAMPLES_PER_WORKOUT,
} from '../support/simulation/actions';
import { createFaultyTransport } from '../support/simulation/faultyTransport';
import { TestDevice } from '../support/TestDevice';

const SEEDS = Array.from({ length: Number(process.env.SIMULATION_RUNS ?? 20) }, (_, index) => index + 1);
const STEP_COUNT = 40;

const drawWritesUntilKill = (random) => (random() < 0.3 ? Math.floor(random() * 12) : Infinity);

/** Runs `action` and the sync after it. After a kill it relaunches, and the relaunch can be killed too. */
async function runWithRelaunch(context, action) {
  const { device, transport, random } = context;
  const completion = action().then(() => device.waitForSync());
  await Promise.race([device.killed, completion]);
  device.writesUntilKill = Infinity;
  await transport.waitForRequests();
  if (device.abortController.signal.aborted) {
    await runWithRelaunch(context, () => device.launch({ writesUntilKill: drawWritesUntilKill(random) }));
  }
}

async function runStep(context) {
  const { device, server, random } = context;
  // The delay lets the restart interrupt the step's requests.
  const restart = random() < 0.01 && sleep(random() * 10).then(server.restart);
  device.writesUntilKill = drawWritesUntilKill(random);
  await runWithRelaunch(context, async () => {
    const isMemberAction = random() < 0.6;
    if (isMemberAction && random() < 0.5) void device.accountData.sync.run();
    await pickFrom(isMemberAction ? MEMBER_ACTIONS : ENVIRONMENT_ACTIONS, random)(context);
  });
  await restart;
}

/** Stops injecting faults and syncs twice, so that each device receives what the other has sent. */
async function syncWithoutFaults(devices, transport) {
  transport.faultRate = 0;
  for (const device of devices) {
    await device.recorder.finish();
    await device.setOnline(true);
  }
  await transport.deliverDelayedRequests();
  for (const device of [...devices, ...devices]) await device.accountData.sync.run();
  for (const device of devices) await expect.poll(() => device.syncState.waiting).toEqual([]);
}

/** A field must end with a value that was attempted, and that its own device did not overwrite later. */
function expectLatestEdit(workout, field, model) {
  const edits = model.edits.filter((edit) => edit.workoutId === workout.id && edit.field === field);
  if (!edits.some((edit) => edit.isCompleted)) return;
  const isSuperseded = (edit, index) =>
    edits.slice(index + 1).some((later) => later.device === edit.device && later.isCompleted);
  const allowedValues = edits.filter((edit, index) => !isSuperseded(edit, index)).map((edit) => edit.value);
  expect(allowedValues).toContain(workout[field]);
}

test.for(SEEDS)(
  'seed %i: two devices converge, with nothing lost, duplicated or undeleted',
  async (seed, { server, user }) => {
    const random = seededRandom(seed);
    const model = createModel();
    const transport = createFaultyTransport(seededRandom(-seed));
    const network = { origin: server.origin, transport: transport.sendRequest };
    const devices = [await new TestDevice({ network }).launch(), await new TestDevice({ network }).launch()];
    for (const device of devices) await device.signIn(server, user);

    transport.faultRate = 0.35;
    for (let step = 0; step < STEP_COUNT; step++) {
      await runStep({ device: pickFrom(devices, random), server, transport, model, random });
    }
    await syncWithoutFaults(devices, transport);

    const tokens = await server.anonymous.fetchBody('POST', '/auth/login', {
      email: user.email,
      password: PASSWORD,
    });
    const client = server.createClient(tokens.access_token);
    const { workouts } = await client.fetchBody('GET', '/workouts');
    const { tests } = await client.fetchBody('GET', '/tests');
    const storedIds = workouts.map((workout) => workout.id);
    const isUndeleted = (id) => !model.attemptedDeletionIds.has(id);

    expect(storedIds.filter(isUndeleted).sort()).toEqual([...model.recordedIds].filter(isUndeleted).sort());
    expect(storedIds.filter((id) => model.completedDeletionIds.has(id))).toEqual([]);
    expect(tests.map(({ id }) => id)).toEqual(expect.arrayContaining(model.completedTestIds));
    for (const workout of workouts) {
      expect(workout.zone_s).toEqual([0, 0, SAMPLES_PER_WORKOUT, 0, 0]);
      for (const field of ['title', 'notes']) expectLatestEdit(workout, field, model);
      const { clips } = await client.fetchBody('GET', `/workouts/${workout.id}/attachments`);
      expect(clips).toHaveLength(model.workoutIdsWithClip.has(workout.id) ? 1 : 0);
    }
    for (const device of devices) expect(await device.listWorkouts()).toEqual(workouts);
  },
);
