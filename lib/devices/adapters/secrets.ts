import * as SecureStore from 'expo-secure-store';
import type { SecretStore } from '../storage';

const KEY = 'thrum.tokens';
// The default cannot be read while the phone is locked, which is when workouts are recorded.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secrets: SecretStore = {
  read: () => SecureStore.getItemAsync(KEY, OPTIONS),
  write: (value) => SecureStore.setItemAsync(KEY, value, OPTIONS),
  clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
