import { act, screen } from '@testing-library/react-native';
import { buildProduct } from '@test/records';
import { renderScreen } from '@test/renderScreen';
import { SyncBanner } from './SyncBanner';

it('counts the waiting changes while offline', async () => {
  const product = buildProduct();
  const { runtime } = await renderScreen(SyncBanner, { records: { products: [product] } });

  await act(async () => {
    runtime.device.setConnected(false);
    await runtime.sync.mutate('deleteProduct', { id: product.id });
  });

  expect(screen.getByText('Offline · 1 change waiting')).toBeOnTheScreen();
});
