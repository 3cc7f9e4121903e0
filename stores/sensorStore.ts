import { createStore } from 'zustand/vanilla';

export type BluetoothState = 'ready' | 'off' | 'denied' | 'locationOff' | 'unsupported';

export interface SensorState {
  /** The one sensor that the app connects to. */
  paired: { device_id: string; name: string; last_connected: string } | null;
  isConnected: boolean;
  /** Null once the last valid reading is 5 s old. */
  bpm: number | null;
  batteryPercent: number | null;
  bluetooth: BluetoothState;
}

export const createSensorStore = () =>
  createStore<SensorState>(() => ({
    paired: null,
    isConnected: false,
    bpm: null,
    batteryPercent: null,
    bluetooth: 'ready',
  }));
