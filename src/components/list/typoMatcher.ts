import Fuse from 'fuse.js';

const MIN_WORD_LENGTH = 4;
const MAX_MATCH_COUNT = 10;
/** The share of a word's letters that may be wrong. */
const THRESHOLD = 0.34;

/** A near miss of a SKU, plate or phone number is another record, so those get no typo matching. */
export function allowsTypos(word: string): boolean {
  return word.length >= MIN_WORD_LENGTH && !/[\d@]/.test(word);
}

/** Splits `word` into more parts than it can have typos, so that every match contains one intact. */
function splitIntoParts(word: string): string[] {
  const partCount = Math.floor(word.length * THRESHOLD) + 1;
  const partLength = word.length / partCount;
  return Array.from({ length: partCount }, (_, index) =>
    word.slice(Math.round(index * partLength), Math.round((index + 1) * partLength)),
  );
}

/** Returns the closest of `knownWords`. Fuse runs only on those that share a part with `word`. */
export function findSimilarWords(word: string, knownWords: readonly string[]): string[] {
  const candidates = splitIntoParts(word).flatMap((part) =>
    knownWords.filter((knownWord) => knownWord.includes(part)),
  );
  const fuse = new Fuse([...new Set(candidates)], { threshold: THRESHOLD, ignoreLocation: true });
  return fuse.search(word, { limit: MAX_MATCH_COUNT }).map(({ item }) => item);
}
