import type { ColorScheme } from './colors';
import type { Tone } from './tones';

/** Fills for chart marks. They need only 3:1 contrast, so they are brighter than a tone's text. */
export const CHART_COLORS: Record<ColorScheme, Record<Tone, string>> = {
  dark: {
    accent: '#f97316',
    danger: '#f87171',
    warning: '#fbbf24',
    success: '#34d399',
    info: '#60a5fa',
    neutral: '#94a3b8',
    violet: '#a78bfa',
    cyan: '#22d3ee',
    pink: '#f472b6',
  },
  light: {
    accent: '#f26511',
    danger: '#e11d48',
    warning: '#d97706',
    success: '#059669',
    info: '#3b82f6',
    neutral: '#64748b',
    violet: '#8b5cf6',
    cyan: '#0aa2c0',
    pink: '#ec4899',
  },
};
