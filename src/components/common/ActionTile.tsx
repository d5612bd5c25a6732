import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { Tone } from '@/theme/tones';
import { useTheme } from '@/theme/useTheme';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface ActionTileProps {
  label: string;
  icon: LucideIcon;
  tone?: Tone;
  onPress: () => void;
}

/** Shares the width of a `Row` with up to three siblings. */
export function ActionTile({ label, icon, tone, onPress }: ActionTileProps): ReactElement {
  const { spacing } = useTheme();
  return (
    <Card
      padding="xxs"
      gap="sm"
      accessibilityLabel={label}
      onPress={onPress}
      style={{ flex: 1, alignSelf: 'stretch', alignItems: 'center', paddingVertical: spacing.md }}
    >
      <IconTile icon={icon} tone={tone} />
      <Text
        variant="label"
        color="body"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={1.1}
      >
        {label}
      </Text>
    </Card>
  );
}
