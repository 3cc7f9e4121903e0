import { createContext, use, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { formatMoment } from '@/core/calendar';
import type { Account } from '@/core/contracts/profile';
import type { RecorderState } from '@/stores/recorderStore';
import type { SensorState } from '@/stores/sensorStore';
import type { AccountData } from '../account/accountData';
import { dateOn } from '../devices/clock';
import type { PreferenceValues } from '../preferences';
import type { Services } from '../services';

export const ServicesContext = createContext<Services | null>(null);
export const SignedInContext = createContext<{ account: Account; data: AccountData } | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('This component must be inside AppRoot');
  return services;
}

/** For screens behind sign-in. */
export function useSignedIn() {
  const signedIn = use(SignedInContext);
  if (!signedIn) throw new Error('This component must be behind sign-in');
  return signedIn;
}

export const useOwnProfile = () => use(SignedInContext)?.account.profile ?? null;

export const useRecorder = <Part>(pick: (state: RecorderState) => Part) =>
  useStore(useServices().recorder.store, pick);

export const useSensor = <Part>(pick: (state: SensorState) => Part) =>
  useStore(useServices().sensor.store, pick);

export const usePreference = <Name extends keyof PreferenceValues>(name: Name) =>
  useStore(useServices().preferences.store, (values) => values[name]);

export function useIsOnline(): boolean {
  const { network } = useServices().devices;
  return useSyncExternalStore(network.onChange, network.isOnline);
}

/** Changes at midnight, also while the app stays open. */
export function useToday() {
  const { pulse, devices } = useServices();
  return useSyncExternalStore(pulse.onBeat, () => dateOn(devices.clock));
}

/** Words an instant by this device's clock. A workout has its own offset, and does not use this. */
export function useMomentFormat() {
  const { clock } = useServices().devices;
  const today = useToday();
  return (instant: string) => formatMoment(instant, clock.utcOffsetMin(Date.parse(instant)), today);
}
