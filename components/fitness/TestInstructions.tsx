import { router } from 'expo-router';
import Armchair from 'lucide-react-native/icons/armchair';
import Bike from 'lucide-react-native/icons/bike';
import Gauge from 'lucide-react-native/icons/gauge';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { TARGET_PERCENT, targetBpm } from '@/core/fitnessTest';
import { useSensor } from '@/lib/hooks/useServices';
import { SensorStatus } from '../sensor/SensorStatus';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { Notice } from '../ui/notice';
import { Row } from '../ui/row';
import { TestHistoryCard } from './TestHistoryCard';

export function TestInstructions({ maxHr, onStart }: { maxHr: number; onStart(): void }) {
  const hasReading = useSensor(({ bpm }) => bpm !== null);
  return (
    <>
      <Card title="How fast does your heart recover?" className="gap-1">
        <Row
          icon={Bike}
          title="Work for 3 minutes"
          detail={`Warm up first, then average at least ${targetBpm(maxHr)} BPM: ${TARGET_PERCENT} % of your max HR.`}
        />
        <Row
          icon={Armchair}
          title="Sit still for 60 seconds"
          detail="Keep the strap on and breathe normally."
        />
        <Row
          icon={Gauge}
          title="Get your score"
          detail="It is how many beats your heart rate fell. Repeat the test every 6 to 8 weeks."
        />
      </Card>
      <Notice
        icon={TriangleAlert}
        message="Stop at once if you feel dizzy or have chest pain. If you have a heart condition, ask your doctor first."
      />
      <Card className="py-2">
        <SensorStatus />
      </Card>
      {hasReading ? (
        <Button label="Start the test" onPress={onStart} />
      ) : (
        <Button label="Pair a sensor" onPress={() => router.push('/sensor')} />
      )}
      <TestHistoryCard title="Earlier scores" />
    </>
  );
}
