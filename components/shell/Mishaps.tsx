import { router, type ErrorBoundaryProps } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import HeartCrack from 'lucide-react-native/icons/heart-crack';
import { View } from 'react-native';
import { useHomePath } from '@/lib/hooks/useHomePath';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { Column, Page } from './Page';

export function MissingPage({ title = 'This page does not exist', hint }: { title?: string; hint?: string }) {
  const homePath = useHomePath();
  return (
    <Page title="Not found">
      <Column>
        <EmptyState icon={Compass} title={title} hint={hint}>
          <Button label="Go to the start" onPress={() => router.dismissTo(homePath)} />
        </EmptyState>
      </Column>
    </Page>
  );
}

/** Drawn in place of the whole navigator, so it uses nothing of it. */
export function CrashPage({ retry }: ErrorBoundaryProps) {
  return (
    <View role="main" className="flex-1 justify-center bg-background p-4">
      <EmptyState
        icon={HeartCrack}
        title="Something went wrong"
        hint="Your workouts are safe, and a recording under way goes on."
      >
        <Button label="Try again" onPress={retry} />
      </EmptyState>
    </View>
  );
}
