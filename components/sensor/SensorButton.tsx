import { router } from 'expo-router';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothConnected from 'lucide-react-native/icons/bluetooth-connected';
import { Pressable } from 'react-native';
import { useSensor } from '@/lib/hooks/useServices';
import { Icon } from '../ui/icon';
import { Figure } from '../ui/text';

const LOW_BATTERY_PERCENT = 15;

/** The sensor's state in a header. It leads to pairing. */
export function SensorButton({ showsBattery }: { showsBattery?: boolean }) {
  const isConnected = useSensor((sensor) => sensor.isConnected);
  const battery = useSensor((sensor) => (showsBattery && sensor.isConnected ? sensor.batteryPercent : null));
  const isLow = battery !== null && battery <= LOW_BATTERY_PERCENT;
  return (
    <Pressable
      role="button"
      aria-label={
        isConnected
          ? `Sensor connected${battery === null ? '' : `, battery ${battery}%`}`
          : 'No sensor connected'
      }
      onPress={() => router.push('/sensor')}
      className="h-11 min-w-11 flex-row items-center justify-center gap-1 px-2 active:opacity-60"
    >
      {battery === null ? (
        <Icon as={isConnected ? BluetoothConnected : Bluetooth} tone={isConnected ? 'accent' : 'subtle'} />
      ) : (
        <>
          <Icon as={isLow ? BatteryLow : BatteryMedium} size={16} tone={isLow ? 'danger' : 'subtle'} />
          <Figure variant="small" tone={isLow ? 'danger' : 'subtle'}>
            {battery}%
          </Figure>
        </>
      )}
    </Pressable>
  );
}
