import { router } from 'expo-router';
import BatteryWarning from 'lucide-react-native/icons/battery-warning';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useEffect, useState } from 'react';
import { useRecorder, useSensor, useServices } from '@/lib/hooks/useServices';
import type { SensorState } from '@/stores/sensorStore';
import { BLUETOOTH_TROUBLE } from '../sensor/BluetoothTrouble';
import { Notice } from '../ui/notice';

const LOCATION_FAULTS = {
  denied: 'Location is off or not allowed, so this is recorded as an indoor workout.',
  stopped: 'Location is off or no longer allowed, so the route is not being recorded.',
  approximate: 'Only approximate location is allowed. Allow precise location to record a route.',
};

function describeLoss(
  { paired, bpm, isConnected, bluetooth }: SensorState,
  hasOwnChooser: boolean,
): string | null {
  if (!paired || bpm !== null) return null;
  if (isConnected) return 'No heart rate. Check that the strap sits on your skin.';
  if (bluetooth !== 'ready') return `${BLUETOOTH_TROUBLE[bluetooth].title}. The clock runs on.`;
  return `Sensor lost. Reconnecting…${hasOwnChooser ? ' After a reload, choose it again.' : ''}`;
}

function SensorNotice() {
  const { hasOwnChooser } = useServices().devices.bluetooth;
  const isPaired = useSensor(({ paired }) => paired !== null);
  const loss = useSensor((sensor) => describeLoss(sensor, hasOwnChooser));
  const onPress = () => router.push('/sensor');
  if (!isPaired)
    return (
      <Notice icon={Bluetooth} message="Recording without heart rate." action={{ label: 'Pair', onPress }} />
    );
  return <Notice isFault icon={BluetoothSearching} message={loss} action={{ label: 'Sensor', onPress }} />;
}

function BatteryNotice() {
  const { preferences, devices } = useServices();
  const [isShown, setIsShown] = useState(!preferences.store.getState().hasSeenBatteryWarning);
  useEffect(() => preferences.choose({ hasSeenBatteryWarning: true }), [preferences]);
  const reach = devices.locator.worksInBackground
    ? 'It keeps running with the screen locked.'
    : 'A browser tracks only while this page is in front.';
  return (
    <Notice
      icon={BatteryWarning}
      message={isShown && `GPS drains the battery. ${reach}`}
      action={{ label: 'Got it', onPress: () => setIsShown(false) }}
    />
  );
}

export function LiveNotices({ hasGps }: { hasGps: boolean }) {
  const { openSettings } = useServices().devices.system;
  const locationFault = useRecorder((recorder) => recorder.locationFault);
  const diskFault = useRecorder(({ phase, isDiskFailing }) => {
    if (phase === 'unsaved')
      return 'This workout is not saved yet. Keep Thrum open, and free some storage or go online.';
    return (
      isDiskFailing && 'Thrum cannot write to storage. Recording goes on in memory, so keep the app open.'
    );
  });
  return (
    <>
      <Notice isFault message={diskFault} />
      <SensorNotice />
      <Notice
        icon={MapPinOff}
        message={locationFault && LOCATION_FAULTS[locationFault]}
        action={openSettings && { label: 'Settings', onPress: () => openSettings('app') }}
      />
      {hasGps && <BatteryNotice />}
    </>
  );
}
