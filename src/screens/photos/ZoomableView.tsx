import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

interface ZoomableViewProps {
  /** Called with 1 for a swipe to the left and -1 for one to the right, unless zoomed in. */
  onSwipe: (direction: number) => void;
  children: ReactNode;
}

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 60;

/** Zooms by pinch or double tap, and pans while zoomed in. */
export function ZoomableView({ onSwipe, children }: ZoomableViewProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });

  function clampOffset(x: number, y: number): { x: number; y: number } {
    'worklet';
    const overflow = (scale.get() - 1) / 2;
    return {
      x: clamp(x, -width * overflow, width * overflow),
      y: clamp(y, -height * overflow, height * overflow),
    };
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
  });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MIN_SWIPE_DISTANCE)
    .onEnd(() => scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE)));
  const pan = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      offset.set(clampOffset(offset.get().x + changeX, offset.get().y + changeY));
    })
    .onEnd(({ translationX }, isSuccess) => {
      if (!isSuccess || scale.get() > 1 || Math.abs(translationX) < MIN_SWIPE_DISTANCE) return;
      scheduleOnRN(onSwipe, -Math.sign(translationX));
    });

  const zoomStyle = useAnimatedStyle(() => {
    const { x, y } = clampOffset(offset.get().x, offset.get().y);
    return { transform: [{ translateX: x }, { translateY: y }, { scale: scale.get() }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, doubleTap, pan)}>
      <View collapsable={false} style={{ flex: 1, overflow: 'hidden' }}>
        <Animated.View style={[{ flex: 1, pointerEvents: 'none' }, zoomStyle]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
