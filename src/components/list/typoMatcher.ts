import Fuse from 'fuse.js';

const MIN_WORD_LENGTH = 4;
const MAX_CANDIDATE_COUNT = 30;
const MAX_MATCH_COUNT = 6;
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

function countMissingLetters(word: string, candidate: string): number {
  let missingCount = 0;
  for (const letter of word) if (!candidate.includes(letter)) missingCount += 1;
  return missingCount;
}

/** Returns the words that share a part with `word` and lack the fewest of its letters. */
function findCandidates(word: string, knownWords: readonly string[]): string[] {
  const partMatches = splitIntoParts(word).flatMap((part) =>
    knownWords.filter((knownWord) => knownWord.includes(part)),
  );
  return [...new Set(partMatches)]
    .map((candidate) => ({ candidate, missingCount: countMissingLetters(word, candidate) }))
    .sort((a, b) => a.missingCount - b.missingCount)
    .slice(0, MAX_CANDIDATE_COUNT)
    .map(({ candidate }) => candidate);
}

/** Fuse counts two swapped letters as two typos, which is too many for a name such as "jhon". */
function findTranspositions(word: string, knownWords: readonly string[]): string[] {
  const knownText = knownWords.join(' ');
  return [...word.slice(1)]
    .map((letter, index) => word.slice(0, index) + letter + word[index] + word.slice(index + 2))
    .filter((spelling) => knownText.includes(spelling));
}

/** Returns the closest of `knownWords`. Fuse is slow, so it ranks only a few candidates. */
export function findSimilarWords(word: string, knownWords: readonly string[]): string[] {
  const transpositions = findTranspositions(word, knownWords);
  if (transpositions.length > 0) return transpositions;
  const options = { threshold: THRESHOLD, ignoreLocation: true };
  const fuse = new Fuse(findCandidates(word, knownWords), options);
  return fuse.search(word, { limit: MAX_MATCH_COUNT }).map(({ item }) => item);
}
