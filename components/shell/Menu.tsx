import { router } from 'expo-router';
import Activity from 'lucide-react-native/icons/activity';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import LogOut from 'lucide-react-native/icons/log-out';
import Settings from 'lucide-react-native/icons/settings';
import Shield from 'lucide-react-native/icons/shield';
import User from 'lucide-react-native/icons/user';
import { useState } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Club } from '@/core/contracts/club';
import { useClub } from '@/lib/hooks/useClub';
import { useOwnProfile } from '@/lib/hooks/useServices';
import { SignOutDialog } from '../account/SignOutButton';
import { ClubLogo } from '../club/ClubLogo';
import { Button } from '../ui/button';
import { ModalFrame, ModalHost } from '../ui/modal-frame';
import { Row } from '../ui/row';

const LINKS = [
  { href: '/profile', title: 'Profile', icon: User },
  { href: '/sensor', title: 'Heart-rate sensor', icon: Bluetooth },
  { href: '/fitness-test', title: 'Fitness test', icon: Activity },
  { href: '/club-settings', title: 'Club settings', icon: Settings, isForAdmins: true },
  { href: '/privacy', title: 'Privacy', icon: Shield },
];

interface MenuDrawerProps {
  club: Club | undefined;
  onSignOut(): void;
  onClose(): void;
}

function MenuDrawer({ club, onSignOut, onClose }: MenuDrawerProps) {
  const { top, bottom } = useSafeAreaInsets();
  const profile = useOwnProfile();

  function openLink(href: string): void {
    onClose();
    router.navigate(href);
  }

  return (
    <ModalFrame label="Menu" onClose={onClose}>
      <View className="flex-1 flex-row bg-black/60">
        <View
          className="w-80 max-w-[85%] border-r border-border bg-card"
          style={{ paddingTop: top, paddingBottom: bottom }}
        >
          <ScrollView contentContainerClassName="grow gap-1 p-4">
            <View className="mb-2 border-b border-border pb-4">
              <Row
                leading={<ClubLogo club={club} size={56} />}
                title={club?.name ?? (profile?.club_id ? 'Your club' : 'Join a club')}
                detail={profile?.name}
                onPress={() => openLink('/club')}
              />
            </View>
            {LINKS.filter((link) => !link.isForAdmins || profile?.role === 'admin').map(
              ({ href, title, icon }) => (
                <Row key={href} icon={icon} title={title} onPress={() => openLink(href)} />
              ),
            )}
            <View className="min-h-4 grow" />
            <Button variant="outline" icon={LogOut} label="Sign out" onPress={onSignOut} />
          </ScrollView>
        </View>
        <Pressable role="button" aria-label="Close menu" onPress={onClose} className="flex-1" />
      </View>
    </ModalFrame>
  );
}

/** The club's logo in the header, and the drawer that it opens. */
export function Menu() {
  const [view, setView] = useState<'drawer' | 'signOut' | null>(null);
  const club = useClub().data;
  const closeMenu = () => setView(null);
  return (
    <>
      <Pressable
        role="button"
        aria-label="Open menu"
        onPress={() => setView('drawer')}
        className="ml-1 p-1 active:opacity-60"
      >
        <ClubLogo club={club} size={36} />
      </Pressable>
      {view && (
        <ModalHost label="Menu">
          {view === 'drawer' && (
            <MenuDrawer club={club} onSignOut={() => setView('signOut')} onClose={closeMenu} />
          )}
          {view === 'signOut' && <SignOutDialog onClose={closeMenu} />}
        </ModalHost>
      )}
    </>
  );
}
