import { act, screen } from '@testing-library/react-native';
import { press } from '@test/press';
import { buildClient, buildEstimate, buildProduct, buildService, buildShop } from '@test/records';
import { renderScreen } from '@test/renderScreen';
import { SetupChecklist } from './SetupChecklist';

const catalog = {
  products: [buildProduct()],
  services: [buildService()],
  clients: [buildClient()],
};

it('does not count a draft as a sent estimate', async () => {
  const estimates = [buildEstimate({ status: 'draft' })];

  await renderScreen(SetupChecklist, { records: { ...catalog, estimates } });

  expect(await screen.findByText('3 of 4 done')).toBeOnTheScreen();
});

it('asks for a count while no product has stock', async () => {
  const products = [buildProduct({ qtyOnHand: '0' })];

  await renderScreen(SetupChecklist, { records: { products } });

  expect(await screen.findByRole('button', { name: /Count your stock/ })).toBeOnTheScreen();
});

it('is hidden once every step is done, even by an estimate that is closed', async () => {
  const estimates = [buildEstimate({ status: 'declined' })];

  await renderScreen(SetupChecklist, { records: { ...catalog, estimates } });

  expect(screen.queryByText('Set up your shop')).toBeNull();
});

it('is hidden from a detailer', async () => {
  await renderScreen(SetupChecklist, { role: 'detailer' });

  expect(screen.queryByText('Set up your shop')).toBeNull();
});

it('is hidden after the user dismisses it', async () => {
  await renderScreen(SetupChecklist);

  await press('Hide the checklist');
  await press('Hide');

  expect(screen.queryByText('Set up your shop')).toBeNull();
});

it('stops asking about a generated name that the user keeps', async () => {
  await renderScreen(SetupChecklist, {
    records: { shops: [buildShop({ needsNameReview: true })] },
  });

  await press(/Check your shop’s name/);
  await press('Keep this name');

  expect(await screen.findByText('0 of 4 done')).toBeOnTheScreen();
});

it('says that the starter kit needs a connection', async () => {
  const { runtime } = await renderScreen(SetupChecklist);
  act(() => runtime.device.setConnected(false));

  await press('Use the starter kit');

  expect(screen.getByText(/The starter kit needs a connection/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add starter kit' })).toBeDisabled();
});
