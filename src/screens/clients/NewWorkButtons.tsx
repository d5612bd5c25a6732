import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { Row } from '@/components/common/Row';
import { useAppNavigation } from '@/navigation/useAppNavigation';

interface NewWorkButtonsProps {
  clientId: string;
  vehicleId?: string;
}

export function NewWorkButtons(params: NewWorkButtonsProps): ReactElement {
  const { t } = useTranslation('clients');
  const navigation = useAppNavigation();
  return (
    <Row gap="sm" align="stretch">
      <Button
        flex={1}
        variant="secondary"
        label={t('actions.newEstimate')}
        onPress={() => navigation.navigate('EstimateEdit', params)}
      />
      <Button
        flex={1}
        label={t('actions.bookJob')}
        onPress={() => navigation.navigate('JobCreate', params)}
      />
    </Row>
  );
}
