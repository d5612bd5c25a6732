import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { ListRow } from '@/components/list/ListRow';
import { joinDetails } from '@/i18n/joinDetails';
import { useFormat } from '@/i18n/useFormat';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { ShortJob } from './reorder.model';

export function ShortJobRow({ job, shortages }: ShortJob): ReactElement {
  const { t } = useTranslation('inventory');
  const format = useFormat();
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon={CalendarX}
      tone="danger"
      title={job.client.name}
      subtitle={joinDetails([format.relativeDay(job.scheduledAt), format.time(job.scheduledAt)])}
      hasChevron
      footer={
        <Stack gap="xs">
          {shortages.map(({ product, missingQty }) => (
            <Text key={product.id} variant="secondaryStrong" tone="danger">
              {t('reorder.shortage', {
                name: product.name,
                quantity: format.quantity(missingQty, product.unit),
              })}
            </Text>
          ))}
        </Stack>
      }
      onPress={() => navigation.navigate('JobDetail', { jobId: job.id })}
    />
  );
}
