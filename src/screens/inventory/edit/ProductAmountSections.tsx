import Boxes from 'lucide-react-native/icons/boxes';
import Milk from 'lucide-react-native/icons/milk';
import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { VOLUME_UNITS } from '@domain/units';
import type { Product } from '@/backend/types';
import { SectionCard } from '@/components/common/SectionCard';
import { DecimalField } from '@/components/forms/DecimalField';
import { SegmentedField } from '@/components/forms/SegmentedField';
import { useFormat } from '@/i18n/useFormat';
import type { ProductFields } from '@/sync/mutations/inventory';
import { getQuantityUnits } from '../measure/measure.model';
import { MeasureField } from '../measure/MeasureField';
import { PRODUCT_KINDS, type ProductFormValues, type ProductKind } from './productForm.model';

interface ProductAmountSectionsProps {
  form: UseFormReturn<ProductFormValues, unknown, ProductFields>;
  initialValues: ProductFormValues;
  original: Product | undefined;
}

const MEASURE_FIELDS = ['containerSize', 'qtyOnHand', 'reorderLevel'] as const;

export function ProductAmountSections({
  form: { control, getValues, setValue },
  initialValues,
  original,
}: ProductAmountSectionsProps): ReactElement {
  const { t } = useTranslation('inventory');
  const { currencySymbol, settings } = useFormat();
  const kind = useWatch({ control, name: 'kind' });
  const isLiquid = kind === 'liquid';

  /** A stored amount means nothing in the other kind of unit, so it has to be entered again. */
  function resetAmounts(nextKind: ProductKind): void {
    const isRestored = original !== undefined && nextKind === initialValues.kind;
    const unit = nextKind === 'each' ? 'each' : settings.unitSystem;
    for (const field of MEASURE_FIELDS) {
      const amount = original ? '' : getValues(field).amount;
      setValue(field, isRestored ? initialValues[field] : { amount, unit }, { shouldDirty: true });
    }
    setValue('defaultDilutionN', isRestored ? initialValues.defaultDilutionN : '', {
      shouldDirty: true,
    });
  }

  function getKindHint(): string | undefined {
    if (original?.isUnitLocked) return t('editor.kindLocked');
    return original && kind !== initialValues.kind ? t('editor.kindChanged') : undefined;
  }

  return (
    <>
      <SectionCard title={t('editor.container')} icon={Milk}>
        <SegmentedField
          control={control}
          name="kind"
          label={t('editor.kind')}
          hint={getKindHint()}
          options={PRODUCT_KINDS.map((value) => ({ value, label: t(`editor.kinds.${value}`) }))}
          onValueChange={resetAmounts}
          isDisabled={original?.isUnitLocked}
        />

        <MeasureField
          control={control}
          name="containerSize"
          label={t('editor.containerSize')}
          units={isLiquid ? VOLUME_UNITS : ['each']}
        />
        <DecimalField
          control={control}
          name="costPerContainer"
          label={t('editor.costPerContainer')}
          prefix={currencySymbol}
        />

        {isLiquid && (
          <DecimalField
            control={control}
            name="defaultDilutionN"
            label={t('editor.defaultDilution')}
            hint={t('editor.defaultDilutionHint')}
            prefix="1 :"
            isOptional
          />
        )}
      </SectionCard>
      <SectionCard title={t('editor.stock')} icon={Boxes}>
        <MeasureField
          control={control}
          name="qtyOnHand"
          label={t('editor.qtyOnHand')}
          hint={original && t('editor.qtyOnHandHint')}
          units={getQuantityUnits(isLiquid)}
        />
        <MeasureField
          control={control}
          name="reorderLevel"
          label={t('editor.reorderLevel')}
          hint={t('editor.reorderLevelHint')}
          units={getQuantityUnits(isLiquid)}
        />
      </SectionCard>
    </>
  );
}
