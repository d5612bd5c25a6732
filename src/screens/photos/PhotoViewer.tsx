import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/common/IconButton';
import { Row } from '@/components/common/Row';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { PhotoImage } from './PhotoImage';
import { PhotoModal } from './PhotoModal';
import { UnsentPhotoNotice } from './UnsentPhotoNotice';
import { ZoomableView } from './ZoomableView';

export interface ViewerPhoto {
  storageKey: string;
  title: string;
  subtitle?: string;
}

interface PhotoViewerProps {
  photos: readonly ViewerPhoto[];
  /** The storage key of the photo on show, or null while the viewer is closed. */
  openKey: string | null;
  onOpenKeyChange: (storageKey: string | null) => void;
  /** Shown under the photo. */
  footer?: ReactNode;
}

export function PhotoViewer({
  photos,
  openKey,
  onOpenKeyChange,
  footer,
}: PhotoViewerProps): ReactElement | null {
  const { t } = useTranslation('photos');
  const index = photos.findIndex(({ storageKey }) => storageKey === openKey);
  const photo = photos[index];
  if (!photo) return null;

  function showNeighbor(direction: number): void {
    const neighbor = photos[index + direction];
    if (neighbor) onOpenKeyChange(neighbor.storageKey);
  }

  return (
    <PhotoModal title={photo.title} subtitle={photo.subtitle} onClose={() => onOpenKeyChange(null)}>
      <ZoomableView key={photo.storageKey} onSwipe={showNeighbor}>
        <PhotoImage
          storageKey={photo.storageKey}
          label={photo.title}
          size="original"
          fit="contain"
        />
      </ZoomableView>
      <Stack padding="lg">
        <UnsentPhotoNotice storageKey={photo.storageKey} />
        {footer}
        {photos.length > 1 && (
          <Row justify="space-between">
            <IconButton
              icon={ChevronLeft}
              label={t('viewer.previous')}
              isDisabled={index === 0}
              onPress={() => showNeighbor(-1)}
            />
            <Text variant="bodyStrong" isTabular>
              {t('viewer.position', { number: index + 1, total: photos.length })}
            </Text>
            <IconButton
              icon={ChevronRight}
              label={t('viewer.next')}
              isDisabled={index === photos.length - 1}
              onPress={() => showNeighbor(1)}
            />
          </Row>
        )}
      </Stack>
    </PhotoModal>
  );
}
