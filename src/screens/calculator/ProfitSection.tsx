import Big from 'big.js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { calculateMarginPercent } from '@domain/services';
import { Card } from '@/components/common/Card';
import { DetailRow } from '@/components/common/DetailRow';
import { ProgressBar } from '@/components/common/ProgressBar';
import { useFormat } from '@/i18n/useFormat';
import { getMarginTone } from '@/screens/services/marginTone';
import type { CalculatorSectionProps } from './calculator.view';
import { NumberInput } from './NumberInput';

function ProfitFigures({ price, cost }: { price: string; cost: Big }): ReactElement {
  const { t } = useTranslation('calculator');
  const format = useFormat();
  const profit = new Big(price).minus(cost);
  const marginPercent = calculateMarginPercent(price, cost);
  const tone = getMarginTone(marginPercent);
  return (
    <>
      <DetailRow
        variant="total"
        label={t('profit.profit')}
        value={format.money(profit)}
        tone={profit.lt(0) ? 'danger' : undefined}
      />
      <DetailRow label={t('profit.margin')} value={format.percent(marginPercent)} tone={tone} />
      <ProgressBar
        label={t('profit.margin')}
        progress={marginPercent?.div(100).toNumber() ?? 0}
        tone={tone}
      />
    </>
  );
}

export function ProfitSection({ inputs, result, onChange }: CalculatorSectionProps): ReactElement {
  const { t } = useTranslation('calculator');
  const { currencySymbol } = useFormat();
  const { errors, priceCharged, mixCost } = result;
  return (
    <Card>
      <NumberInput
        label={t('profit.priceCharged')}
        error={errors.priceCharged}
        isOptional
        prefix={currencySymbol}
        value={inputs.priceCharged}
        onChange={(text) => onChange({ priceCharged: text })}
      />
      {priceCharged !== null && mixCost && <ProfitFigures price={priceCharged} cost={mixCost} />}
    </Card>
  );
}
