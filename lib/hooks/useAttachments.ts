import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { Clip } from '@/core/contracts/clip';
import type { OutboxItem, OutboxItemOf } from '@/core/contracts/outbox';
import { ROUTES } from '@/core/contracts/routes';
import { attachmentsSchema } from '@/core/contracts/workout';
import { usePersistedQuery } from './queries';
import { useServices, useSignedIn } from './useServices';
import { useSyncState } from './useSync';

const OVERLAY_POLL_MS = 3000;

/** A clip in the outbox, or one that the server has. */
export type ListedClip = Pick<Clip, 'id' | 'start_ms' | 'length_ms'> & { uploaded?: Clip };

const clipsOf = (waiting: OutboxItem[], workoutId: string) =>
  waiting.filter(
    (item): item is OutboxItemOf<'clip'> => item.kind === 'clip' && item.subjectId === workoutId,
  );

export const useWaitingClips = (workoutId: string) =>
  useSyncState(({ waiting }) => clipsOf(waiting, workoutId));

/** A workout's comments and clips, asked for again each time that it is opened. */
export function useAttachments(workoutId: string, memberId?: string) {
  const { api, sync } = useSignedIn().data;
  const params = { id: workoutId };
  const waitingClips = useWaitingClips(workoutId);
  const isOnServer = useSyncState(
    ({ waiting }) => !waiting.some((item) => item.kind === 'upload' && item.id === workoutId),
  );
  const { data, isFetching, refetch } = usePersistedQuery(
    `samples/${workoutId}/attachments`,
    attachmentsSchema,
    isOnServer ? () => api.call(ROUTES.readAttachments, { params }) : null,
    {
      isPersisted: memberId === undefined,
      refetchInterval: (known) =>
        known?.clips.some((clip) => clip.overlay_state === 'queued') ? OVERLAY_POLL_MS : false,
    },
  );

  useEffect(
    () =>
      sync.store.subscribe((now, before) => {
        if (clipsOf(now.waiting, workoutId).length < clipsOf(before.waiting, workoutId).length) refetch();
      }),
    [sync, workoutId, refetch],
  );

  const uploaded = data?.clips.map((clip) => ({ ...clip, uploaded: clip })) ?? [];
  const clips = new Map<string, ListedClip>([...waitingClips, ...uploaded].map((clip) => [clip.id, clip]));
  return {
    isLoading: isFetching,
    comments: data?.comments ?? [],
    clips: [...clips.values()].sort((a, b) => a.start_ms - b.start_ms),
    addComment: (body: { body: string }) =>
      api.call(ROUTES.addComment, { params, body }).then(() => refetch()),
  };
}

/** Where a clip plays from: the server, or the device while it waits there. */
export function useClipUri({ id, uploaded }: ListedClip): string | null {
  const { clipFiles, network } = useServices().devices;
  const onDevice = useQuery({
    queryKey: ['clip file', id],
    queryFn: () => clipFiles.open(id),
    enabled: !uploaded,
  });
  return uploaded ? network.origin + uploaded.video_path : (onDevice.data?.uri ?? null);
}
