import type { TextStyle } from 'react-native';

const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

const { regular, medium, semibold, bold } = FONT_FAMILIES;

export const TYPOGRAPHY = {
  display: { fontFamily: bold, fontSize: 34, lineHeight: 40, letterSpacing: -0.8 },
  screenTitle: { fontFamily: bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  figure: { fontFamily: bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  sectionTitle: { fontFamily: semibold, fontSize: 17, lineHeight: 24, letterSpacing: -0.2 },
  rowTitle: { fontFamily: semibold, fontSize: 16, lineHeight: 22, letterSpacing: -0.15 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: semibold, fontSize: 15, lineHeight: 22 },
  secondary: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  secondaryStrong: { fontFamily: medium, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: semibold, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
