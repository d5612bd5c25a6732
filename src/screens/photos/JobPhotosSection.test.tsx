import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeDevice } from '@test/createFakeDevice';
import { press } from '@test/press';
import { buildProblemReply, buildSyncPage, type TestRuntimeOptions } from '@test/createTestRuntime';
import { buildJob } from '@test/records';
import { renderScreen } from '@test/renderScreen';
import type { Job } from '@/backend/types';
import { useActiveRecords } from '@/hooks/useReplica';
import { JobPhotosSection } from './JobPhotosSection';

const PHOTOS = (['before', 'after'] as const).map((kind) => ({
  id: kind,
  storageKey: kind,
  kind,
  userId: null,
  takenAt: '2026-06-02T14:00:00.000Z',
}));

function JobScreen() {
  const [job] = useActiveRecords('jobs');
  return job && <JobPhotosSection job={job} />;
}

function renderSection(options: TestRuntimeOptions = {}, photos: Job['photos'] = []) {
  return renderScreen(JobScreen, { ...options, records: { jobs: [buildJob({ photos })] } });
}

async function renderWithRejectedPhoto() {
  const result = await renderSection({
    fakeApi: ({ url }) =>
      url === '/sync' ? { data: buildSyncPage() } : buildProblemReply(422, 'photo_invalid'),
  });
  await press('Take a before photo');
  await screen.findByRole('button', { name: 'Before photo 1, Pending' });
  await act(() => result.runtime.sync.syncPhotos());
  await press('Before photo 1, Not saved');
  return result;
}

describe('adding photos', () => {
  it('keeps the other photos and says so when one cannot be saved', async () => {
    const device = createFakeDevice();
    device.photoPicker.pickPhotos = async () => ({ status: 'success', value: ['bad', 'good'] });
    jest.spyOn(device.photoFiles, 'savePhoto').mockRejectedValueOnce(new Error('Cannot decode.'));
    const { getMutations } = await renderSection({ device });

    await press('Choose after photos');

    expect(await screen.findByText(/A photo could not be added/)).toBeOnTheScreen();
    expect(getMutations()).toMatchObject([{ type: 'addJobPhoto', payload: { kind: 'after' } }]);
  });

  it('shows the camera again after it was allowed in Settings', async () => {
    const device = createFakeDevice();
    device.photoPicker.getCameraPermission = async () => 'blocked';
    await renderSection({ device });
    await screen.findByRole('button', { name: 'Open Settings' });

    device.photoPicker.getCameraPermission = async () => 'granted';
    await act(async () => device.setForeground(true));

    expect(screen.getByRole('button', { name: 'Take a before photo' })).toBeOnTheScreen();
  });
});

describe('a photo that the server refused', () => {
  it('stays on the job with the reason', async () => {
    await renderWithRejectedPhoto();

    expect(screen.getByText('The file is not a photo, or it is damaged.')).toBeOnTheScreen();
  });

  it('is gone once discarded', async () => {
    const { getMutations } = await renderWithRejectedPhoto();

    await press('Discard photo');
    await press('Discard');

    await waitFor(() => expect(getMutations()).toEqual([]));
    expect(screen.getByText('Show how it came in')).toBeOnTheScreen();
  });
});

describe('the viewer', () => {
  it('lets a manager delete the photo on show', async () => {
    const { getMutations } = await renderSection({ role: 'manager' }, PHOTOS);
    await press('Before photo 1');
    await press('Next photo');

    await press('Delete photo');
    await press('Delete');

    await waitFor(() =>
      expect(getMutations()).toMatchObject([{ type: 'deleteJobPhoto', payload: { id: 'after' } }]),
    );
  });

  it('has no delete button for a detailer', async () => {
    await renderSection({ role: 'detailer' }, PHOTOS);

    await press('Before photo 1');

    expect(screen.getByText('1 of 2')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Delete photo' })).toBeNull();
  });

  it('lets a screen reader move the comparison slider', async () => {
    await renderSection({}, PHOTOS);
    await press('Compare');

    fireEvent(screen.getByRole('slider'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(screen.getByRole('slider')).toHaveAccessibilityValue({ now: 75 });
  });
});
