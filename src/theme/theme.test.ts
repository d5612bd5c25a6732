import { THEMES } from './theme';

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function findLowContrastPairs(foregrounds, backgrounds) {
  return foregrounds
    .flatMap((foreground) => backgrounds.map((background) => [foreground, background]))
    .filter((pair) => {
      const luminances = pair.map(getLuminance);
      return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05) < 4.5;
    });
}

describe.each(['dark', 'light'])('contrast of 4.5:1 in the %s theme', (colorScheme) => {
  const { colors, tones } = THEMES[colorScheme];

  it('holds for text on every surface', () => {
    const surfaces = [colors.background, colors.surface, colors.raised, colors.input];
    expect(findLowContrastPairs([colors.heading, colors.body, colors.muted], surfaces)).toEqual([]);
  });

  it('holds for text on the accent and on badges', () => {
    const fills = [colors.accent, tones.accent.foreground, tones.danger.foreground];
    expect(findLowContrastPairs([colors.onAccent], fills)).toEqual([]);
  });

  it.each(Object.keys(tones))('holds for %s and body text on the tint and on cards', (tone) => {
    const { foreground, tint } = tones[tone];
    expect(
      findLowContrastPairs([foreground, colors.body], [tint, colors.surface, colors.background]),
    ).toEqual([]);
  });
});
