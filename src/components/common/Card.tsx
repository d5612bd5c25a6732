import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Spacing, Theme } from '@/theme/theme';
import { useStyles } from '@/theme/useStyles';
import { useTheme } from '@/theme/useTheme';
import { Touchable } from './Touchable';

interface CardProps {
  padding?: Spacing;
  gap?: Spacing;
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({
  padding = 'lg',
  gap = 'md',
  onPress,
  accessibilityLabel,
  style,
  children,
}: CardProps): ReactElement {
  const { spacing } = useTheme();
  const styles = useStyles(createStyles);
  const cardStyle = [styles.card, { padding: spacing[padding], gap: spacing[gap] }, style];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={cardStyle}>
      {children}
    </Touchable>
  );
}

const createStyles = ({ colors, radii }: Theme) =>
  StyleSheet.create({
    card: {
      overflow: 'hidden',
      borderRadius: radii.card,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
  });
