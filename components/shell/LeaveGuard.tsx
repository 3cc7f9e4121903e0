import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState } from 'react';
import { useBrowserBackGuard } from '@/lib/hooks/useBrowserBackGuard';
import { ConfirmDialog } from '../ui/dialog';
import { goBack } from './Page';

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
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isOn, ({ data }) => setPendingAction(data.action));
  useBrowserBackGuard(isOn, goBack);
  if (!pendingAction) return null;

  // `dispatch` would set `source` to this route, which a parent navigator cannot resolve.
  const leavePage = () => navigation.dispatch({ source: undefined, ...pendingAction });
  return (
    <ConfirmDialog
      title={title}
      message={message}
      action="Leave"
      cancel="Stay"
      isDestructive
      onConfirm={leavePage}
      onClose={() => setPendingAction(null)}
    />
  );
}
