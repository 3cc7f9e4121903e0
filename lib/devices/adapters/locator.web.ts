import { toFix, type Fix, type Locator } from '../locator';

export function createLocator(): Locator {
  let handle: ((fixes: Fix[]) => Promise<void>) | undefined;
  let watchId: number | undefined;

  return {
    worksInBackground: false,
    onFixes: (handler) => (handle = handler),

    // The timeout starts once the member has answered, and the first fix need not be waited for.
    request: () =>
      new Promise((resolve) => {
        navigator.geolocation.getCurrentPosition(
          () => resolve('precise'),
          (error) => resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'precise'),
          { timeout: 500, maximumAge: Infinity },
        );
      }),

    async start() {
      watchId ??= navigator.geolocation.watchPosition((position) => void handle?.([toFix(position)]), null, {
        enableHighAccuracy: true,
      });
    },

    async stop() {
      if (watchId !== undefined) navigator.geolocation.clearWatch(watchId);
      watchId = undefined;
    },
  };
}
