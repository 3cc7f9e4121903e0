import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { describeFailure } from '@/lib/api/client';
import { getPermittedData, type Loadable } from '@/lib/hooks/queries';
import { Notice } from './notice';

export function Skeleton({ height = 120 }: { height?: number }) {
  return <View role="progressbar" aria-label="Loading" className="rounded-lg bg-muted" style={{ height }} />;
}

interface Props<Data> {
  query: Loadable<Data>;
  skeletonHeight?: number;
  children(data: Data): ReactNode;
}

/** A query's data, a skeleton, or its failure. Earlier data outlasts a lost connection, not a refusal. */
export function Loaded<Data>({ query, skeletonHeight, children }: Props<Data>) {
  const { error, refetch } = query;
  const data = getPermittedData(query);
  if (data !== undefined) return children(data);
  if (!error) return <Skeleton height={skeletonHeight} />;
  return (
    <Notice
      icon={CloudAlert}
      message={describeFailure(error, 'This could not be loaded.')}
      action={{ label: 'Retry', onPress: refetch }}
    />
  );
}
