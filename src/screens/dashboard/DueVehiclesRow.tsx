import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/list/ListRow';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useDueVehicles } from '@/screens/reports/useDueVehicles';

export function DueVehiclesRow(): ReactElement | null {
  const { t } = useTranslation('dashboard');
  const navigation = useAppNavigation();
  const count = useDueVehicles()?.filter(({ status }) => status === 'due').length;
  if (!count) return null;
  return (
    <ListRow
      icon={BellRing}
      tone="pink"
      title={t('due.title', { count })}
      subtitle={t('due.subtitle')}
      hasChevron
      onPress={() => navigation.navigate('DueVehicles')}
    />
  );
}
