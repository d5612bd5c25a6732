import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { Tone } from '@/theme/tones';
import { Card } from './Card';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

interface StatCardProps {
  label: string;
  value: string;
  caption?: string;
  icon?: LucideIcon;
  /** Colours the icon. */
  tone?: Tone;
  valueTone?: Tone;
  onPress?: () => void;
}

const MAX_LARGE_VALUE_LENGTH = 9;

/** Shares the width of a `Row` with its siblings. */
export function StatCard({
  label,
  value,
  caption,
  icon,
  tone = 'accent',
  valueTone,
  onPress,
}: StatCardProps): ReactElement {
  return (
    <Card gap="xs" onPress={onPress} style={{ flex: 1, alignSelf: 'stretch' }}>
      <Row gap="sm">
        {icon && <Icon icon={icon} tone={tone} size={16} />}
        <Text variant="secondaryStrong" color="muted">
          {label}
        </Text>
      </Row>
      <Text
        variant={value.length > MAX_LARGE_VALUE_LENGTH ? 'sectionTitle' : 'figure'}
        tone={valueTone}
        isTabular
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {value}
      </Text>
      {caption ? <Text variant="secondary">{caption}</Text> : null}
    </Card>
  );
}
