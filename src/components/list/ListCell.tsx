import { useLayoutEffect, useRef, type ReactElement, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * The container of a FlashList row. A layout event can arrive after a filter has shortened the
 * list and recycled or unmounted the row; FlashList's handler then throws on its stale index.
 */
export function ListCell({ onLayout, ...props }: ViewProps & { ref?: Ref<View> }): ReactElement {
  const onLayoutRef = useRef(onLayout);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  });
  return <View {...props} onLayout={(event) => onLayoutRef.current?.(event)} />;
}
