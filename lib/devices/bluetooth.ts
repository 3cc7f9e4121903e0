import type { BluetoothState } from '@/stores/sensorStore';

export interface FoundSensor {
  device_id: string;
  name: string;
  /** Null for a sensor that is connected or chosen, and so is not advertising. */
  rssi: number | null;
}

export interface SensorEvents {
  onPacket(packet: Uint8Array): void;
  onBattery(percent: number): void;
  /** A connection that stood has ended, other than by `disconnect`. */
  onDrop(): void;
}

export interface Bluetooth {
  /** A browser shows its own list, after a press, and reports only the sensor chosen there. */
  hasOwnChooser: boolean;
  /** With `ask`, the member is asked for any permission that is missing. */
  check(ask: boolean): Promise<BluetoothState>;
  /** Calls `listener` when Bluetooth is turned on. Only phones need it, as their timers can be suspended. */
  onPowerOn?(listener: () => void): void;
  /** Looks for heart-rate sensors until the signal is aborted. Gives the state that it ended in. */
  scan(onFound: (sensor: FoundSensor) => void, signal: AbortSignal): Promise<BluetoothState>;
  /** One attempt at a time. On iOS it stays pending until the sensor is in range. */
  connect(deviceId: string, events: SensorEvents): Promise<void>;
  /** Ends the connection, or makes a pending attempt reject. Never rejects itself. */
  disconnect(): Promise<void>;
}

export const UNNAMED_SENSOR = 'Heart-rate sensor';

const standardUuid = (short: string) => `0000${short}-0000-1000-8000-00805f9b34fb`;
export const HEART_RATE = { service: standardUuid('180d'), value: standardUuid('2a37') };
export const BATTERY = { service: standardUuid('180f'), value: standardUuid('2a19') };
