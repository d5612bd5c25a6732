import { zodResolver } from '@hookform/resolvers/zod';
import Store from 'lucide-react-native/icons/store';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ApiClient } from '@/backend/client';
import { ApiError } from '@/backend/errors';
import { createRequest } from '@/backend/request';
import type { Schemas } from '@/backend/types';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { SegmentedField } from '@/components/forms/SegmentedField';
import { SelectField } from '@/components/forms/SelectField';
import { TextField } from '@/components/forms/TextField';
import { useDevice } from '@/device/DeviceContext';
import { useRuntime } from '@/hooks/useRuntime';
import { useServerAction } from '@/hooks/useServerAction';
import { getCurrencyOptions, UNIT_SYSTEM_OPTIONS } from '../account/regionOptions';
import { shopSetupSchema } from '../account/shopSettings.model';

async function createShopOnce(api: ApiClient, body: Schemas['NewShop']): Promise<void> {
  try {
    await api.send(createRequest('post', '/shops', { body }));
  } catch (error) {
    // An earlier attempt created the shop, and its response was lost.
    if (!(error instanceof ApiError && error.code === 'id_taken')) throw error;
  }
}

export function ShopSetupForm(): ReactElement {
  const { t } = useTranslation(['auth', 'account']);
  const device = useDevice();
  const { session } = useRuntime();
  const { run, isRunning } = useServerAction();
  const [id] = useState(() => device.createId());
  const [{ currency, unitSystem, timeZone }] = useState(() => device.getRegionSettings());
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(shopSetupSchema),
    defaultValues: { name: '', currency, unitSystem, timeZone },
  });
  const errorMessage = formState.errors.root?.message;

  const submit = handleSubmit((values) =>
    run(
      async (api) => {
        await createShopOnce(api, { id, ...values });
        await session.openShop(id);
      },
      (message) => setError('root', { message }),
    ),
  );

  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('account:shop.name')}
        placeholder={t('setup.namePlaceholder')}
        icon={Store}
        autoCapitalize="words"
      />
      <SelectField
        control={control}
        name="currency"
        label={t('account:shop.currency')}
        options={getCurrencyOptions(currency)}
      />
      <SegmentedField
        control={control}
        name="unitSystem"
        label={t('account:shop.unitSystem')}
        options={UNIT_SYSTEM_OPTIONS}
      />
      {errorMessage && <Banner tone="danger" message={errorMessage} />}
      <Button label={t('setup.create')} onPress={submit} isLoading={isRunning} />
    </>
  );
}
