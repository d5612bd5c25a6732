import Big from 'big.js';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { JobLine, JobUsage } from '@domain/jobs';
import type { Product } from '@/backend/types';
import { Row } from '@/components/common/Row';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { createDecimalSchema } from '@/components/forms/numberSchemas';
import { Stepper } from '@/components/forms/Stepper';
import { useFormat } from '@/i18n/useFormat';
import {
  createUsageScale,
  getUsageDilutionN,
  getUsageStep,
  toConcentrateAmount,
  toDisplayAmount,
  type UsageMode,
} from './usage.model';
import type { UsageBuffer } from './usageBuffer';

interface UsageRowProps {
  usage: JobUsage;
  product: Product;
  lines: JobLine[];
  mode: UsageMode;
  buffer: UsageBuffer;
}

const MAX_AMOUNT = 1_000_000;
const amountSchema = createDecimalSchema({ max: MAX_AMOUNT });

export function UsageRow({ usage, product, lines, mode, buffer }: UsageRowProps): ReactElement {
  const { t } = useTranslation(['jobs', 'common']);
  const format = useFormat();
  const amount = useStore(buffer.store, (amounts) => amounts[product.id]) ?? usage.concentrateUsed;
  // The text stays as typed, such as "2.", until `amount` is changed from elsewhere.
  const [input, setInput] = useState<{ text: string; amount: string; error?: string }>();
  const currentInput = input?.amount === amount ? input : undefined;

  const dilutionN = getUsageDilutionN(lines, product);
  const isMixed = mode === 'mixed' && dilutionN.gt(0);
  const { unitSystem } = format.settings;
  const scale = createUsageScale(product.unit, unitSystem, isMixed ? dilutionN : new Big(0));
  const plannedAmount = scale.dilutionN.plus(1).times(usage.concentratePlanned);

  function handleChange(text: string): void {
    const result = amountSchema.safeParse(text);
    if (!result.success) {
      setInput({ text, amount, error: result.error.issues[0]?.message });
      return;
    }
    const nextAmount = toConcentrateAmount(result.data, scale);
    setInput({ text, amount: nextAmount });
    buffer.setAmount(product.id, nextAmount);
  }

  const caption = plannedAmount.gt(0)
    ? t('usage.planned', { amount: format.quantity(plannedAmount, product.unit) })
    : t('usage.unplanned');

  return (
    <Stack gap="xs">
      <Row wrap gap="xs" justify="space-between" align="baseline">
        <Text variant="bodyStrong">{product.name}</Text>
        <Text variant="secondary" isTabular>
          {caption}
        </Text>
      </Row>
      <Stepper
        label={product.name}
        value={currentInput?.text ?? toDisplayAmount(amount, scale)}
        onChange={handleChange}
        onBlur={buffer.flush}
        step={getUsageStep(scale)}
        max={MAX_AMOUNT}
        suffix={t(`common:units.${scale.displayUnit}`)}
        isInvalid={currentInput?.error !== undefined}
      />
      {isMixed && (
        <Text variant="secondary" align="center" isTabular>
          {t('usage.equivalent', {
            ratio: format.ratio(dilutionN),
            amount: format.quantity(amount, product.unit),
          })}
        </Text>
      )}
      {currentInput?.error && (
        <Text role="alert" variant="secondaryStrong" tone="danger">
          {currentInput.error}
        </Text>
      )}
    </Stack>
  );
}
