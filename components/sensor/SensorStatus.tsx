import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothConnected from 'lucide-react-native/icons/bluetooth-connected';
import { View } from 'react-native';
import { NO_READING } from '@/core/format';
import { useSensor } from '@/lib/hooks/useServices';
import type { SensorState } from '@/stores/sensorStore';
import { Row } from '../ui/row';
import { Figure, Text } from '../ui/text';
import { BLUETOOTH_TROUBLE } from './BluetoothTrouble';

function describeLink({ paired, isConnected, batteryPercent, bluetooth }: SensorState): string {
  if (!paired) return 'Any Bluetooth heart-rate strap works';
  if (isConnected) return batteryPercent === null ? 'Connected' : `Connected · battery ${batteryPercent}%`;
  return bluetooth === 'ready' ? 'Not connected' : BLUETOOTH_TROUBLE[bluetooth].title;
}

export function SensorStatus() {
  const sensor = useSensor((state) => state);
  const reading = (
    <View accessible role="group" aria-label={`${sensor.bpm ?? 'No'} BPM`} className="items-end">
      <Figure variant="title">{sensor.bpm ?? NO_READING}</Figure>
      <Text variant="caption" tone="subtle">
        BPM
      </Text>
    </View>
  );
  return (
    <Row
      icon={sensor.isConnected ? BluetoothConnected : Bluetooth}
      title={sensor.paired?.name ?? 'No sensor paired'}
      detail={describeLink(sensor)}
      trailing={sensor.paired && reading}
    />
  );
}
