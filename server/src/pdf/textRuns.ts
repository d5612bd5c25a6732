import type { Bidi } from 'bidi-js';
import { createRequire } from 'node:module';
import { findFallbackFont } from './fonts.ts';

/** A part of a line that has one font and one direction. */
export interface TextRun {
  text: string;
  /** Undefined for the base font. */
  fallbackFont: string | undefined;
}

interface LogicalRun {
  startIndex: number;
  /** The bidi embedding level, which is odd for right-to-left text. */
  level: number;
  fallbackFont: string | undefined;
  graphemes: string[];
}

/** fontkit lays text out from right to left if, and only if, it is in one of these scripts. */
const RIGHT_TO_LEFT_SCRIPT_PATTERN = /[\p{Script=Arabic}\p{Script=Hebrew}]/u;

// The package is CommonJS, but its types declare a default export.
const createBidi: () => Bidi = createRequire(import.meta.url)('bidi-js');
const bidi = createBidi();
const graphemeSegmenter = new Intl.Segmenter();

export function splitIntoGraphemes(text: string): string[] {
  return Array.from(graphemeSegmenter.segment(text), ({ segment }) => segment);
}

function groupGraphemes(line: string, levels: Uint8Array): LogicalRun[] {
  const runs: LogicalRun[] = [];
  for (const { segment, index } of graphemeSegmenter.segment(line)) {
    const level = levels[index] ?? 0;
    const fallbackFont = findFallbackFont(segment);
    const run = runs.at(-1);
    if (run?.level === level && run.fallbackFont === fallbackFont) run.graphemes.push(segment);
    else runs.push({ startIndex: index, level, fallbackFont, graphemes: [segment] });
  }
  return runs;
}

/** Mirrors brackets, and reverses the text where fontkit would take the wrong direction. */
function getDrawnText({ level, graphemes }: LogicalRun): string {
  const isRightToLeft = level % 2 === 1;
  const mirrored = isRightToLeft
    ? graphemes.map((grapheme) => bidi.getMirroredCharacter(grapheme) ?? grapheme)
    : graphemes;
  const isReversedByFontkit = RIGHT_TO_LEFT_SCRIPT_PATTERN.test(graphemes.join(''));
  return (isRightToLeft === isReversedByFontkit ? mirrored : mirrored.toReversed()).join('');
}

/** Returns the runs of one `line` from left to right, by the Unicode bidirectional algorithm. */
export function splitIntoRuns(line: string): TextRun[] {
  const embedding = bidi.getEmbeddingLevels(line);
  const runs = groupGraphemes(line, embedding.levels);
  const runsByStartIndex = new Map(runs.map((run) => [run.startIndex, run]));
  return bidi
    .getReorderedIndices(line, embedding)
    .flatMap((index) => runsByStartIndex.get(index) ?? [])
    .map((run) => ({ text: getDrawnText(run), fallbackFont: run.fallbackFont }));
}
