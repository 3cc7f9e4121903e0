import { createSignal } from '../../signal';
import { openWebSocket, type Network } from '../network';

/** The web app talks to the server that it came from, whatever a phone build is given. */
export function createNetwork(): Network {
  const changed = createSignal();
  for (const event of ['online', 'offline']) window.addEventListener(event, () => changed.emit());
  return {
    origin: window.location.origin,
    transport: 'xhr',
    isOnline: () => navigator.onLine,
    onChange: changed.listen,
    openSocket: openWebSocket,
  };
}
