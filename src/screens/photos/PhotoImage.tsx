import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { Stack } from '@/components/common/Stack';
import type { PhotoSize } from './photoCache';
import { usePhotoUri } from './usePhotoUri';

interface PhotoImageProps {
  storageKey: string;
  label: string;
  size: PhotoSize;
  fit: 'cover' | 'contain';
}

/** Fills its parent. The thumbnail stands in while the original is loading or unavailable. */
export function PhotoImage({ storageKey, label, size, fit }: PhotoImageProps): ReactElement | null {
  const { t } = useTranslation('photos');
  const thumbnailUri = usePhotoUri(storageKey, 'thumbnail');
  const uri = usePhotoUri(storageKey, size) ?? thumbnailUri;
  if (uri === undefined) return null;
  if (uri === null) {
    return (
      <Stack
        accessible
        role="img"
        aria-label={t('unavailable')}
        flex={1}
        align="center"
        justify="center"
      >
        <Icon icon={ImageOff} size={24} />
      </Stack>
    );
  }
  return (
    <Image
      source={{ uri }}
      accessible
      accessibilityLabel={label}
      contentFit={fit}
      // The file is on the phone already, and must not outlive signing out in a second cache.
      cachePolicy="memory"
      allowDownscaling={size === 'thumbnail'}
      recyclingKey={storageKey}
      style={StyleSheet.absoluteFill}
    />
  );
}
