import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement, ReactNode } from 'react';
import { Controller, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Decimal } from '@domain/decimal';
import { SectionCard } from '@/components/common/SectionCard';
import { DecimalField } from '@/components/forms/DecimalField';
import { DiscountField } from './DiscountField';
import type { DiscountInput } from './discount.model';

interface PricingCardProps {
  subtotal: Decimal;
  /** Follows the fields. */
  children?: ReactNode;
}

/** Edits the `discount` and the `taxRate` of the enclosing `FormProvider`. */
export function PricingCard({ subtotal, children }: PricingCardProps): ReactElement {
  const { t } = useTranslation('estimates');
  const { control } = useFormContext<{ discount: DiscountInput; taxRate: string }>();
  return (
    <SectionCard title={t('form.pricing')} icon={Tag}>
      <Controller
        control={control}
        name="discount"
        render={({ field }) => (
          <DiscountField
            ref={field.ref}
            value={field.value}
            onChange={field.onChange}
            subtotal={subtotal}
          />
        )}
      />
      <DecimalField
        control={control}
        name="taxRate"
        label={t('form.taxRate')}
        placeholder="0"
        suffix="%"
        isOptional
      />
      {children}
    </SectionCard>
  );
}
