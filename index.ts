import '@expo/metro-runtime';
import './global.css';
import { registerRootComponent } from 'expo';
import { ctx } from 'expo-router/_ctx';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { AppRoot } from '@/components/shell/AppRoot';
import { backgroundWork } from '@/lib/devices/adapters/backgroundWork';
import { createBluetooth } from '@/lib/devices/adapters/bluetooth';
import { camera } from '@/lib/devices/adapters/camera';
import { clipFiles } from '@/lib/devices/adapters/clipFiles';
import { clock } from '@/lib/devices/adapters/clock';
import { createLocator } from '@/lib/devices/adapters/locator';
import { locks } from '@/lib/devices/adapters/locks';
import { createNetwork } from '@/lib/devices/adapters/network';
import { enableOfflineStart } from '@/lib/devices/adapters/offlineStart';
import { photoPicker } from '@/lib/devices/adapters/photoPicker';
import { reminders } from '@/lib/devices/adapters/reminders';
import { secrets } from '@/lib/devices/adapters/secrets';
import { sharing } from '@/lib/devices/adapters/sharing';
import { storage } from '@/lib/devices/adapters/storage';
import { system } from '@/lib/devices/adapters/system';
import { createServices } from '@/lib/services';

void preventAutoHideAsync();
enableOfflineStart();

// Made while this file loads, not in a component: the system can start the app for a GPS batch alone.
const services = createServices({
  backgroundWork,
  bluetooth: createBluetooth(),
  camera,
  clipFiles,
  clock,
  locator: createLocator(),
  locks,
  network: createNetwork(process.env.EXPO_PUBLIC_API_URL),
  photoPicker,
  reminders,
  secrets,
  sharing,
  storage,
  system,
});

registerRootComponent(() => createElement(AppRoot, { services, routes: ctx }));
