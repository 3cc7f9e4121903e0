import { AxiosError, getAdapter } from 'axios';
import type { Network } from '@/lib/devices/network';
import type { Controls } from './controls';

const LOST = 1006;

/** The real network, with the panel's airplane mode in front of it. */
export function withOfflineSwitch(network: Network, controls: Controls): Network {
  const isCut = () => controls.getState().isOffline === true;
  const onSwitch = (listener: () => void) =>
    controls.subscribe((now, before) => now.isOffline !== before.isOffline && listener());
  const send = getAdapter(network.transport);

  return {
    origin: network.origin,
    transport: (request) =>
      isCut() ? Promise.reject(new AxiosError('Offline', AxiosError.ERR_NETWORK)) : send(request),
    isOnline: () => !isCut() && network.isOnline(),

    onChange(listener) {
      const stops = [onSwitch(listener), network.onChange(listener)];
      return () => stops.forEach((stop) => stop());
    },

    openSocket(url, events) {
      if (isCut()) throw new Error('Offline');
      const stopWatching = onSwitch(() => events.onClose(LOST));
      return network.openSocket(url, {
        ...events,
        onClose(code) {
          stopWatching();
          events.onClose(code);
        },
      });
    },
  };
}
