import { formatDay } from '@/core/calendar';
import { useFitnessTests, useTestDate } from '@/lib/hooks/useFitnessTests';
import type { Whose } from '@/lib/hooks/useJournal';
import { useToday } from '@/lib/hooks/useServices';
import { useProgress } from '@/lib/hooks/useSync';
import type { FitnessTest } from '@/core/contracts/fitnessTest';
import { UnsyncedIcon } from '../sync/SyncMarks';
import { Card } from '../ui/card';
import { Loaded } from '../ui/loaded';
import { Row } from '../ui/row';
import { Figure, Text } from '../ui/text';

export const CATEGORY_NAMES = { low: 'Low', fair: 'Fair', good: 'Good', excellent: 'Excellent' };

function TestRow({ test }: { test: FitnessTest }) {
  const day = formatDay(useTestDate()(test), useToday());
  const progress = useProgress(({ id }) => id === test.id);
  return (
    <Row
      title={CATEGORY_NAMES[test.category]}
      detail={`${day} · ${test.peak_hr} to ${test.hr_after_60} BPM`}
      trailing={
        <>
          <UnsyncedIcon {...progress} />
          <Figure variant="title">{test.score}</Figure>
        </>
      }
    />
  );
}

export function TestHistoryCard({ title, memberId }: Whose & { title: string }) {
  return (
    <Card title={title} className="gap-1">
      <Loaded query={useFitnessTests(memberId)} skeletonHeight={48}>
        {(tests) =>
          tests.length > 0 ? (
            tests.map((test) => <TestRow key={test.id} test={test} />)
          ) : (
            <Text variant="small" tone="subtle">
              No test has been taken yet.
            </Text>
          )
        }
      </Loaded>
    </Card>
  );
}
