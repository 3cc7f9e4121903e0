import { MINUTE_MS } from '@/core/time';
import { pickFrom } from '@/dev/random';
import { advanceSystemTime } from '../serverSuite';
import { buildFitnessTest } from '../workouts';

export const SAMPLES_PER_WORKOUT = 8;

/** What the member has done, which the final state is checked against. */
export function createModel() {
  return {
    recordedIds: new Set(),
    /** Includes deletions that a kill interrupted, which may or may not take effect. */
    attemptedDeletionIds: new Set(),
    completedDeletionIds: new Set(),
    edits: [],
    completedTestIds: [],
    workoutIdsWithClip: new Set(),
  };
}

async function recordWorkout({ device, model, random }) {
  // The kill is postponed until the samples are saved, so that the expected sample count is exact.
  const { writesUntilKill } = device;
  device.writesUntilKill = Infinity;
  await device.recorder.finish();
  const workoutId = await device.startRecording();
  model.recordedIds.add(workoutId);
  if (random() < 0.25) {
    await device.recordClip();
    model.workoutIdsWithClip.add(workoutId);
  }
  await device.pairSensor();
  await device.advanceSeconds(SAMPLES_PER_WORKOUT, 150);
  await device.advanceSeconds(1);
  await device.recorder.pause();
  device.writesUntilKill = writesUntilKill;
  await device.recorder.finish();
}

async function editWorkout({ device, model, random }) {
  const workout = pickFrom(await device.listWorkouts(), random);
  if (!workout) return;
  const edit = {
    workoutId: workout.id,
    device,
    field: pickFrom(['title', 'notes'], random),
    value: `Text ${random()}`,
  };
  model.edits.push(edit);
  await device.accountData.journal.edit(workout.id, { [edit.field]: edit.value });
  edit.isCompleted = true;
}

async function deleteWorkout({ device, model, random }) {
  const workout = pickFrom(await device.listWorkouts(), random);
  if (!workout) return;
  model.attemptedDeletionIds.add(workout.id);
  await device.accountData.journal.remove(workout.id);
  model.completedDeletionIds.add(workout.id);
}

async function saveFitnessTest({ device, model }) {
  const fitnessTest = buildFitnessTest();
  await device.accountData.tests.add(fitnessTest);
  model.completedTestIds.push(fitnessTest.id);
}

const runSync = ({ device }) => device.accountData.sync.run();
const toggleNetwork = ({ device, random }) => device.setOnline(random() < 0.7);
const expireAccessTokens = () => advanceSystemTime(16 * MINUTE_MS);
const deliverDelayedRequests = ({ transport }) => transport.deliverDelayedRequests();

/** These may run while a sync is in progress. */
export const MEMBER_ACTIONS = [
  recordWorkout,
  recordWorkout,
  editWorkout,
  editWorkout,
  deleteWorkout,
  saveFitnessTest,
];
export const ENVIRONMENT_ACTIONS = [
  runSync,
  runSync,
  toggleNetwork,
  expireAccessTokens,
  deliverDelayedRequests,
];
