import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useAccountActions } from '@/lib/hooks/useAccount';
import { useRecorder } from '@/lib/hooks/useServices';
import { useSyncState } from '@/lib/hooks/useSync';
import { describeWaiting } from '../sync/describeWaiting';
import { Button } from '../ui/button';
import { ConfirmDialog } from '../ui/dialog';

export function SignOutDialog({ onClose }: { onClose(): void }) {
  const { signOut } = useAccountActions();
  const waiting = useSyncState((state) => describeWaiting(state.waiting));
  const isRecording = useRecorder(({ workout }) => workout !== null);
  const warnings = [
    isRecording && 'The workout under way will be stopped and saved.',
    waiting && `Not synced yet: ${waiting}.`,
  ].filter(Boolean);
  const message =
    warnings.length > 0
      ? `${warnings.join(' ')} Unsynced work stays on this device, and uploads when you sign in here again.`
      : 'Your workouts are safe in your account.';
  return (
    <ConfirmDialog
      title="Sign out?"
      message={message}
      action="Sign out"
      onConfirm={signOut}
      onClose={onClose}
    />
  );
}

export function SignOutButton() {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <Button variant="outline" icon={LogOut} label="Sign out" onPress={() => setIsDialogOpen(true)} />
      {isDialogOpen && <SignOutDialog onClose={() => setIsDialogOpen(false)} />}
    </>
  );
}
