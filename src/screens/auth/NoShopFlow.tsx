import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { createRequest } from '@/backend/request';
import { Button } from '@/components/common/Button';
import { TextField } from '@/components/forms/TextField';
import { nameSchema } from '@/components/forms/textSchemas';
import { Screen } from '@/components/layout/Screen';
import { useDevice } from '@/device/DeviceContext';
import { useRuntime } from '@/hooks/useRuntime';
import { useServerAction } from '@/hooks/useServerAction';

const schema = z.object({ name: nameSchema });

export function NoShopFlow(): ReactElement {
  const { t } = useTranslation('auth');
  const device = useDevice();
  const { session } = useRuntime();
  const { run, isRunning } = useServerAction();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { name: '' },
  });

  const createShop = handleSubmit(({ name }) =>
    run(async (api) => {
      const { currency, unitSystem, timeZone } = device.getRegionSettings();
      const body = { name, currency, unitSystem, timeZone };
      const shop = await api.send(createRequest('post', '/shops', { body }));
      await session.refreshAccount(shop.id);
    }),
  );

  return (
    <Screen title={t('setup.title')} hasLargeTitle>
      <TextField control={control} name="name" label={t('setup.name')} />
      <Button label={t('setup.create')} onPress={createShop} isLoading={isRunning} />
    </Screen>
  );
}
