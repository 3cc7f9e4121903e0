import { randomUUID } from 'node:crypto';
import type { Devices } from '@/lib/devices';
import type { SensorEvents } from '@/lib/devices/bluetooth';
import type { Clock } from '@/lib/devices/clock';
import type { Fix } from '@/lib/devices/locator';
import { createProcessLocks } from '@/lib/devices/locks';
import type { SecretStore, Storage } from '@/lib/devices/storage';
import { ignore } from '@/lib/ignore';

const done = async () => {};
const never = () => ignore;

function absent(): never {
  throw new Error('A headless device has no such part');
}

export function createMemoryStorage(rows = new Map<string, string>()): Storage {
  return {
    keys: async () => [...rows.keys()],
    read: async (keys) => keys.map((key) => rows.get(key) ?? null),
    write: async (key, value) => void rows.set(key, value),
    remove: async (keys) => keys.forEach((key) => rows.delete(key)),
  };
}

const secretsIn = (storage: Storage): SecretStore => ({
  read: async () => (await storage.read(['thrum.tokens']))[0] ?? null,
  write: (value) => storage.write('thrum.tokens', value),
  clear: () => storage.remove(['thrum.tokens']),
});

/** A phone without screen or network, whose strap and GPS send exactly what they are handed. */
export function createHeadlessDevices(clock: Clock, storage = createMemoryStorage()) {
  let strap: SensorEvents | undefined;
  let onFixes: ((fixes: Fix[]) => Promise<void>) | undefined;

  const devices: Devices = {
    clock,
    storage,
    secrets: secretsIn(storage),
    locks: createProcessLocks(),
    backgroundWork: { start: done, stop: done },
    bluetooth: {
      hasOwnChooser: false,
      check: async () => 'ready',
      scan: async () => 'ready',
      connect: async (_deviceId, events) => void (strap = events),
      disconnect: async () => (strap = undefined),
    },
    locator: {
      worksInBackground: true,
      request: async () => 'precise',
      onFixes: (handler) => (onFixes = handler),
      start: done,
      stop: done,
    },
    network: {
      origin: 'http://localhost',
      transport: absent,
      isOnline: () => false,
      onChange: never,
      openSocket: absent,
    },
    system: {
      newId: randomUUID,
      isVisible: () => true,
      onVisibilityChange: never,
      keepScreenOn: never,
      buzz: ignore,
    },
    reminders: { askPermission: done, set: done },
    camera: { request: async () => 'unavailable', Viewfinder: () => null },
    clipFiles: { keep: absent, open: async () => null, remove: done },
    photoPicker: { pick: async () => 'cancelled' },
    sharing: { download: absent, shareText: absent, shareVideo: absent },
  };
  return { devices, strap: () => strap, sendFixes: async (fixes: Fix[]) => onFixes?.(fixes) };
}
