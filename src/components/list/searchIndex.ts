import { allowsTypos, findSimilarWords } from './typoMatcher';

export interface SearchIndex<Item> {
  /** Returns the items that match every word of `query`, in their original order. */
  search(query: string): readonly Item[];
  /** Indexes a few more items ahead of the first search. Returns false when none is left. */
  indexNextBatch(): boolean;
}

/** Keeps a batch within a third of a frame without a JIT compiler. */
const BATCH_SIZE = 250;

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

/** One pattern scans a text faster than a loop over `spellings` does. */
function createSpellingPattern(spellings: readonly string[]): RegExp {
  return new RegExp(spellings.map((spelling) => spelling.replace(/\W/g, '\\$&')).join('|'));
}

/** Creating the index is free. A query that is not blank first indexes the items that are left. */
export function createSearchIndex<Item>(
  items: readonly Item[],
  getSearchText: (item: Item) => string,
): SearchIndex<Item> {
  const entries: { item: Item; text: string }[] = [];
  const knownWords = new Set<string>();
  const matchesByPhrase = new Map<string, typeof entries>();

  function indexNextBatch(): boolean {
    for (const item of items.slice(entries.length, entries.length + BATCH_SIZE)) {
      const text = normalizeText(getSearchText(item));
      entries.push({ item, text });
      for (const word of text.split(' ')) if (allowsTypos(word)) knownWords.add(word);
    }
    return entries.length < items.length;
  }

  function findSpellings(word: string): string[] {
    const isTypo = allowsTypos(word) && !entries.some(({ text }) => text.includes(word));
    return isTypo ? [word, ...findSimilarWords(word, [...knownWords])] : [word];
  }

  /** The matches of all but the last of `words` are cached from the earlier keystrokes. */
  function findMatches(words: string[]): typeof entries {
    const lastWord = words.at(-1);
    if (lastWord === undefined) return entries;
    const phrase = words.join(' ');
    let matches = matchesByPhrase.get(phrase);
    if (!matches) {
      const pattern = createSpellingPattern(findSpellings(lastWord));
      matches = findMatches(words.slice(0, -1)).filter(({ text }) => pattern.test(text));
      matchesByPhrase.set(phrase, matches);
    }
    return matches;
  }

  return {
    indexNextBatch,
    search(query) {
      const words = normalizeText(query).match(/\S+/g);
      if (!words) return items;
      while (entries.length < items.length) indexNextBatch();
      return findMatches(words).map(({ item }) => item);
    },
  };
}
