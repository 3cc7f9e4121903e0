import { useEffect } from 'react';
import { useServices } from './useServices';

export function useScreenOn(): void {
  const { system } = useServices().devices;
  useEffect(() => system.keepScreenOn(), [system]);
}
