import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import type { ClipFiles } from '../media';

const { extension, type } =
  Platform.OS === 'ios'
    ? { extension: 'mov', type: 'video/quicktime' }
    : { extension: 'mp4', type: 'video/mp4' };

// Found anew each time: iOS moves the app's folder when the app is updated.
const folder = () => new Directory(Paths.document, 'clips');
const fileOf = (clipId: string) => new File(folder(), `${clipId}.${extension}`);

export const clipFiles: ClipFiles = {
  async keep(clipId, temporaryUri) {
    folder().create({ idempotent: true });
    await new File(temporaryUri).move(fileOf(clipId));
  },

  async open(clipId) {
    const { exists, uri, name } = fileOf(clipId);
    return exists ? { uri, part: { uri, name, type } } : null;
  },

  async remove(clipId) {
    const file = fileOf(clipId);
    if (file.exists) file.delete();
  },
};
