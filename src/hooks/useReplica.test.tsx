import { useNavigation } from '@react-navigation/native';
import { act } from '@testing-library/react-native';
import { buildClient } from '@test/records';
import { renderScreen } from '@test/renderScreen';
import { useRecord } from './useReplica';

const client = buildClient({ name: 'Ada' });

/** Renames the client while another screen covers one that shows the client's name. */
async function renameWhileCovered() {
  const shownNames = [];
  const navigations = [];
  function NameScreen() {
    navigations.push(useNavigation());
    shownNames.push(useRecord('clients', client.id).name);
    return null;
  }
  const { runtime } = await renderScreen(NameScreen, { records: { clients: [client] } });
  const [navigation] = navigations;
  await act(async () => navigation.push('Previous'));
  await act(() => runtime.sync.mutate('updateClient', { id: client.id, changes: { name: 'Bo' } }));
  return { shownNames, navigation };
}

it('does not render a covered screen when its record changes', async () => {
  const { shownNames } = await renameWhileCovered();

  expect(shownNames.at(-1)).toBe('Ada');
});

it('renders the change when the screen regains the focus', async () => {
  const { shownNames, navigation } = await renameWhileCovered();

  await act(async () => navigation.popTo('Subject'));

  expect(shownNames.at(-1)).toBe('Bo');
});
