import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState } from 'react';
import { ConfirmDialog } from '../ui/dialog';

interface Props {
  isOn: boolean;
  title?: string;
  message?: string;
}

/** Asks before the page is left with something unsaved on it. */
export function LeaveGuard({
  isOn,
  title = 'Leave without saving?',
  message = 'What you typed will be lost.',
}: Props) {
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction | null>(null);
  usePreventRemove(isOn, ({ data }) => setHeld(data.action));
  if (!held) return null;
  return (
    <ConfirmDialog
      title={title}
      message={message}
      action="Leave"
      cancel="Stay"
      isDestructive
      onConfirm={() => navigation.dispatch(held)}
      onClose={() => setHeld(null)}
    />
  );
}
