import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { Platform } from 'react-native';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import type { PhotoLibraryWriter } from '../media';
import { resolveUri } from './storePaths';

/** From this API level, Android saves through MediaStore without a permission. */
const SCOPED_STORAGE_API_LEVEL = 29;

async function requestPermission(): Promise<boolean> {
  if (
    Platform.OS === 'android' &&
    Platform.Version >= SCOPED_STORAGE_API_LEVEL
  ) {
    return true;
  }
  const status = await request(
    Platform.OS === 'ios'
      ? PERMISSIONS.IOS.PHOTO_LIBRARY_ADD_ONLY
      : PERMISSIONS.ANDROID.WRITE_EXTERNAL_STORAGE,
  );
  return status === RESULTS.GRANTED || status === RESULTS.LIMITED;
}

export const photoLibraryWriter: PhotoLibraryWriter = {
  async saveImage(path) {
    if (!(await requestPermission())) {
      return 'denied';
    }
    await CameraRoll.saveAsset(await resolveUri(path), { type: 'photo' });
    return 'saved';
  },
};
