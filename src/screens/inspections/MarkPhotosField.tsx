import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { INSPECTION_LIMITS } from '@domain/inspections';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { Row } from '@/components/common/Row';
import { Field } from '@/components/forms/Field';
import { CameraDeniedBanner } from '@/screens/photos/CameraDeniedBanner';
import type { PhotoSource } from '@/screens/photos/photoCapture';
import { StoredPhoto } from '@/screens/photos/StoredPhoto';
import { usePhotoCapture } from '@/screens/photos/usePhotoCapture';

interface MarkPhotosFieldProps {
  photoKeys: string[];
  onChange: (photoKeys: string[]) => void;
}

/** A new photo stays on the phone. Saving its mark queues the upload. */
export function MarkPhotosField({ photoKeys, onChange }: MarkPhotosFieldProps): ReactElement {
  const { t } = useTranslation('inspections');
  const { isCameraDenied, addPhotos } = usePhotoCapture();
  const isFull = photoKeys.length >= INSPECTION_LIMITS.photosPerMark;
  const buttonProps = { flex: 1, variant: 'secondary', size: 'small', isDisabled: isFull } as const;

  async function addPhoto(source: PhotoSource): Promise<void> {
    onChange([...photoKeys, ...(await addPhotos(source, null))]);
  }

  return (
    <Field label={t('marks.photos')} isOptional>
      {photoKeys.length > 0 && (
        <Row gap="sm" wrap>
          {photoKeys.map((storageKey, index) => (
            <View key={storageKey} style={styles.photo}>
              <StoredPhoto
                storageKey={storageKey}
                label={t('marks.photoLabel', { number: index + 1 })}
              />
              <View style={styles.removeButton}>
                <IconButton
                  icon={X}
                  label={t('marks.removePhoto', { number: index + 1 })}
                  onPress={() => onChange(photoKeys.filter((key) => key !== storageKey))}
                />
              </View>
            </View>
          ))}
        </Row>
      )}
      {isCameraDenied && <CameraDeniedBanner />}
      <Row gap="sm">
        {!isCameraDenied && (
          <Button
            {...buttonProps}
            icon={Camera}
            label={t('marks.takePhoto')}
            onPress={() => addPhoto('camera')}
          />
        )}
        <Button
          {...buttonProps}
          icon={Images}
          label={t('marks.choosePhoto')}
          onPress={() => addPhoto('library')}
        />
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  photo: { width: '48%' },
  removeButton: { position: 'absolute', top: 0, right: 0 },
});
