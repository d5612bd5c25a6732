import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/theme/tones';
import { useTheme } from '@/theme/useTheme';
import { Text } from './Text';

const MAX_COUNT = 99;

/** Overlays the top right corner of its parent, whose accessible name should state `count`. */
export function CountBadge({ count, tone }: { count: number; tone: Tone }): ReactElement | null {
  const { foreground } = useTheme().tones[tone];
  if (count === 0) return null;
  return (
    <View aria-hidden style={[styles.badge, { backgroundColor: foreground }]}>
      <Text variant="label" color="onAccent" isTabular allowFontScaling={false}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    pointerEvents: 'none',
    position: 'absolute',
    top: -3,
    right: 0,
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: 9,
  },
});
