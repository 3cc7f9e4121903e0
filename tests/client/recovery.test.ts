import * as fc from 'fast-check';
import { beforeEach, describe, expect } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '@/core/time';
import { test } from '../support/serverSuite';
import { flushPromises, TestDevice } from '../support/TestDevice';
import { buildFix } from '../support/workouts';

async function startDevice(recordingOverrides) {
  const device = await new TestDevice().launch();
  await device.pairSensor();
  await device.startRecording(recordingOverrides);
  return device;
}

async function relaunchAfter(device, absenceMs) {
  device.kill();
  device.clock.jump(absenceMs);
  await device.launch();
}

// The last save, at 120 s, holds the samples from 1 s to 119 s.
describe('killed after 120 s at 160 BPM', () => {
  let device;

  beforeEach(async () => {
    device = await startDevice();
    await device.advanceSeconds(120, 160);
  });

  test('an absence under 10 minutes becomes a gap', async () => {
    await relaunchAfter(device, 9 * MINUTE_MS);
    expect(device.recorderState).toMatchObject({
      phase: 'recording',
      totals: { duration_s: 660, zone_s: [0, 0, 0, 123, 0] },
    });
  });

  test('a paused workout is restored as paused', async () => {
    await device.recorder.pause();
    await relaunchAfter(device, MINUTE_MS);
    expect(device.recorderState).toMatchObject({ phase: 'paused', totals: { duration_s: 120 } });
  });

  test('an absence of 10 minutes suspends the workout with a question', async () => {
    await relaunchAfter(device, 10 * MINUTE_MS);
    expect(device.recorderState.question).toMatchObject({
      topic: 'interrupted',
      canResume: true,
      canCountAway: false,
    });
  });

  test('resume turns a long absence into a pause', async () => {
    await relaunchAfter(device, HOUR_MS);
    await device.recorder.resume();
    await device.advanceSeconds(10);
    expect(device.recorderState.totals.duration_s).toBe(130);
  });

  test('finish ends the workout at the last saved time', async () => {
    await relaunchAfter(device, HOUR_MS);
    await device.recorder.finish();
    expect(await device.listWorkouts()).toMatchObject([{ ended_at: '2026-03-02T09:02:00.000Z' }]);
  });

  test('resume is refused after 24 hours', async () => {
    await relaunchAfter(device, 24 * HOUR_MS);
    await device.recorder.resume();
    expect(device.recorderState).toMatchObject({ phase: 'suspended', question: { canResume: false } });
  });

  test('a corrupt log page loses only its own minute', async () => {
    device.storageRows.set(
      device.findStorageKeys('recording').find((key) => key.endsWith('/0')),
      'corrupt',
    );
    await relaunchAfter(device, 0);
    expect(device.recorderState.totals).toMatchObject({ duration_s: 120, zone_s: [0, 0, 0, 60, 0] });
  });

  test.for([0, 1, 2, 3, 4, 5])(
    'a kill after %i writes of the final save leaves one complete workout',
    async (writeCount) => {
      device.writesUntilKill = writeCount;
      void device.recorder.stop();
      await flushPromises();
      await relaunchAfter(device, 0);
      await device.recorder.stop();
      expect(await device.listWorkouts()).toMatchObject([{ duration_s: 120, zone_s: [0, 0, 0, 119, 0] }]);
    },
  );
});

test('without sensor and GPS, a long absence can be counted', async () => {
  const device = await startDevice();
  await relaunchAfter(device, HOUR_MS);
  await device.recorder.countTimeAway();
  expect(device.recorderState).toMatchObject({ phase: 'recording', totals: { duration_s: 3600 } });
});

test('property: a kill at any time loses at most 5 s of samples', async () => {
  await fc.assert(
    fc.asyncProperty(fc.nat(150), async (durationS) => {
      const device = await startDevice();
      await device.advanceSeconds(durationS, 160);
      await relaunchAfter(device, 0);
      expect(device.recorder.current().curveSince(0).hr_samples.length).toBeGreaterThanOrEqual(durationS - 5);
    }),
  );
});

const eventArbitrary = fc.oneof(
  { weight: 8, arbitrary: fc.record({ type: fc.constant('packet'), bpm: fc.nat(255) }) },
  { weight: 8, arbitrary: fc.record({ type: fc.constant('wait'), durationMs: fc.nat(9000) }) },
  { weight: 6, arbitrary: fc.record({ type: fc.constant('fix'), ageMs: fc.nat(8000), northM: fc.nat(300) }) },
  { weight: 4, arbitrary: fc.record({ type: fc.constantFrom('pause', 'resume', 'resume', 'disconnect') }) },
  { weight: 1, arbitrary: fc.record({ type: fc.constant('kill'), absenceMs: fc.nat(20 * MINUTE_MS) }) },
  { weight: 1, arbitrary: fc.record({ type: fc.constant('setClockBack'), offsetMs: fc.nat(HOUR_MS) }) },
);

async function applyEvent(device, event) {
  switch (event.type) {
    case 'packet':
      return device.sendHeartRate(event.bpm);
    case 'wait':
      return device.clock.advance(event.durationMs);
    case 'fix':
      return device.hardware.sendFixes([
        { ...buildFix(0, event.northM), epochMs: device.clock.now() - event.ageMs },
      ]);
    case 'pause':
      return device.recorder.pause();
    case 'resume':
      return device.recorder.resume();
    case 'disconnect':
      return device.hardware.strap()?.onDrop();
    case 'setClockBack':
      return device.clock.jump(-event.offsetMs);
    case 'kill':
      await relaunchAfter(device, event.absenceMs);
      if (device.recorderState.phase === 'suspended') await device.recorder.resume();
  }
}

test("property: the totals displayed at stop equal the saved totals and the server's", async ({ user }) => {
  await fc.assert(
    fc.asyncProperty(fc.array(eventArbitrary, { maxLength: 120, size: 'max' }), async (events) => {
      const device = await startDevice({ kind: 'gps' });
      for (const event of events) {
        await applyEvent(device, event);
        await flushPromises();
      }
      device.services.pulse.beat();
      const displayedTotals = device.recorderState.totals;
      await device.recorder.finish();

      const [savedWorkout] = await device.listWorkouts();
      const streams = await device.accountData.journal.streams(savedWorkout.id);
      expect(savedWorkout).toMatchObject(displayedTotals);
      expect(await user.fetchBody('POST', '/workouts', { ...savedWorkout, ...streams })).toMatchObject(
        displayedTotals,
      );
    }),
  );
});
