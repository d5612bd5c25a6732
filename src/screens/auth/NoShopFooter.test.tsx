import { act, screen } from '@testing-library/react-native';
import { press } from '@test/press';
import { SHOP_ID } from '@test/records';
import { renderScreen } from '@test/renderScreen';
import { NoShopFooter } from './NoShopFooter';

it('asks before a sign-out discards the unsent work of a lost shop', async () => {
  const { runtime } = await renderScreen(() => <NoShopFooter email="user@shop.example" />);
  await act(() => runtime.sync.mutate('updateShop', { id: SHOP_ID, changes: { name: 'New' } }));
  act(() => runtime.session.store.setState({ shopId: null, lostShopId: SHOP_ID }));

  await press('Sign out');

  expect(screen.getByRole('button', { name: 'Discard and sign out' })).toBeOnTheScreen();
});
