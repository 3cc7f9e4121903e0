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
const MAX_IMMEDIATE_RECONNECTS = 5;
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
  let link: { lastPacketAtMs: number; timeoutMs: number } | null = null;
  let closing: Promise<void> = Promise.resolve();
  let pairing: { target: Target; sinceMs: number; settle(isPaired: boolean): void } | null = null;
  let attemptAtMs = -Infinity;
  let readingAtMs = 0;
  let holds = 0;
  let dropsSincePacket = 0;

  async function check(ask: boolean): Promise<BluetoothState> {
    const state = await bluetooth.check(ask);
    store.setState({ bluetooth: state });
    return state;
  }

  function disconnect(): void {
    if (!link) return;
    link = null;
    closing = bluetooth.disconnect();
    store.setState({ isConnected: false });
  }

  function reconnectNow(): void {
    disconnect();
    attemptAtMs = -Infinity;
    pulse.beat();
  }

  /** Reconnects immediately, because a locked iPhone runs no timer, unless connections keep failing. */
  function handleDrop(): void {
    dropsSincePacket += 1;
    if (dropsSincePacket <= MAX_IMMEDIATE_RECONNECTS) reconnectNow();
    else disconnect();
  }

  function onPacket(packet: Uint8Array): void {
    dropsSincePacket = 0;
    const nowMs = clock.now();
    Object.assign(link!, { lastPacketAtMs: nowMs, timeoutMs: SAMPLE_HOLD_MS });
    const bpm = parseHeartRatePacket(packet);
    if (bpm !== null) {
      readingAtMs = nowMs;
      store.setState({ bpm });
      readings.emit({ bpm, nowMs });
    }
    pulse.beat();
  }

  async function connect({ device_id, name }: Target): Promise<void> {
    const attempt = (link = { lastPacketAtMs: 0, timeoutMs: Infinity });
    try {
      await closing;
      if ((await check(false)) !== 'ready' || link !== attempt) throw new Error('Not now');
      await bluetooth.connect(device_id, {
        onPacket: (packet) => link === attempt && onPacket(packet),
        onBattery: (batteryPercent) => link === attempt && store.setState({ batteryPercent }),
        onDrop: () => link === attempt && handleDrop(),
      });
    } catch {
      if (link === attempt) link = null;
    }
    if (link !== attempt) return;
    Object.assign(attempt, {
      lastPacketAtMs: clock.now(),
      timeoutMs: Math.min(attempt.timeoutMs, FIRST_PACKET_MS),
    });
    const paired = { device_id, name, last_connected: toInstant(clock.now()) };
    store.setState({ paired, isConnected: true });
    endPairing(true);
    await records.write(SENSOR_KEY, paired).catch(ignore);
  }

  function endPairing(isPaired: boolean): void {
    pairing?.settle(isPaired);
    pairing = null;
  }

  function maintainConnection(nowMs: number): void {
    const { bpm, paired, bluetooth: state } = store.getState();
    if (bpm !== null && hasPassed(SAMPLE_HOLD_MS, readingAtMs, nowMs)) store.setState({ bpm: null });
    if (pairing && hasPassed(PAIRING_TIMEOUT_MS, pairing.sinceMs, nowMs)) {
      endPairing(false);
      disconnect();
    }
    // The service stays up while Bluetooth is off, because it cannot be restarted from the background.
    background.set(holds > 0 && paired !== null && (state === 'ready' || state === 'off'));

    const target = pairing?.target ?? paired;
    if (!target || (holds === 0 && !system.isVisible())) return disconnect();
    // Packets without a reading keep the link; no packets at all mean that it is dead.
    if (link && hasPassed(link.timeoutMs, link.lastPacketAtMs, nowMs)) disconnect();
    if (link || !hasPassed(RETRY_MS, attemptAtMs, nowMs)) return;
    attemptAtMs = nowMs;
    void connect(target);
  }
  pulse.onBeat(maintainConnection);
  bluetooth.onPowerOn?.(() => {
    if (!link) reconnectNow();
  });

  return {
    store,
    check,
    onReading: readings.listen,

    async restore(): Promise<void> {
      store.setState({ paired: (await records.read(SENSOR_KEY, sensorSchema).catch(ignore)) ?? null });
      maintainConnection(clock.now());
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
      disconnect();
      store.setState({ paired: null, bpm: null, batteryPercent: null });
      await records.remove([SENSOR_KEY]);
    },

    /** Keeps the link up with the screen locked, until the returned function is called. */
    hold(): () => void {
      const count = (change: number) => {
        holds += change;
        maintainConnection(clock.now());
      };
      count(1);
      return () => count(-1);
    },
  };
}
