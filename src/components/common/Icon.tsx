import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Colors } from '@/theme/colors';
import type { Tone } from '@/theme/tones';
import { useTheme } from '@/theme/useTheme';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: keyof Colors;
  /** Takes precedence over `color`. */
  tone?: Tone;
}

/** A decorative icon: the text or control beside it carries the accessible name. */
export function Icon({ icon: Glyph, size, color = 'muted', tone }: IconProps): ReactElement {
  const { colors, tones, sizes } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size ?? sizes.icon} color={tone ? tones[tone].foreground : colors[color]} />
    </View>
  );
}
