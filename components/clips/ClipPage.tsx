import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import Share from 'lucide-react-native/icons/share-2';
import VideoOff from 'lucide-react-native/icons/video-off';
import type { Workout } from '@/core/contracts/workout';
import { useAttachments, useClipUri, type ListedClip } from '@/lib/hooks/useAttachments';
import { useHeartCurve, useWorkoutById, type Whose } from '@/lib/hooks/useJournal';
import { useServices, useSignedIn } from '@/lib/hooks/useServices';
import { useProgress } from '@/lib/hooks/useSync';
import { Column, goBack, Page } from '../shell/Page';
import { SyncFailureNotice } from '../sync/SyncMarks';
import { Button } from '../ui/button';
import { ConfirmButton } from '../ui/confirm-button';
import { EmptyState } from '../ui/empty-state';
import { Loaded, Skeleton } from '../ui/loaded';
import { Notice } from '../ui/notice';
import { ClipPlayer } from './ClipPlayer';

const WITHOUT_OVERLAY = {
  waiting:
    'Your heart rate is drawn into the clip once it has uploaded. Until then you can share the plain clip.',
  queued: 'Your heart rate is being drawn into the clip. Wait a moment, or share the plain clip.',
  unavailable: 'This server cannot draw your heart rate into the clip. You can share the plain clip.',
  ready: null,
};

function OwnClipActions({ clip, plainUri }: { clip: ListedClip; plainUri: string }) {
  const { network, sharing } = useServices().devices;
  const { outbox } = useSignedIn().data;
  const isThisClip = ({ id }: { id: string }) => id === clip.id;
  const progress = useProgress(isThisClip);
  const overlayPath = clip.uploaded?.overlay_path;
  const share = useMutation({
    mutationFn: () => sharing.shareVideo(overlayPath ? network.origin + overlayPath : plainUri),
  });
  return (
    <>
      <SyncFailureNotice {...progress} />
      <Notice message={WITHOUT_OVERLAY[clip.uploaded?.overlay_state ?? 'waiting']} />
      <Notice isFault message={share.isError && 'The clip could not be shared. Check your connection.'} />
      <Button
        variant={overlayPath ? 'filled' : 'outline'}
        icon={Share}
        label={overlayPath ? 'Share' : 'Share the plain clip'}
        isBusy={share.isPending}
        onPress={share.mutate}
      />
      {progress.failure?.isRefusal && (
        <ConfirmButton
          variant="warning"
          label="Delete clip"
          title="Delete this clip?"
          message="It is on this device only."
          action="Delete"
          isDestructive
          onConfirm={() => outbox.remove(isThisClip).then(goBack)}
        />
      )}
    </>
  );
}

function Playback({ clip, workout, memberId }: Whose & { clip: ListedClip; workout: Workout }) {
  const uri = useClipUri(clip);
  const curve = useHeartCurve(workout.id, memberId).data;
  if (!uri) return <Skeleton height={400} />;
  return (
    <>
      <ClipPlayer
        key={uri}
        uri={uri}
        startMs={clip.start_ms}
        curve={curve}
        maxHr={workout.biometrics.max_hr}
      />
      {memberId === undefined && <OwnClipActions clip={clip} plainUri={uri} />}
    </>
  );
}

const missing = (
  <EmptyState icon={VideoOff} title="This clip is not here" hint="Its workout may have been deleted." />
);

function ClipOfWorkout({ id, ...rest }: Whose & { id: string; workout: Workout }) {
  const { clips, isLoading } = useAttachments(rest.workout.id, rest.memberId);
  const clip = clips.find((listed) => listed.id === id);
  if (clip) return <Playback clip={clip} {...rest} />;
  return isLoading ? <Skeleton height={400} /> : missing;
}

export function ClipPage() {
  const { id, workoutId, memberId } = useLocalSearchParams<{
    id: string;
    workoutId: string;
    memberId?: string;
  }>();
  const query = useWorkoutById(workoutId, memberId);
  return (
    <Page title="Clip">
      <Column>
        <Loaded query={query} skeletonHeight={400}>
          {(workout) => (workout ? <ClipOfWorkout id={id} workout={workout} memberId={memberId} /> : missing)}
        </Loaded>
      </Column>
    </Page>
  );
}
