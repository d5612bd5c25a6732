import { fireEvent, screen } from '@testing-library/react-native';
import { press } from '@test/press';
import { buildClient, buildJob } from '@test/records';
import { renderScreen } from '@test/renderScreen';
import type { Job } from '@/backend/types';
import { InspectionScreen } from './InspectionScreen';
import { InspectionSignScreen } from './InspectionSignScreen';

const draft: NonNullable<Job['inspection']> = {
  marks: [{ id: 'first', x: 220, y: 95, kind: 'chip', note: '', photoKeys: [] }],
  notes: '',
  signerName: null,
  signature: null,
  signedAt: null,
  emailedAt: null,
};
const signed = {
  ...draft,
  signerName: 'Dana Reyes',
  signature: [[{ x: 10, y: 10 }]],
  signedAt: '2026-06-02T14:00:00.000Z',
};

function renderJob(Screen: typeof InspectionScreen, fields: Partial<Job> = {}) {
  const job = buildJob(fields);
  return renderScreen(Screen, { params: { jobId: job.id }, records: { jobs: [job] } });
}

describe('a draft', () => {
  it('takes a mark without a tap on the outline', async () => {
    await renderJob(InspectionScreen);

    await press('Add damage');
    await press('Where');
    fireEvent.press(screen.getByText('Hood'));
    fireEvent.press(screen.getByRole('radio', { name: 'Dent' }));
    await press('Save');

    expect(await screen.findByText('Dent · Hood')).toBeOnTheScreen();
  });

  it('asks where a mark is before saving it', async () => {
    await renderJob(InspectionScreen);

    await press('Add damage');
    await press('Save');

    expect(await screen.findByText('This is required.')).toBeOnTheScreen();
  });

  it('removes a mark after a confirmation', async () => {
    await renderJob(InspectionScreen, { inspection: draft });

    await press(/Chip · Hood/);
    await press('Remove this mark');
    fireEvent.press(await screen.findByRole('button', { name: 'Remove' }));

    expect(await screen.findByText('No damage marked')).toBeOnTheScreen();
  });

  it('cannot be signed with an empty pad', async () => {
    const { getMutations } = await renderJob(InspectionSignScreen, { inspection: draft });

    await press('Sign inspection');

    expect(await screen.findByText('Sign in the box above.')).toBeOnTheScreen();
    expect(getMutations()).toEqual([]);
  });
});

describe('a signed inspection', () => {
  it('shows its marks without any way to edit them', async () => {
    await renderJob(InspectionScreen, { inspection: signed });

    expect(screen.getByText('Chip · Hood')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Chip|Add|Edit/ })).toBeNull();
  });

  it('cannot be emailed to a client without an address', async () => {
    await renderJob(InspectionScreen, { inspection: signed, client: buildClient({ email: null }) });

    expect(screen.getByRole('button', { name: 'Email a copy' })).toBeDisabled();
  });
});
