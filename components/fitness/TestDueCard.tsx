import { router } from 'expo-router';
import Activity from 'lucide-react-native/icons/activity';
import { formatNearDate } from '@/core/calendar';
import { nextTestDate, testUrgency } from '@/core/fitnessTest';
import { useFitnessTests, useTestDate } from '@/lib/hooks/useFitnessTests';
import { useToday } from '@/lib/hooks/useServices';
import { Badge } from '../ui/badge';
import { Card } from '../ui/card';
import { Row } from '../ui/row';

const FLAGS = {
  upcoming: null,
  due: <Badge label="Test due" tone="accent" />,
  overdue: <Badge label="Overdue" tone="danger" />,
};

export function TestDueCard() {
  const today = useToday();
  const dateOf = useTestDate();
  const tests = useFitnessTests().data;
  if (!tests) return null;

  const lastDate = tests[0] && dateOf(tests[0]);
  const urgency = lastDate ? testUrgency(lastDate, today) : 'upcoming';
  const dueOn = lastDate && formatNearDate(nextTestDate(lastDate), today, 'd MMMM');
  const detail = dueOn
    ? `${urgency === 'upcoming' ? 'Next due' : 'Due since'} ${dueOn}`
    : 'Take your first one in 4 minutes';
  return (
    <Card className="py-2">
      <Row
        icon={Activity}
        title="Fitness test"
        detail={detail}
        trailing={FLAGS[urgency]}
        onPress={() => router.push('/fitness-test')}
      />
    </Card>
  );
}
