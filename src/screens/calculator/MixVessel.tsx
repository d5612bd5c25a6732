import { useEffect, useId, type ReactElement } from 'react';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle, ClipPath, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { useTheme } from '@/theme/useTheme';
import type { MixMode } from './mix.model';
import { VESSEL_SHAPES, VIEW_BOX } from './vesselShapes';

interface MixVesselProps {
  mode: MixMode;
  /** The concentrate's share of the mix, from 0 to 1. Null draws an empty vessel. */
  concentrateShare: number | null;
}

const AnimatedRect = Animated.createAnimatedComponent(Rect);

const HEIGHT = 184;
/** Keeps the concentrate visible at 1:256 and beyond. */
const MIN_CONCENTRATE_HEIGHT = 4;

/** A spray bottle or a bucket, with the concentrate drawn under the water. */
export function MixVessel({ mode, concentrateShare }: MixVesselProps): ReactElement {
  const { colors, tones, durations } = useTheme();
  const id = useId();
  const shape = VESSEL_SHAPES[mode];
  const fillHeight = shape.bottomY - shape.fillY;
  const targetY =
    shape.bottomY - Math.max((concentrateShare ?? 0) * fillHeight, MIN_CONCENTRATE_HEIGHT);
  const concentrateY = useSharedValue(targetY);
  useEffect(() => {
    concentrateY.set(withTiming(targetY, { duration: durations.normal }));
  }, [concentrateY, targetY, durations.normal]);
  const concentrateProps = useAnimatedProps(() => ({ y: concentrateY.get() }));
  const water = tones.cyan.foreground;
  const layer = { x: 0, width: VIEW_BOX.width, height: fillHeight };

  return (
    <Svg
      aria-hidden
      width={(HEIGHT * VIEW_BOX.width) / VIEW_BOX.height}
      height={HEIGHT}
      viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}
    >
      <Defs>
        <ClipPath id={`${id}body`}>
          <Path d={shape.body} />
        </ClipPath>
        <LinearGradient id={`${id}water`} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={water} stopOpacity={0.18} />
          <Stop offset="1" stopColor={water} stopOpacity={0.5} />
        </LinearGradient>
      </Defs>
      <Path d={shape.body} fill={colors.background} />
      <G clipPath={`url(#${id}body)`}>
        {concentrateShare !== null && (
          <>
            <Rect {...layer} y={shape.fillY} fill={`url(#${id}water)`} />
            <Rect {...layer} y={shape.fillY} height={2} fill={water} />
            {shape.bubbles.map(([cx, cy, r]) => (
              <Circle key={cx} cx={cx} cy={cy} r={r} fill={colors.thumb} opacity={0.4} />
            ))}
            <AnimatedRect {...layer} animatedProps={concentrateProps} fill={colors.accent} />
          </>
        )}
        <Path
          d={shape.highlight}
          fill="none"
          stroke={colors.thumb}
          strokeOpacity={0.3}
          strokeWidth={5}
          strokeLinecap="round"
        />
        <Path
          d={shape.graduations}
          stroke={colors.heading}
          strokeOpacity={0.55}
          strokeWidth={1.5}
        />
      </G>
      <G fill="none" stroke={colors.borderStrong} strokeLinecap="round" strokeLinejoin="round">
        <Path d={shape.wire} strokeWidth={2.5} />
        <Path d={shape.body} strokeWidth={2.5} />
      </G>
      <Path d={shape.accentFitting} fill={colors.accent} />
      <Path d={shape.fitting} fill={colors.borderStrong} />
    </Svg>
  );
}
