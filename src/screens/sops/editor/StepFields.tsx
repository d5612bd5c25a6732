import Camera from 'lucide-react-native/icons/camera';
import Timer from 'lucide-react-native/icons/timer';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/common/IconButton';
import { Row } from '@/components/common/Row';
import { Stack } from '@/components/common/Stack';
import { useConfirm } from '@/components/common/useConfirm';
import { DecimalField } from '@/components/forms/DecimalField';
import { Field } from '@/components/forms/Field';
import { TextField } from '@/components/forms/TextField';
import type { PhotoSource } from '@/screens/photos/photoCapture';
import { PhotoSourceSheet } from '@/screens/photos/PhotoSourceSheet';
import { StoredPhoto } from '@/screens/photos/StoredPhoto';
import type { PhotoCapture } from '@/screens/photos/usePhotoCapture';
import type { Theme } from '@/theme/theme';
import { useStyles } from '@/theme/useStyles';
import type { SopControl } from '../sop.model';

interface StepFieldsProps {
  control: SopControl;
  index: number;
  capture: PhotoCapture;
  onRemove: () => void;
}

export function StepFields({ control, index, capture, onRemove }: StepFieldsProps): ReactElement {
  const { t } = useTranslation(['sops', 'common']);
  const styles = useStyles(createStyles);
  const { field: photoField } = useController({ control, name: `steps.${index}.photoKey` });
  const confirm = useConfirm();
  const text = useWatch({ control, name: `steps.${index}.text` });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const number = index + 1;
  const removePhotoAction = {
    label: t('editor.removePhoto'),
    icon: Trash,
    isDestructive: true,
    onPress: () => photoField.onChange(null),
  };

  async function replacePhoto(source: PhotoSource): Promise<void> {
    const [storageKey] = await capture.addPhotos(source, null);
    if (storageKey) photoField.onChange(storageKey);
  }

  async function removeStep(): Promise<void> {
    const isBlank = text.trim() === '' && !photoField.value;
    const isConfirmed =
      isBlank ||
      (await confirm({
        title: t('editor.removeStepTitle', { number }),
        confirmLabel: t('common:actions.remove'),
        isDestructive: true,
      }));
    if (isConfirmed) onRemove();
  }

  return (
    <Stack padding="lg" style={styles.step}>
      <TextField
        control={control}
        name={`steps.${index}.text`}
        label={t('stepLabel', { number })}
        placeholder={t('editor.stepPlaceholder')}
        multiline
      />
      <Row align="flex-start">
        <DecimalField
          control={control}
          name={`steps.${index}.minutes`}
          label={t('editor.minutes')}
          aria-label={t('editor.minutesLabel', { number })}
          icon={Timer}
          suffix={t('editor.minutesSuffix')}
          inputMode="numeric"
          flex={1}
        />
        <Field label={t('editor.photo')} flex={1}>
          <Row>
            {photoField.value ? (
              <StoredPhoto
                storageKey={photoField.value}
                label={t('stepPhotoLabel', { number })}
                isCompact
                onPress={() => setIsSheetOpen(true)}
                style={styles.photo}
              />
            ) : (
              <IconButton
                variant="tinted"
                icon={Camera}
                label={t('editor.addPhoto', { number })}
                onPress={() => setIsSheetOpen(true)}
              />
            )}
          </Row>
        </Field>
      </Row>
      <View style={styles.removeButton}>
        <IconButton
          variant="plain"
          icon={X}
          label={t('editor.removeStep', { number })}
          onPress={removeStep}
        />
      </View>
      <PhotoSourceSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('stepPhotoLabel', { number })}
        isCameraDenied={capture.isCameraDenied}
        onSelect={replacePhoto}
        otherActions={photoField.value ? [removePhotoAction] : []}
      />
    </Stack>
  );
}

const createStyles = ({ sizes, spacing }: Theme) =>
  StyleSheet.create({
    step: { paddingTop: spacing.xl },
    removeButton: { position: 'absolute', top: spacing.xxs, right: spacing.xs },
    photo: { height: sizes.touchTarget },
  });
