import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Text } from '@/components/common/Text';
import { useTheme } from '@/theme/useTheme';
import { sumSegments, type ChartSegment } from './chartSegment';
import { useChartColors } from './useChartColors';

interface DonutChartProps {
  segments: ChartSegment[];
  /** The figure in the centre. */
  value: string;
  caption: string;
}

const SIZE = 124;
const STROKE_WIDTH = 13;
const SEGMENT_GAP = 3;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

export function DonutChart({ segments, value, caption }: DonutChartProps): ReactElement {
  const { tones } = useTheme();
  const chartColors = useChartColors();
  const arcs = segments.filter((segment) => segment.value > 0);
  const getLength = (parts: ChartSegment[]): number =>
    (sumSegments(parts) / sumSegments(arcs)) * CIRCUMFERENCE;
  const gap = arcs.length > 1 ? SEGMENT_GAP : 0;

  return (
    <View accessible style={styles.chart}>
      <View style={[StyleSheet.absoluteFill, styles.ring]}>
        <Svg width={SIZE} height={SIZE}>
          {arcs.length === 0 && <Circle {...RING} stroke={tones.neutral.tint} />}
          {arcs.map((arc, index) => (
            <Circle
              key={arc.tone}
              {...RING}
              stroke={chartColors[arc.tone]}
              strokeDasharray={[Math.max(getLength([arc]) - gap, 1), CIRCUMFERENCE]}
              strokeDashoffset={-getLength(arcs.slice(0, index)) - gap / 2}
            />
          ))}
        </Svg>
      </View>
      <Text variant="figure" maxFontSizeMultiplier={1.1}>
        {value}
      </Text>
      <Text variant="label" maxFontSizeMultiplier={1.1}>
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  ring: { transform: [{ rotate: '-90deg' }] },
});
