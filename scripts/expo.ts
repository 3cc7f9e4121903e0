import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

export const ROOT = join(__dirname, '..');

type Project = 'product' | 'dev';

/** Runs Expo's command line so that it calls no outside host and does not advertise itself. */
export function spawnExpo(
  project: Project,
  args: string[],
  settings: Record<string, string> = {},
): ChildProcess {
  const quiet = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };
  return spawn(process.execPath, [join(ROOT, 'node_modules/expo/bin/cli'), ...args], {
    cwd: project === 'dev' ? join(ROOT, 'dev') : ROOT,
    env: {
      ...process.env,
      ...quiet,

      ...settings,
    },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}

export async function exportApp(
  project: Project,
  folder: string,
  args: string[],
  settings?: Record<string, string>,
): Promise<void> {
  const [code] = await once(
    spawnExpo(project, ['export', '--output-dir', folder, ...args], settings),
    'exit',
  );
  if (code !== 0) throw new Error(`expo export ended with status ${code}`);
}
