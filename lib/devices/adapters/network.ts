import NetInfo from '@react-native-community/netinfo';
import { API_PREFIX } from '@/core/contracts/route';
import { ROUTES } from '@/core/contracts/routes';
import { createSignal } from '../../signal';
import { openWebSocket, type Network } from '../network';

export function createNetwork(serverUrl: string | undefined): Network {
  if (!serverUrl)
    throw new Error('Set EXPO_PUBLIC_API_URL to the address of the Thrum server, then build again');
  const origin = serverUrl.trim().replace(/(\/api)?\/?$/, '');
  const changed = createSignal();
  let isConnected = true;

  // Before any listener, or iOS would poll a Google host.
  NetInfo.configure({
    reachabilityUrl: origin + API_PREFIX + ROUTES.health.path,
    reachabilityTest: async (response) => response.status === 200,
  });
  NetInfo.addEventListener((state) => {
    // Not `isInternetReachable`: a club's own server can answer on a Wi-Fi without internet.
    isConnected = state.isConnected !== false;
    changed.emit();
  });

  return {
    origin,
    transport: 'xhr',
    isOnline: () => isConnected,
    onChange: changed.listen,
    openSocket: openWebSocket,
  };
}
