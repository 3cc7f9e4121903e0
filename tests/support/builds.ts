import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { exportApp, ROOT } from '@/scripts/expo';

export const DEV_BUILD_DIRECTORY = join(ROOT, '.cache/dev-web');

/** Global setup: builds the production app and the dev entry. REUSE_BUILDS=1 skips both builds. */
export default async function buildApps() {
  if (process.env.REUSE_BUILDS) return;
  execFileSync(process.execPath, ['--import', 'tsx', 'scripts/build.ts'], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  await exportApp('dev', DEV_BUILD_DIRECTORY, ['--platform', 'web']);
}
