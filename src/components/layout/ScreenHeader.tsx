import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import type { Theme } from '@/theme/theme';
import { useStyles } from '@/theme/useStyles';
import { useTheme } from '@/theme/useTheme';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Row';
import { Stack } from '../common/Stack';
import { Text } from '../common/Text';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  isLarge?: boolean;
  /** Draws the divider and collapses a large title. */
  isScrolled: boolean;
  onBack?: () => void;
  onClose?: () => void;
  actions?: ReactNode;
}

const LARGE_HEADER_HEIGHT = 80;

export function ScreenHeader({
  title,
  subtitle,
  isLarge = false,
  isScrolled,
  onBack,
  onClose,
  actions,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { sizes, durations } = useTheme();
  const styles = useStyles(createStyles);
  const isExpanded = isLarge && !isScrolled;
  const minHeight = isExpanded ? LARGE_HEADER_HEIGHT : sizes.header;
  const heightStyle = useAnimatedStyle(() => ({
    minHeight: withTiming(minHeight, { duration: durations.fast }),
  }));

  return (
    <Animated.View style={[styles.header, isScrolled && styles.divided, heightStyle]}>
      {onBack && <IconButton icon={ChevronLeft} label={t('actions.back')} onPress={onBack} />}
      {onClose && <IconButton icon={X} label={t('actions.close')} onPress={onClose} />}
      <Stack flex={1} gap="none">
        <Text
          role="heading"
          variant={isExpanded ? 'screenTitle' : 'sectionTitle'}
          numberOfLines={1}
          // The large title is already bigger than a scaled small one, and would be cut off.
          maxFontSizeMultiplier={isExpanded ? 1 : 1.3}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      {actions ? <Row gap="xs">{actions}</Row> : null}
    </Animated.View>
  );
}

const createStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.xs,
      borderBottomWidth: 1,
      borderBottomColor: 'transparent',
    },
    divided: { borderBottomColor: colors.border },
  });
