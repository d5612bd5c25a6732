import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { Tone } from '@/theme/tones';
import { useTheme } from '@/theme/useTheme';
import { Icon } from './Icon';
import { Stack } from './Stack';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: 32 | 44 | 64;
}

const SHAPES = {
  32: { iconSize: 17, borderRadius: 10 },
  44: { iconSize: 21, borderRadius: 12 },
  64: { iconSize: 28, borderRadius: 20 },
};

export function IconTile({ icon, tone = 'accent', size = 44 }: IconTileProps): ReactElement {
  const { tint } = useTheme().tones[tone];
  const { iconSize, borderRadius } = SHAPES[size];
  return (
    <Stack
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius, backgroundColor: tint }}
    >
      <Icon icon={icon} tone={tone} size={iconSize} />
    </Stack>
  );
}
