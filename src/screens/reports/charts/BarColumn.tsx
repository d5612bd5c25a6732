import { useId, type ReactElement } from 'react';
import { ClipPath, Defs, G, Rect } from 'react-native-svg';
import { useTheme } from '@/theme/useTheme';
import { sumSegments, type ChartSegment } from './chartSegment';
import { useChartColors } from './useChartColors';

interface BarColumnProps {
  segments: ChartSegment[];
  x: number;
  width: number;
  /** Returns the vertical position of a value. The baseline is at `getY(0)`. */
  getY: (value: number) => number;
  isDimmed: boolean;
}

const MAX_RADIUS = 6;
const SEGMENT_GAP = 1.5;
const MIN_SEGMENT_HEIGHT = 1;
const EMPTY_HEIGHT = 3;
const DIMMED_OPACITY = 0.3;

/** One stacked bar, for use inside an `Svg`. */
export function BarColumn({ segments, x, width, getY, isDimmed }: BarColumnProps): ReactElement {
  const { colors } = useTheme();
  const chartColors = useChartColors();
  const clipId = useId().replace(/\W/g, '');
  const parts = segments.filter((segment) => segment.value > 0);
  const column = { x, width };
  if (parts.length === 0) {
    const y = getY(0) - EMPTY_HEIGHT;
    return (
      <Rect
        {...column}
        y={y}
        height={EMPTY_HEIGHT}
        rx={EMPTY_HEIGHT / 2}
        fill={colors.controlBorder}
      />
    );
  }

  const getTop = (partCount: number): number => getY(sumSegments(parts.slice(0, partCount)));
  const top = getTop(parts.length);
  const radius = Math.min(width / 2, MAX_RADIUS);
  return (
    <G opacity={isDimmed ? DIMMED_OPACITY : 1}>
      <Defs>
        <ClipPath id={clipId}>
          {/* It extends below the baseline, so that only the top corners are round. */}
          <Rect {...column} y={top} height={getY(0) - top + radius} rx={radius} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`}>
        {parts.map(({ tone }, index) => {
          const height = getTop(index) - getTop(index + 1) - (index > 0 ? SEGMENT_GAP : 0);
          return (
            <Rect
              key={tone}
              {...column}
              y={getTop(index + 1)}
              height={Math.max(height, MIN_SEGMENT_HEIGHT)}
              fill={chartColors[tone]}
            />
          );
        })}
      </G>
    </G>
  );
}
