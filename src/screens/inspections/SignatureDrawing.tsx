import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';
import { createSignaturePath, SIGNATURE_SIZE, type Signature } from '@domain/inspections';
import { useTheme } from '@/theme/useTheme';

const { width, height } = SIGNATURE_SIZE;
const BASELINE = { x1: 40, x2: width - 40, y1: height - 64, y2: height - 64 };

/** Draws `signature` on its baseline, as wide as the parent. */
export function SignatureDrawing({ signature }: { signature: Signature }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={{ aspectRatio: width / height }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        <Line {...BASELINE} stroke={colors.borderStrong} strokeWidth={2} strokeDasharray="8 8" />
        <Path
          d={createSignaturePath(signature)}
          fill="none"
          stroke={colors.heading}
          strokeWidth={5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
