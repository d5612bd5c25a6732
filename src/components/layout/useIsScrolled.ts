import { useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

type ScrollHandler = (event: NativeSyntheticEvent<NativeScrollEvent>) => void;

// The gap between the offsets exceeds the height that a header loses, so collapsing cannot oscillate.
const COLLAPSE_OFFSET = 40;
const EXPAND_OFFSET = 4;

export function useIsScrolled(): [isScrolled: boolean, handleScroll: ScrollHandler] {
  const [isScrolled, setIsScrolled] = useState(false);
  const handleScroll: ScrollHandler = (event) => {
    setIsScrolled(
      event.nativeEvent.contentOffset.y > (isScrolled ? EXPAND_OFFSET : COLLAPSE_OFFSET),
    );
  };
  return [isScrolled, handleScroll];
}
