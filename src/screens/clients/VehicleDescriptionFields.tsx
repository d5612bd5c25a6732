import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { VehicleSize } from '@domain/services';
import { Row } from '@/components/common/Row';
import { DecimalField } from '@/components/forms/DecimalField';
import { SelectField } from '@/components/forms/SelectField';
import { TextField } from '@/components/forms/TextField';
import type { VehicleFields } from '@/sync/mutations/clients';
import type { VehicleFormValues } from './vehicleForm.model';

interface VehicleDescriptionFieldsProps {
  control: Control<VehicleFormValues, unknown, VehicleFields>;
  sizes: readonly VehicleSize[];
}

export function VehicleDescriptionFields({
  control,
  sizes,
}: VehicleDescriptionFieldsProps): ReactElement {
  const { t } = useTranslation('clients');
  const nameProps = { control, flex: 1, autoCapitalize: 'words', autoCorrect: false } as const;
  return (
    <>
      <Row align="flex-start">
        <TextField {...nameProps} name="make" label={t('vehicle.make')} />
        <TextField {...nameProps} name="model" label={t('vehicle.model')} />
      </Row>
      <Row align="flex-start">
        <DecimalField
          control={control}
          name="year"
          label={t('vehicle.year')}
          inputMode="numeric"
          flex={1}
          isOptional
        />
        <TextField {...nameProps} name="color" label={t('vehicle.color')} isOptional />
      </Row>
      <TextField
        control={control}
        name="plate"
        label={t('vehicle.plate')}
        autoCapitalize="characters"
        autoCorrect={false}
        isOptional
      />
      {sizes.length > 0 && (
        <SelectField
          control={control}
          name="sizeId"
          label={t('vehicle.size')}
          hint={t('vehicle.sizeHint')}
          noneLabel={t('vehicle.noSize')}
          options={sizes.map(({ id, name }) => ({ value: id, label: name }))}
          isOptional
        />
      )}
    </>
  );
}
