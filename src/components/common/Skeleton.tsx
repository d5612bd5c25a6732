import { useEffect, type ReactElement } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useTheme } from '@/theme/useTheme';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
}

const PULSE_MS = 900;

export function Skeleton({ width = '100%', height = 14 }: SkeletonProps): ReactElement {
  const { tones, radii } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    // Reanimated skips the animation when the system asks for reduced motion.
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      aria-hidden
      style={[
        { width, height, borderRadius: radii.control, backgroundColor: tones.neutral.tint },
        pulseStyle,
      ]}
    />
  );
}
