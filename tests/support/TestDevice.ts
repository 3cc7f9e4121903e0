import { setImmediate } from 'node:timers/promises';
import { createManualClock } from '@/dev/devices/clock';
import { createHeadlessDevices, createMemoryStorage } from '@/dev/devices/headless';
import { encodePacket } from '@/dev/devices/strap';
import { readSampleVideo } from '@/dev/sampleUploads';
import { recordClip } from '@/lib/recording/clips';
import { createServices } from '@/lib/services';
import { createSignal } from '@/lib/signal';
import { PASSWORD } from './api';
import { DEFAULT_BIOMETRICS } from './workouts';

export const flushPromises = () => setImmediate();
const blockForever = () => new Promise(() => {});

/** Runs the app's real services without screens. Storage, clip files and the clock survive `kill`. */
export class TestDevice {
  clock = createManualClock(Date.parse('2026-03-02T09:00:00Z'));
  storageRows = new Map();
  clipFiles = new Map();
  /** The capacity of the storage, keys included. A write past it rejects. */
  storageLimitChars = Infinity;
  /** The app is killed instead of performing the write after this many more writes. */
  writesUntilKill = Infinity;
  isOnline = true;
  isVisible = true;
  requests = [];

  /** `overrides` replaces entries of `Devices`, and `network` replaces fields of its `Network`. */
  constructor({ network = {}, overrides = {} } = {}) {
    this.network = network;
    this.overrides = overrides;
    this.isOnline = 'transport' in network;
  }

  /** Kills the running app, if any, and starts it again. */
  async launch({ writesUntilKill = Infinity } = {}) {
    this.kill();
    this.abortController = new AbortController();
    const { signal } = this.abortController;
    this.killed = new Promise((resolve) => signal.addEventListener('abort', resolve));
    this.writesUntilKill = writesUntilKill;
    this.networkChanged = createSignal();
    this.visibilityChanged = createSignal();

    const clock = {
      ...this.clock,
      every: (intervalMs, callback) => this.clock.every(intervalMs, () => signal.aborted || callback()),
    };
    this.hardware = createHeadlessDevices(clock, this.createStorage(signal));
    const { devices } = this.hardware;
    this.services = createServices({
      ...devices,
      system: {
        ...devices.system,
        isVisible: () => this.isVisible,
        onVisibilityChange: this.visibilityChanged.listen,
      },
      network: {
        ...devices.network,
        ...this.network,
        isOnline: () => this.isOnline,
        onChange: this.networkChanged.listen,
        transport: (request) => {
          if (signal.aborted) return blockForever();
          this.requests.push(`${request.method.toUpperCase()} ${request.url}`);
          return this.network.transport(request);
        },
      },
      clipFiles: {
        keep: async (clipId, uri) =>
          void this.clipFiles.set(clipId, { uri, part: new Blob([readSampleVideo()]) }),
        open: async (clipId) => this.clipFiles.get(clipId) ?? null,
        remove: async (clipId) => void this.clipFiles.delete(clipId),
      },
      ...this.overrides,
    });
    await this.services.ready;
    await flushPromises();
    return this;
  }

  kill() {
    this.abortController?.abort();
  }

  createStorage(signal) {
    const storage = createMemoryStorage(this.storageRows);
    const guardWrite = (write) => {
      if (!signal.aborted && this.writesUntilKill-- <= 0) this.kill();
      return signal.aborted ? blockForever() : write();
    };
    const writeWithinLimit = async (key, value) => {
      const addedChars = this.storageRows.has(key)
        ? value.length - this.storageRows.get(key).length
        : key.length + value.length;
      if (
        this.storageLimitChars < Infinity &&
        this.countStoredChars() + addedChars > this.storageLimitChars
      ) {
        throw new Error(`Storage quota of ${this.storageLimitChars} characters exceeded`);
      }
      await storage.write(key, value);
    };
    return {
      ...storage,
      write: (key, value) => guardWrite(() => writeWithinLimit(key, value)),
      remove: (keys) => guardWrite(() => storage.remove(keys)),
    };
  }

  countStoredChars() {
    let charCount = 0;
    for (const [key, value] of this.storageRows) charCount += key.length + value.length;
    return charCount;
  }

  findStorageKeys(substring) {
    return [...this.storageRows.keys()].filter((key) => key.includes(substring));
  }

  get recorder() {
    return this.services.recorder;
  }

  get recorderState() {
    return this.recorder.store.getState();
  }

  get accountId() {
    return this.services.session.store.getState().account?.id ?? 'signed-out';
  }

  get accountData() {
    return this.services.dataOf(this.accountId);
  }

  get syncState() {
    return this.accountData.sync.store.getState();
  }

  async signIn(api, user) {
    await this.services.session.enter(
      await api.anonymous.fetchBody('POST', '/auth/login', { email: user.email, password: PASSWORD }),
    );
    await this.waitForSync();
  }

  /** Resolves once no sync is running. */
  async waitForSync() {
    const { store } = this.accountData.sync;
    if (store.getState().isSyncing)
      await new Promise((resolve) => store.subscribe((state) => state.isSyncing || resolve()));
  }

  async setOnline(isOnline) {
    this.isOnline = isOnline;
    this.networkChanged.emit();
    await this.waitForSync();
  }

  async setVisible(isVisible) {
    this.isVisible = isVisible;
    this.visibilityChanged.emit();
    await this.waitForSync();
  }

  async pairSensor() {
    await this.services.sensor.pair({ device_id: 'sensor-id', name: 'Test sensor' });
  }

  sendHeartRate(bpm) {
    this.hardware.strap()?.onPacket(encodePacket(bpm));
  }

  /** Advances the clock second by second, and sends a packet after each second if `bpm` is given. */
  async advanceSeconds(durationS, bpm) {
    for (let second = 0; second < durationS; second++) {
      this.clock.advance(1000);
      if (bpm !== undefined) this.sendHeartRate(bpm);
      await flushPromises();
    }
  }

  async startRecording(overrides = {}) {
    await this.recorder.start({
      accountId: this.accountId,
      kind: 'indoor',
      biometrics: DEFAULT_BIOMETRICS,
      club: null,
      ...overrides,
    });
    return this.recorderState.workout.id;
  }

  async recordClip() {
    const shutter = { record: async () => 'file:///clip.mp4' };
    await recordClip({ ...this.services, outbox: this.accountData.outbox }, shutter, () => {});
  }

  /** Saves an upload as the recorder does at stop, waits for the sync that follows and returns its id. */
  async saveWorkout(upload) {
    await this.accountData.saveWorkout(upload, null);
    await this.waitForSync();
    return upload.id;
  }

  async listWorkouts() {
    const workouts = [];
    for await (const batch of this.accountData.journal.batches({})) workouts.push(...batch);
    return workouts;
  }
}
