import type { BackgroundWork } from './backgroundWork';
import type { Bluetooth } from './bluetooth';
import type { Clock } from './clock';
import type { Locator } from './locator';
import type { Locks } from './locks';
import type { Camera, ClipFiles, PhotoPicker, Sharing } from './media';
import type { Network } from './network';
import type { Reminders } from './reminders';
import type { SecretStore, Storage } from './storage';
import type { System } from './system';

/** All that the app needs from the machine it runs on. An entry file hands it in. */
export interface Devices {
  backgroundWork: BackgroundWork;
  bluetooth: Bluetooth;
  camera: Camera;
  clipFiles: ClipFiles;
  clock: Clock;
  locator: Locator;
  locks: Locks;
  network: Network;
  photoPicker: PhotoPicker;
  reminders: Reminders;
  secrets: SecretStore;
  sharing: Sharing;
  storage: Storage;
  system: System;
}
