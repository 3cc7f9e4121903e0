import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useMomentFormat, useSignedIn } from '@/lib/hooks/useServices';
import { useProgress, useSyncState } from '@/lib/hooks/useSync';
import { InlineButton } from '../ui/button';
import { Card } from '../ui/card';
import { Notice } from '../ui/notice';
import { Row } from '../ui/row';
import { describeWaiting } from './describeWaiting';
import { SyncFailureNotice } from './SyncMarks';

export function SyncCard() {
  const { sync } = useSignedIn().data;
  const { waiting, isSyncing, lastSyncAt, fault } = useSyncState((state) => state);
  const progress = useProgress(() => true);
  const formatHere = useMomentFormat();
  return (
    <Card
      title="Sync"
      aside={<InlineButton label={isSyncing ? 'Syncing…' : 'Sync now'} onPress={sync.retryAll} />}
      className="gap-2"
    >
      <Row
        icon={waiting.length > 0 ? CloudOff : CloudCheck}
        title={waiting.length > 0 ? `Waiting: ${describeWaiting(waiting)}` : 'Nothing is waiting'}
        detail={lastSyncAt ? `Last sync: ${formatHere(lastSyncAt)}` : 'This device has not synced yet'}
      />
      {progress.failure ? <SyncFailureNotice {...progress} /> : <Notice message={fault} />}
    </Card>
  );
}
