import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { G, Path, type PathProps } from 'react-native-svg';
import type { Point } from '@domain/vehicleAreas';
import { OUTLINE_SIZE, OUTLINE_VIEWS, type OutlineMaterial } from '@domain/vehicleOutline';
import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import type { Theme } from '@/theme/theme';
import { useTheme } from '@/theme/useTheme';
import { toDrawingPoint } from './inspection.model';
import { MARK_BADGE_SIZE, MarkBadge } from './MarkBadge';

interface VehicleOutlineProps {
  marks: readonly (Point & { id: string })[];
  /** Receives a tap, in the outline's coordinates. Without it the outline is only a picture. */
  onPressPoint?: (point: Point) => void;
}

function getMaterialProps({ colors, tones }: Theme): Record<OutlineMaterial, PathProps> {
  return {
    body: { fill: colors.raised, stroke: colors.body, strokeWidth: 1.6 },
    glass: { fill: tones.info.tint, stroke: colors.borderStrong },
    seam: { fill: 'none', stroke: colors.borderStrong },
    tire: { fill: colors.borderStrong },
    rim: { fill: colors.surface, stroke: colors.muted },
    headlamp: { fill: tones.warning.tint, stroke: tones.warning.foreground },
    tailLamp: { fill: tones.danger.tint, stroke: tones.danger.foreground },
  };
}

export function VehicleOutline({ marks, onPressPoint }: VehicleOutlineProps): ReactElement {
  const { t } = useTranslation('inspections');
  const materialProps = getMaterialProps(useTheme());
  const [viewWidth, setViewWidth] = useState<number>(OUTLINE_SIZE.width);
  const tap = Gesture.Tap()
    .runOnJS(true)
    .enabled(onPressPoint !== undefined)
    .maxDistance(MARK_BADGE_SIZE / 2)
    .onStart((touch) => onPressPoint?.(toDrawingPoint(touch, viewWidth, OUTLINE_SIZE)));

  return (
    <GestureDetector gesture={tap} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label={t('outline.label', { count: marks.length })}
        onLayout={({ nativeEvent }) => setViewWidth(nativeEvent.layout.width)}
        style={styles.outline}
      >
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${OUTLINE_SIZE.width} ${OUTLINE_SIZE.height}`}
        >
          {OUTLINE_VIEWS.map(({ matrix, paths }) => (
            <G
              key={matrix.join()}
              transform={`matrix(${matrix.join(' ')})`}
              strokeLinecap="round"
              strokeLinejoin="round"
            >
              {paths.map(({ material, d }) => (
                <Path key={d} d={d} {...materialProps[material]} />
              ))}
            </G>
          ))}
        </Svg>
        <Row gap="none" style={styles.labels}>
          {(['left', 'front', 'right'] as const).map((side) => (
            <Text key={side} variant="label" align="center" style={styles.label}>
              {t(`outline.${side}`)}
            </Text>
          ))}
        </Row>
        {marks.map(({ id, x, y }, index) => (
          <View
            key={id}
            style={[
              styles.mark,
              {
                left: `${(100 * x) / OUTLINE_SIZE.width}%`,
                top: `${(100 * y) / OUTLINE_SIZE.height}%`,
              },
            ]}
          >
            <MarkBadge index={index} />
          </View>
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  outline: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: OUTLINE_SIZE.width,
    aspectRatio: OUTLINE_SIZE.width / OUTLINE_SIZE.height,
  },
  labels: { position: 'absolute', top: 0, left: 0, right: 0, justifyContent: 'space-between' },
  label: { width: '22%' },
  mark: { position: 'absolute', margin: -MARK_BADGE_SIZE / 2 },
});
