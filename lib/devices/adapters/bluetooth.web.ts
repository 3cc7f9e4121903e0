import { ignore } from '../../ignore';
import { BATTERY, HEART_RATE, UNNAMED_SENSOR, type Bluetooth } from '../bluetooth';

async function characteristic(server: BluetoothRemoteGATTServer, { service, value }: typeof HEART_RATE) {
  return (await server.getPrimaryService(service)).getCharacteristic(value);
}

export function createBluetooth(): Bluetooth {
  const chosen = new Map<string, BluetoothDevice>();
  let current: AbortController | undefined;

  /** Most browsers forget a sensor on reload, and then the member has to choose it again. */
  async function find(deviceId: string): Promise<BluetoothDevice | undefined> {
    return (
      chosen.get(deviceId) ?? (await navigator.bluetooth.getDevices?.())?.find(({ id }) => id === deviceId)
    );
  }

  return {
    hasOwnChooser: true,

    async check() {
      if (!navigator.bluetooth) return 'unsupported';
      return (await navigator.bluetooth.getAvailability()) ? 'ready' : 'off';
    },

    async scan(onFound) {
      try {
        const device = await navigator.bluetooth.requestDevice({
          filters: [{ services: [HEART_RATE.service] }],
          optionalServices: [BATTERY.service],
        });
        chosen.set(device.id, device);
        onFound({ device_id: device.id, name: device.name ?? UNNAMED_SENSOR, rssi: null });
        return 'ready';
      } catch (error) {
        // Closing the chooser is a NotFoundError.
        return error instanceof Error && error.name === 'NotFoundError' ? 'ready' : 'denied';
      }
    },

    async connect(deviceId, events) {
      const connection = (current = new AbortController());
      const { signal } = connection;
      try {
        const device = await find(deviceId);
        signal.throwIfAborted();
        if (!device?.gatt) throw new Error('The browser no longer knows this sensor');
        signal.addEventListener('abort', () => device.gatt?.disconnect());
        const server = await device.gatt.connect();
        const measurement = await characteristic(server, HEART_RATE);
        const onValue = () => {
          const { value } = measurement;
          if (value) events.onPacket(new Uint8Array(value.buffer, value.byteOffset, value.byteLength));
        };
        measurement.addEventListener('characteristicvaluechanged', onValue, { signal });
        await measurement.startNotifications();
        signal.throwIfAborted();
        const onDrop = () => {
          connection.abort();
          events.onDrop();
        };
        device.addEventListener('gattserverdisconnected', onDrop, { signal });
        characteristic(server, BATTERY)
          .then(async (level) => events.onBattery((await level.readValue()).getUint8(0)))
          .catch(ignore);
      } catch (error) {
        connection.abort();
        throw error;
      }
    },

    disconnect: async () => current?.abort(),
  };
}
