import Car from 'lucide-react-native/icons/car';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/common/Row';
import { SectionCard } from '@/components/common/SectionCard';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { DecimalField } from '@/components/forms/DecimalField';
import { SwitchField } from '@/components/forms/SwitchField';
import { useMembership } from '@/hooks/useMembership';
import { useReplica } from '@/hooks/useReplica';
import { useFormat } from '@/i18n/useFormat';
import type { ServiceFields } from '@/sync/mutations/services';
import { MarginPill } from '../MarginPill';
import { getServiceFigures } from '../services.view';
import type { ServiceControl } from './service.model';

interface SizesSectionProps {
  control: ServiceControl;
  draft: ServiceFields;
}

export function SizesSection({ control, draft }: SizesSectionProps): ReactElement | null {
  const { t } = useTranslation('services');
  const format = useFormat();
  const { vehicleSizes } = useMembership().shop;
  const products = useReplica((replica) => replica.products);
  const [hasSizes, sizes] = useWatch({ control, name: ['hasSizes', 'sizes'] });
  if (sizes.length === 0) return null;

  function renderSize(sizeId: string, index: number): ReactElement {
    const name = vehicleSizes.find(({ id }) => id === sizeId)?.name;
    return (
      <Stack key={sizeId} role="group" aria-label={name} gap="sm" padding="lg">
        <Row justify="space-between">
          <Text variant="rowTitle" style={{ flex: 1 }}>
            {name}
          </Text>
          <MarginPill marginPercent={getServiceFigures(draft, sizeId, products).marginPercent} />
        </Row>
        <Row gap="sm" align="flex-start">
          <DecimalField
            control={control}
            name={`sizes.${index}.price`}
            label={t('price')}
            prefix={format.currencySymbol}
            placeholder={draft.price}
            flex={1}
          />
          <DecimalField
            control={control}
            name={`sizes.${index}.durationMin`}
            label={t('sizes.minutes')}
            placeholder={String(draft.durationMin)}
            inputMode="numeric"
            flex={1}
          />
          <DecimalField
            control={control}
            name={`sizes.${index}.usageFactor`}
            label={t('sizes.usageFactor')}
            prefix="×"
            placeholder="1"
            flex={1}
          />
        </Row>
      </Stack>
    );
  }

  return (
    <SectionCard title={t('sizes.title')} icon={Car} isDivided>
      <Stack padding="lg">
        <SwitchField
          control={control}
          name="hasSizes"
          label={t('sizes.toggle')}
          hint={t('sizes.hint')}
        />
      </Stack>
      {hasSizes && sizes.map(({ sizeId }, index) => renderSize(sizeId, index))}
    </SectionCard>
  );
}
