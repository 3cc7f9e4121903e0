/**
 * An init script that replaces `navigator.bluetooth` with one heart-rate sensor, because Chromium's own
 * Bluetooth emulation cannot send notifications. It defines `sendHeartRate(bpm)` on `window`.
 */
export const WEB_BLUETOOTH_STUB = `{
  const measurement = Object.assign(new EventTarget(), { startNotifications: async () => measurement });
  const server = {
    async getPrimaryService(uuid) {
      if (!uuid.startsWith('0000180d')) throw new DOMException('Unknown service ' + uuid, 'NotFoundError');
      return { getCharacteristic: async () => measurement };
    },
  };
  const device = Object.assign(new EventTarget(), {
    id: 'stub-sensor',
    name: 'Stub sensor',
    gatt: { connect: async () => server, disconnect() {} },
  });
  Object.defineProperty(navigator, 'bluetooth', {
    value: { getAvailability: async () => true, requestDevice: async () => device },
  });
  window.sendHeartRate = (bpm) => {
    measurement.value = new DataView(Uint8Array.of(0x10, bpm, 0x2c, 0x03).buffer);
    measurement.dispatchEvent(new Event('characteristicvaluechanged'));
  };
}`;
