import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { VOLUME_UNITS } from '@domain/units';
import { Card } from '@/components/common/Card';
import { DetailRow } from '@/components/common/DetailRow';
import { Divider } from '@/components/common/Divider';
import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { useFormat } from '@/i18n/useFormat';
import { MeasureInput } from '@/screens/inventory/measure/MeasureInput';
import { formatUnitCosts } from '@/screens/inventory/product.view';
import type { CalculatorSectionProps } from './calculator.view';
import { NumberInput } from './NumberInput';

const RESULT_DECIMALS = 4;

function ManualPriceFields({ inputs, result, onChange }: CalculatorSectionProps): ReactElement {
  const { t } = useTranslation('calculator');
  const { currencySymbol } = useFormat();
  const { errors } = result;
  return (
    <Row align="flex-start">
      <NumberInput
        label={t('costs.price')}
        error={errors.manualPrice}
        flex={1}
        prefix={currencySymbol}
        value={inputs.manualPrice}
        onChange={(manualPrice) => onChange({ manualPrice })}
      />
      <MeasureInput
        label={t('costs.size')}
        error={errors.manualSize}
        flex={1}
        units={VOLUME_UNITS}
        value={inputs.manualSize}
        onChange={(manualSize) => onChange({ manualSize })}
      />
    </Row>
  );
}

export function CostSection({
  isManual,
  ...props
}: CalculatorSectionProps & { isManual: boolean }): ReactElement {
  const { t } = useTranslation(['calculator', 'common']);
  const format = useFormat();
  const { container, dilutionN, mix, mixCost } = props.result;
  const noValue = t('common:format.noValue');
  return (
    <Card>
      {isManual && <ManualPriceFields {...props} />}
      {container ? (
        <>
          <DetailRow
            label={t('costs.concentrate')}
            value={formatUnitCosts(container, '0', format).join('\n')}
          />
          <DetailRow
            label={t('costs.rtu')}
            value={dilutionN ? formatUnitCosts(container, dilutionN, format).join('\n') : noValue}
          />
          <Divider />
          <DetailRow
            variant="total"
            label={t('costs.mix')}
            value={mixCost ? format.money(mixCost) : noValue}
          />
          {mix && (
            <Text variant="secondary" isTabular>
              {t('costs.amount', {
                amount: format.quantity(
                  mix.concentrate,
                  format.settings.unitSystem,
                  RESULT_DECIMALS,
                ),
              })}
            </Text>
          )}
        </>
      ) : (
        <Text variant="secondary">{t('costs.needsPrice')}</Text>
      )}
    </Card>
  );
}
