export type ColorScheme = 'light' | 'dark';

export interface Colors {
  background: string;
  surface: string;
  raised: string;
  border: string;
  controlBorder: string;
  /** A sheet's handle or a switch's track, with 3:1 contrast against `surface`. */
  borderStrong: string;
  input: string;
  inputBorder: string;
  thumb: string;
  heading: string;
  body: string;
  muted: string;
  accent: string;
  onAccent: string;
  backdrop: string;
  shadow: string;
}

export const COLORS: Record<ColorScheme, Colors> = {
  dark: {
    background: '#0f172a',
    surface: '#1e293b',
    raised: '#334155',
    border: '#2c3a4f',
    controlBorder: '#3b4a61',
    borderStrong: '#66768d',
    input: '#162033',
    inputBorder: '#475569',
    thumb: '#f8fafc',
    heading: '#f1f5f9',
    body: '#cbd5e1',
    muted: '#a3b1c6',
    accent: '#f97316',
    onAccent: '#0f172a',
    backdrop: 'rgba(2, 6, 23, 0.78)',
    shadow: 'rgba(2, 6, 23, 0.5)',
  },
  light: {
    background: '#f8fafc',
    surface: '#ffffff',
    raised: '#f1f5f9',
    border: '#e2e8f0',
    controlBorder: '#d3dce7',
    borderStrong: '#8794a8',
    input: '#ffffff',
    inputBorder: '#bcc7d6',
    thumb: '#ffffff',
    heading: '#0f172a',
    body: '#334155',
    muted: '#5b6b82',
    accent: '#c2410c',
    onAccent: '#ffffff',
    backdrop: 'rgba(15, 23, 42, 0.6)',
    shadow: 'rgba(15, 23, 42, 0.18)',
  },
};
