import { useMutation } from '@tanstack/react-query';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import Signal from 'lucide-react-native/icons/signal';
import SignalLow from 'lucide-react-native/icons/signal-low';
import SignalMedium from 'lucide-react-native/icons/signal-medium';
import { ActivityIndicator } from 'react-native';
import type { FoundSensor } from '@/lib/devices/bluetooth';
import { useSensorScan } from '@/lib/hooks/useSensorScan';
import { useSensor, useServices } from '@/lib/hooks/useServices';
import { usePalette } from '@/lib/theme/usePalette';
import { Column, goBack, Page } from '../shell/Page';
import { Button, InlineButton } from '../ui/button';
import { Card } from '../ui/card';
import { EmptyState } from '../ui/empty-state';
import { Notice } from '../ui/notice';
import { Row } from '../ui/row';
import { BluetoothTrouble } from './BluetoothTrouble';
import { SensorStatus } from './SensorStatus';

const WAKE_HINT =
  'A strap shows up only while you wear it, with moist contacts. On a watch, turn on heart-rate broadcast.';
const TITLES = { waiting: 'Put your sensor on', scanning: 'Looking for sensors…', done: 'No sensor found' };

function describeSignal(rssi: number | null) {
  if (rssi === null) return { icon: Signal, detail: 'Known to this device' };
  const [icon, word] =
    rssi >= -60 ? [Signal, 'Strong'] : rssi >= -80 ? [SignalMedium, 'Fair'] : [SignalLow, 'Weak'];
  return { icon, detail: `${word} signal · ${rssi} dBm` };
}

export function PairingPage() {
  const { sensor, devices } = useServices();
  const { hasOwnChooser } = devices.bluetooth;
  const paired = useSensor((state) => state.paired);
  const isConnected = useSensor((state) => state.isConnected);
  const scan = useSensorScan();
  // Android fails many connections that are made during a scan.
  const pairing = useMutation({
    mutationFn: (found: FoundSensor) => scan.stop().then(() => sensor.pair(found)),
  });
  const spinner = <ActivityIndicator aria-label="Working" color={usePalette().accent} />;
  const others = scan.found.filter(({ device_id }) => !(isConnected && device_id === paired?.device_id));

  async function search(): Promise<void> {
    pairing.reset();
    const chosen = await scan.start();
    if (hasOwnChooser && chosen) pairing.mutate(chosen);
  }

  return (
    <Page title="Heart-rate sensor">
      <Column>
        {paired && (
          <Card title="Your sensor" aside={<InlineButton label="Forget" onPress={sensor.forget} />}>
            <SensorStatus />
            {isConnected && <Button label="Done" onPress={goBack} />}
          </Card>
        )}
        <Notice
          isFault
          message={
            pairing.data === false &&
            `${pairing.variables.name} did not connect. Close other apps that use it, then try again.`
          }
        />
        {scan.bluetooth !== 'ready' ? (
          <BluetoothTrouble state={scan.bluetooth} onRetry={search} />
        ) : (
          <>
            {others.length > 0 && (
              <Card title="Nearby" aside={scan.status === 'scanning' && spinner} className="gap-1">
                {others.map((found) => (
                  <Row
                    key={found.device_id}
                    title={found.name}
                    {...describeSignal(found.rssi)}
                    trailing={pairing.isPending && pairing.variables.device_id === found.device_id && spinner}
                    onPress={() => pairing.mutate(found)}
                  />
                ))}
              </Card>
            )}
            {others.length === 0 && (!isConnected || scan.status === 'scanning') && (
              <EmptyState icon={BluetoothSearching} title={TITLES[scan.status]} hint={WAKE_HINT} />
            )}
            {scan.status !== 'scanning' && (
              <Button
                variant={isConnected ? 'outline' : 'filled'}
                label={hasOwnChooser ? 'Choose a sensor' : 'Search again'}
                onPress={search}
              />
            )}
          </>
        )}
      </Column>
    </Page>
  );
}
