import { expect, test } from 'vitest';
import { openApiDocument } from '@/scripts/openapi';

test('docs/openapi.json matches the route contracts (`npm run openapi` regenerates it)', async () => {
  await expect(`${JSON.stringify(openApiDocument(), null, 2)}\n`).toMatchFileSnapshot(
    '../../docs/openapi.json',
  );
});
