import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { View } from 'react-native';
import { useSignedIn } from '@/lib/hooks/useServices';
import type { SyncProgress } from '@/stores/syncStore';
import { Icon } from '../ui/icon';
import { Notice } from '../ui/notice';
import { Text } from '../ui/text';

const LOOKS = {
  local: { icon: CloudOff, words: 'Not synced', tone: 'subtle' },
  syncing: { icon: CloudUpload, words: 'Syncing', tone: 'subtle' },
  synced: { icon: CloudCheck, words: 'Synced', tone: 'subtle' },
  failed: { icon: CloudOff, words: 'Sync failed', tone: 'danger' },
} as const;

/** Marks what has not reached the server. */
export function UnsyncedIcon({ state }: SyncProgress) {
  const { icon, words, tone } = LOOKS[state];
  return state === 'synced' ? null : <Icon as={icon} tone={tone} label={words} />;
}

export function SyncLabel({ state }: SyncProgress) {
  const { icon, words, tone } = LOOKS[state];
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon as={icon} size={16} tone={tone} />
      <Text variant="small" tone={tone}>
        {words}
      </Text>
    </View>
  );
}

export function SyncFailureNotice({ failure }: SyncProgress) {
  const { sync } = useSignedIn().data;
  return (
    <Notice
      isFault
      icon={CloudAlert}
      message={failure?.message}
      action={{ label: 'Retry', onPress: sync.retryAll }}
    />
  );
}
