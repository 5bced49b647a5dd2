import {
  getCameraPermissionsAsync,
  getMediaLibraryPermissionsAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import type { PhotoPicker } from '../types';
import { encodePhoto } from './encodePhoto';
import { removeUri } from './files';
import { hasNativeErrorCode } from './nativeError';

/** Before Android 10, launching the camera also requests the storage permission. */
const STORAGE_DENIED_ERROR_CODE = 'ERR_USER_REJECTED_PERMISSIONS';

async function launchCamera(): Promise<ImagePickerResult | 'denied'> {
  if (!(await requestCameraPermissionsAsync()).granted) return 'denied';
  try {
    return await launchCameraAsync({ mediaTypes: ['images'] });
  } catch (error) {
    if (hasNativeErrorCode(error, STORAGE_DENIED_ERROR_CODE)) return 'denied';
    throw error;
  }
}

/** The system picker runs in its own process and needs no permission. */
function launchLibrary(maxCount: number): Promise<ImagePickerResult> {
  return launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
  });
}

export const expoPhotoPicker: PhotoPicker = {
  async pick(source, maxCount) {
    const result = await (source === 'camera' ? launchCamera() : launchLibrary(maxCount));
    if (result === 'denied') return { status: 'denied' };
    if (result.canceled) return { status: 'cancelled' };
    try {
      const images: Uint8Array[] = [];
      // Sequential, to hold one decoded bitmap at a time. Android's fallback picker ignores `selectionLimit`.
      for (const { uri } of result.assets.slice(0, maxCount)) images.push(await encodePhoto(uri));
      return { status: 'picked', images };
    } finally {
      // The picker's copies in the cache directory still hold the location.
      for (const { uri } of result.assets) if (uri.startsWith('file:')) removeUri(uri);
    }
  },
  async isAccessDenied() {
    const permissions = await Promise.all([getCameraPermissionsAsync(), getMediaLibraryPermissionsAsync()]);
    // Android also reports an expired one-time grant as denied, with `canAskAgain` set.
    return permissions.some(({ granted, canAskAgain }) => !granted && !canAskAgain);
  },
};
