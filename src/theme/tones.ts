import type { ColorScheme } from './colors';

/** `violet`, `cyan` and `pink` are decorative: they never signal a state. */
export type Tone =
  'accent' | 'danger' | 'warning' | 'success' | 'info' | 'neutral' | 'violet' | 'cyan' | 'pink';

export interface ToneColors {
  foreground: string;
  /** Opaque, so that `foreground` keeps its contrast on any surface. */
  tint: string;
}

export const TONES: Record<ColorScheme, Record<Tone, ToneColors>> = {
  dark: {
    accent: { foreground: '#fb923c', tint: '#45302a' },
    danger: { foreground: '#f87171', tint: '#432633' },
    warning: { foreground: '#fbbf24', tint: '#3f3929' },
    success: { foreground: '#34d399', tint: '#173f41' },
    info: { foreground: '#60a5fa', tint: '#1d3558' },
    neutral: { foreground: '#cbd5e1', tint: '#334155' },
    violet: { foreground: '#c4b5fd', tint: '#373562' },
    cyan: { foreground: '#22d3ee', tint: '#173e52' },
    pink: { foreground: '#f9a8d4', tint: '#452e4c' },
  },
  light: {
    accent: { foreground: '#c2410c', tint: '#fff0e5' },
    danger: { foreground: '#b91c1c', tint: '#fee7e7' },
    warning: { foreground: '#b45309', tint: '#fff5d9' },
    success: { foreground: '#047857', tint: '#dcf7ea' },
    info: { foreground: '#1e40af', tint: '#e1ebfe' },
    neutral: { foreground: '#475569', tint: '#e9eef4' },
    violet: { foreground: '#6d28d9', tint: '#efeafe' },
    cyan: { foreground: '#0e7490', tint: '#dff6fb' },
    pink: { foreground: '#be185d', tint: '#fde9f3' },
  },
};

const DECORATIVE_TONES = ['accent', 'info', 'violet', 'cyan', 'pink', 'success'] as const;

/** Returns a stable tone for `text`, such as a category or a person's name. */
export function getDecorativeTone(text: string): Tone {
  const checksum = [...text].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return DECORATIVE_TONES[checksum % DECORATIVE_TONES.length] ?? 'accent';
}
