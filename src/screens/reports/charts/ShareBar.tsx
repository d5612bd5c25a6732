import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useTheme } from '@/theme/useTheme';
import { sumSegments, type ChartSegment } from './chartSegment';
import { useChartColors } from './useChartColors';

interface ShareBarProps {
  segments: ChartSegment[];
  /** The value of a full bar. */
  maxValue: number;
}

const HEIGHT = 8;

/** A horizontal bar beside figures that say the same, so screen readers skip it. */
export function ShareBar({ segments, maxValue }: ShareBarProps): ReactElement {
  const { tones, radii } = useTheme();
  const chartColors = useChartColors();
  const total = sumSegments(segments);
  const getPercent = (value: number, whole: number): `${number}%` =>
    `${whole > 0 ? Math.min(value / whole, 1) * 100 : 0}%`;
  const shape = { height: HEIGHT, borderRadius: radii.full, overflow: 'hidden' } as const;

  return (
    <View aria-hidden style={[shape, { backgroundColor: tones.neutral.tint }]}>
      <View style={[shape, { width: getPercent(total, maxValue) }]}>
        <Svg width="100%" height={HEIGHT}>
          {segments.map(({ value, tone }, index) => (
            <Rect
              key={tone}
              x={getPercent(sumSegments(segments.slice(0, index)), total)}
              width={getPercent(value, total)}
              height={HEIGHT}
              fill={chartColors[tone]}
            />
          ))}
        </Svg>
      </View>
    </View>
  );
}
