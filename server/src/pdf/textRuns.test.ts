import { describe, expect, it } from 'vitest';
import { splitIntoRuns } from './textRuns.ts';

function listRunTexts(line: string) {
  return splitIntoRuns(line).map((run) => run.text);
}

describe('splitIntoRuns', () => {
  it('starts a run where the font changes', () => {
    expect(listRunTexts('Mei 王 🚗')).toEqual(['Mei ', '王', ' ', '🚗']);
  });

  it('orders the words of a right-to-left name from right to left', () => {
    expect(listRunTexts('שרה כהן')).toEqual(['כהן', ' ', 'שרה']);
  });

  it('keeps a number in right-to-left text from left to right', () => {
    expect(listRunTexts('הרצל 12')).toEqual(['12', ' ', 'הרצל']);
  });

  it('mirrors the brackets of right-to-left text', () => {
    expect(listRunTexts('שרה (כהן)')).toEqual(['(', 'כהן', ') ', 'שרה']);
  });

  it('reverses Arabic digits, which fontkit reverses again', () => {
    expect(listRunTexts('١٢')).toEqual(['٢١']);
  });
});
