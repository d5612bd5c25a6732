import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common/Banner';
import { useDevice } from '@/device/DeviceContext';

export function CameraDeniedBanner(): ReactElement {
  const { t } = useTranslation(['photos', 'common']);
  const { links } = useDevice();
  return (
    <Banner
      icon={CameraOff}
      message={t('cameraDenied')}
      action={{ label: t('common:actions.openSettings'), onPress: () => links.openSettings() }}
    />
  );
}
