import { PermissionsAndroid, Platform } from 'react-native';

/** iOS asks by itself on first use, and reports a refusal as a Bluetooth state. */
export async function hasBluetoothPermission(ask: boolean): Promise<boolean> {
  if (Platform.OS !== 'android') return true;
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS;
  // Android 11 and older count scanning as a way to learn the phone's location.
  const needed = Platform.Version >= 31 ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT] : [ACCESS_FINE_LOCATION];
  if (ask) await PermissionsAndroid.requestMultiple(needed);
  return (await Promise.all(needed.map((permission) => PermissionsAndroid.check(permission)))).every(Boolean);
}
