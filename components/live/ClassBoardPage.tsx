import { useLocalSearchParams } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import { useWindowDimensions, View } from 'react-native';
import type { LiveTick } from '@/core/contracts/live';
import { formatCount, NO_READING } from '@/core/format';
import { zoneLook } from '@/core/zones';
import { useOpenSessions, useSessionActions, useWatchedBoard } from '@/lib/hooks/useLiveSessions';
import { useScreenOn } from '@/lib/hooks/useScreenOn';
import { useOwnProfile } from '@/lib/hooks/useServices';
import { Column, goBack, Page } from '../shell/Page';
import { ConfirmButton } from '../ui/confirm-button';
import { EmptyState } from '../ui/empty-state';
import { Figure, Text } from '../ui/text';
import { LinkNotice } from './LinkNotice';

const TILE_WIDTH = { least: 140, most: 420 };
const TILE_SHAPE = 1.45;
const CHROME_HEIGHT = 180;

/** As few columns, and so as large a tile, as lets the class fit the screen. */
function columnsFor(count: number, width: number, height: number): number {
  const most = Math.max(1, Math.floor(width / TILE_WIDTH.least));
  let columns = Math.min(most, Math.max(2, Math.ceil(width / TILE_WIDTH.most)));
  while (columns < most && (Math.ceil(count / columns) * width) / columns / TILE_SHAPE > height) columns += 1;
  return columns;
}

function Tile({ tick, place, width }: { tick: LiveTick; place: number; width: number }) {
  const { fill, text: color, words } = zoneLook(tick.zone);
  const sized = (share: number) => ({
    color,
    fontSize: Math.max(12, width * share),
    lineHeight: Math.max(12, width * share) * 1.2,
  });
  return (
    <View
      className="grow justify-between rounded-lg"
      style={{ backgroundColor: fill, padding: width * 0.06 }}
    >
      <Text variant="strong" numberOfLines={1} style={sized(0.085)}>
        {place}. {tick.name}
      </Text>
      <Figure variant="title" allowFontScaling={false} className="text-center" style={sized(0.3)}>
        {tick.bpm ?? NO_READING}
      </Figure>
      <View className="flex-row justify-between gap-1">
        <Text variant="strong" numberOfLines={1} className="shrink" style={sized(0.07)}>
          {words}
        </Text>
        <Figure variant="strong" style={sized(0.07)}>
          {formatCount(tick.effort_points, 'pt')}
        </Figure>
      </View>
    </View>
  );
}

/** Everyone's live zone, for the trainer's phone or the screen on the wall. */
export function ClassBoardPage() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const profile = useOwnProfile();
  const session = useOpenSessions().find((open) => open.id === id);
  const { end } = useSessionActions();
  const { link, ticks } = useWatchedBoard(id);
  const { width, height } = useWindowDimensions();
  const columns = columnsFor(ticks.length, width, height - CHROME_HEIGHT);
  const canEnd =
    session && link !== 'ended' && (profile?.role === 'admin' || profile?.id === session.trainer_id);
  useScreenOn();

  return (
    <Page title={session?.title ?? 'Live session'}>
      <Column className="max-w-full">
        <LinkNotice link={link} />
        {link === 'live' && ticks.length === 0 && (
          <EmptyState
            icon={Users}
            title="Waiting for the class"
            hint="Members join from their Club or Workout tab."
          />
        )}
        <View role="list" className="-m-1 flex-row flex-wrap">
          {ticks.map((tick, index) => (
            <View
              key={tick.user_id}
              accessible
              role="listitem"
              className="p-1"
              style={{ width: `${99.99 / columns}%` }}
            >
              <Tile tick={tick} place={index + 1} width={(width - 32) / columns} />
            </View>
          ))}
        </View>
        {canEnd && (
          <View className="w-full max-w-sm self-center">
            <ConfirmButton
              label="End session"
              title="End the session?"
              message="The leaderboard closes. Members keep recording until they stop."
              action="End it"
              isDestructive
              onConfirm={() => end(id).then(goBack)}
            />
          </View>
        )}
      </Column>
    </Page>
  );
}
