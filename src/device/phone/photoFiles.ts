import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { PhotoFilesAdapter } from '../adapters';
import { calculatePhotoSize, photoJpegQuality } from '../photoSize';

declare global {
  interface FormData {
    /** React Native streams a part of this shape from the file at `uri`. */
    append(name: string, value: { uri: string; name: string; type: string }): void;
  }
}

const extension = '.jpg';

/** Percent-encodes with `_` for `%`, which the file system would decode as part of a URI. */
function encodeFileName(storageKey: string): string {
  return encodeURIComponent(storageKey).replaceAll('_', '%5F').replaceAll('%', '_') + extension;
}

function decodeFileName(fileName: string): string {
  return decodeURIComponent(fileName.slice(0, -extension.length).replaceAll('_', '%'));
}

function openPhotoDirectory(): Directory {
  const directory = new Directory(Paths.document, 'photos');
  directory.create({ idempotent: true });
  return directory;
}

function getPhotoFile(storageKey: string): File {
  return new File(openPhotoDirectory(), encodeFileName(storageKey));
}

function deleteIfExists(file: File): void {
  if (file.exists) file.delete();
}

/** Returns the URI of a new file in the cache directory. */
async function convertToJpeg(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  // The first render gives the size after EXIF rotation.
  const original = await context.renderAsync();
  const resized = await context.resize(calculatePhotoSize(original)).renderAsync();
  try {
    const { uri } = await resized.saveAsync({
      format: SaveFormat.JPEG,
      compress: photoJpegQuality,
    });
    return uri;
  } finally {
    // A decoded photo takes about 50 MB, too much to leave to the garbage collector in a batch.
    [resized, original, context].forEach((nativeObject) => nativeObject.release());
  }
}

/** A photo is written to the cache directory and then moved, so a partial file is never listed. */
export const photoFiles: PhotoFilesAdapter = {
  async savePhoto(storageKey, sourceUri) {
    const temporaryFile = new File(await convertToJpeg(sourceUri));
    await temporaryFile.move(getPhotoFile(storageKey), { overwrite: true });
  },

  async downloadPhoto(storageKey, url, headers) {
    const temporaryFile = new File(Paths.cache, `${randomUUID()}${extension}`);
    try {
      await File.downloadFileAsync(url, temporaryFile, { headers });
    } catch (error) {
      deleteIfExists(temporaryFile);
      throw error;
    }
    await temporaryFile.move(getPhotoFile(storageKey), { overwrite: true });
  },

  async getPhotoUri(storageKey) {
    const file = getPhotoFile(storageKey);
    return file.exists ? file.uri : null;
  },

  async appendPhotoToForm(form, fieldName, storageKey) {
    const file = getPhotoFile(storageKey);
    if (!file.exists) throw new Error(`No photo has the key ${storageKey}.`);
    form.append(fieldName, { uri: file.uri, name: 'photo.jpg', type: 'image/jpeg' });
  },

  async listStorageKeys() {
    return openPhotoDirectory()
      .list()
      .map((file) => decodeFileName(file.name));
  },

  async deletePhoto(storageKey) {
    deleteIfExists(getPhotoFile(storageKey));
  },
};
