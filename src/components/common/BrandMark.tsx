import { useId, type ReactElement } from 'react';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { BRAND_MARK } from './brandMarkPaths';

export function BrandMark({ size = 56 }: { size?: number }): ReactElement {
  const gradientId = useId();
  return (
    <Svg
      width={size}
      height={size}
      viewBox={`0 0 ${BRAND_MARK.size} ${BRAND_MARK.size}`}
      aria-hidden
    >
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor={BRAND_MARK.tileColors[0]} />
          <Stop offset="1" stopColor={BRAND_MARK.tileColors[1]} />
        </LinearGradient>
      </Defs>
      <Rect
        width={BRAND_MARK.size}
        height={BRAND_MARK.size}
        rx={BRAND_MARK.cornerRadius}
        fill={`url(#${gradientId})`}
      />
      <Path d={BRAND_MARK.dropPath} fill={BRAND_MARK.glyphColor} fillRule="evenodd" />
      <Path d={BRAND_MARK.sparklePath} fill={BRAND_MARK.glyphColor} />
    </Svg>
  );
}
