import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { workoutUploadSchema } from '@/core/contracts/workout';
import { parseOrRefuse } from '@/core/refusal';
import { playBack } from './playback';

async function replayFile(file: string): Promise<void> {
  const text = new TextDecoder().decode(await readFile(resolve(process.env.INIT_CWD ?? '.', file)));
  const upload = parseOrRefuse(workoutUploadSchema, { id: randomUUID(), ...JSON.parse(text) });
  console.log(JSON.stringify(await playBack(upload)));
}

function fail(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

async function main(files: string[]): Promise<void> {
  if (files.length === 0) fail('Usage: npm run -s replay -- FILE…');
  for (const file of files) await replayFile(file).catch((error: Error) => fail(`${file}: ${error.message}`));
}

void main(process.argv.slice(2));
