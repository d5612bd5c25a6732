import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useFormat } from '@/i18n/useFormat';
import type { Theme } from '@/theme/theme';
import { useStyles } from '@/theme/useStyles';

interface WeekStripDayProps {
  date: string;
  jobCount: number;
  isToday: boolean;
  isSelected: boolean;
  onPress: () => void;
}

const MAX_DOT_COUNT = 4;
const DOT_SIZE = 5;

export function WeekStripDay({
  date,
  jobCount,
  isToday,
  isSelected,
  onPress,
}: WeekStripDayProps): ReactElement {
  const { t } = useTranslation('jobs');
  const format = useFormat();
  const styles = useStyles(createStyles);
  const textProps = {
    color: isSelected ? 'onAccent' : undefined,
    tone: isToday && !isSelected ? 'accent' : undefined,
    maxFontSizeMultiplier: 1.15,
  } as const;

  return (
    <Touchable
      role="checkbox"
      aria-label={t('week.day', { date: format.date(date, 'long'), count: jobCount })}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.day, isToday && styles.today, isSelected && styles.selected]}>
        <Text variant="label" {...textProps}>
          {format.date(date, 'weekday')}
        </Text>
        <Text variant="sectionTitle" isTabular {...textProps}>
          {format.date(date, 'day')}
        </Text>
        <Row gap="xxs" style={{ height: DOT_SIZE }}>
          {Array.from({ length: Math.min(jobCount, MAX_DOT_COUNT) }, (_, index) => (
            <View key={index} style={[styles.dot, isSelected && styles.selectedDot]} />
          ))}
        </Row>
      </View>
    </Touchable>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    target: { flex: 1, paddingHorizontal: spacing.xxs },
    day: {
      alignItems: 'center',
      gap: spacing.xxs,
      paddingVertical: spacing.sm,
      borderRadius: radii.control,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    today: { borderColor: colors.accent },
    selected: { borderColor: colors.accent, backgroundColor: colors.accent },
    dot: {
      width: DOT_SIZE,
      height: DOT_SIZE,
      borderRadius: radii.full,
      backgroundColor: colors.accent,
    },
    selectedDot: { backgroundColor: colors.onAccent },
  });
