import { useMutation } from '@tanstack/react-query';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import { useEffect, useState } from 'react';
import { scoreRecovery, TARGET_PERCENT, type Verdict } from '@/core/fitnessTest';
import { toInstant } from '@/core/time';
import { useServices, useSignedIn } from '@/lib/hooks/useServices';
import { ignore } from '@/lib/ignore';
import { LeaveGuard } from '../shell/LeaveGuard';
import { goBack } from '../shell/Page';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { EmptyState } from '../ui/empty-state';
import { Notice } from '../ui/notice';
import { Figure, Text } from '../ui/text';
import { CATEGORY_NAMES, TestHistoryCard } from './TestHistoryCard';

function Score({ peak_hr, hr_after_60 }: Extract<Verdict, { outcome: 'valid' }>) {
  const { clock, reminders, system } = useServices().devices;
  const { tests } = useSignedIn().data;
  const [test] = useState(() => ({
    id: system.newId(),
    taken_at: toInstant(clock.now()),
    peak_hr,
    hr_after_60,
  }));
  const { score, category } = scoreRecovery(test);
  // Permission comes first, since saving is what sets the reminder.
  const save = useMutation({
    mutationFn: () =>
      reminders
        .askPermission()
        .catch(ignore)
        .then(() => tests.add(test)),
  });
  useEffect(() => {
    if (save.isSuccess) goBack();
  }, [save.isSuccess]);

  return (
    <>
      <Card title="Your score" className="items-center gap-1 py-6">
        <Figure
          variant="title"
          tone="accent"
          maxFontSizeMultiplier={1.2}
          className="text-[88px] leading-[96px]"
        >
          {score}
        </Figure>
        <Text variant="title">{CATEGORY_NAMES[category]}</Text>
        <Text tone="subtle" className="text-center">
          From {peak_hr} to {hr_after_60} BPM in 60 seconds
        </Text>
      </Card>
      <Notice
        isFault
        message={save.isError && 'The result could not be saved. Free some storage and try again.'}
      />
      <Button label="Save result" isBusy={save.isPending} onPress={save.mutate} />
      <TestHistoryCard title="Earlier scores" />
      <LeaveGuard isOn={save.isIdle || save.isError} message="This result will be lost." />
    </>
  );
}

export function TestResult({ verdict, onRetake }: { verdict: Verdict; onRetake(): void }) {
  if (verdict.outcome === 'valid') return <Score {...verdict} />;
  const reason =
    verdict.outcome === 'dropOut'
      ? 'The sensor gave no heart rate for 5 seconds.'
      : `Your effort averaged ${verdict.averagePercent} % of your max HR, and the test needs ${TARGET_PERCENT} %.`;
  return (
    <EmptyState icon={CircleSlash} title="This test is invalid" hint={`${reason} Nothing was saved.`}>
      <Button label="Retake the test" onPress={onRetake} />
    </EmptyState>
  );
}
