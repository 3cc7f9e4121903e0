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

const SEEDS = Array.from({ length: Number(process.env.SIMULATION_RUNS ?? 30) }, (_, index) => index + 1);
const STEP_COUNT = 40;

async function runStep(context) {
  const { device, server, transport, random } = context;
  if (random() < 0.01) await server.restart();
  device.writesUntilKill = random() < 0.3 ? Math.floor(random() * 12) : Infinity;

  async function runAction() {
    const isMemberAction = random() < 0.6;
    if (isMemberAction && random() < 0.5) void device.accountData.sync.run();
    await pickFrom(isMemberAction ? MEMBER_ACTIONS : ENVIRONMENT_ACTIONS, random)(context);
    await device.waitForSync();
  }

  await Promise.race([device.killed, runAction()]);
  device.writesUntilKill = Infinity;
  if (device.abortController.signal.aborted) {
    await transport.waitForRequests();
    await device.launch();
    await device.waitForSync();
  }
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
}

function expectEditsApplied(workout, model, transport) {
  const selectEdits = (entries) =>
    entries.filter((entry) => entry.workoutId === workout.id).map((entry) => entry.edit);
  const appliedEdits = selectEdits(transport.appliedEdits);
  expect(appliedEdits).toEqual(expect.arrayContaining(selectEdits(model.completedEdits)));
  expect(workout).toMatchObject(Object.assign({}, ...appliedEdits));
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
      expectEditsApplied(workout, model, transport);
    }
    for (const device of devices) {
      expect(await device.listWorkouts()).toEqual(workouts);
      expect(device.syncState.waiting).toEqual([]);
    }
  },
);
