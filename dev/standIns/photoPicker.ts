import type { PhotoPickerAdapter } from '@/device/adapters';
import { readState, runWithPermission } from './deviceState';
import { chooseFiles } from './fileTransfer';

export const photoPicker: PhotoPickerAdapter = {
  getCameraPermission: async () => readState('cameraPermission'),

  takePhoto: () =>
    runWithPermission<string>('cameraPermission', async () => {
      const [file] = await chooseFiles('image/*', false);
      if (!file) return { status: 'cancelled' };
      return { status: 'success', value: URL.createObjectURL(file) };
    }),

  async pickPhotos(maxCount) {
    const chosenFiles = await chooseFiles('image/*', maxCount > 1);
    if (chosenFiles.length === 0) return { status: 'cancelled' };
    const uris = chosenFiles.slice(0, maxCount).map((file) => URL.createObjectURL(file));
    return { status: 'success', value: uris };
  },

  recoverPhotos: async () => [],
};
