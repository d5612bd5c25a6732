import { createSearchIndex } from './searchIndex';

const names = ['Glass Cleaner GC-100', 'Wheel Cleaner WC-200', 'Crème Wax', 'Łukasz Nowak'];
const index = createSearchIndex(names, (name) => name);

it.each([
  ['returns every item for a blank query', ' ', names],
  ['requires every word, in any order', 'clean GLASS', ['Glass Cleaner GC-100']],
  ['ignores accents', 'creme', ['Crème Wax']],
  ['ignores a stroke through a letter', 'luk', ['Łukasz Nowak']],
  ['forgives a typo', 'wheel claener', ['Wheel Cleaner WC-200']],
  ['forgives a typo in the first letter', 'qheel', ['Wheel Cleaner WC-200']],
  ['forgives a typo in the last letter', 'glasz', ['Glass Cleaner GC-100']],
  ['forgives two swapped letters in a short word', 'nwoak', ['Łukasz Nowak']],
  ['reads punctuation literally', 'g.*(', []],
  ['does not treat a different code as a typo', 'gc-101', []],
  ['finds nothing for an unrelated word', 'polish', []],
])('%s', (_title, query, expected) => {
  expect(index.search(query)).toEqual(expected);
});

it('does not read the items until a query needs them', () => {
  const getSearchText = jest.fn();
  createSearchIndex(names, getSearchText).search('');
  expect(getSearchText).not.toHaveBeenCalled();
});

it('finds an item that no batch has reached yet', () => {
  const numberIndex = createSearchIndex([...Array(1000).keys()], String);
  numberIndex.indexNextBatch();

  expect(numberIndex.search('999')).toEqual([999]);
});
