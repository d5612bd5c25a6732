import type { JobPhotoKind } from '@domain/photos';
import type { Device } from '@/device/adapters';
import type { Runtime } from '@/session/runtime';
import type { StoredValue } from '@/storage/storedValues';

export type PhotoSource = 'camera' | 'library';

export interface JobPhotoTarget {
  jobId: string;
  kind: JobPhotoKind;
}

export interface CaptureDependencies extends Pick<Runtime, 'sync' | 'values'> {
  device: Pick<Device, 'createId' | 'photoFiles' | 'photoPicker'>;
}

export interface CaptureResult {
  storageKeys: string[];
  /** One for each photo that could not be kept. */
  errors: unknown[];
}

const MAX_PICK_COUNT = 20;

/** Where the latest pick belongs. Android can kill the app while the camera is in front. */
const CAPTURE_TARGET: StoredValue<JobPhotoTarget | null> = {
  key: 'photos.captureTarget',
  scope: 'shop',
  defaultValue: null,
};

/** Keeps each image on the phone, and queues its upload if it belongs to a job. */
async function savePhotos(
  { device, sync }: CaptureDependencies,
  sourceUris: readonly string[],
  target: JobPhotoTarget | null,
): Promise<CaptureResult> {
  const result: CaptureResult = { storageKeys: [], errors: [] };
  for (const sourceUri of sourceUris) {
    const id = device.createId();
    try {
      await device.photoFiles.savePhoto(id, sourceUri);
      if (target) await sync.mutate('addJobPhoto', { id, ...target });
      result.storageKeys.push(id);
    } catch (error) {
      result.errors.push(error);
    }
  }
  return result;
}

/** With a null `target` it takes one photo, and the caller queues the upload. */
export async function capturePhotos(
  dependencies: CaptureDependencies,
  source: PhotoSource,
  target: JobPhotoTarget | null,
): Promise<CaptureResult> {
  const { photoPicker } = dependencies.device;
  await dependencies.values.setValue(CAPTURE_TARGET, target);
  const pick =
    source === 'camera'
      ? await photoPicker.takePhoto()
      : await photoPicker.pickPhotos(target ? MAX_PICK_COUNT : 1);
  return savePhotos(dependencies, pick.status === 'success' ? [pick.value].flat() : [], target);
}

/** Adds the photos of a pick that Android interrupted to the job that they were taken for. */
export async function recoverJobPhotos(dependencies: CaptureDependencies): Promise<CaptureResult> {
  const target = dependencies.values.getValue(CAPTURE_TARGET);
  const sourceUris = target ? await dependencies.device.photoPicker.recoverPhotos() : [];
  return savePhotos(dependencies, sourceUris, target);
}
