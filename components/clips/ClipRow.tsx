import { router } from 'expo-router';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import { formatClock } from '@/core/format';
import { SECOND_MS } from '@/core/time';
import type { ListedClip } from '@/lib/hooks/useAttachments';
import type { Whose } from '@/lib/hooks/useJournal';
import { useProgress } from '@/lib/hooks/useSync';
import { UnsyncedIcon } from '../sync/SyncMarks';
import { Row } from '../ui/row';

const UPLOAD_WORDS = {
  local: 'Waiting to upload',
  syncing: 'Uploading',
  synced: 'Uploaded',
  failed: 'Upload failed',
};

export function ClipRow({ clip, workoutId, memberId }: Whose & { clip: ListedClip; workoutId: string }) {
  const progress = useProgress(({ id }) => id === clip.id);
  return (
    <Row
      icon={CirclePlay}
      title={`Clip at ${formatClock(clip.start_ms / SECOND_MS)}`}
      detail={`${Math.max(1, Math.round(clip.length_ms / SECOND_MS))} s · ${UPLOAD_WORDS[progress.state]}`}
      trailing={<UnsyncedIcon {...progress} />}
      onPress={() => router.push({ pathname: '/clips/[id]', params: { id: clip.id, workoutId, memberId } })}
    />
  );
}
