import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import type { Tone } from '@/theme/tones';
import { useTheme } from '@/theme/useTheme';
import { clampProgress, getProgressAccessibilityProps } from './progress';

interface ProgressRingProps {
  /** From 0 to 1. */
  progress: number;
  /** The accessible name. */
  label: string;
  tone?: Tone;
  size?: number;
  /** Shown in the centre. */
  children?: ReactNode;
}

export function ProgressRing({
  progress,
  label,
  tone = 'accent',
  size = 64,
  children,
}: ProgressRingProps): ReactElement {
  const { tones } = useTheme();
  const strokeWidth = Math.round(size / 11);
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };

  return (
    <View
      {...getProgressAccessibilityProps(label, progress)}
      style={{ width: size, height: size, alignItems: 'center', justifyContent: 'center' }}
    >
      <View style={[StyleSheet.absoluteFill, { transform: [{ rotate: '-90deg' }] }]}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={tones.neutral.tint} />
          {progress > 0 && (
            <Circle
              {...circle}
              stroke={tones[tone].foreground}
              strokeLinecap="round"
              strokeDasharray={[circumference * clampProgress(progress), circumference]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}
