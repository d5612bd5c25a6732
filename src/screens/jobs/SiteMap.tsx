import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { MapViewProps } from '@/device/adapters';
import { useDevice } from '@/device/DeviceContext';
import { useTheme } from '@/theme/useTheme';

const PREVIEW_HEIGHT = 140;
const INTERACTIVE_HEIGHT = 280;

/** Shows nothing in a build that has no map. */
export function SiteMap(props: Omit<MapViewProps, 'accessibilityLabel'>): ReactElement | null {
  const { t } = useTranslation('jobs');
  const { radii } = useTheme();
  const { MapView } = useDevice().location;
  if (!MapView) return null;
  const height = props.onPinChange ? INTERACTIVE_HEIGHT : PREVIEW_HEIGHT;
  return (
    <View style={{ height, borderRadius: radii.control, overflow: 'hidden' }}>
      <MapView {...props} accessibilityLabel={t('site.map')} />
    </View>
  );
}
