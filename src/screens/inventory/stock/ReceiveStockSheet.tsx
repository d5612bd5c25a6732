import { zodResolver } from '@hookform/resolvers/zod';
import Big from 'big.js';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Product } from '@/backend/types';
import { DetailRow } from '@/components/common/DetailRow';
import { showToast } from '@/components/common/showToast';
import { DecimalField } from '@/components/forms/DecimalField';
import { FormSheet } from '@/components/forms/FormSheet';
import { StepperField } from '@/components/forms/StepperField';
import { SwitchField } from '@/components/forms/SwitchField';
import { useDevice } from '@/device/DeviceContext';
import { useMutate } from '@/hooks/useMutate';
import { useFormat } from '@/i18n/useFormat';
import { toCostText } from '../edit/productForm.model';
import { formatOrder } from '../product.view';
import { createReceiptSchema, type Receipt } from './stockForms.model';
import { StockPreview } from './StockPreview';

interface ReceiveStockSheetProps {
  product: Product;
  initialContainerCount?: string;
  onClose: () => void;
}

export function ReceiveStockSheet({
  product,
  initialContainerCount = '1',
  onClose,
}: ReceiveStockSheetProps): ReactElement {
  const { t } = useTranslation('inventory');
  const format = useFormat();
  const mutate = useMutate();
  const { createId } = useDevice();
  const [original] = useState(product);
  const originalCost = original.costPerContainer ?? '0';
  const schema = createReceiptSchema(original);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      containerCount: initialContainerCount,
      costPerContainer: toCostText(originalCost, format.settings.currency),
      shouldUpdateCost: true,
    },
  });
  const preview = schema.safeParse(useWatch({ control })).data;

  async function saveReceipt(receipt: Receipt): Promise<void> {
    const isSaved = await mutate('receiveStock', {
      id: createId(),
      productId: product.id,
      delta: receipt.delta,
      costPerContainer:
        receipt.isCostChanged && receipt.shouldUpdateCost ? receipt.costPerContainer : undefined,
    });
    if (!isSaved) return;
    const order = formatOrder(receipt.containerCount, original, format);
    showToast(t('receive.saved', { order }));
    onClose();
  }

  return (
    <FormSheet
      onClose={onClose}
      title={t('receive.title')}
      subtitle={product.name}
      saveLabel={t('receive.save')}
      formState={formState}
      onSave={handleSubmit(saveReceipt)}
    >
      <StepperField
        control={control}
        name="containerCount"
        label={t('receive.containerCount')}
        min={1}
      />
      <DecimalField
        control={control}
        name="costPerContainer"
        label={t('editor.costPerContainer')}
        prefix={format.currencySymbol}
      />
      {preview?.isCostChanged && (
        <SwitchField
          control={control}
          name="shouldUpdateCost"
          label={t('receive.updateCost')}
          hint={t('receive.updateCostHint', { cost: format.money(originalCost) })}
        />
      )}
      {preview && (
        <StockPreview
          product={product}
          nextQtyOnHand={new Big(product.qtyOnHand).plus(preview.delta).toFixed()}
        >
          <DetailRow
            variant="total"
            label={t('receive.delivery', {
              order: formatOrder(preview.containerCount, original, format),
              cost: format.money(preview.costPerContainer),
            })}
            value={format.money(preview.totalCost)}
          />
        </StockPreview>
      )}
    </FormSheet>
  );
}
