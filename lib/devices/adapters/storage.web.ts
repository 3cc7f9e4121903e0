import type { Storage } from '../storage';
import { asyncStorage } from './asyncStorage';

export const storage: Storage = {
  ...asyncStorage,
  // One call, where AsyncStorage makes one for each key.
  keys: async () => Object.keys(localStorage),
  onChangeElsewhere(listener) {
    const onStorage = ({ key }: StorageEvent) => key && listener(key);
    window.addEventListener('storage', onStorage);
    return () => window.removeEventListener('storage', onStorage);
  },
};
