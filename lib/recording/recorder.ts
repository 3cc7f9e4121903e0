import { IDLE_THRESHOLD_MS } from '@/core/idleTime';
import { LIMITS } from '@/core/limits';
import { Refusal } from '@/core/refusal';
import { MINUTE_MS, toInstant } from '@/core/time';
import { NO_STREAMS } from '@/core/workout';
import type { WorkoutUpload } from '@/core/contracts/workout';
import { createRecorderStore, IDLE_RECORDER, isUnderWay, type RecorderState } from '@/stores/recorderStore';
import type { Devices } from '../devices';
import { hasPassed } from '../devices/clock';
import { ignore } from '../ignore';
import type { Pulse } from '../pulse';
import type { Records } from '../storage/records';

import { findStoredRecording, type RecordingHead } from './log';
import { getStopQuestion, questionAfterAbsence } from './questions';
import { Recording } from './recording';
import type { SensorLink } from './sensorLink';
import { createTrackingSwitch } from './tracking';

/** With a beat a second and time for the write, at most 5 s is ever unsaved. */
const SAVE_AFTER_MS = 3000;
const HAND_OVER_RETRY_MS = 5000;
/** Recording continues behind a stop question, so an unanswered one becomes outdated. */
const STOP_QUESTION_TIMEOUT_MS = 2 * MINUTE_MS;

interface Parts {
  devices: Pick<Devices, 'clock' | 'locator' | 'locks' | 'system'>;
  logs: Records;
  pulse: Pulse;
  sensor: SensorLink;
  /** Takes the finished workout for good. It may be given the same one again after a kill. */
  onFinish(head: RecordingHead, upload: WorkoutUpload): Promise<void>;
  onDiscard(head: RecordingHead): Promise<void>;
}

export type Recorder = ReturnType<typeof createRecorder>;

