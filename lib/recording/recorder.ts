import { LIMITS } from '@/core/limits';
import { Refusal } from '@/core/refusal';
import { toInstant } from '@/core/time';
import { NO_STREAMS } from '@/core/workout';
import type { WorkoutUpload } from '@/core/contracts/workout';
import { createRecorderStore, IDLE_RECORDER, isUnderWay, type RecorderState } from '@/stores/recorderStore';
import type { Devices } from '../devices';
import { hasPassed } from '../devices/clock';
import { ignore } from '../ignore';
import type { Pulse } from '../pulse';
import type { Records } from '../storage/records';
import { createSwitch } from './deviceSwitch';
import { findStoredRecording, type RecordingHead } from './log';
import { questionAfterAbsence, questionAtStop } from './questions';
import { Recording } from './recording';
import type { SensorLink } from './sensorLink';

/** With a beat a second and time for the write, at most 5 s is ever unsaved. */
const SAVE_AFTER_MS = 3000;
const HAND_OVER_RETRY_MS = 5000;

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
  const tracking = createSwitch(locator, system);
  let recording: Recording | null = null;
  let releaseLock: (() => void) | null = null;
  let releaseSensor: (() => void) | null = null;
  let saving: Promise<void> = Promise.resolve();
  let handOverAtMs = 0;

  const phase = () => store.getState().phase;

  function releaseRecordingLock(): void {
    releaseLock?.();
    releaseLock = null;
  }

  function publish(change: Partial<RecorderState> = {}): void {
    store.setState({ totals: recording?.totals ?? null, workout: recording?.head ?? null, ...change });
    const isOn = isUnderWay(store.getState());
    tracking.set(isOn && recording?.head.kind === 'gps');
    if (isOn) {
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
  function running(nowMs = clock.now()): Recording | null {
    if (!recording || !isUnderWay(store.getState())) return null;
    if (recording.timeAt(nowMs) < LIMITS.workoutMs) {
      recording.advanceTo(nowMs);
      return recording;
    }
    if (recording.lastSignalMs !== null) void end(recording, recording.lastSignalMs);
    else publish({ phase: 'suspended', question: { topic: 'endUnknown', latestMs: LIMITS.workoutMs } });
    return null;
  }

  /** The recording, if the member can still decide what becomes of it. */
  const undecided = () => running() ?? (phase() === 'suspended' ? recording : null);

  function carryOn(current: Recording): Promise<void> {
    publish({ phase: current.position.pausedAtMs === null ? 'recording' : 'paused', question: null });
    if (running()) publish();
    return save(current);
  }

  async function close(current: Recording, savedId: string | null): Promise<void> {
    await current.erase().catch(ignore);
    recording = null;
    releaseRecordingLock();
    publish({ ...IDLE_RECORDER, savedId });
  }

  async function end(current: Recording, endMs: number): Promise<void> {
    current.position.endedAtMs = endMs;
    publish({ phase: 'saving', question: null });
    await save(current);
    try {
      await onFinish(current.head, current.toUpload(endMs));
    } catch {
      handOverAtMs = clock.now();
      return publish({ phase: 'unsaved' });
    }
    await close(current, current.head.id);
  }

  /** Takes over what a kill, a reload or a closed tab left behind. Needs the lock. */
  async function adoptStored(): Promise<void> {
    const stored = await findStoredRecording(logs).catch(ignore);
    if (!stored) return;
    recording = new Recording(logs, stored);
    const question = questionAfterAbsence(recording, clock.now());
    if (recording.position.endedAtMs !== null) await end(recording, recording.position.endedAtMs);
    else if (question) publish({ phase: 'suspended', question });
    else await carryOn(recording);
  }

  async function restore(): Promise<void> {
    const hasLog = (await logs.keys().catch(() => [])).length > 0;
    releaseLock = hasLog ? await locks.tryHold('recording') : null;
    if (releaseLock) await adoptStored();
    if (phase() !== 'loading') return;
    releaseRecordingLock();
    publish({ phase: 'idle' });
  }
  const restored = restore();

  pulse.onBeat((nowMs) => {
    const endedAtMs = recording?.position.endedAtMs ?? 0;
    if (recording && phase() === 'unsaved' && hasPassed(HAND_OVER_RETRY_MS, handOverAtMs, nowMs))
      void end(recording, endedAtMs);
    const current = running(nowMs);
    if (!current) return;
    if (current.unsavedMs >= SAVE_AFTER_MS) void save(current);
    publish();
  });
  // Leaving the screen may be the last thing that the app gets to do.
  system.onVisibilityChange(() => recording && running() && void save(recording));
  sensor.onReading(({ bpm, nowMs }) => running(nowMs)?.addReading(bpm));
  locator.onFixes(async (fixes) => {
    // The system can start the app for a batch alone, without any screen.
    if (phase() === 'loading') await restored;
    running()?.addFixes(fixes);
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
      await carryOn(recording);
    },

    async pause(): Promise<void> {
      const current = running();
      current?.pause();
      if (current) await carryOn(current);
    },

    /** After an interruption, the time away becomes a pause. */
    async resume(): Promise<void> {
      const current = undecided();
      if (!current) return;
      if (current.timeAt(clock.now()) >= LIMITS.workoutMs)
        return publish({ question: questionAfterAbsence(current, clock.now()) ?? store.getState().question });
      if (phase() === 'suspended') current.pause();
      current.advanceTo(clock.now());
      current.resume();
      await carryOn(current);
    },

    async countTimeAway(): Promise<void> {
      if (recording?.lastSignalMs === null && phase() === 'suspended') await carryOn(recording);
    },

    /** Saves the workout, unless there is something to ask first. Recording goes on under a question. */
    async stop(): Promise<void> {
      const current = running();
      if (!current) return;
      const question = questionAtStop(current);
      if (question) publish({ question });
      else await end(current, current.position.t_ms);
    },

    keepGoing: () => void (running() && publish({ question: null })),

    /** Saves without asking. It ends now, or after an interruption at the last saved moment. */
    async finish(endMs?: number): Promise<void> {
      const current = undecided();
      if (current) await end(current, endMs ?? current.position.t_ms);
    },

    async discard(): Promise<void> {
      const current = undecided();
      if (!current) return;
      publish({ phase: 'saving', question: null });
      await onDiscard(current.head).catch(ignore);
      await close(current, null);
    },
  };
}
