import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../common/Sheet';
import { useConfirmDiscard } from './useConfirmDiscard';

interface FormSheetProps {
  title: string;
  subtitle?: string;
  saveLabel?: string;
  formState: { isDirty: boolean; isSubmitting: boolean };
  onSave: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** A short form in a sheet that is open while mounted, and that asks before it discards input. */
export function FormSheet({
  saveLabel,
  formState: { isDirty, isSubmitting },
  onSave,
  onClose,
  ...sheetProps
}: FormSheetProps): ReactElement {
  const { t } = useTranslation();
  const confirmDiscard = useConfirmDiscard();

  async function requestClose(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      {...sheetProps}
      isOpen
      onClose={requestClose}
      action={{ label: saveLabel ?? t('actions.save'), isLoading: isSubmitting, onPress: onSave }}
    />
  );
}
