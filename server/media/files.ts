import { existsSync } from 'node:fs';
import { mkdir, open, readdir, rm, writeFile } from 'node:fs/promises';
import { dirname, join, relative } from 'node:path';
import type { Readable } from 'node:stream';
import type { Signer } from '../auth/signer';

// A file's folder says who may read it, and whose deletion removes it.
export const userFolder = (userId: string) => `users/${userId}`;
export const clubFolder = (clubId: string) => `clubs/${clubId}`;
export const workoutFolder = (userId: string, workoutId: string) => `${userFolder(userId)}/${workoutId}`;
export const overlayFileOf = (videoFile: string) => videoFile.replace(/\.\w+$/, '-overlay.mp4');

export type MediaFiles = ReturnType<typeof createMediaFiles>;

/** Photos, logos and clips on disk. The server makes every name; none comes from a client. */
export function createMediaFiles(root: string, signer: Signer) {
  const pathOf = (file: string) => join(root, file);

  async function writeMediaFile(file: string, content: Uint8Array | Readable): Promise<void> {
    await mkdir(dirname(pathOf(file)), { recursive: true });
    await writeFile(pathOf(file), content, { flush: true });
  }

  return {
    pathOf,
    addressOf: (file: string, viewer: { signInId: string }) => signer.signAddress(`/media/${file}`, viewer),
    remove: (fileOrFolder: string) => rm(pathOf(fileOrFolder), { recursive: true, force: true }),

    write: writeMediaFile,

    /** The source is opened first, so that a missing file rejects instead of emitting an unhandled stream error. */
    async copyFile(sourcePath: string, file: string): Promise<void> {
      const source = await open(sourcePath);
      await writeMediaFile(file, source.createReadStream()).finally(() => source.close());
    },

    async list(folder: string): Promise<{ name: string; path: string }[]> {
      if (!existsSync(pathOf(folder))) return [];
      const entries = await readdir(pathOf(folder), { recursive: true, withFileTypes: true });
      return entries
        .filter((entry) => entry.isFile())
        .map((entry) => join(entry.parentPath, entry.name))
        .map((path) => ({ path, name: relative(pathOf(folder), path) }));
    },
  };
}
