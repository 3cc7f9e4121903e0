import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useMember } from '@/lib/hooks/useClub';
import { useMemberJournalRefresh } from '@/lib/hooks/useJournal';
import { TrainingCards } from '../dashboard/TrainingCards';
import { TestHistoryCard } from '../fitness/TestHistoryCard';
import { JOURNAL_VIEW_NAMES, JOURNAL_VIEWS } from '../journal/JournalTab';
import { Column, Page } from '../shell/Page';
import { Avatar } from '../ui/avatar';
import { TopTabs } from '../ui/choices';
import { Loaded } from '../ui/loaded';
import { Row } from '../ui/row';

function MemberDashboard({ memberId }: { memberId: string }) {
  return (
    <Column>
      <Loaded query={useMember(memberId)} skeletonHeight={480}>
        {({ name, photo_path, age, weight_kg, rest_hr, max_hr }) => (
          <>
            <Row
              leading={<Avatar picture={photo_path} fallback={name} size={56} />}
              title={`${age} years · ${weight_kg} kg`}
              detail={`Resting HR ${rest_hr} · max HR ${max_hr}`}
            />
            <TrainingCards memberId={memberId} />
            <TestHistoryCard title="Fitness tests" memberId={memberId} />
          </>
        )}
      </Loaded>
    </Column>
  );
}

const VIEWS = { dashboard: MemberDashboard, ...JOURNAL_VIEWS };

/** A member as their trainers see them: the member's own screens, read-only. */
export function MemberPage() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const [view, setView] = useState<keyof typeof VIEWS>('dashboard');
  const Shown = VIEWS[view];
  useMemberJournalRefresh(id);
  return (
    <Page title={useMember(id).data?.name ?? 'Member'}>
      <TopTabs
        label="Member"
        options={{ dashboard: 'Dashboard', ...JOURNAL_VIEW_NAMES }}
        value={view}
        onChange={setView}
      />
      <Shown memberId={id} />
    </Page>
  );
}
