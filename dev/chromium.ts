import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

export const PHONE_SCREEN = { width: 390, height: 844 };

/** For Playwright: the Chromium of this machine, with a made-up camera and no calls to outside hosts. */
export function chromiumOptions() {
  const onPath = ['chromium', 'chromium-browser', 'google-chrome'].flatMap((name) =>
    (process.env.PATH ?? '').split(delimiter).map((folder) => join(folder, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? onPath.find((path) => existsSync(path));
  if (!executablePath) throw new Error('Chromium is not on PATH: install it, or set CHROMIUM_PATH.');
  return {
    executablePath,
    args: [
      '--disable-background-networking',
      '--disable-gpu',
      // Each new window would otherwise start a renderer for its address bar.
      '--disable-features=WebUIOmniboxPopup,WebUIOmniboxAimPopup',
      '--use-fake-device-for-media-stream',
      '--use-fake-ui-for-media-stream',
    ],
  };
}
