import { useState } from 'react';
import { ReportsView } from '../reports/ReportsView';
import { Main } from '../shell/Page';
import { TopTabs } from '../ui/choices';
import { MonthView } from './MonthView';
import { WeekList } from './WeekList';

export const JOURNAL_VIEWS = { calendar: MonthView, list: WeekList, reports: ReportsView };
export const JOURNAL_VIEW_NAMES = { calendar: 'Calendar', list: 'List', reports: 'Reports' };

export function JournalTab() {
  const [view, setView] = useState<keyof typeof JOURNAL_VIEWS>('calendar');
  const Shown = JOURNAL_VIEWS[view];
  return (
    <Main title="Journal">
      <TopTabs label="Journal" options={JOURNAL_VIEW_NAMES} value={view} onChange={setView} />
      <Shown />
    </Main>
  );
}
