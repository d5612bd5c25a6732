import type { ReactElement } from 'react';
import { getDecorativeTone } from '@/theme/tones';
import { useTheme } from '@/theme/useTheme';
import { Stack } from './Stack';
import { Text } from './Text';

interface AvatarProps {
  name: string;
  size?: 32 | 44 | 64;
}

const TEXT_VARIANTS = { 32: 'label', 44: 'bodyStrong', 64: 'figure' } as const;

function getInitials(name: string): string {
  const initials = name.split(/\s+/).flatMap((word) => word.match(/[\p{L}\p{N}]/u)?.[0] ?? []);
  return [...initials.slice(0, 1), ...initials.slice(1).slice(-1)].join('').toUpperCase();
}

export function Avatar({ name, size = 44 }: AvatarProps): ReactElement {
  const tone = getDecorativeTone(name);
  const { tint } = useTheme().tones[tone];
  return (
    <Stack
      aria-hidden
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: size / 2, backgroundColor: tint }}
    >
      <Text variant={TEXT_VARIANTS[size]} tone={tone} allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </Stack>
  );
}
