import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

const DOWNLOAD_DIRECTORY = 'downloads';
/** expo-image-picker and expo-camera write their output to the last two. */
const CACHE_DIRECTORIES = [DOWNLOAD_DIRECTORY, 'ImagePicker', 'Camera'];

export function createDownloadDirectory(): Directory {
  const directory = new Directory(Paths.cache, DOWNLOAD_DIRECTORY);
  directory.create({ idempotent: true });
  return directory;
}

export async function clearMediaCache(): Promise<void> {
  for (const name of CACHE_DIRECTORIES) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
  await Image.clearDiskCache();
}
