import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import { EFFORT_MS, TARGET_PERCENT, targetBpm, TEST_MS, type Verdict } from '@/core/fitnessTest';
import { formatClock } from '@/core/format';
import { SECOND_MS } from '@/core/time';
import { runTest, type TestProgress } from '@/lib/fitness/testRun';
import { useScreenOn } from '@/lib/hooks/useScreenOn';
import { useServices } from '@/lib/hooks/useServices';
import { HeartPanel } from '../recording/HeartPanel';
import { LeaveGuard } from '../shell/LeaveGuard';
import { Button } from '../ui/button';
import { Figure, Heading, Text } from '../ui/text';

interface Props {
  maxHr: number;
  onVerdict(verdict: Verdict): void;
  onAbandon(): void;
}

export function TestUnderWay({ maxHr, onVerdict, onAbandon }: Props) {
  const services = useServices();
  const [elapsedMs, setElapsedMs] = useState(0);
  const report = useEffectEvent((progress: TestProgress) =>
    progress.verdict ? onVerdict(progress.verdict) : setElapsedMs(progress.elapsedMs),
  );
  useEffect(() => runTest(services, maxHr, (progress) => report(progress)), [services, maxHr]);
  useScreenOn();

  const isEffort = elapsedMs < EFFORT_MS;
  const leftMs = (isEffort ? EFFORT_MS : TEST_MS) - elapsedMs;
  return (
    <>
      <HeartPanel maxHr={maxHr} />
      <View className="items-center gap-1">
        <Heading variant="title" aria-live="assertive" className="text-center">
          {isEffort ? 'Keep a steady effort' : 'Stop and sit down'}
        </Heading>
        <Figure
          role="timer"
          variant="title"
          maxFontSizeMultiplier={1.2}
          className="text-[72px] leading-[80px]"
        >
          {formatClock(Math.ceil(leftMs / SECOND_MS))}
        </Figure>
        <Text tone="subtle" className="text-center">
          {isEffort
            ? `Target: ${targetBpm(maxHr)} BPM or more (${TARGET_PERCENT} %)`
            : 'Stay seated and breathe normally.'}
        </Text>
      </View>
      <View className="h-2 overflow-hidden rounded-full bg-muted">
        <View className="h-2 bg-accent" style={{ width: `${(100 * elapsedMs) / TEST_MS}%` }} />
      </View>
      <Button variant="outline" label="Abandon the test" onPress={onAbandon} />
      <LeaveGuard isOn title="Leave the test?" message="Nothing will be saved." />
    </>
  );
}
