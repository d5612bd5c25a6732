import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { calculateLineTotal } from '@domain/totals';
import type { Estimate } from '@/backend/types';
import { Divider } from '@/components/common/Divider';
import { Row } from '@/components/common/Row';
import { SectionCard } from '@/components/common/SectionCard';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { useFormat } from '@/i18n/useFormat';
import { TotalsRows } from '@/screens/billing/TotalsRows';

export function LinesCard({ estimate }: { estimate: Estimate }): ReactElement {
  const { t } = useTranslation('estimates');
  const format = useFormat();
  return (
    <SectionCard title={t('services')} icon={Sparkles}>
      {estimate.lines.map((line) => (
        <Row key={line.id} align="flex-start">
          <Stack flex={1} gap="xxs">
            <Text variant="bodyStrong">{line.description}</Text>
            {line.qty > 1 && (
              <Text
                variant="secondary"
                isTabular
              >{`${line.qty} × ${format.money(line.unitPrice)}`}</Text>
            )}
          </Stack>
          <Text variant="bodyStrong" align="right" isTabular>
            {format.money(calculateLineTotal(line, format.settings.currency))}
          </Text>
        </Row>
      ))}
      <Divider />
      <TotalsRows document={estimate} format={format} />
    </SectionCard>
  );
}
