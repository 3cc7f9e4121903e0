import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import type { PhotoPicker } from '../media';

/** A browser offers no crop, so the server crops too. */
export const photoPicker: PhotoPicker = {
  async pick(source, { square }) {
    if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return 'denied';
    const { assets } = await (source === 'camera' ? launchCameraAsync : launchImageLibraryAsync)({
      mediaTypes: 'images',
      allowsEditing: square,
      aspect: [1, 1],
      quality: 0.9,
      // The server reads no HEIC.
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    });
    const [image] = assets ?? [];
    if (!image) return 'cancelled';
    return {
      uri: image.uri,
      part: image.file ?? { uri: image.uri, name: 'picture', type: image.mimeType ?? 'image/jpeg' },
    };
  },
};
