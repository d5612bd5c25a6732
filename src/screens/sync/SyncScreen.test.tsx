import { act, screen } from '@testing-library/react-native';
import { buildProblemReply, buildSyncPage } from '@test/createTestRuntime';
import { press } from '@test/press';
import { buildProduct } from '@test/records';
import { renderScreen } from '@test/renderScreen';
import { SyncScreen } from './SyncScreen';

async function renderWithRefusedWrite() {
  const product = buildProduct({ name: 'Tire Gel' });
  const result = await renderScreen(SyncScreen, {
    records: { products: [product] },
    fakeApi: ({ url }) =>
      url === '/sync' ? { data: buildSyncPage() } : buildProblemReply(403, 'forbidden'),
  });
  await act(async () => {
    await result.runtime.sync.mutate('deleteProduct', { id: product.id });
    await result.runtime.sync.syncRecords();
  });
  return result;
}

it("gives the reason for a refused write in the user's words", async () => {
  await renderWithRefusedWrite();

  expect(screen.getByText('Your role does not allow this.')).toBeOnTheScreen();
});

it('queues a refused write again on Try again', async () => {
  const { getMutations } = await renderWithRefusedWrite();

  await press('Try again');

  expect(getMutations()).toMatchObject([{ state: 'pending' }]);
});

it('asks before it dismisses a refused write', async () => {
  await renderWithRefusedWrite();

  await press('Dismiss');

  expect(screen.getByText('Dismiss this change?')).toBeOnTheScreen();
});

it('shows the progress of a download that is under way', async () => {
  const { runtime } = await renderScreen(SyncScreen);

  act(() => runtime.sync.store.setState({ download: { receivedCount: 40, totalCount: 100 } }));

  expect(screen.getByRole('progressbar', { name: 'Getting your shop ready' })).toBeOnTheScreen();
  expect(screen.queryByText('Everything is saved')).toBeNull();
});
