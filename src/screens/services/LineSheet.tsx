import { zodResolver } from '@hookform/resolvers/zod';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { EstimateLine } from '@domain/estimates';
import { LIMITS } from '@domain/limits';
import { Button } from '@/components/common/Button';
import { Row } from '@/components/common/Row';
import { DecimalField } from '@/components/forms/DecimalField';
import { FormSheet } from '@/components/forms/FormSheet';
import { createIntegerSchema, createMoneySchema } from '@/components/forms/numberSchemas';
import { StepperField } from '@/components/forms/StepperField';
import { TextField } from '@/components/forms/TextField';
import { nameSchema } from '@/components/forms/textSchemas';
import { useFormat } from '@/i18n/useFormat';

interface LineSheetProps {
  /** A new custom line has a blank `description` and `unitPrice`. */
  line: EstimateLine;
  /** The service's current price for the vehicle, shown beside an override. */
  listPrice?: string;
  onSave: (line: EstimateLine) => void;
  /** Omitted for a new line. */
  onRemove?: () => void;
  onClose: () => void;
}

/** Open while mounted. */
export function LineSheet({
  line,
  listPrice,
  onSave,
  onRemove,
  onClose,
}: LineSheetProps): ReactElement {
  const { t } = useTranslation(['services', 'common']);
  const format = useFormat();
  const schema = z.object({
    description: nameSchema,
    qty: createIntegerSchema({ min: 1, max: LIMITS.lineQty }),
    unitPrice: createMoneySchema(format.settings.currency),
  });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      description: line.description,
      qty: String(line.qty),
      unitPrice: line.unitPrice,
    },
  });

  return (
    <FormSheet
      title={line.serviceItemId ? line.description : t('lines.customTitle')}
      saveLabel={t(onRemove ? 'common:actions.done' : 'common:actions.add')}
      formState={formState}
      onSave={handleSubmit((fields) => onSave({ ...line, ...fields }))}
      onClose={onClose}
    >
      {!line.serviceItemId && (
        <TextField
          control={control}
          name="description"
          label={t('lines.description')}
          placeholder={t('lines.descriptionPlaceholder')}
        />
      )}
      <Row align="flex-start">
        <StepperField
          control={control}
          name="qty"
          label={t('lines.quantity')}
          min={1}
          max={LIMITS.lineQty}
        />
        <DecimalField
          control={control}
          name="unitPrice"
          label={t('lines.unitPrice')}
          hint={listPrice && t('lines.listPrice', { price: format.money(listPrice) })}
          prefix={format.currencySymbol}
          flex={1}
        />
      </Row>
      {onRemove && (
        <Button variant="danger" icon={Trash} label={t('lines.remove')} onPress={onRemove} />
      )}
    </FormSheet>
  );
}
