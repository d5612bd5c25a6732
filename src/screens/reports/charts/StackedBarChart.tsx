import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { Text } from '@/components/common/Text';
import { useFormat } from '@/i18n/useFormat';
import { useTheme } from '@/theme/useTheme';
import { BarColumn } from './BarColumn';
import { formatAxisTick, getAxisTicks } from './chartScale.model';
import { sumSegments, type ChartBar } from './chartSegment';

interface StackedBarChartProps {
  /** The accessible name. */
  label: string;
  bars: ChartBar[];
  /** The number of axis labels that fit side by side. */
  maxLabelCount: number;
  selectedIndex: number | null;
  onSelect: (index: number | null) => void;
}

const PLOT_HEIGHT = 168;
const AXIS_WIDTH = 34;
const LABEL_HEIGHT = 16;
const LABEL_WIDTH = 56;
const MAX_BAR_WIDTH = 28;
const BAR_WIDTH_RATIO = 0.68;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Bars are too narrow to be buttons, so a tap anywhere on the plot selects the nearest one. */
export function StackedBarChart(props: StackedBarChartProps): ReactElement {
  const { label, bars, maxLabelCount, selectedIndex, onSelect } = props;
  const { colors, spacing } = useTheme();
  const format = useFormat();
  const [plotWidth, setPlotWidth] = useState(0);

  const ticks = getAxisTicks(Math.max(...bars.map((bar) => sumSegments(bar.segments))));
  const getY = (value: number): number =>
    PLOT_HEIGHT - (value / Math.max(...ticks)) * (PLOT_HEIGHT - 1);
  const slotWidth = plotWidth / bars.length;
  const getCenter = (index: number): number => (index + 0.5) * slotWidth;
  const barWidth = Math.min(slotWidth * BAR_WIDTH_RATIO, MAX_BAR_WIDTH);
  const labelInterval = Math.ceil(bars.length / maxLabelCount);

  function toggleTappedBar({ nativeEvent }: GestureResponderEvent): void {
    const index = Math.floor(nativeEvent.locationX / slotWidth);
    onSelect(index in bars && index !== selectedIndex ? index : null);
  }

  function moveSelection(actionName: string): void {
    const index = (selectedIndex ?? -1) + (actionName === 'increment' ? 1 : -1);
    onSelect(index in bars ? index : null);
  }

  return (
    <View style={{ paddingLeft: AXIS_WIDTH, paddingTop: spacing.sm }}>
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={bars.length}
        aria-valuenow={(selectedIndex ?? -1) + 1}
        aria-valuetext={bars[selectedIndex ?? -1]?.accessibilityLabel}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => moveSelection(nativeEvent.actionName)}
        onStartShouldSetResponder={() => true}
        onResponderRelease={toggleTappedBar}
        onLayout={({ nativeEvent }) => setPlotWidth(nativeEvent.layout.width)}
        style={{ height: PLOT_HEIGHT + spacing.sm + LABEL_HEIGHT }}
      >
        <View aria-hidden style={styles.drawing}>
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
            {bars.map(({ segments }, index) => (
              <BarColumn
                key={index}
                segments={segments}
                x={getCenter(index) - barWidth / 2}
                width={barWidth}
                getY={getY}
                isDimmed={selectedIndex !== null && selectedIndex !== index}
              />
            ))}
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
                  key={index}
                  variant="label"
                  color={index === selectedIndex ? 'heading' : 'muted'}
                  align="center"
                  allowFontScaling={false}
                  style={[styles.barLabel, { left: getCenter(index) - LABEL_WIDTH / 2 }]}
                >
                  {bar.axisLabel}
                </Text>
              ),
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Without pointer events on the drawing, `locationX` is relative to the plot.
  drawing: { flex: 1, pointerEvents: 'none' },
  tickLabel: { position: 'absolute', left: -AXIS_WIDTH },
  barLabel: { position: 'absolute', bottom: 0, width: LABEL_WIDTH },
});
