import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { DEMO_LOGINS, DEMO_PASSWORD } from '@/dev/demo/people';
import { exportApp, ROOT } from './expo';
import { filesUnder } from './files';

const FOLDER = join(ROOT, '.cache/bundles');
const DEV_TEXTS = [DEMO_PASSWORD, ...Object.values(DEMO_LOGINS), 'Simulated strap', 'thrumDev'];
/** Each bundle has to show its real adapter, or finding no stand-in would prove nothing. */
const REAL_ADAPTERS = {
  ios: 'adapters/bluetooth.ts',
  android: 'adapters/bluetooth.ts',
  web: 'adapters/bluetooth.web.ts',
};

/** Exports the production app for every platform, and proves that nothing of dev/ or tests/ is in it. */
async function main(): Promise<void> {
  await exportApp('product', FOLDER, ['--platform', 'all', '--no-bytecode', '--source-maps'], {
    EXPO_PUBLIC_API_URL: 'https://thrum.example.com',
  });
  for (const [platform, adapter] of Object.entries(REAL_ADAPTERS)) {
    const files = filesUnder(join(FOLDER, '_expo/static/js', platform));
    const read = (ending: string) =>
      files.filter((path) => path.endsWith(ending)).map((path) => readFileSync(path, 'utf8'));
    const sources = read('.map').flatMap((map): string[] => JSON.parse(map).sources);

    assert(
      sources.some((source) => source.endsWith(adapter)),
      `The ${platform} bundle lacks ${adapter}`,
    );
    assert.deepEqual(
      sources.filter((source) => /^\/?(dev|tests|bench|server)\//.test(source)),
      [],
    );
    assert.deepEqual(
      DEV_TEXTS.filter((text) => read('.js').some((code) => code.includes(text))),
      [],
    );
    console.log(`${platform}: ${sources.length} modules, no stand-in and no test login`);
  }
}

void main();
