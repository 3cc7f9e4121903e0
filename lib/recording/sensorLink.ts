import { z } from 'zod';
import { parseHeartRatePacket, SAMPLE_HOLD_MS } from '@/core/heartRate';
import { toInstant } from '@/core/time';
import { createSensorStore, type BluetoothState } from '@/stores/sensorStore';
import type { Devices } from '../devices';
import { hasPassed } from '../devices/clock';
import { ignore } from '../ignore';
import type { Pulse } from '../pulse';
import { createSignal } from '../signal';
import type { Records } from '../storage/records';
import { createSwitch } from './deviceSwitch';

const SENSOR_KEY = 'sensor';
const RETRY_MS = 5000;
/** Some straps need a few beats before their first packet. */
const FIRST_PACKET_MS = 10_000;
const PAIRING_TIMEOUT_MS = 20_000;

const sensorSchema = z.object({ device_id: z.string(), name: z.string(), last_connected: z.string() });
type Target = Pick<z.infer<typeof sensorSchema>, 'device_id' | 'name'>;

export type SensorLink = ReturnType<typeof createSensorLink>;

/** Keeps the app connected to its one sensor, by id and without scanning, whenever that is of use. */
export function createSensorLink(
  {
    backgroundWork,
    bluetooth,
    clock,
    system,
  }: Pick<Devices, 'backgroundWork' | 'bluetooth' | 'clock' | 'system'>,
  records: Records,
  pulse: Pulse,
) {
  const store = createSensorStore();
  const readings = createSignal<{ bpm: number; nowMs: number }>();
  const background = createSwitch(backgroundWork, system);
  /** The connection or the attempt at one. Events of any earlier one are ignored. */
  let link: { heardAtMs: number; patienceMs: number } | null = null;
  let closing: Promise<void> = Promise.resolve();
  let pairing: { target: Target; sinceMs: number; settle(isPaired: boolean): void } | null = null;
  let attemptAtMs = -Infinity;
  let readingAtMs = 0;
  let holds = 0;

  async function check(ask: boolean): Promise<BluetoothState> {
    const state = await bluetooth.check(ask);
    store.setState({ bluetooth: state });
    return state;
  }

  function hangUp(): void {
    if (!link) return;
    link = null;
    closing = bluetooth.disconnect();
    store.setState({ isConnected: false });
  }

  function reconnectNow(): void {
    hangUp();
    attemptAtMs = -Infinity;
    pulse.beat();
  }

  function onPacket(packet: Uint8Array): void {
    const nowMs = clock.now();
    Object.assign(link!, { heardAtMs: nowMs, patienceMs: SAMPLE_HOLD_MS });
    const bpm = parseHeartRatePacket(packet);
    if (bpm !== null) {
      readingAtMs = nowMs;
      store.setState({ bpm });
      readings.emit({ bpm, nowMs });
    }
    pulse.beat();
  }

  async function connect({ device_id, name }: Target): Promise<void> {
    const mine = (link = { heardAtMs: 0, patienceMs: Infinity });
    try {
      await closing;
      if ((await check(false)) !== 'ready' || link !== mine) throw new Error('Not now');
      await bluetooth.connect(device_id, {
        onPacket: (packet) => link === mine && onPacket(packet),
        onBattery: (batteryPercent) => link === mine && store.setState({ batteryPercent }),
        // At once, since a locked iPhone runs no timer that could do it later.
        onDrop: () => link === mine && reconnectNow(),
      });
    } catch {
      if (link === mine) link = null;
    }
    if (link !== mine) return;
    Object.assign(mine, { heardAtMs: clock.now(), patienceMs: Math.min(mine.patienceMs, FIRST_PACKET_MS) });
    const paired = { device_id, name, last_connected: toInstant(clock.now()) };
    store.setState({ paired, isConnected: true });
    endPairing(true);
    await records.write(SENSOR_KEY, paired).catch(ignore);
  }

  function endPairing(isPaired: boolean): void {
    pairing?.settle(isPaired);
    pairing = null;
  }

  function step(nowMs: number): void {
    const { bpm, paired, bluetooth: state } = store.getState();
    if (bpm !== null && hasPassed(SAMPLE_HOLD_MS, readingAtMs, nowMs)) store.setState({ bpm: null });
    if (pairing && hasPassed(PAIRING_TIMEOUT_MS, pairing.sinceMs, nowMs)) {
      endPairing(false);
      hangUp();
    }
    background.set(holds > 0 && paired !== null && state === 'ready');

    const target = pairing?.target ?? paired;
    if (!target || (holds === 0 && !system.isVisible())) return hangUp();
    // Packets without a reading keep the link; no packets at all mean that it is dead.
    if (link && hasPassed(link.patienceMs, link.heardAtMs, nowMs)) hangUp();
    if (link || !hasPassed(RETRY_MS, attemptAtMs, nowMs)) return;
    attemptAtMs = nowMs;
    void connect(target);
  }
  pulse.onBeat(step);

  return {
    store,
    check,
    onReading: readings.listen,

    async restore(): Promise<void> {
      store.setState({ paired: (await records.read(SENSOR_KEY, sensorSchema).catch(ignore)) ?? null });
      step(clock.now());
    },

    /** Remembers the sensor once it has connected. Otherwise the one from before stays. */
    pair: (target: Target) =>
      new Promise<boolean>((settle) => {
        endPairing(false);
        pairing = { target, sinceMs: clock.now(), settle };
        store.setState({ bpm: null, batteryPercent: null });
        reconnectNow();
      }),

    async forget(): Promise<void> {
      endPairing(false);
      hangUp();
      store.setState({ paired: null, bpm: null, batteryPercent: null });
      await records.remove([SENSOR_KEY]);
    },

    /** Keeps the link up with the screen locked, until the returned function is called. */
    hold(): () => void {
      const count = (change: number) => {
        holds += change;
        step(clock.now());
      };
      count(1);
      return () => count(-1);
    },
  };
}
