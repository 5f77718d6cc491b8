import { launchImageLibrary } from 'react-native-image-picker';
import type { PhotoPicker } from '../media';

/** Covers a 1920-pixel canvas with a 4:3 photo in either orientation, and bounds its memory. */
const MAX_PHOTO_PIXELS = 2560;

export const photoPicker: PhotoPicker = {
  async pickPhoto() {
    const response = await launchImageLibrary({
      mediaType: 'photo',
      maxWidth: MAX_PHOTO_PIXELS,
      maxHeight: MAX_PHOTO_PIXELS,
    });
    if (response.didCancel) {
      return null;
    }
    const uri = response.assets?.[0]?.uri;
    if (uri === undefined) {
      throw new Error(
        `The photo picker returned no photo: ${
          response.errorMessage ?? response.errorCode
        }`,
      );
    }
    return uri;
  },
};
