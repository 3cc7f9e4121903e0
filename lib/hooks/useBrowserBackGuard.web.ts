import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

/** While `isEnabled`, a reload asks for confirmation, and the browser's Back button calls `onBack` instead. */
export function useBrowserBackGuard(isEnabled: boolean, onBack: () => void): void {
  const isActive = useIsFocused() && isEnabled;
  useEffect(() => {
    if (!isActive) return;

    function interceptTraversal(event: NavigateEvent): void {
      if (event.navigationType !== 'traverse' || !event.cancelable) return;
      event.preventDefault();
      onBack();
    }

    const abortController = new AbortController();
    const { signal } = abortController;
    window.addEventListener('beforeunload', (event) => event.preventDefault(), { signal });
    window.navigation?.addEventListener('navigate', interceptTraversal, { signal });
    return () => abortController.abort();
  }, [isActive, onBack]);
}
