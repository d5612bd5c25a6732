import { useContext, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '@/theme/useTheme';
import { ScreenBannerContext } from './ScreenBannerContext';

interface ScreenFrameProps {
  header: ReactNode;
  /** Drawn behind the header and the content. */
  background?: ReactNode;
  children: ReactNode;
}

/** What all layouts share: the background, the top and side insets, and the status banner. */
export function ScreenFrame({ header, background, children }: ScreenFrameProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const banner = useContext(ScreenBannerContext);
  return (
    <View
      style={{
        flex: 1,
        backgroundColor: colors.background,
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      {background}
      {header}
      {banner}
      {children}
    </View>
  );
}
