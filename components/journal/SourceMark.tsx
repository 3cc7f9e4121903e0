import { View } from 'react-native';
import type { Workout } from '@/core/contracts/workout';
import { Badge } from '../ui/badge';
import { classes } from '../ui/classes';

type Props = Pick<Workout, 'source'>;

export const SOURCES = ['app', 'club'] as const;
export const SOURCE_NAMES = { app: 'Outside', club: 'Club' };

/** A circle for outside and a square for the club, so that the shape tells what the colour does. */
export function SourceMark({ source }: Props) {
  return (
    <View className={classes('h-[7px] w-[7px]', source === 'club' ? 'bg-club' : 'rounded-full bg-accent')} />
  );
}

export function SourceBadge({ source }: Props) {
  return <Badge label={SOURCE_NAMES[source]} tone={source === 'club' ? 'club' : 'accent'} />;
}
