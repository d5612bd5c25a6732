import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { renderScreen } from '@test/renderScreen';
import { useToday } from './useToday';

const MINUTE_MS = 60_000;

/** Renders at 11:50 p.m. in the shop's time zone. */
async function renderToday() {
  jest.setSystemTime(new Date('2026-06-02T04:50:00.000Z'));
  const onRender = jest.fn();
  function Today() {
    onRender();
    return <Text>{useToday()}</Text>;
  }
  await renderScreen(Today);
  onRender.mockClear();
  return { onRender };
}

it('does not render as the minutes of a day pass', async () => {
  const { onRender } = await renderToday();

  await act(() => jest.advanceTimersByTimeAsync(5 * MINUTE_MS));

  expect(onRender).not.toHaveBeenCalled();
});

it("changes at the shop's midnight", async () => {
  await renderToday();

  await act(() => jest.advanceTimersByTimeAsync(11 * MINUTE_MS));

  expect(screen.getByText('2026-06-02')).toBeOnTheScreen();
});
