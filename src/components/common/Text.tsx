import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { Tone } from '@/theme/tones';
import type { TextVariant } from '@/theme/typography';
import { useTheme } from '@/theme/useTheme';

type TextColor = 'heading' | 'body' | 'muted' | 'onAccent';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: TextColor;
  /** Takes precedence over `color`. */
  tone?: Tone;
  align?: 'left' | 'center' | 'right';
  isTabular?: boolean;
}

const DEFAULT_COLORS: Record<TextVariant, TextColor> = {
  display: 'heading',
  screenTitle: 'heading',
  figure: 'heading',
  sectionTitle: 'heading',
  rowTitle: 'heading',
  body: 'body',
  bodyStrong: 'heading',
  secondary: 'muted',
  secondaryStrong: 'body',
  label: 'muted',
};

export function Text({
  variant = 'body',
  color = DEFAULT_COLORS[variant],
  tone,
  align,
  isTabular = variant === 'figure' || variant === 'display',
  style,
  ...textProps
}: TextProps): ReactElement {
  const { typography, colors, tones } = useTheme();
  return (
    <NativeText
      {...textProps}
      style={[
        typography[variant],
        { color: tone ? tones[tone].foreground : colors[color], textAlign: align, flexShrink: 1 },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
    />
  );
}
