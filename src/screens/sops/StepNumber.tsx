import type { ReactElement } from 'react';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { useTheme } from '@/theme/useTheme';

export function StepNumber({ number }: { number: number }): ReactElement {
  const { radii, spacing, tones } = useTheme();
  const style = {
    minWidth: spacing.xxl,
    minHeight: spacing.xxl,
    borderRadius: radii.full,
    backgroundColor: tones.accent.tint,
  };
  return (
    <Stack align="center" justify="center" style={style}>
      <Text variant="secondaryStrong" tone="accent" isTabular>
        {number}
      </Text>
    </Stack>
  );
}