/** Runs a workout from start to journal, whatever happens to the screens. A call in the wrong phase does nothing. */
export function createRecorder({
  devices: { clock, locator, locks, system },
  logs,
  pulse,
  sensor,
  onFinish,
  onDiscard,
}: Parts) {
  const store = createRecorderStore();
  const tracking = createTrackingSwitch({ locator, system }, store);
  let recording: Recording | null = null;
  let releaseLock: (() => void) | null = null;
  let releaseSensor: (() => void) | null = null;
  let saving: Promise<void> = Promise.resolve();
  let handOverAtMs = 0;
  let stopRequestedAtMs = 0;

  const phase = () => store.getState().phase;

  function releaseRecordingLock(): void {
    releaseLock?.();
    releaseLock = null;
  }

  function publishState(change: Partial<RecorderState> = {}): void {
    store.setState({ totals: recording?.totals ?? null, workout: recording?.head ?? null, ...change });
    const isActive = isUnderWay(store.getState());
    tracking.set(isActive && recording?.head.kind === 'gps');
    if (isActive) {
      releaseSensor ??= sensor.hold();
    } else {
      releaseSensor?.();
      releaseSensor = null;
    }
  }

  function save(current: Recording): Promise<void> {
    return (saving = current.save().then((isOnDisk) => {
      if (recording === current) store.setState({ isDiskFailing: !isOnDisk });
    }));
  }

  /** The recording brought up to that time, if it is running. At 24 h it ends here. */
  function advanceRecording(nowMs = clock.now()): Recording | null {
    if (!recording || !isUnderWay(store.getState())) return null;
    if (recording.timeAt(nowMs) < LIMITS.workoutMs) {
      recording.advanceTo(nowMs);
      return recording;
    }
    endAtTimeLimit(recording);
    return null;
  }

  function endAtTimeLimit(current: Recording): void {
    if (current.lastSignalMs !== null) void endWithoutIdleTime(current, LIMITS.workoutMs);
    else publishState({ phase: 'suspended', question: { topic: 'endUnknown', latestMs: LIMITS.workoutMs } });
  }

  function endWithoutIdleTime(current: Recording, latestMs: number): Promise<void> {
    const lastSignalMs = current.lastSignalMs ?? latestMs;
    current.pauseIdleGaps();
    return end(current, latestMs - lastSignalMs > IDLE_THRESHOLD_MS ? lastSignalMs : current.position.t_ms);
  }

  /** The recording, if the member can still decide what becomes of it. */
  const undecided = () => advanceRecording() ?? (phase() === 'suspended' ? recording : null);

  async function continueRecording(current: Recording): Promise<void> {
    const nowMs = clock.now();
    if (current.timeAt(nowMs) >= LIMITS.workoutMs) return endAtTimeLimit(current);
    current.advanceTo(nowMs);
    publishState({ phase: current.position.pausedAtMs === null ? 'recording' : 'paused', question: null });
    return save(current);
  }

  async function closeRecording(current: Recording, savedId: string | null): Promise<void> {
    await current.erase().catch(ignore);
    recording = null;
    releaseRecordingLock();
    publishState({ ...IDLE_RECORDER, savedId });
  }

  async function end(current: Recording, endMs: number): Promise<void> {
    current.position.endedAtMs = endMs;
    publishState({ phase: 'saving', question: null });
    await save(current);
    try {
      await onFinish(current.head, current.toUpload(endMs));
    } catch {
      handOverAtMs = clock.now();
      return publishState({ phase: 'unsaved' });
    }
    await closeRecording(current, current.head.id);
  }

  /** Takes over what a kill, a reload or a closed tab left behind. Needs the lock. */
  async function adoptStored(): Promise<void> {
    const stored = await findStoredRecording(logs).catch(ignore);
    if (!stored) return;
    recording = new Recording(logs, stored);
    const question = questionAfterAbsence(recording, clock.now());
    if (recording.position.endedAtMs !== null) await end(recording, recording.position.endedAtMs);
    else if (question) publishState({ phase: 'suspended', question });
    else await continueRecording(recording);
  }

  async function restoreRecording(): Promise<void> {
    const hasLog = (await logs.keys().catch(() => [])).length > 0;
    releaseLock = hasLog ? await locks.tryHold('recording') : null;
    if (releaseLock) await adoptStored();
    if (phase() !== 'loading') return;
    releaseRecordingLock();
    publishState({ phase: 'idle' });
  }
  const restored = restoreRecording();

  pulse.onBeat((nowMs) => {
    const endedAtMs = recording?.position.endedAtMs ?? 0;
    if (recording && phase() === 'unsaved' && hasPassed(HAND_OVER_RETRY_MS, handOverAtMs, nowMs))
      void end(recording, endedAtMs);
    const current = advanceRecording(nowMs);
    if (!current) return;
    if (current.unsavedMs >= SAVE_AFTER_MS) void save(current);
    publishState(hasPassed(STOP_QUESTION_TIMEOUT_MS, stopRequestedAtMs, nowMs) ? { question: null } : {});
  });
  // Leaving the screen may be the last thing that the app gets to do.
  system.onVisibilityChange(() => recording && advanceRecording() && void save(recording));
  sensor.onReading(({ bpm, nowMs }) => advanceRecording(nowMs)?.addReading(bpm));
  locator.onFixes(async (fixes) => {
    // The system can start the app for a batch alone, without any screen.
    if (phase() === 'loading') await restored;
    advanceRecording()?.addFixes(fixes);
    pulse.beat();
    await saving;
  });

  return {
    store,
    restored,
    /** For what is too long to put in the store on every beat: the route and the curve. */
    current: (): Pick<Recording, 'head' | 'route' | 'curveSince' | 'position' | 'timeAt'> | null => recording,

    async start(plan: Pick<RecordingHead, 'accountId' | 'kind' | 'biometrics' | 'club'>): Promise<void> {
      await restored;
      const grant = plan.kind === 'gps' ? await locator.request().catch(() => 'denied' as const) : 'precise';
      if (recording || releaseLock) return;
      const release = await locks.tryHold('recording');
      if (!release && releaseLock) return;
      if (!release) throw new Refusal(409, 'A workout is being recorded in another tab. Go on there.');
      releaseLock = release;
      await adoptStored();
      if (recording || !releaseLock) return;

      const kind = grant === 'denied' ? 'indoor' : plan.kind;
      const head = {
        ...plan,
        kind,
        id: system.newId(),
        started_at: toInstant(clock.now()),
        utc_offset_min: clock.utcOffsetMin(clock.now()),
      };
      recording = new Recording(logs, { head, streams: NO_STREAMS, nextPage: 0 });
      store.setState({ savedId: null, locationFault: grant === 'precise' ? null : grant });
      await continueRecording(recording);
    },

    async pause(): Promise<void> {
      const current = advanceRecording();
      current?.pause();
      if (current) await continueRecording(current);
    },

    /** After an interruption, the time away becomes a pause. */
    async resume(): Promise<void> {
      const current = undecided();
      if (!current) return;
      if (current.timeAt(clock.now()) >= LIMITS.workoutMs)
        return publishState({
          question: questionAfterAbsence(current, clock.now()) ?? store.getState().question,
        });
      if (phase() === 'suspended') current.pause();
      current.advanceTo(clock.now());
      current.resume();
      await continueRecording(current);
    },

    async countTimeAway(): Promise<void> {
      if (recording?.lastSignalMs === null && phase() === 'suspended') await continueRecording(recording);
    },

    /** Saves the workout, unless there is something to ask first. Recording goes on under a question. */
    async stop(): Promise<void> {
      const current = advanceRecording();
      if (!current) return;
      const question = getStopQuestion(current);
      stopRequestedAtMs = clock.now();
      if (question) publishState({ question });
      else await end(current, current.position.t_ms);
    },

    keepGoing: () => void (advanceRecording() && publishState({ question: null })),

    /** Saves without asking. It ends now, or after an interruption at the last saved moment. */
    async finish(endMs?: number): Promise<void> {
      const current = undecided();
      if (current) await end(current, endMs ?? current.position.t_ms);
    },

    /** Saves without asking, and leaves out any span of over 30 minutes without heart rate or movement. */
    async finishWithoutIdleTime(): Promise<void> {
      const current = undecided();
      if (current) await endWithoutIdleTime(current, current.position.t_ms);
    },

    async discard(): Promise<void> {
      const current = undecided();
      if (!current) return;
      publishState({ phase: 'saving', question: null });
      await onDiscard(current.head).catch(ignore);
      await closeRecording(current, null);
    },
  };
}
