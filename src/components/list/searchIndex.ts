import Fuse from 'fuse.js';

export interface SearchIndex<Item> {
  /** Returns the items that match every word of `query`, in their original order. */
  search(query: string): readonly Item[];
}

const MIN_TYPO_WORD_LENGTH = 4;
const MAX_TYPO_CANDIDATE_COUNT = 10;
const TYPO_THRESHOLD = 0.34;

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
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|[łøđßæı’]/g, (character) => LETTER_REPLACEMENTS[character] ?? '');
}

function splitWords(text: string): string[] {
  return text.split(/\s+/).filter((word) => word !== '');
}

/** A near miss of a SKU, plate or phone number is another record, so those get no typo matching. */
function allowsTypos(word: string): boolean {
  return word.length >= MIN_TYPO_WORD_LENGTH && !/[\d@]/.test(word);
}

/** Creating the index is free: it reads `items` on the first query that is not blank. */
export function createSearchIndex<Item>(
  items: readonly Item[],
  getSearchText: (item: Item) => string,
): SearchIndex<Item> {
  let entries: { item: Item; text: string }[] | undefined;
  let wordIndex: Fuse<string> | undefined;

  function getEntries() {
    entries ??= items.map((item) => ({ item, text: normalizeText(getSearchText(item)) }));
    return entries;
  }

  function findSimilarWords(word: string): string[] {
    if (!wordIndex) {
      const distinctWords = new Set(
        splitWords(
          getEntries()
            .map(({ text }) => text)
            .join(' '),
        ),
      );
      wordIndex = new Fuse([...distinctWords].filter(allowsTypos), {
        threshold: TYPO_THRESHOLD,
        ignoreLocation: true,
      });
    }
    return wordIndex.search(word, { limit: MAX_TYPO_CANDIDATE_COUNT }).map(({ item }) => item);
  }

  function getSpellings(word: string): string[] {
    const isKnown = getEntries().some(({ text }) => text.includes(word));
    return isKnown || !allowsTypos(word) ? [word] : findSimilarWords(word);
  }

  return {
    search(query) {
      const words = splitWords(normalizeText(query));
      if (words.length === 0) return items;
      return words
        .map(getSpellings)
        .reduce(
          (matches, spellings) =>
            matches.filter(({ text }) => spellings.some((spelling) => text.includes(spelling))),
          getEntries(),
        )
        .map(({ item }) => item);
    },
  };
}
