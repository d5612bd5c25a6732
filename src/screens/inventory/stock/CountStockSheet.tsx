import { zodResolver } from '@hookform/resolvers/zod';
import Big from 'big.js';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Product } from '@/backend/types';
import { DetailRow } from '@/components/common/DetailRow';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { showToast } from '@/components/common/showToast';
import { Stack } from '@/components/common/Stack';
import { FormSheet } from '@/components/forms/FormSheet';
import { StepperField } from '@/components/forms/StepperField';
import { useDevice } from '@/device/DeviceContext';
import { useMutate } from '@/hooks/useMutate';
import { useFormat } from '@/i18n/useFormat';
import { getContainerUnit } from '../measure/measure.model';
import { MeasureField } from '../measure/MeasureField';
import { formatContainerSize, formatDelta } from '../product.view';
import { createCountSchema, toCountValues } from './stockForms.model';
import { StockPreview } from './StockPreview';

interface CountStockSheetProps {
  product: Product;
  onClose: () => void;
}

const FRACTION_OPTIONS = [
  { value: '0.25', label: '1/4' },
  { value: '0.5', label: '1/2' },
  { value: '0.75', label: '3/4' },
];

export function CountStockSheet({ product, onClose }: CountStockSheetProps): ReactElement {
  const { t } = useTranslation('inventory');
  const format = useFormat();
  const mutate = useMutate();
  const { createId } = useDevice();
  const [original] = useState(product);
  const { unitSystem } = format.settings;
  const schema = createCountSchema(original, unitSystem);
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: toCountValues(original, unitSystem),
  });
  const [fullCount, remainder] = useWatch({ control, name: ['fullCount', 'remainder'] });
  const preview = schema.safeParse({ fullCount, remainder }).data;
  const containerUnit = getContainerUnit(original.unit);
  const isLiquid = containerUnit === 'bottle';

  async function saveCount({ countedQty }: { countedQty: string }): Promise<void> {
    if (!(await mutate('countStock', { id: createId(), productId: product.id, countedQty })))
      return;
    showToast(t('count.saved', { quantity: format.quantity(countedQty, product.unit) }));
    onClose();
  }

  return (
    <FormSheet
      onClose={onClose}
      title={t('count.title')}
      subtitle={product.name}
      saveLabel={t('count.save')}
      formState={formState}
      onSave={handleSubmit(saveCount)}
    >
      <StepperField
        control={control}
        name="fullCount"
        label={t(`count.full.${containerUnit}`, { size: formatContainerSize(original, format) })}
      />
      <Stack gap="sm">
        <MeasureField
          control={control}
          name="remainder"
          label={t(`count.remainder.${containerUnit}`)}
          units={isLiquid ? ['bottle', 'oz', 'ml'] : ['each']}
        />
        {isLiquid && (
          <SegmentedControl
            label={t('count.fraction')}
            options={[{ value: '0', label: t('count.none') }, ...FRACTION_OPTIONS]}
            value={
              remainder.unit === 'bottle' || remainder.amount === '0' ? remainder.amount : null
            }
            onChange={(amount) =>
              setValue(
                'remainder',
                { amount, unit: 'bottle' },
                { shouldDirty: true, shouldValidate: true },
              )
            }
          />
        )}
      </Stack>
      {preview && (
        <StockPreview product={product} nextQtyOnHand={preview.countedQty}>
          <DetailRow
            variant="total"
            label={t('count.difference')}
            value={formatDelta(
              new Big(preview.countedQty).minus(product.qtyOnHand),
              product.unit,
              format,
            )}
          />
        </StockPreview>
      )}
    </FormSheet>
  );
}
