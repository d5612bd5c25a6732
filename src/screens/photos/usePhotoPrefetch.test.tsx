import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { Button } from 'react-native';
import { createFakeDevice } from '@test/createFakeDevice';
import { buildProblemReply, buildSyncPage } from '@test/createTestRuntime';
import { buildJob, buildSop } from '@test/records';
import { renderScreen } from '@test/renderScreen';
import { capturePhotos } from './photoCapture';
import { usePhotoPrefetch } from './usePhotoPrefetch';

function Prefetch() {
  usePhotoPrefetch();
  return null;
}

/** Lets a test prepare the phone's files and queue before the hook mounts. */
function Launcher() {
  const [isLaunched, setIsLaunched] = useState(false);
  return isLaunched ? <Prefetch /> : <Button title="Launch" onPress={() => setIsLaunched(true)} />;
}

async function launch() {
  fireEvent.press(screen.getByText(/^launch$/i));
  await act(async () => {});
}

function buildSopWithPhoto(photoKey: string, archivedAt: string | null = null) {
  return buildSop({ archivedAt, steps: [{ id: photoKey, text: 'Foam', photoKey, minutes: null }] });
}

describe('usePhotoPrefetch', () => {
  it('downloads the step photos of active SOPs and of open jobs', async () => {
    const sops = [
      buildSopWithPhoto('active'),
      buildSopWithPhoto('archived', '2026-06-02T00:00:00Z'),
    ];
    const jobs = [buildJob({ sops: [buildSopWithPhoto('snapshot')] })];

    const { runtime } = await renderScreen(Prefetch, { records: { sops, jobs } });

    await waitFor(async () =>
      expect(await runtime.device.photoFiles.listStorageKeys()).toEqual(['snapshot', 'active']),
    );
  });

  it('deletes the files that nothing needs', async () => {
    const device = createFakeDevice();
    const records = { sops: [buildSopWithPhoto('needed')] };
    await renderScreen(Launcher, { device, records });
    for (const fileKey of ['needed', 'needed.thumbnail', 'old', 'old.thumbnail']) {
      await device.photoFiles.savePhoto(fileKey, 'file:///photo.jpg');
    }

    await launch();

    await waitFor(async () =>
      expect(await device.photoFiles.listStorageKeys()).toEqual(['needed', 'needed.thumbnail']),
    );
  });

  it.each([
    ['pending', undefined],
    ['rejected', buildProblemReply(404, 'not_found')],
  ])('keeps the file of a %s upload whose job has left the phone', async (state, uploadReply) => {
    const { runtime, getMutations } = await renderScreen(Launcher, {
      fakeApi: ({ url }) => (url === '/sync' ? { data: buildSyncPage() } : uploadReply),
    });
    const { photoFiles } = runtime.device;
    await photoFiles.savePhoto('old', 'file:///photo.jpg');
    const { storageKeys } = await act(() =>
      capturePhotos(runtime, 'camera', { jobId: buildJob().id, kind: 'before' }),
    );
    await act(() => Promise.allSettled([runtime.sync.syncPhotos()]));

    await launch();

    expect(getMutations()).toMatchObject([{ state }]);
    await waitFor(async () => expect(await photoFiles.listStorageKeys()).toEqual(storageKeys));
  });

  it('adds the photo of an interrupted pick to the job that it was taken for', async () => {
    const job = buildJob();
    const device = createFakeDevice();
    const { runtime, getReplica } = await renderScreen(Launcher, {
      device,
      records: { jobs: [job] },
    });
    device.photoPicker.takePhoto = () => new Promise(() => {});
    await act(async () => void capturePhotos(runtime, 'camera', { jobId: job.id, kind: 'after' }));
    device.photoPicker.recoverPhotos = async () => ['file:///recovered.jpg'];

    await launch();

    await waitFor(() =>
      expect(getReplica().jobs.get(job.id)?.photos).toMatchObject([{ kind: 'after' }]),
    );
  });
});
