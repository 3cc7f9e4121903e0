import { useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { LiveTick } from '@/core/contracts/live';
import { formatCount, NO_READING } from '@/core/format';
import { zoneLook } from '@/core/zones';
import { useServices } from '@/lib/hooks/useServices';
import { InlineButton } from '../ui/button';
import { Card } from '../ui/card';
import { classes } from '../ui/classes';
import { Figure, Text } from '../ui/text';
import { LinkNotice } from './LinkNotice';

const LEADERS_SHOWN = 5;

function Place({ tick, place, isOwn }: { tick: LiveTick; place: number; isOwn: boolean }) {
  const { fill, text: color } = zoneLook(tick.zone);
  return (
    <View
      accessible
      role="listitem"
      className={classes(
        '-mx-2 min-h-10 flex-row items-center gap-2 rounded-md border px-2',
        isOwn ? 'border-accent' : 'border-transparent',
      )}
    >
      <Figure variant="strong" tone={isOwn ? 'accent' : 'subtle'} className="min-w-5">
        {place}
      </Figure>
      <Text variant={isOwn ? 'strong' : 'body'} numberOfLines={1} className="flex-1">
        {isOwn ? 'You' : tick.name}
      </Text>
      <View className="rounded px-1.5 py-0.5" style={{ backgroundColor: fill }}>
        <Figure variant="caption" className="font-semibold" style={{ color }}>
          {tick.zone ? `Z${tick.zone}` : NO_READING}
        </Figure>
      </View>
      <Figure variant="strong" className="min-w-16 text-right">
        {formatCount(tick.effort_points, 'pt')}
      </Figure>
    </View>
  );
}

/** The leaders and one's own place, on the live screen. */
export function Ranking({ ownId }: { ownId: string }) {
  const { link, ticks } = useStore(useServices().board);
  const [showsAll, setShowsAll] = useState(false);
  const toggle = (
    <InlineButton
      label={showsAll ? 'Show leaders' : `Show all ${ticks.length}`}
      onPress={() => setShowsAll(!showsAll)}
    />
  );
  return (
    <Card title="Leaderboard" aside={ticks.length > LEADERS_SHOWN && toggle} className="gap-2">
      <LinkNotice isRecording link={link} />
      <View role="list">
        {ticks.map((tick, index) => {
          const isOwn = tick.user_id === ownId;
          return (
            (showsAll || isOwn || index < LEADERS_SHOWN) && (
              <Place key={tick.user_id} tick={tick} place={index + 1} isOwn={isOwn} />
            )
          );
        })}
      </View>
    </Card>
  );
}
