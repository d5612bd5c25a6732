import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PhotoViewer } from '@/screens/photos/PhotoViewer';
import { StoredPhoto } from '@/screens/photos/StoredPhoto';
import { useTheme } from '@/theme/useTheme';

interface StepPhotoProps {
  storageKey: string;
  stepNumber: number;
  stepText: string;
}

export function StepPhoto({ storageKey, stepNumber, stepText }: StepPhotoProps): ReactElement {
  const { t } = useTranslation('jobs');
  const { sizes } = useTheme();
  const [openKey, setOpenKey] = useState<string | null>(null);
  const title = t('checklist.photo', { number: stepNumber });
  return (
    <>
      <StoredPhoto
        isCompact
        storageKey={storageKey}
        label={title}
        onPress={() => setOpenKey(storageKey)}
        style={{ width: sizes.checklistRow, aspectRatio: 1 }}
      />
      <PhotoViewer
        photos={[{ storageKey, title, subtitle: stepText }]}
        openKey={openKey}
        onOpenKeyChange={setOpenKey}
      />
    </>
  );
}
