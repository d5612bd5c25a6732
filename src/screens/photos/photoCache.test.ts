import { createFakeDevice } from '@test/createFakeDevice';
import { createApiClient } from '@/backend/client';
import { loadPhotoUri, prefetchPhotos } from './photoCache';

function createDependencies() {
  const { photoFiles } = createFakeDevice();
  const api = createApiClient({
    apiUrl: 'https://api.glossbay.example',
    getCredentials: () => ({ token: 'token', shopId: null }),
    onReply() {},
  });
  return { api, photoFiles, download: jest.spyOn(photoFiles, 'downloadPhoto') };
}

describe('loadPhotoUri', () => {
  it("uses the phone's original in place of a thumbnail", async () => {
    const dependencies = createDependencies();
    await dependencies.photoFiles.savePhoto('a', 'file:///camera.jpg');

    const uri = await loadPhotoUri(dependencies, { storageKey: 'a', size: 'thumbnail' });

    expect(uri).toBe('file:///camera.jpg');
  });

  it('downloads once for views that ask at the same time', async () => {
    const dependencies = createDependencies();
    const variant = { storageKey: 'a', size: 'thumbnail' } as const;

    await Promise.all([loadPhotoUri(dependencies, variant), loadPhotoUri(dependencies, variant)]);

    expect(dependencies.download.mock.calls).toEqual([
      [
        'a.thumbnail',
        'https://api.glossbay.example/photos/a?size=thumbnail',
        { Authorization: 'Bearer token' },
      ],
    ]);
  });

  it('gives null when the download fails', async () => {
    const dependencies = createDependencies();
    dependencies.download.mockRejectedValueOnce(new Error('No connection.'));

    expect(await loadPhotoUri(dependencies, { storageKey: 'a', size: 'original' })).toBeNull();
  });
});

describe('prefetchPhotos', () => {
  const variants = ['a', 'b'].map((storageKey) => ({ storageKey, size: 'original' as const }));

  it('never downloads over a photo that is on the phone', async () => {
    const dependencies = createDependencies();
    await dependencies.photoFiles.savePhoto('a', 'file:///camera.jpg');

    await prefetchPhotos(dependencies, variants, new AbortController().signal);

    expect(dependencies.download.mock.calls.map(([fileKey]) => fileKey)).toEqual(['b']);
  });

  it('continues past a photo that fails', async () => {
    const dependencies = createDependencies();
    dependencies.download.mockRejectedValueOnce(new Error('Not uploaded yet.'));

    await prefetchPhotos(dependencies, variants, new AbortController().signal);

    expect(await dependencies.photoFiles.listStorageKeys()).toEqual(['b']);
  });
});
