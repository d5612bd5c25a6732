import { fireEvent, screen } from '@testing-library/react-native';
import { renderWithProviders } from '@test/renderWithProviders';
import { ListRow } from './ListRow';
import { ListScreen } from './ListScreen';

function renderList(props) {
  renderWithProviders(
    <ListScreen
      title="Clients"
      items={[]}
      getKey={(client) => client.name}
      renderItem={(client) => <ListRow title={client.name} />}
      emptyState={{ title: 'No clients yet' }}
      {...props}
    />,
  );
}

it('renders section headings and rows', async () => {
  renderList({ items: [{ sectionTitle: 'Recent' }, { name: 'Dana' }] });
  expect(await screen.findByText('Dana')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Recent' })).toBeOnTheScreen();
});

it('shows the empty state when there are no items', async () => {
  renderList({});
  expect(await screen.findByText('No clients yet')).toBeOnTheScreen();
});

it('shows no matches when a search hides every item', async () => {
  renderList({ search: { value: 'zed', onChangeText: jest.fn() } });
  expect(await screen.findByText('No matches')).toBeOnTheScreen();
});

it('shows a skeleton while loading', async () => {
  renderList({ isLoading: true });
  expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

it('offers Retry after an error, even during a search', async () => {
  const onRetry = jest.fn();
  renderList({ isFiltered: true, emptyState: { title: 'Could not load', onRetry } });
  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));
  expect(onRetry).toHaveBeenCalledTimes(1);
});
