import ChevronsLeftRight from 'lucide-react-native/icons/chevrons-left-right';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Icon } from '@/components/common/Icon';
import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import type { Theme } from '@/theme/theme';
import { useStyles } from '@/theme/useStyles';
import { PhotoImage } from './PhotoImage';

interface ComparisonSliderProps {
  beforeKey: string;
  afterKey: string;
}

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const ACCESSIBILITY_STEP_PERCENT = 25;

/** Shows the before photo left of a draggable divider, and the after photo right of it. */
export function ComparisonSlider({ beforeKey, afterKey }: ComparisonSliderProps): ReactElement {
  const { t } = useTranslation('photos');
  const styles = useStyles(createStyles);
  const [width, setWidth] = useState(0);
  const [percent, setPercent] = useState(50);

  function moveDivider(nextPercent: number): void {
    setPercent(Math.min(100, Math.max(0, nextPercent)));
  }

  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(({ x }) => moveDivider((100 * x) / width))
    .onUpdate(({ x }) => moveDivider((100 * x) / width));

  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        role="slider"
        aria-label={t('compare.slider')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(percent)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => {
          const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
          moveDivider(percent + direction * ACCESSIBILITY_STEP_PERCENT);
        }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.frame}
      >
        <View style={styles.layers}>
          <PhotoImage
            storageKey={afterKey}
            label={t('kinds.after')}
            size="original"
            fit="contain"
          />
          <View style={[styles.beforeClip, { width: `${percent}%` }]}>
            <View style={{ width, flex: 1 }}>
              <PhotoImage
                storageKey={beforeKey}
                label={t('kinds.before')}
                size="original"
                fit="contain"
              />
            </View>
          </View>
          <View style={[styles.divider, { left: `${percent}%` }]}>
            <View style={styles.handle}>
              <Icon icon={ChevronsLeftRight} color="onAccent" />
            </View>
          </View>
          <Row justify="space-between" padding="md">
            <Text variant="secondaryStrong" color="heading" style={styles.caption}>
              {t('kinds.before')}
            </Text>
            <Text variant="secondaryStrong" color="heading" style={styles.caption}>
              {t('kinds.after')}
            </Text>
          </Row>
        </View>
      </View>
    </GestureDetector>
  );
}

const createStyles = ({ colors, radii, sizes, spacing }: Theme) =>
  StyleSheet.create({
    frame: { flex: 1, overflow: 'hidden' },
    layers: { flex: 1, pointerEvents: 'none' },
    beforeClip: {
      position: 'absolute',
      height: '100%',
      overflow: 'hidden',
      backgroundColor: colors.background,
    },
    divider: {
      position: 'absolute',
      width: 2,
      height: '100%',
      marginLeft: -1,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.accent,
    },
    handle: {
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.full,
      backgroundColor: colors.accent,
    },
    caption: {
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.xs,
      borderRadius: radii.full,
      backgroundColor: colors.raised,
    },
  });
