import { createHash } from 'node:crypto';
import { cp, readFile, rm, writeFile } from 'node:fs/promises';
import { join, relative, sep } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { build } from 'esbuild';
import { exportApp, ROOT } from './expo';
import { filesUnder } from './files';

const WEB = join(ROOT, 'dist/web');
const SERVER = join(ROOT, 'dist/server');

async function buildServer(): Promise<void> {
  await rm(SERVER, { recursive: true, force: true });
  await build({
    entryPoints: [join(ROOT, 'server/main.ts')],
    outdir: SERVER,
    bundle: true,
    platform: 'node',
    target: 'node20',
    packages: 'external',
    sourcemap: true,
  });
  await cp(join(ROOT, 'server/db/migrations'), join(SERVER, 'migrations'), { recursive: true });
}

async function buildServiceWorker(): Promise<void> {
  const files = filesUnder(WEB)
    .filter((path) => /\.(html|js|css|ttf|ico)$/.test(path))
    .map((path) => `/${relative(WEB, path).replaceAll(sep, '/')}`);
  const version = createHash('sha256')
    .update(await readFile(join(WEB, 'index.html')))
    .digest('hex');
  await build({
    entryPoints: [join(__dirname, 'serviceWorker.js')],
    outfile: join(WEB, 'service-worker.js'),
    define: { FILES: JSON.stringify(files), VERSION: JSON.stringify(version) },
  });
}

async function compress(path: string): Promise<void> {
  const content = await readFile(path);
  await writeFile(`${path}.gz`, await promisify(gzip)(content, { level: 9 }));
  await writeFile(
    `${path}.br`,
    await promisify(brotliCompress)(content, { params: { [constants.BROTLI_PARAM_QUALITY]: 10 } }),
  );
}

async function buildWeb(): Promise<void> {
  await exportApp('product', WEB, ['--platform', 'web']);
  await buildServiceWorker();
  await Promise.all(
    filesUnder(WEB)
      .filter((path) => /\.(js|css|ttf)$/.test(path))
      .map(compress),
  );
}

void Promise.all([buildServer(), buildWeb()]);
