import { SECOND_MS } from '@/core/time';
import type { Bluetooth } from '@/lib/devices/bluetooth';
import type { Clock } from '@/lib/devices/clock';
import type { BluetoothState } from '@/stores/sensorStore';
import { intervals, simulateHeart } from '../body';
import { seededRandom } from '../random';
import type { Controls } from './controls';

const STRAPS = [
  { device_id: 'simulated-own', name: 'Simulated strap', rssi: -48 },
  { device_id: 'simulated-other', name: "A neighbour's watch", rssi: -83 },
];

/** A Heart Rate Measurement as a chest strap sends it: contact flags, the reading and one RR interval. */
export function encodePacket(bpm: number, isOnSkin = true): Uint8Array {
  const flags = 0x14 | (isOnSkin ? 0x02 : 0);
  const interval = Math.round((60 * 1024) / Math.max(1, bpm));
  const reading = bpm > 0xff ? [flags | 0x01, bpm, bpm >> 8] : [flags, bpm];
  return Uint8Array.from([...reading, interval, interval >> 8]);
}

export function createSimulatedStraps(controls: Controls, clock: Clock): Bluetooth {
  const nextBpm = simulateHeart(intervals(120, 90, 0.94, 0.6, 60), 190, seededRandom(1));
  let stopSending: (() => void) | undefined;

  function state(): BluetoothState {
    const { refusesBluetooth, isBluetoothOff } = controls.getState();
    if (refusesBluetooth) return 'denied';
    return isBluetoothOff ? 'off' : 'ready';
  }
  const isInRange = () => state() === 'ready' && !controls.getState().isStrapGone;

  return {
    hasOwnChooser: false,
    check: async () => state(),
    disconnect: async () => stopSending?.(),

    scan(onFound, signal) {
      if (isInRange()) STRAPS.forEach(onFound);
      return new Promise((end) => signal.addEventListener('abort', () => end(state())));
    },

    async connect(_deviceId, events) {
      if (!isInRange()) throw new Error('The simulated strap is out of range');
      function send(): void {
        const { bpm, isOffSkin } = controls.getState();
        if (isInRange()) return events.onPacket(encodePacket(bpm ?? nextBpm(), !isOffSkin));
        stopSending?.();
        events.onDrop();
      }
      stopSending = clock.every(SECOND_MS, send);
      events.onBattery(70);
      send();
    },
  };
}
