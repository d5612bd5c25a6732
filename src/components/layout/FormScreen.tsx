import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../common/Button';
import { Screen, type ScreenProps } from './Screen';

interface FormScreenProps extends Pick<ScreenProps, 'title' | 'subtitle' | 'footer' | 'children'> {
  onClose: () => void;
  onSave: () => void;
  saveLabel?: string;
  isSaving?: boolean;
}

export function FormScreen({
  onSave,
  saveLabel,
  isSaving,
  ...screenProps
}: FormScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      {...screenProps}
      headerActions={
        <Button
          size="small"
          label={saveLabel ?? t('actions.save')}
          isLoading={isSaving}
          onPress={onSave}
        />
      }
    />
  );
}
