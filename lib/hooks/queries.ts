import { QueryClient, useQuery, type RefetchOptions } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import type { z } from 'zod';
import { Refusal } from '@/core/refusal';
import type { AccountData } from '../account/accountData';
import { Unavailable } from '../api/client';
import type { Devices } from '../devices';
import { ignore } from '../ignore';
import { useSignedIn } from './useServices';

// A query's key starts with where it reads from, which decides what refreshes it.
export const DEVICE = 'device';
export const SERVER = 'server';

/** What a screen needs to know of a query. */
export interface Loadable<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch(options?: RefetchOptions): unknown;
}

/** Cached data stays visible after a network error, but not after the server has refused access. */
export function getPermittedData<Data>({
  data,
  error,
}: Pick<Loadable<Data>, 'data' | 'error'>): Data | undefined {
  return error instanceof Refusal ? undefined : data;
}

export function createQueryCache(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnWindowFocus: false,
        retry: (count, error) => count < 1 && error instanceof Unavailable,
      },
      mutations: { networkMode: 'always' },
    },
  });
}

export function keepFresh(cache: QueryClient, data: AccountData, { network, system }: Devices): () => void {
  // Cancelled first, or a first read that is under way would be kept although it is out of date.
  const refresh = (source: string) =>
    void cache
      .cancelQueries({ queryKey: [source] })
      .then(() => cache.invalidateQueries({ queryKey: [source] }));
  const stops = [
    data.onChange(() => refresh(DEVICE)),
    network.onChange(() => network.isOnline() && refresh(SERVER)),
    system.onVisibilityChange(() => system.isVisible() && refresh(SERVER)),
  ];
  return () => stops.forEach((stop) => stop());
}

interface PersistedQueryOptions<Data> {
  refetchInterval?(data: Data | undefined): number | false;
  /** False keeps the response off the device's storage. */
  isPersisted?: boolean;
}

/** Asks the server, and shows its last answer from the device meanwhile and while offline. */
export function usePersistedQuery<Schema extends z.ZodType>(
  key: string,
  schema: Schema,
  fetch: (() => Promise<z.output<Schema>>) | null,
  { refetchInterval, isPersisted = true }: PersistedQueryOptions<z.output<Schema>> = {},
): Loadable<z.output<Schema>> & { isFetching: boolean } {
  const { records } = useSignedIn().data;
  const enabled = fetch !== null;
  const stored = useQuery({
    queryKey: [DEVICE, key],
    enabled,
    queryFn: async () => (await records.read(key, schema)) ?? null,
  });
  const { data, error, refetch, isFetching } = useQuery<z.output<Schema>>({
    queryKey: [SERVER, key],
    enabled,
    refetchInterval: (query) => refetchInterval?.(query.state.data) ?? false,
    async queryFn() {
      const answer = await fetch!();
      if (isPersisted) await records.writeIfRoom(key, answer).catch(ignore);
      return answer;
    },
  });
  return { data: enabled ? (data ?? stored.data ?? undefined) : undefined, error, refetch, isFetching };
}

/** Tabs stay mounted, so coming back to one has to ask again. A read under way is left to finish. */
export function useRefetchOnFocus(refetch: Loadable<unknown>['refetch']): void {
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
}
