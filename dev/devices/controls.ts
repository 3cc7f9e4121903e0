import { createStore } from 'zustand/vanilla';

export const SWITCHES = {
  isStrapGone: 'Strap drops out',
  isOffSkin: 'Strap off skin',
  isBluetoothOff: 'Bluetooth off',
  isOffline: 'Offline',
  refusesBluetooth: 'Refuse Bluetooth',
  refusesLocation: 'Refuse location',
  refusesCamera: 'Refuse camera',
};

export interface ControlValues extends Partial<Record<keyof typeof SWITCHES, boolean>> {
  /** Null follows an interval workout. */
  bpm: number | null;
  clockSpeed: number;
  /** What the app asked of the share sheet, the reminders and the vibration, oldest first. */
  notes: string[];
}

/** What the stand-ins are told to do. */
export const createControls = () =>
  createStore<ControlValues>(() => ({ bpm: null, clockSpeed: 1, notes: [] }));
export type Controls = ReturnType<typeof createControls>;
