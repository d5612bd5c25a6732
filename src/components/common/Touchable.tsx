import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role by default, and pressed and disabled states. */
export function Touchable({ style, disabled, ...pressableProps }: TouchableProps): ReactElement {
  const isDimmed = disabled && !pressableProps['aria-busy'];
  return (
    <Pressable
      role="button"
      disabled={disabled}
      {...pressableProps}
      style={({ pressed }) => [style, pressed && { opacity: 0.65 }, isDimmed && { opacity: 0.45 }]}
    />
  );
}
