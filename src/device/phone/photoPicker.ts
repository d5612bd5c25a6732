import {
  getCameraPermissionsAsync,
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import type { PhotoPickerAdapter } from '../adapters';

export const photoPicker: PhotoPickerAdapter = {
  async getCameraPermission() {
    const { granted, canAskAgain, status } = await getCameraPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? status : 'blocked';
  },

  async takePhoto() {
    const { granted, canAskAgain } = await requestCameraPermissionsAsync();
    if (!granted) return { status: 'denied', canAskAgain };
    const { assets } = await launchCameraAsync({ mediaTypes: 'images' });
    const uri = assets?.[0]?.uri;
    return uri ? { status: 'success', value: uri } : { status: 'cancelled' };
  },

  // The system photo picker needs no permission.
  async pickPhotos(maxCount) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
    });
    if (!assets) return { status: 'cancelled' };
    // Android's fallback picker ignores `selectionLimit`.
    return { status: 'success', value: assets.slice(0, maxCount).map((asset) => asset.uri) };
  },

  async recoverPhotos() {
    const result = await getPendingResultAsync();
    if (!result) return [];
    if ('code' in result) throw new Error(`The interrupted pick failed with ${result.code}.`);
    return result.assets?.map((asset) => asset.uri) ?? [];
  },
};
