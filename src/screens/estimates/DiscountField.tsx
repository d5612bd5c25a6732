import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import type { Decimal } from '@domain/decimal';
import { Row } from '@/components/common/Row';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { Stack } from '@/components/common/Stack';
import { Field } from '@/components/forms/Field';
import { Input } from '@/components/forms/Input';
import { useFormat } from '@/i18n/useFormat';
import { parseDiscount, type DiscountInput } from './discount.model';

interface DiscountFieldProps {
  value: DiscountInput;
  onChange: (value: DiscountInput) => void;
  subtotal: Decimal;
  ref?: Ref<TextInput>;
}

/** Shows its own error as the user types. `parseDiscount` gives the amount to save. */
export function DiscountField({
  value,
  onChange,
  subtotal,
  ref,
}: DiscountFieldProps): ReactElement {
  const { t } = useTranslation('estimates');
  const format = useFormat();
  const { amount, error } = parseDiscount(value, subtotal, format);
  const isPercent = value.mode === 'percent';
  const hint =
    isPercent && amount && amount !== '0'
      ? t('discount.amountOff', { amount: format.money(amount) })
      : undefined;

  return (
    <Field label={t('discount.label')} isOptional hint={hint} error={error}>
      <Row gap="sm">
        <Stack flex={1}>
          <Input
            ref={ref}
            label={t('discount.label')}
            inputMode="decimal"
            selectTextOnFocus
            placeholder="0"
            prefix={isPercent ? undefined : format.currencySymbol}
            suffix={isPercent ? '%' : undefined}
            value={value.text}
            onChangeText={(text) => onChange({ ...value, text })}
            isInvalid={error !== undefined}
          />
        </Stack>
        <Stack flex={1.4}>
          <SegmentedControl
            label={t('discount.mode')}
            options={[
              { value: 'amount', label: t('discount.amount') },
              { value: 'percent', label: t('discount.percent') },
            ]}
            value={value.mode}
            onChange={(mode) => onChange({ ...value, mode })}
          />
        </Stack>
      </Row>
    </Field>
  );
}
