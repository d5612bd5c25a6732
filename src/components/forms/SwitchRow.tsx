import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useDevice } from '@/device/DeviceContext';
import type { Theme } from '@/theme/theme';
import { useStyles } from '@/theme/useStyles';
import { useTheme } from '@/theme/useTheme';
import { Stack } from '../common/Stack';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

const THUMB_TRAVEL = 20;

/** The whole row is the switch, because the platform's control is too small for a gloved hand. */
export function SwitchRow({
  label,
  hint,
  value,
  onChange,
  isDisabled,
}: SwitchRowProps): ReactElement {
  const { feedback } = useDevice();
  const { durations } = useTheme();
  const styles = useStyles(createStyles);
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: durations.fast }) }],
  }));

  function handlePress(): void {
    feedback.playHaptic('selection');
    onChange(!value);
  }

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      disabled={isDisabled}
      onPress={handlePress}
      style={styles.row}
    >
      <Stack flex={1} gap="xxs">
        <Text color="heading">{label}</Text>
        {hint ? <Text variant="secondary">{hint}</Text> : null}
      </Stack>
      <View style={[styles.track, value && styles.checkedTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const createStyles = ({ colors, radii, sizes, spacing }: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.lg,
      minHeight: sizes.touchTarget,
    },
    track: {
      width: 50,
      padding: 3,
      borderRadius: radii.full,
      backgroundColor: colors.borderStrong,
    },
    checkedTrack: { backgroundColor: colors.accent },
    thumb: { width: 24, height: 24, borderRadius: radii.full, backgroundColor: colors.thumb },
  });
