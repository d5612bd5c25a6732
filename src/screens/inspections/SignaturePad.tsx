import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { SIGNATURE_SIZE, type Signature } from '@domain/inspections';
import type { Point } from '@domain/vehicleAreas';
import { Text } from '@/components/common/Text';
import type { Theme } from '@/theme/theme';
import { useStyles } from '@/theme/useStyles';
import { extendStroke, startStroke, toDrawingPoint } from './inspection.model';
import { SignatureDrawing } from './SignatureDrawing';

interface SignaturePadProps {
  signature: Signature;
  /** Takes an updater, because several touch events can arrive before the next render. */
  onChange: (update: (signature: Signature) => Signature) => void;
  isInvalid: boolean;
}

export function SignaturePad({ signature, onChange, isInvalid }: SignaturePadProps): ReactElement {
  const { t } = useTranslation('inspections');
  const styles = useStyles(createStyles);
  const [viewWidth, setViewWidth] = useState<number>(SIGNATURE_SIZE.width);
  const toPoint = (touch: Point) => toDrawingPoint(touch, viewWidth, SIGNATURE_SIZE);

  // With no minimum distance the pan claims the touch before the screen can scroll.
  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin((touch) => onChange((current) => startStroke(current, toPoint(touch))))
    .onUpdate((touch) => onChange((current) => extendStroke(current, toPoint(touch))));

  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        role="img"
        aria-label={t('sign.pad')}
        onLayout={({ nativeEvent }) => setViewWidth(nativeEvent.layout.width)}
        style={[styles.pad, isInvalid && styles.invalid]}
      >
        <SignatureDrawing signature={signature} />
        {signature.length === 0 && (
          <Text variant="secondary" align="center" allowFontScaling={false} style={styles.prompt}>
            {t('sign.prompt')}
          </Text>
        )}
      </View>
    </GestureDetector>
  );
}

const createStyles = ({ colors, radii, spacing, tones }: Theme) =>
  StyleSheet.create({
    pad: {
      borderRadius: radii.control,
      borderWidth: 1,
      borderColor: colors.inputBorder,
      backgroundColor: colors.input,
    },
    invalid: { borderColor: tones.danger.foreground },
    prompt: { position: 'absolute', left: 0, right: 0, bottom: spacing.xs },
  });
