import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { ROUTES } from '@/core/contracts/routes';
import { createBoardStore } from '@/stores/boardStore';
import { followSession } from '../api/liveSocket';
import { SERVER } from './queries';
import { useOwnProfile, useServices, useSignedIn } from './useServices';

const KEY = [SERVER, 'live sessions'];
const POLL_MS = 10_000;

/** The club's open sessions, kept current while the screen is in front. */
export function useOpenSessions() {
  const { call } = useSignedIn().data.api;
  const clubId = useOwnProfile()?.club_id;
  const isFocused = useIsFocused();
  const { data } = useQuery({
    queryKey: [...KEY, clubId],
    queryFn: () => call(ROUTES.listLiveSessions, {}),
    enabled: Boolean(clubId) && isFocused,
    refetchInterval: POLL_MS,
  });
  return data?.sessions ?? [];
}

export function useSessionActions() {
  const { call } = useSignedIn().data.api;
  const cache = useQueryClient();
  const refresh = () => cache.invalidateQueries({ queryKey: KEY });
  return {
    start: (body: { title?: string }) => call(ROUTES.startLiveSession, { body }).finally(refresh),
    end: (id: string) => call(ROUTES.endLiveSession, { params: { id } }).finally(refresh),
  };
}

/** Watches a session without taking part. */
export function useWatchedBoard(sessionId: string) {
  const { devices, pulse } = useServices();
  const { api } = useSignedIn().data;
  const [board] = useState(createBoardStore);
  useEffect(
    () => followSession({ network: devices.network, pulse, api, board }, sessionId),
    [devices, pulse, api, board, sessionId],
  );
  return useStore(board);
}
