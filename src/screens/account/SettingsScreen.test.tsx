import { act, screen } from '@testing-library/react-native';
import { press } from '@test/press';
import { SHOP_ID } from '@test/records';
import { renderScreen } from '@test/renderScreen';
import { SettingsScreen } from './SettingsScreen';

it('warns before a sign-out discards unsent work', async () => {
  const { runtime } = await renderScreen(SettingsScreen);
  await act(() => runtime.sync.mutate('updateShop', { id: SHOP_ID, changes: { name: 'New' } }));

  await press('Sign out');

  expect(
    await screen.findByText(/^1 change on this phone has not reached your shop/),
  ).toBeOnTheScreen();
});

it("offers a detailer neither the shop's settings nor its export", async () => {
  await renderScreen(SettingsScreen, { role: 'detailer' });

  expect(screen.getByText('Shine Works')).toBeOnTheScreen();
  expect(screen.queryByText(/Shop settings|Export all data/)).toBe(null);
});
