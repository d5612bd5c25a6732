import { screen, userEvent } from '@testing-library/react-native';
import { press } from '@test/press';
import { buildClient } from '@test/records';
import { renderScreen } from '@test/renderScreen';
import { ClientsScreen } from './ClientsScreen';

it('starts a new client with the search text that found nobody', async () => {
  const { navigations } = await renderScreen(ClientsScreen, {
    records: { clients: [buildClient()] },
  });
  await userEvent.paste(screen.getByRole('searchbox'), 'Rosa Díaz');

  await press('Add client');

  expect(navigations).toMatchObject([{ name: 'ClientEdit', params: { query: 'Rosa Díaz' } }]);
});
