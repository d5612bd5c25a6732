import Car from 'lucide-react-native/icons/car';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useFieldArray, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '@domain/limits';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { SectionCard } from '@/components/common/SectionCard';
import { showToast } from '@/components/common/showToast';
import { Text } from '@/components/common/Text';
import { TextField } from '@/components/forms/TextField';
import { useDevice } from '@/device/DeviceContext';
import { useActiveRecords } from '@/hooks/useReplica';
import type { ShopSettings, ShopSettingsForm } from './shopSettings.model';

interface VehicleSizesSectionProps {
  control: Control<ShopSettingsForm, unknown, ShopSettings>;
}

export function VehicleSizesSection({ control }: VehicleSizesSectionProps): ReactElement {
  const { t } = useTranslation('account');
  const { createId } = useDevice();
  const vehicles = useActiveRecords('vehicles');
  const { fields, append, remove } = useFieldArray({ control, name: 'vehicleSizes' });

  /** A vehicle would keep the removed size's prices, with nothing on screen to explain them. */
  function removeUnusedSize(sizeId: string, index: number): void {
    const count = vehicles.filter((vehicle) => vehicle.sizeId === sizeId).length;
    if (count > 0) showToast(t('sizes.inUse', { count }), 'error');
    else remove(index);
  }

  return (
    <SectionCard title={t('sizes.title')} icon={Car}>
      <Text variant="secondary">{t('sizes.hint')}</Text>
      {fields.map(({ id, sizeId }, index) => (
        <TextField
          key={id}
          control={control}
          name={`vehicleSizes.${index}.name`}
          label={t('sizes.name', { number: index + 1 })}
          autoCapitalize="words"
          trailing={
            <IconButton
              variant="plain"
              icon={Trash}
              label={t('sizes.remove', { number: index + 1 })}
              onPress={() => removeUnusedSize(sizeId, index)}
            />
          }
        />
      ))}
      {fields.length < LIMITS.vehicleSizeCount && (
        <Button
          variant="secondary"
          icon={Plus}
          label={t('sizes.add')}
          onPress={() => append({ sizeId: createId(), name: '' })}
        />
      )}
    </SectionCard>
  );
}
