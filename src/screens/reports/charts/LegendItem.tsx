import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import type { Tone } from '@/theme/tones';
import { useTheme } from '@/theme/useTheme';
import { useChartColors } from './useChartColors';

interface LegendItemProps {
  label: string;
  /** A percentage, after the label. */
  share?: string;
  value: string;
  tone: Tone;
}

const DOT_SIZE = 10;

export function LegendItem({ label, share, value, tone }: LegendItemProps): ReactElement {
  const { radii } = useTheme();
  const chartColors = useChartColors();
  const dot = { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radii.full };
  return (
    <Row accessible gap="sm">
      <View style={[dot, { backgroundColor: chartColors[tone] }]} />
      <Row flex={1} gap="sm" align="baseline">
        <Text>{label}</Text>
        {share ? <Text variant="secondary">{share}</Text> : null}
      </Row>
      <Text variant="bodyStrong" isTabular>
        {value}
      </Text>
    </Row>
  );
}
