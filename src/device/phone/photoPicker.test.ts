import { photoPicker } from './photoPicker';

jest.mock('expo-image-picker', () => ({
  getCameraPermissionsAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const library = jest.requireMock('expo-image-picker');
const cancelledResult = { canceled: true, assets: null };
const twoPhotosResult = { canceled: false, assets: [{ uri: 'a.jpg' }, { uri: 'b.jpg' }] };

it.each([
  ['granted', { status: 'granted', granted: true, canAskAgain: true }],
  ['undetermined', { status: 'undetermined', granted: false, canAskAgain: true }],
  ['denied', { status: 'denied', granted: false, canAskAgain: true }],
  ['blocked', { status: 'denied', granted: false, canAskAgain: false }],
])('reports the camera permission as %s', async (expectedStatus, response) => {
  library.getCameraPermissionsAsync.mockResolvedValue(response);

  expect(await photoPicker.getCameraPermission()).toBe(expectedStatus);
});

describe('takePhoto', () => {
  beforeEach(() => library.requestCameraPermissionsAsync.mockResolvedValue({ granted: true }));

  it('returns the URI of the photo', async () => {
    library.launchCameraAsync.mockResolvedValue({ canceled: false, assets: [{ uri: 'a.jpg' }] });

    expect(await photoPicker.takePhoto()).toEqual({ status: 'success', value: 'a.jpg' });
  });

  it('reports a denied permission', async () => {
    library.requestCameraPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });

    expect(await photoPicker.takePhoto()).toEqual({ status: 'denied', canAskAgain: true });
  });

  it('reports a cancellation', async () => {
    library.launchCameraAsync.mockResolvedValue(cancelledResult);

    expect(await photoPicker.takePhoto()).toEqual({ status: 'cancelled' });
  });

  it('throws when the camera fails', async () => {
    library.launchCameraAsync.mockRejectedValue(new Error('Camera not available'));

    await expect(photoPicker.takePhoto()).rejects.toThrow('Camera not available');
  });
});

describe('pickPhotos', () => {
  it('returns at most maxCount URIs', async () => {
    library.launchImageLibraryAsync.mockResolvedValue(twoPhotosResult);

    expect(await photoPicker.pickPhotos(1)).toEqual({ status: 'success', value: ['a.jpg'] });
  });

  it('reports a cancellation', async () => {
    library.launchImageLibraryAsync.mockResolvedValue(cancelledResult);

    expect(await photoPicker.pickPhotos(5)).toEqual({ status: 'cancelled' });
  });
});

describe('recoverPhotos', () => {
  it.each([
    ['an interrupted pick', twoPhotosResult, ['a.jpg', 'b.jpg']],
    ['a cancelled pick', cancelledResult, []],
    ['no pick', null, []],
  ])('returns the URIs of %s', async (_description, result, expectedUris) => {
    library.getPendingResultAsync.mockResolvedValue(result);

    expect(await photoPicker.recoverPhotos()).toEqual(expectedUris);
  });

  it('throws when the interrupted pick failed', async () => {
    library.getPendingResultAsync.mockResolvedValue({ code: 'ERR_READ', message: 'Unreadable' });

    await expect(photoPicker.recoverPhotos()).rejects.toThrow('ERR_READ');
  });
});
