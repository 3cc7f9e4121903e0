import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import { View } from 'react-native';
import { formatDay } from '@/core/calendar';
import type { Member } from '@/core/contracts/club';
import type { Profile } from '@/core/contracts/profile';
import { workoutDate, type LocalDate } from '@/core/time';
import { useRefetchOnFocus } from '@/lib/hooks/queries';
import { useAccountRefresh } from '@/lib/hooks/useAccount';
import { useClub, useClubActions } from '@/lib/hooks/useClub';
import { useOwnProfile, useToday } from '@/lib/hooks/useServices';
import { SessionBanners } from '../live/SessionBanners';
import { Column, Main } from '../shell/Page';
import { Avatar } from '../ui/avatar';
import { IconButton } from '../ui/button';
import { Card } from '../ui/card';
import { ConfirmButton } from '../ui/confirm-button';
import { Loaded } from '../ui/loaded';
import { Row } from '../ui/row';
import { Figure, Heading, Text } from '../ui/text';
import { ClubLogo } from './ClubLogo';
import { FindClub } from './FindClub';
import { MemberList } from './MemberList';
import { ROLE_NAMES } from './words';

function ClubOverview({ profile }: { profile: Profile }) {
  const query = useClub();
  const { leave } = useClubActions();
  useRefetchOnFocus(query.refetch);
  return (
    <Loaded query={query} skeletonHeight={240}>
      {(club) => (
        <>
          <View className="flex-row items-center gap-4">
            <ClubLogo club={club} size={64} />
            <View className="flex-1">
              <Heading level={1} variant="title">
                {club.name}
              </Heading>
              <Text variant="small" tone="subtle">
                Your role: {ROLE_NAMES[profile.role]}
              </Text>
            </View>
            {profile.role === 'admin' && (
              <IconButton
                icon={Settings}
                label="Club settings"
                onPress={() => router.push('/club-settings')}
                className="bg-muted"
              />
            )}
          </View>
          <SessionBanners profile={profile} />
          <Card title="Trainers" className="gap-1">
            {club.trainers.map(({ id, name, role }) => (
              <Row key={id} leading={<Avatar fallback={name} />} title={name} detail={ROLE_NAMES[role]} />
            ))}
          </Card>
          <ConfirmButton
            label="Leave the club"
            title={`Leave ${club.name}?`}
            message="Its trainers lose access to your workouts. You keep them all. If you are its last member, the club closes."
            action="Leave"
            isDestructive
            onConfirm={leave}
          />
        </>
      )}
    </Loaded>
  );
}

function describeActivity({ last_workout: last, week_minutes }: Member, today: LocalDate) {
  return {
    detail: last ? `${formatDay(workoutDate(last), today)} · ${last.title}` : 'No workouts yet',
    trailing: (
      <View className="items-end">
        <Figure variant="label">{week_minutes} min</Figure>
        <Text variant="caption" tone="subtle">
          this week
        </Text>
      </View>
    ),
  };
}

function OwnClub({ profile }: { profile: Profile }) {
  const today = useToday();
  const overview = <ClubOverview profile={profile} />;
  if (profile.role === 'member') return <Column>{overview}</Column>;
  return (
    <MemberList
      describe={(member) => describeActivity(member, today)}
      onOpen={({ id }) => router.push(`/members/${id}`)}
    >
      {overview}
    </MemberList>
  );
}

export function ClubTab() {
  const profile = useOwnProfile();
  useRefetchOnFocus(useAccountRefresh());
  return <Main title="Club">{profile?.club_id ? <OwnClub profile={profile} /> : <FindClub />}</Main>;
}
