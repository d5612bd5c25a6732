import { renderHook } from '@testing-library/react-native';
import { createSearchIndex } from './searchIndex';
import { useSearch } from './useSearch';

function renderSearch() {
  const getSearchText = jest.fn(String);
  const index = createSearchIndex([...Array(1000).keys()], getSearchText);
  return { getSearchText, ...renderHook(() => useSearch(index, '')) };
}

it('indexes every item before the first keystroke', () => {
  const { getSearchText } = renderSearch();

  jest.runAllTimers();

  expect(getSearchText).toHaveBeenCalledTimes(1000);
});

it('stops indexing when the screen closes', () => {
  const { getSearchText, unmount } = renderSearch();
  jest.advanceTimersToNextTimer();

  unmount();
  jest.runAllTimers();

  expect(getSearchText).toHaveBeenCalledTimes(250);
});
