import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { Tone } from '@/theme/tones';
import { useTheme } from '@/theme/useTheme';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Pill({ label, tone = 'neutral', icon }: PillProps): ReactElement {
  const { tones, radii, spacing } = useTheme();
  // The outer row keeps the pill at its own width inside a column that stretches its children.
  return (
    <Row style={{ maxWidth: '100%' }}>
      <Row
        gap="xs"
        style={{
          flexShrink: 1,
          paddingHorizontal: spacing.sm,
          paddingVertical: 3,
          borderRadius: radii.full,
          backgroundColor: tones[tone].tint,
        }}
      >
        {icon && <Icon icon={icon} tone={tone} size={12} />}
        <Text variant="label" tone={tone} numberOfLines={1}>
          {label}
        </Text>
      </Row>
    </Row>
  );
}
