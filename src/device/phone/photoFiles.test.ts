import { Directory, File, Paths } from 'expo-file-system';
import { photoFiles } from './photoFiles';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const { ImageManipulator } = jest.requireMock('expo-image-manipulator');

/** The saved file's text describes the image, such as `jpeg 100x50`. */
function stubSourceImage(size: { width: number; height: number }) {
  const createContext = ({ width, height }: typeof size): object => ({
    resize: createContext,
    release() {},
    renderAsync: async () => ({
      width,
      height,
      release() {},
      async saveAsync({ format }: { format: string }) {
        const file = new File(Paths.cache, 'manipulated.jpg');
        file.write(`${format} ${width}x${height}`);
        return { uri: file.uri };
      },
    }),
  });
  ImageManipulator.manipulate.mockImplementation(() => createContext(size));
}

// jest-expo backs expo-file-system with an in-memory file system.
beforeEach(() => new Directory(Paths.document, 'photos').create({ overwrite: true }));
afterEach(() => jest.restoreAllMocks());

it.each([
  [{ width: 4032, height: 3024 }, 'jpeg 2048x1536'],
  [{ width: 3024, height: 4032 }, 'jpeg 1536x2048'],
  [{ width: 800, height: 600 }, 'jpeg 800x600'],
])('saves an image of %j in the document directory as %s', async (size, expectedText) => {
  stubSourceImage(size);

  await photoFiles.savePhoto('key', 'file:///camera.heic');

  expect(await new File(Paths.document, 'photos', 'key.jpg').text()).toBe(expectedText);
});

it('returns the URI of a downloaded photo', async () => {
  await photoFiles.downloadPhoto('key', 'https://api.test/photos/key', {});

  expect(await photoFiles.getPhotoUri('key')).toBe('file:///mock/document/photos/key.jpg');
});

it('lists a key that contains path characters unchanged', async () => {
  await photoFiles.downloadPhoto('../shop_1/a%20b', 'https://api.test/photos/key', {});

  expect(await photoFiles.listStorageKeys()).toEqual(['../shop_1/a%20b']);
});

it('keeps no photo from an interrupted download', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, destination) => {
    destination.create();
    throw new Error('Connection reset');
  });

  await expect(photoFiles.downloadPhoto('key', 'https://api.test', {})).rejects.toThrow('reset');
  expect(await photoFiles.getPhotoUri('key')).toBeNull();
});

it('appends a photo to a form as a file part', async () => {
  await photoFiles.downloadPhoto('key', 'https://api.test/photos/key', {});
  const form = new FormData();
  const append = jest.spyOn(form, 'append').mockImplementation();

  await photoFiles.appendPhotoToForm(form, 'photo', 'key');

  expect(append).toHaveBeenCalledWith('photo', {
    uri: 'file:///mock/document/photos/key.jpg',
    name: 'photo.jpg',
    type: 'image/jpeg',
  });
});

it('refuses to append a missing photo', async () => {
  await expect(photoFiles.appendPhotoToForm(new FormData(), 'photo', 'key')).rejects.toThrow(
    'No photo has the key key.',
  );
});

it('deletes a photo', async () => {
  await photoFiles.downloadPhoto('key', 'https://api.test/photos/key', {});

  await photoFiles.deletePhoto('key');

  expect(await photoFiles.listStorageKeys()).toEqual([]);
});
