import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/common/Text';
import type { Theme } from '@/theme/theme';
import { useStyles } from '@/theme/useStyles';

export const MARK_BADGE_SIZE = 28;

/** The numbered disc of the damage mark at `index`. */
export function MarkBadge({ index }: { index: number }): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.badge}>
      <Text variant="secondaryStrong" color="onAccent" allowFontScaling={false} isTabular>
        {index + 1}
      </Text>
    </View>
  );
}

const createStyles = ({ colors, radii }: Theme) =>
  StyleSheet.create({
    badge: {
      alignItems: 'center',
      justifyContent: 'center',
      width: MARK_BADGE_SIZE,
      height: MARK_BADGE_SIZE,
      borderRadius: radii.full,
      borderWidth: 2,
      borderColor: colors.surface,
      backgroundColor: colors.accent,
    },
  });
