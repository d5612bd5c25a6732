import { act, screen } from '@testing-library/react-native';
import { renderScreen } from '@test/renderScreen';
import { DashboardScreen } from './DashboardScreen';

it('does not call the day empty while the first download runs', async () => {
  const { runtime } = await renderScreen(DashboardScreen);
  const download = { receivedCount: 10, totalCount: 500 };

  await act(async () => runtime.sync.store.setState({ download }));

  expect(screen.queryByText(/No jobs today|Nothing to do/)).toBeNull();
});
