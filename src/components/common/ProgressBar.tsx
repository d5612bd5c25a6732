import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/theme/tones';
import { useTheme } from '@/theme/useTheme';
import { clampProgress, getProgressAccessibilityProps } from './progress';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** The accessible name. */
  label: string;
  tone?: Tone;
}

export function ProgressBar({ progress, label, tone = 'accent' }: ProgressBarProps): ReactElement {
  const { tones, radii } = useTheme();
  const shape = { height: 6, borderRadius: radii.full };
  return (
    <View
      {...getProgressAccessibilityProps(label, progress)}
      style={[shape, { backgroundColor: tones.neutral.tint }]}
    >
      <View
        style={[
          shape,
          { width: `${clampProgress(progress) * 100}%`, backgroundColor: tones[tone].foreground },
        ]}
      />
    </View>
  );
}
