/** The Glossbay mark, a water drop with a gloss sparkle, in a square view box of `size` units. */
export const BRAND_MARK = {
  size: 96,
  cornerRadius: 24,
  /** A gradient from the top left to the bottom right. */
  tileColors: ['#fb923c', '#ea580c'],
  glyphColor: '#ffffff',
  /** Fill with the even-odd rule: the second subpath cuts a highlight out of the drop. */
  dropPath:
    'M43.6 19.6a3.1 3.1 0 0 1 4.8 0C56.5 29.5 68 43.5 68 57a22 22 0 0 1-44 0c0-13.5 11.5-27.5 19.6-37.4Z' +
    'M33.5 54.5A2.5 2.5 0 0 0 31 57a15 15 0 0 0 15 15 2.5 2.5 0 0 0 0-5 10 10 0 0 1-10-10 2.5 2.5 0 0 0-2.5-2.5Z',
  sparklePath:
    'M70 16c1.2 7.2 3.8 9.8 11 11-7.2 1.2-9.8 3.8-11 11-1.2-7.2-3.8-9.8-11-11 7.2-1.2 9.8-3.8 11-11Z',
} as const;
