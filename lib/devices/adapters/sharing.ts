import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Sharing } from '../media';
import { createDownloadDirectory } from './mediaCache';

/** The share sheet takes only local files, and is also where a phone offers to save one. */
async function download(url: string, fileName: string): Promise<void> {
  const { uri } = await File.downloadFileAsync(url, new File(createDownloadDirectory(), fileName), {
    idempotent: true,
  });
  await shareAsync(uri);
}

export const sharing: Sharing = {
  download,
  shareText: (message) => Share.share({ message }).then(() => 'shared'),
  shareVideo: (uri) =>
    uri.startsWith('file:')
      ? shareAsync(uri)
      : download(uri, `thrum-clip${Paths.extname(new URL(uri).pathname)}`),
};
