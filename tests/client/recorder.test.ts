import { beforeEach, describe, expect, test, vi } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '@/core/time';
import { flushPromises, TestDevice } from '../support/TestDevice';
import { buildFix } from '../support/workouts';

let device;

beforeEach(async () => {
  device = await new TestDevice().launch();
  await device.pairSensor();
});

test.each(['pause', 'resume', 'stop', 'finish', 'discard'])('%s is a no-op while idle', async (command) => {
  await device.recorder[command]();
  expect(device.recorderState).toMatchObject({ phase: 'idle', savedId: null });
});

test('a second start keeps the running workout', async () => {
  const firstId = await device.startRecording();
  expect(await device.startRecording()).toBe(firstId);
});

test.each(['finish', 'discard'])('a new workout can start after %s', async (command) => {
  await device.startRecording();
  await device.recorder[command]();
  await device.startRecording();
  expect(device.recorderState.phase).toBe('recording');
});

test('an indoor workout does not request the location permission', async () => {
  const requestSpy = vi.spyOn(device.services.devices.locator, 'request');
  await device.startRecording();
  expect(requestSpy).not.toHaveBeenCalled();
});

test.each([
  [59, { phase: 'recording', question: { topic: 'tooShort' } }],
  [60, { phase: 'idle', savedId: expect.any(String) }],
])('stopping after %i s gives the state %j', async (durationS, expectedState) => {
  await device.startRecording();
  await device.advanceSeconds(durationS);
  await device.recorder.stop();
  expect(device.recorderState).toMatchObject(expectedState);
});

test('a recording without any signal asks for its end after 24 hours', async () => {
  await device.startRecording();
  device.clock.jump(25 * HOUR_MS);
  await device.advanceSeconds(1);
  expect(device.recorderState).toMatchObject({ phase: 'suspended', question: { topic: 'endUnknown' } });
});

test('an unanswered stop question is dismissed after 2 minutes', async () => {
  await device.startRecording();
  await device.recorder.stop();
  await device.advanceSeconds(120);
  expect(device.recorderState).toMatchObject({ phase: 'recording', question: null });
});

test('the fixes of a stationary phone do not count as activity', async () => {
  await device.startRecording({ kind: 'gps' });
  for (const northM of [0, 100, ...Array(40).fill(101)]) {
    device.clock.jump(MINUTE_MS);
    await device.hardware.sendFixes([{ ...buildFix(0, northM), epochMs: device.clock.now() }]);
  }
  await device.recorder.stop();
  expect(device.recorderState.question).toEqual({ topic: 'forgotten', lastSignalMs: 2 * MINUTE_MS });
});

describe('with 22 idle hours between two minutes of samples', () => {
  beforeEach(async () => {
    await device.startRecording();
    await device.advanceSeconds(60, 160);
    device.clock.jump(22 * HOUR_MS);
    device.sendHeartRate(160);
    await device.advanceSeconds(60, 160);
  });

  test('stopping asks about the gap', async () => {
    await device.recorder.stop();
    expect(device.recorderState.question.topic).toBe('idleGap');
  });

  test('at 24 hours the workout is saved with the gap as a pause', async () => {
    device.clock.jump(2 * HOUR_MS);
    await device.advanceSeconds(1);
    expect(await device.listWorkouts()).toMatchObject([{ duration_s: 125 }]);
  });
});

describe('after 120 s at 160 BPM', () => {
  beforeEach(async () => {
    await device.startRecording();
    await device.advanceSeconds(120, 160);
  });

  test('two concurrent stops save one workout', async () => {
    await Promise.all([device.recorder.stop(), device.recorder.stop()]);
    expect(await device.listWorkouts()).toMatchObject([{ duration_s: 120, avg_hr: 160 }]);
  });

  test('a repeated pause does not restart the pause', async () => {
    await device.recorder.pause();
    await device.advanceSeconds(30);
    await device.recorder.pause();
    await device.recorder.resume();
    expect(device.recorderState.totals.duration_s).toBe(120);
  });

  test('discarding removes the log from storage', async () => {
    await device.recorder.discard();
    expect(device.findStorageKeys('recording')).toEqual([]);
  });

  test('the duration follows the clock when no timer fires', () => {
    device.clock.jump(5 * MINUTE_MS);
    device.sendHeartRate(160);
    expect(device.recorderState.totals.duration_s).toBe(420);
  });

  test('the duration keeps increasing after the clock is set back', async () => {
    device.clock.jump(-HOUR_MS);
    device.sendHeartRate(160);
    await device.advanceSeconds(10, 160);
    expect(device.recorderState.totals.duration_s).toBe(130);
  });

  test('stopping 31 minutes after the last sample offers to end there', async () => {
    device.clock.jump(31 * MINUTE_MS);
    await device.recorder.stop();
    expect(device.recorderState.question).toEqual({ topic: 'forgotten', lastSignalMs: 120_000 });
  });

  test('a long pause is not an idle gap', async () => {
    await device.recorder.pause();
    device.clock.jump(HOUR_MS);
    await device.recorder.resume();
    await device.advanceSeconds(10, 160);
    await device.recorder.stop();
    expect(device.recorderState.phase).toBe('idle');
  });

  test('after 24 hours the workout ends at its last sample', async () => {
    device.clock.jump(24 * HOUR_MS);
    await device.advanceSeconds(1);
    expect(await device.listWorkouts()).toMatchObject([{ duration_s: 120 }]);
  });

  test('a failing disk is reported while recording continues', async () => {
    device.storageLimitChars = 0;
    await device.advanceSeconds(60, 160);
    expect(device.recorderState).toMatchObject({
      phase: 'recording',
      isDiskFailing: true,
      totals: { duration_s: 180 },
    });
  });

  test('samples buffered during a disk failure are written when it ends', async () => {
    device.storageLimitChars = 0;
    await device.advanceSeconds(150, 160);
    device.storageLimitChars = Infinity;
    await device.advanceSeconds(3, 160);
    await device.launch();
    expect(device.recorderState.totals.zone_s[3]).toBe(272);
  });

  test('a save that fails at stop is retried', async () => {
    device.storageLimitChars = 0;
    await device.recorder.stop();
    expect(device.recorderState.phase).toBe('unsaved');
    device.storageLimitChars = Infinity;
    await device.advanceSeconds(5);
    expect(await device.listWorkouts()).toMatchObject([{ duration_s: 120 }]);
  });

  test.each([
    [true, 1],
    [false, 0],
  ])('with buzzOnZoneChange=%s, a zone change vibrates %i times', async (buzzOnZoneChange, expectedCount) => {
    const vibrationSpy = vi.spyOn(device.services.devices.system, 'buzz');
    device.services.preferences.choose({ buzzOnZoneChange });
    await device.advanceSeconds(20, 180);
    await flushPromises();
    expect(vibrationSpy).toHaveBeenCalledTimes(expectedCount);
  });
});
