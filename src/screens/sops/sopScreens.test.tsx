import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { press } from '@test/press';
import { buildService, buildSop } from '@test/records';
import { renderScreen } from '@test/renderScreen';
import { getActiveRecords } from '@/sync/replica';
import { SopEditScreen } from './editor/SopEditScreen';
import { SopDetailScreen } from './SopDetailScreen';
import { SopsScreen } from './SopsScreen';

// Dragging needs a layout engine, so an end-to-end test covers it.
jest.mock('react-native-sortables', () => {
  const { FlatList, View } = jest.requireActual('react-native');
  return { Grid: FlatList, Handle: View };
});

const sop = buildSop();
const options = { params: { sopId: sop.id }, records: { sops: [sop] } };

describe('SopsScreen', () => {
  it('finds an SOP by the text of a step', async () => {
    await renderScreen(SopsScreen, {
      records: { sops: [sop, buildSop({ title: 'Seats', steps: [] })] },
    });

    fireEvent.changeText(screen.getByRole('searchbox'), 'rinse');

    expect(screen.getByText('Wash')).toBeOnTheScreen();
    expect(screen.queryByText('Seats')).toBeNull();
  });

  it('offers a detailer no way to add one', async () => {
    await renderScreen(SopsScreen, { role: 'detailer' });

    expect(screen.getByText('No SOPs yet')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add SOP' })).toBeNull();
  });
});

describe('SopDetailScreen', () => {
  it('is read-only for a detailer', async () => {
    await renderScreen(SopDetailScreen, { ...options, role: 'detailer' });

    expect(screen.getByText('Rinse')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Edit|More actions/ })).toBeNull();
  });

  it('unlinks the services of an SOP that it deletes', async () => {
    const records = { sops: [sop], services: [buildService({ sopId: sop.id })] };
    const { getReplica, isClosed } = await renderScreen(SopDetailScreen, { ...options, records });

    await press('More actions');
    await press('Delete SOP');
    await press('Delete');

    await waitFor(() => expect(isClosed()).toBe(true));
    expect([...getReplica().services.values()]).toMatchObject([{ sopId: null }]);
  });
});

describe('SopEditScreen', () => {
  it('reorders with the arrows, keeping step ids and unsaved text', async () => {
    const { getReplica, isClosed } = await renderScreen(SopEditScreen, options);
    fireEvent.changeText(screen.getByLabelText('Step 2'), 'Dry well');

    await press('Reorder');
    await press('Move step 2 up');
    await press('Done');
    await press('Save');

    await waitFor(() => expect(isClosed()).toBe(true));
    expect(getReplica().sops.get(sop.id)?.steps).toMatchObject([
      { id: sop.steps[1]?.id, text: 'Dry well' },
      { id: sop.steps[0]?.id, text: 'Rinse' },
    ]);
  });

  it('removes the step that was confirmed', async () => {
    await renderScreen(SopEditScreen, options);

    await press('Remove step 1');
    await press('Remove');

    await waitFor(() => expect(screen.getByLabelText('Step 1')).toHaveDisplayValue('Dry'));
  });

  it('saves an SOP that was deleted meanwhile as a new one', async () => {
    const { runtime, getReplica } = await renderScreen(SopEditScreen, options);
    fireEvent.changeText(screen.getByLabelText('Title'), 'Hand wash');
    await act(() => runtime.sync.mutate('deleteSop', { id: sop.id }));

    await press('Save');

    expect(getActiveRecords(getReplica().sops)).toMatchObject([{ title: 'Hand wash' }]);
  });

  it('asks before it closes with unsaved edits', async () => {
    await renderScreen(SopEditScreen, options);
    fireEvent.changeText(screen.getByLabelText('Title'), 'Hand wash');

    await press('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});
