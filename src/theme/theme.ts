import { COLORS, type Colors, type ColorScheme } from './colors';
import { TONES, type Tone, type ToneColors } from './tones';
import { TYPOGRAPHY } from './typography';

const METRICS = {
  spacing: { none: 0, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 },
  radii: { small: 8, control: 12, card: 16, sheet: 24, full: 999 },
  sizes: { touchTarget: 48, checklistRow: 56, header: 64, fab: 58, icon: 20, smallIcon: 16 },
  /** Milliseconds. */
  durations: { fast: 150, normal: 250 },
  typography: TYPOGRAPHY,
} as const;

export type Spacing = keyof typeof METRICS.spacing;
export type ThemePreference = ColorScheme | 'system';

export type Theme = typeof METRICS & {
  colorScheme: ColorScheme;
  colors: Colors;
  tones: Record<Tone, ToneColors>;
};

export const THEMES: Record<ColorScheme, Theme> = {
  dark: { ...METRICS, colorScheme: 'dark', colors: COLORS.dark, tones: TONES.dark },
  light: { ...METRICS, colorScheme: 'light', colors: COLORS.light, tones: TONES.light },
};
