import '@expo/metro-runtime';
import '../global.css';
import { registerRootComponent } from 'expo';
import { Suspense, use } from 'react';
import { View } from 'react-native';
import { AppRoot } from '@/components/shell/AppRoot';
import { clipFiles } from '@/lib/devices/adapters/clipFiles';
import { clock as realClock } from '@/lib/devices/adapters/clock';
import { locks } from '@/lib/devices/adapters/locks';
import { createNetwork } from '@/lib/devices/adapters/network';
import { photoPicker } from '@/lib/devices/adapters/photoPicker';
import { secrets } from '@/lib/devices/adapters/secrets';
import { sharing } from '@/lib/devices/adapters/sharing';
import { storage } from '@/lib/devices/adapters/storage';
import { system } from '@/lib/devices/adapters/system';
import { createServices } from '@/lib/services';
import { createStandInCamera } from './devices/camera';
import { createManualClock } from './devices/clock';
import { createControls } from './devices/controls';
import { createSimulatedLocator } from './devices/locator';
import { withOfflineSwitch } from './devices/network';
import { createNotingDevices } from './devices/noting';
import { createSimulatedStraps } from './devices/strap';
import { DevPanel } from './panel/DevPanel';
import { followRealTime, restoreControls } from './panel/persistence';

async function start() {
  const controls = createControls();
  const clock = createManualClock(await restoreControls(controls, storage), realClock.utcOffsetMin);
  const advance = followRealTime(controls, clock, storage);
  const noting = createNotingDevices(controls, { sharing, system });
  const serverUrl = process.env.EXPO_PUBLIC_API_URL;
  const network = createNetwork(serverUrl);
  const services = createServices({
    ...{ clipFiles, clock, locks, photoPicker, secrets, storage },
    ...noting,
    bluetooth: createSimulatedStraps(controls, clock),
    camera: createStandInCamera(controls, clock),
    locator: createSimulatedLocator(controls, clock),
    network: withOfflineSwitch({ ...network, origin: serverUrl ?? network.origin }, controls),
  });
  // What the panel does, for browser tests and the console.
  Object.assign(globalThis, { thrumDev: { controls, advance } });
  return { services, controls, advance };
}

const started = start();
const routes = require.context('../app');

function DevRoot() {
  const { services, ...panel } = use(started);
  return (
    <View className="flex-1">
      <View className="flex-1">
        <AppRoot services={services} routes={routes} />
      </View>
      <DevPanel {...panel} />
    </View>
  );
}

registerRootComponent(() => (
  <Suspense>
    <DevRoot />
  </Suspense>
));
