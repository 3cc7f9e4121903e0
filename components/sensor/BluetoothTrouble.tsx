import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import { useServices } from '@/lib/hooks/useServices';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';

export const BLUETOOTH_TROUBLE = {
  off: { title: 'Bluetooth is off', hint: 'Turn Bluetooth on to find your sensor.', page: 'bluetooth' },
  denied: {
    title: 'Bluetooth is not allowed',
    hint: 'Thrum needs Bluetooth to read your heart-rate sensor. Allow it in the settings.',
    page: 'app',
  },
  locationOff: {
    title: 'Location is off',
    hint: 'This version of Android finds Bluetooth sensors only while Location is on.',
    page: 'location',
  },
  unsupported: {
    title: 'Bluetooth is not available here',
    hint: 'Use the Thrum app on your phone, or Chrome or Edge on a computer with Bluetooth.',
    page: null,
  },
} as const;

export function BluetoothTrouble({
  state,
  onRetry,
}: {
  state: keyof typeof BLUETOOTH_TROUBLE;
  onRetry(): void;
}) {
  const { openSettings } = useServices().devices.system;
  const { page, ...words } = BLUETOOTH_TROUBLE[state];
  return (
    <EmptyState icon={BluetoothOff} {...words}>
      {page && openSettings && <Button label="Open settings" onPress={() => openSettings(page)} />}
      {page && <Button variant="outline" label="Try again" onPress={onRetry} />}
    </EmptyState>
  );
}
