import { TestDueCard } from '../fitness/TestDueCard';
import { Column, Main } from '../shell/Page';
import { TrainingCards } from './TrainingCards';

export function DashboardTab() {
  return (
    <Main title="Dashboard">
      <Column>
        <TrainingCards />
        <TestDueCard />
      </Column>
    </Main>
  );
}
