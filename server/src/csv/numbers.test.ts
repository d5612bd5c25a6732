import { describe, expect, it } from 'vitest';
import { inferNumberFormat, parseNumberCell, resolveNumber } from './numbers.ts';

function readNumber(text, { otherTexts = [], delimiter = ',' } = {}) {
  const format = inferNumberFormat([text, ...otherTexts].map(parseNumberCell), delimiter);
  return resolveNumber(parseNumberCell(text), format)?.toFixed() ?? 'ambiguous';
}

describe('numbers in a file', () => {
  it.each([
    ['19,50', '19.5'],
    ['19,5', '19.5'],
    ['0,125', '0.125'],
    ['.5', '0.5'],
    ['$1,024.50', '1024.5'],
    ['1.024,50 €', '1024.5'],
    ['1\u202F024,50', '1024.5'],
    ["1'024.50", '1024.5'],
    ['1,234,567', '1234567'],
    ['Rs.1,00,000', '100000'],
    ['1.28E+02', '128'],
    ['−3', '-3'],
    ['($3.50)', '-3.5'],
  ])('reads %s as %s', (text, expected) => {
    expect(readNumber(text)).toBe(expected);
  });

  it.each(['abc', '1 1/2', '1-2', '2 x 128', '1,2,3', '12/03/2030'])('refuses %s', (text) => {
    expect(parseNumberCell(text)).toBeNull();
  });

  it.each([
    ['7,040', [], ',', 'ambiguous'],
    ['7,040', ['64.00'], ',', '7040'],
    ['7,040', ['19,50'], ';', '7.04'],
    ['7,040', ['64.00', '19,50'], ',', 'ambiguous'],
    ['1,500', ['19,50'], ';', 'ambiguous'],
    ['3.785', [], ',', '3.785'],
    ['3.785', [], ';', 'ambiguous'],
    ['3.785', ['19,50'], ';', '3785'],
  ])('reads %s beside %j, delimited by "%s", as %s', (text, otherTexts, delimiter, expected) => {
    expect(readNumber(text, { otherTexts, delimiter })).toBe(expected);
  });
});
