/** A no-op on phones, where `usePreventRemove` covers every way to leave a screen. */
export function useBrowserBackGuard(_isEnabled: boolean, _onBack: () => void): void {}
