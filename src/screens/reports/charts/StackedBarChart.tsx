import { useId, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { ClipPath, Defs, G, Line, Rect } from 'react-native-svg';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useFormat } from '@/i18n/useFormat';
import { useTheme } from '@/theme/useTheme';
import { formatAxisTick, getAxisTicks } from './chartScale.model';
import { sumSegments, type ChartBar } from './chartSegment';

interface StackedBarChartProps {
  bars: ChartBar[];
  /** The number of axis labels that fit side by side. */
  maxLabelCount: number;
  selectedKey: string | null;
  onSelect: (key: string | null) => void;
}

const PLOT_HEIGHT = 168;
const AXIS_WIDTH = 38;
const LABEL_HEIGHT = 16;
const LABEL_WIDTH = 56;
const MAX_BAR_WIDTH = 28;
const BAR_WIDTH_RATIO = 0.66;
const EMPTY_BAR_HEIGHT = 3;
const DIMMED_OPACITY = 0.3;

export function StackedBarChart({
  bars,
  maxLabelCount,
  selectedKey,
  onSelect,
}: StackedBarChartProps): ReactElement {
  const { colors, tones, spacing } = useTheme();
  const format = useFormat();
  const clipId = useId().replace(/\W/g, '');
  const [plotWidth, setPlotWidth] = useState(0);

  const ticks = getAxisTicks(Math.max(...bars.map((bar) => sumSegments(bar.segments))));
  const getHeight = (value: number): number => (value / Math.max(...ticks)) * (PLOT_HEIGHT - 1);
  const getY = (value: number): number => PLOT_HEIGHT - getHeight(value);
  const slotWidth = plotWidth / bars.length;
  const barWidth = Math.min(slotWidth * BAR_WIDTH_RATIO, MAX_BAR_WIDTH);
  const radius = Math.min(barWidth / 2, 6);
  const labelInterval = Math.ceil(bars.length / maxLabelCount);

  function renderBar({ key, segments }: ChartBar, index: number): ReactElement {
    const column = { x: (index + 0.5) * slotWidth - barWidth / 2, width: barWidth };
    const total = sumSegments(segments);
    if (total === 0) {
      const y = PLOT_HEIGHT - EMPTY_BAR_HEIGHT;
      return (
        <Rect key={key} {...column} y={y} height={EMPTY_BAR_HEIGHT} rx={1.5} fill={colors.border} />
      );
    }
    const isDimmed = selectedKey !== null && selectedKey !== key;
    return (
      <G key={key} opacity={isDimmed ? DIMMED_OPACITY : 1}>
        <Defs>
          {/* The clip extends below the plot, so that only the top corners are round. */}
          <ClipPath id={`${clipId}-${index}`}>
            <Rect {...column} y={getY(total)} height={getHeight(total) + radius} rx={radius} />
          </ClipPath>
        </Defs>
        <G clipPath={`url(#${clipId}-${index})`}>
          {segments.map(({ value, tone }, segmentIndex) => (
            <Rect
              key={tone}
              {...column}
              y={getY(sumSegments(segments.slice(0, segmentIndex + 1)))}
              height={getHeight(value)}
              fill={tones[tone].foreground}
            />
          ))}
        </G>
      </G>
    );
  }

  return (
    <View style={{ paddingLeft: AXIS_WIDTH, paddingTop: spacing.sm }}>
      <View
        style={{ height: PLOT_HEIGHT + spacing.sm + LABEL_HEIGHT }}
        onLayout={(event) => setPlotWidth(event.nativeEvent.layout.width)}
      >
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Svg width={plotWidth} height={PLOT_HEIGHT}>
            {ticks.slice(1).map((tick) => (
              <Line
                key={tick}
                x2={plotWidth}
                y1={getY(tick)}
                y2={getY(tick)}
                stroke={colors.controlBorder}
                strokeDasharray={[2, 4]}
              />
            ))}
            {bars.map(renderBar)}
          </Svg>
          {ticks.map((tick) => (
            <Text
              key={tick}
              variant="label"
              isTabular
              allowFontScaling={false}
              style={[styles.tickLabel, { top: getY(tick) - LABEL_HEIGHT / 2 }]}
            >
              {formatAxisTick(tick, format)}
            </Text>
          ))}
          {bars.map(
            (bar, index) =>
              index % labelInterval === 0 && (
                <Text
                  key={bar.key}
                  variant="label"
                  color={bar.key === selectedKey ? 'heading' : 'muted'}
                  align="center"
                  allowFontScaling={false}
                  style={[styles.barLabel, { left: (index + 0.5) * slotWidth - LABEL_WIDTH / 2 }]}
                >
                  {bar.axisLabel}
                </Text>
              ),
          )}
        </View>
        <View style={[StyleSheet.absoluteFill, styles.targets]}>
          {bars.map((bar) => (
            <Touchable
              key={bar.key}
              aria-label={bar.accessibilityLabel}
              accessibilityState={{ selected: bar.key === selectedKey }}
              onPress={() => onSelect(bar.key === selectedKey ? null : bar.key)}
              style={styles.target}
            />
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tickLabel: { position: 'absolute', left: -AXIS_WIDTH },
  barLabel: { position: 'absolute', bottom: 0, width: LABEL_WIDTH },
  targets: { flexDirection: 'row' },
  target: { flex: 1 },
});
