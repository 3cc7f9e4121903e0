import { createSignal } from '@/lib/signal';

const createBleError = (errorCode) => Object.assign(new Error(`BleError ${errorCode}`), { errorCode });
const OPERATION_CANCELLED = 2;
const DEVICE_DISCONNECTED = 201;
const SERVICES_NOT_DISCOVERED = 303;
const SERVICE_NOT_FOUND = 302;
const NOTIFY_CHANGE_FAILED = 403;

/** A double of react-native-ble-plx's `BleManager`. The `simulate…` methods act as the hardware. */
export class BleManagerDouble {
  adapterState = 'PoweredOn';
  advertisingDevices = [];
  systemConnectedDevices = [];
  scanErrorCode = null;
  batteryPercent = null;
  /** Error codes for the next connection attempts, in order. */
  connectErrorCodes = [];
  isInRange = true;
  connectCalls = [];
  scanCount = 0;
  isScanning = false;
  hasDiscoveredServices = false;
  hasHeartRateService = true;
  isMonitorFailing = false;
  pendingConnect = null;
  stateEvents = createSignal();
  disconnectEvents = createSignal();
  monitorEvents = createSignal();

  onStateChange(listener, emitCurrentState) {
    // iOS reports Unknown until CoreBluetooth has started.
    const initialStates = emitCurrentState ? ['Unknown', this.adapterState] : [];
    for (const state of initialStates) void Promise.resolve(state).then(listener);
    return { remove: this.stateEvents.listen(listener) };
  }

  async connectedDevices() {
    return this.systemConnectedDevices;
  }

  async startDeviceScan(_serviceUuids, _options, listener) {
    this.scanCount += 1;
    this.isScanning = true;
    if (this.scanErrorCode) listener(createBleError(this.scanErrorCode), null);
    for (const device of this.advertisingDevices) listener(null, device);
  }

  async stopDeviceScan() {
    this.isScanning = false;
  }

  async connectToDevice(deviceId, options) {
    this.connectCalls.push({ deviceId, options });
    if (this.connectErrorCodes.length > 0) {
      this.disconnectEvents.emit(null);
      throw createBleError(this.connectErrorCodes.shift());
    }
    if (!this.isInRange) await new Promise((resolve, reject) => (this.pendingConnect = { resolve, reject }));
  }

  async discoverAllServicesAndCharacteristicsForDevice() {
    this.hasDiscoveredServices = true;
  }

  async characteristicsForDevice() {
    if (!this.hasHeartRateService) throw createBleError(SERVICE_NOT_FOUND);
  }

  onDeviceDisconnected(_deviceId, listener) {
    return { remove: this.disconnectEvents.listen(listener) };
  }

  monitorCharacteristicForDevice(_deviceId, _serviceUuid, _characteristicUuid, listener) {
    if (!this.hasDiscoveredServices) throw createBleError(SERVICES_NOT_DISCOVERED);
    if (this.isMonitorFailing) void Promise.resolve(createBleError(NOTIFY_CHANGE_FAILED)).then(listener);
    return {
      remove: this.monitorEvents.listen(({ error, characteristic }) => listener(error, characteristic)),
    };
  }

  async readCharacteristicForDevice() {
    if (this.batteryPercent === null) throw createBleError(SERVICE_NOT_FOUND);
    return { value: Buffer.of(this.batteryPercent).toString('base64') };
  }

  async cancelDeviceConnection() {
    this.hasDiscoveredServices = false;
    this.pendingConnect?.reject(createBleError(OPERATION_CANCELLED));
    throw createBleError(OPERATION_CANCELLED);
  }

  simulateAdapterState(state) {
    this.adapterState = state;
    this.stateEvents.emit(state);
    if (state === 'PoweredOff') this.disconnectEvents.emit(null);
  }

  simulateHeartRate(bpm) {
    this.monitorEvents.emit({ error: null, characteristic: { value: Buffer.of(0, bpm).toString('base64') } });
  }

  /** The library reports a lost link twice, and its monitors never fire again. */
  simulateOutOfRange() {
    this.isInRange = false;
    this.hasDiscoveredServices = false;
    this.monitorEvents.emit({ error: createBleError(DEVICE_DISCONNECTED), characteristic: null });
    this.monitorEvents = createSignal();
    this.disconnectEvents.emit(null);
  }

  simulateBackInRange() {
    this.isInRange = true;
    this.pendingConnect?.resolve();
  }
}
