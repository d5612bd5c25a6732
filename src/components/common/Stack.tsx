import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import type { Spacing } from '@/theme/theme';
import { useTheme } from '@/theme/useTheme';

export interface StackProps extends ViewProps {
  gap?: Spacing;
  padding?: Spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  flex?: number;
}

export function Stack({
  gap = 'md',
  padding,
  align,
  justify,
  flex,
  style,
  ...viewProps
}: StackProps): ReactElement {
  const { spacing } = useTheme();
  const layout = {
    gap: spacing[gap],
    padding: padding && spacing[padding],
    alignItems: align,
    justifyContent: justify,
    flex,
  };
  return <View {...viewProps} style={[layout, style]} />;
}
