import { allowsTypos, createTypoMatcher, type TypoMatcher } from './typoMatcher';

export interface SearchIndex<Item> {
  /** Returns the items that match every word of `query`, in their original order. */
  search(query: string): readonly Item[];
}

const NON_ASCII_PATTERN = /[\u0080-\uffff]/;

/** Letters that Unicode decomposition does not reduce to ASCII. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ß: 'ss',
  æ: 'ae',
  ı: 'i',
  '’': "'",
};

export function normalizeText(text: string): string {
  // On Hermes `normalize` calls into the platform, which is slow for thousands of texts.
  if (!NON_ASCII_PATTERN.test(text)) return text.toLowerCase();
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|[łøđßæı’]/g, (character) => LETTER_REPLACEMENTS[character] ?? '');
}

function containsAny(text: string, spellings: readonly string[]): boolean {
  for (const spelling of spellings) if (text.includes(spelling)) return true;
  return false;
}

/** Creating the index is free: it reads `items` on the first query that is not blank. */
export function createSearchIndex<Item>(
  items: readonly Item[],
  getSearchText: (item: Item) => string,
): SearchIndex<Item> {
  let entries: { item: Item; text: string }[] | undefined;
  let findSimilarWords: TypoMatcher | undefined;
  const spellingsByWord = new Map<string, string[]>();

  function getEntries() {
    entries ??= items.map((item) => ({ item, text: normalizeText(getSearchText(item)) }));
    return entries;
  }

  function findSpellings(word: string): string[] {
    if (!allowsTypos(word) || getEntries().some(({ text }) => text.includes(word))) return [word];
    findSimilarWords ??= createTypoMatcher(getEntries().map(({ text }) => text));
    return findSimilarWords(word);
  }

  return {
    search(query) {
      const words = normalizeText(query).match(/\S+/g);
      if (!words) return items;
      let matches = getEntries();
      for (const word of words) {
        const spellings = spellingsByWord.get(word) ?? findSpellings(word);
        spellingsByWord.set(word, spellings);
        matches = matches.filter(({ text }) => containsAny(text, spellings));
      }
      return matches.map(({ item }) => item);
    },
  };
}
