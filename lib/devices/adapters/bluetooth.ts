import { toByteArray } from 'base64-js';
import { Platform } from 'react-native';
import {
  BleErrorCode,
  BleManager,
  State,
  type BleError,
  type Device,
  type Subscription,
} from 'react-native-ble-plx';
import type { BluetoothState } from '@/stores/sensorStore';
import { ignore } from '../../ignore';
import { createSignal } from '../../signal';
import { BATTERY, HEART_RATE, UNNAMED_SENSOR, type Bluetooth, type SensorEvents } from '../bluetooth';
import { hasBluetoothPermission } from './bluetoothPermission';

const ANDROID_CONNECT_TIMEOUT_MS = 10_000;
const IOS_TRIES = 5;

const SETTLED_STATES: Partial<Record<State, BluetoothState>> = {
  [State.PoweredOn]: 'ready',
  [State.PoweredOff]: 'off',
  [State.Unauthorized]: 'denied',
  [State.Unsupported]: 'unsupported',
};

const SCAN_FAULTS: Partial<Record<BleErrorCode, BluetoothState>> = {
  [BleErrorCode.BluetoothPoweredOff]: 'off',
  [BleErrorCode.BluetoothUnauthorized]: 'denied',
  [BleErrorCode.BluetoothUnsupported]: 'unsupported',
  [BleErrorCode.LocationServicesDisabled]: 'locationOff',
};

interface Connection {
  deviceId: string;
  subscriptions: Subscription[];
}

function createManager(onPowerOn: () => void): BleManager {
  // State restoration lets iOS relaunch a terminated app for its sensor, which then reconnects by id.
  const manager = new BleManager({ restoreStateIdentifier: 'thrum-sensor', restoreStateFunction: ignore });
  manager.onStateChange((state) => {
    if (state === State.PoweredOn) onPowerOn();
  });
  return manager;
}

export function createBluetooth(): Bluetooth {
  const poweredOn = createSignal();
  let created: BleManager | undefined;
  // Made on first use, since making it is what shows the permission question on iOS.
  const manager = () => (created ??= createManager(poweredOn.emit));
  let current: Connection | null = null;

  async function disconnect(): Promise<void> {
    const ending = current;
    if (!ending) return;
    current = null;
    for (const subscription of ending.subscriptions) subscription.remove();
    await manager().cancelDeviceConnection(ending.deviceId).catch(ignore);
  }

  /**
   * On iOS the connect has no timeout, and a failed one is made again at once: a pending connect
   * is the only thing that wakes a locked phone when the strap is back in range.
   */
  async function connectWithRetries(connection: Connection, triesLeft: number): Promise<void> {
    try {
      await manager().connectToDevice(
        connection.deviceId,
        Platform.OS === 'android' ? { timeout: ANDROID_CONNECT_TIMEOUT_MS } : {},
      );
      await manager().discoverAllServicesAndCharacteristicsForDevice(connection.deviceId);
      // Rejects if the device lacks the service, as a watch does with broadcast off.
      await manager().characteristicsForDevice(connection.deviceId, HEART_RATE.service);
    } catch (error) {
      if (current !== connection) throw error;
      if (triesLeft > 1) return connectWithRetries(connection, triesLeft - 1);
      await disconnect();
      throw error;
    }
  }

  function listen(connection: Connection, events: SensorEvents): void {
    const { deviceId } = connection;
    // A drop is reported twice: as a disconnection, and as an error of the monitor.
    const onDrop = () => current === connection && void disconnect().then(events.onDrop);
    connection.subscriptions.push(
      manager().onDeviceDisconnected(deviceId, onDrop),
      manager().monitorCharacteristicForDevice(
        deviceId,
        HEART_RATE.service,
        HEART_RATE.value,
        (error, measurement) => {
          if (error) onDrop();
          else events.onPacket(toByteArray(measurement?.value ?? ''));
        },
      ),
    );
    manager()
      .readCharacteristicForDevice(deviceId, BATTERY.service, BATTERY.value)
      .then(
        ({ value }) =>
          toByteArray(value ?? '')
            .slice(0, 1)
            .forEach((percent) => events.onBattery(percent)),
        ignore,
      );
  }

  return {
    hasOwnChooser: false,
    onPowerOn: poweredOn.listen,
    disconnect,

    async check(ask) {
      if (!(await hasBluetoothPermission(ask))) return 'denied';
      return new Promise((resolve) => {
        const subscription = manager().onStateChange((state) => {
          const settled = SETTLED_STATES[state];
          if (!settled) return;
          subscription.remove();
          resolve(settled);
        }, true);
      });
    },

    async scan(onFound, signal) {
      const report = ({ id, name, localName, rssi }: Device) =>
        onFound({ device_id: id, name: localName ?? name ?? UNNAMED_SENSOR, rssi });
      // A strap that the phone is already connected to does not advertise.
      manager()
        .connectedDevices([HEART_RATE.service])
        .then((devices) => devices.forEach(report), ignore);
      const endState = await new Promise<BluetoothState>((end) => {
        const fail = (error: BleError) => end(SCAN_FAULTS[error.errorCode] ?? 'ready');
        signal.addEventListener('abort', () => end('ready'));
        manager()
          .startDeviceScan([HEART_RATE.service], { allowDuplicates: true }, (error, device) => {
            if (error) fail(error);
            else if (device) report(device);
          })
          .catch(fail);
      });
      await manager().stopDeviceScan().catch(ignore);
      return endState;
    },

    async connect(deviceId, events) {
      const connection: Connection = { deviceId, subscriptions: [] };
      current = connection;
      await connectWithRetries(connection, Platform.OS === 'ios' ? IOS_TRIES : 1);
      if (current !== connection) throw new Error('The connection was cancelled');
      listen(connection, events);
    },
  };
}
