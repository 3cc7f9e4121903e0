import { router, useFocusEffect, useIsFocused } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useCallback, type ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHomePath } from '@/lib/hooks/useHomePath';
import { IconButton } from '../ui/button';
import { classes } from '../ui/classes';
import { Heading } from '../ui/text';
import { HeaderBar } from './HeaderBar';

/** The centred column with its gutters, for a page that brings its own list. */
export const COLUMN = 'w-full max-w-2xl self-center p-4';

/** A page opened by its address has nothing behind it. */
const goBackOrReplace = (path: string) => (router.canGoBack() ? router.back() : router.replace(path));
export const goBack = () => goBackOrReplace('/');

/** The page's content, under the browser tab's title. */
export function Main({ title, children }: { title: string; children: ReactNode }) {
  const isWeb = Platform.OS === 'web';
  useFocusEffect(
    useCallback(() => {
      if (isWeb) document.title = `${title} · Thrum`;
    }, [isWeb, title]),
  );
  // In a browser the Tab key would reach into pages that are behind this one.
  const isHidden = !useIsFocused() && isWeb;
  return (
    <View role="main" className={classes('flex-1', isHidden && 'invisible')}>
      {children}
    </View>
  );
}

export function Column({ className, children }: { className?: string; children: ReactNode }) {
  return (
    <ScrollView
      tabIndex={Platform.select({ web: 0 as const })}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName={classes(COLUMN, 'gap-4', className)}
    >
      {children}
    </ScrollView>
  );
}

interface Props {
  title: string;
  /** Null on a page with no way back. */
  back?: { icon: LucideIcon; label: string } | null;
  right?: ReactNode;
  children: ReactNode;
}

/** A page above the tabs. */
export function Page({ title, back = { icon: ChevronLeft, label: 'Back' }, right, children }: Props) {
  const { bottom } = useSafeAreaInsets();
  const homePath = useHomePath();
  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-background">
      <HeaderBar
        left={back && <IconButton {...back} onPress={() => goBackOrReplace(homePath)} />}
        right={right}
      >
        <Heading level={1} numberOfLines={2} maxFontSizeMultiplier={1.4} className="text-center leading-6">
          {title}
        </Heading>
      </HeaderBar>
      <Main title={title}>{children}</Main>
      <View style={{ height: bottom }} />
    </KeyboardAvoidingView>
  );
}
