import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type SheetAction } from '@/components/common/ActionSheet';
import { useDevice } from '@/device/DeviceContext';
import type { PhotoSource } from './photoCapture';

interface PhotoSourceSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  isCameraDenied: boolean;
  onSelect: (source: PhotoSource) => void;
  otherActions?: readonly SheetAction[];
}

/** Offers the camera and the library, for `usePhotoCapture`. */
export function PhotoSourceSheet({
  isCameraDenied,
  onSelect,
  otherActions = [],
  ...sheetProps
}: PhotoSourceSheetProps): ReactElement {
  const { t } = useTranslation(['photos', 'common']);
  const { links } = useDevice();
  const cameraAction: SheetAction = isCameraDenied
    ? {
        label: t('common:actions.openSettings'),
        description: t('cameraDenied'),
        icon: Settings,
        onPress: () => links.openSettings(),
      }
    : { label: t('takePhoto'), icon: Camera, onPress: () => onSelect('camera') };
  const libraryAction = {
    label: t('choosePhotos'),
    icon: Images,
    onPress: () => onSelect('library'),
  };
  return <ActionSheet {...sheetProps} actions={[cameraAction, libraryAction, ...otherActions]} />;
}
