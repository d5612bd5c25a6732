import { zodResolver } from '@hookform/resolvers/zod';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Download from 'lucide-react-native/icons/download';
import Lock from 'lucide-react-native/icons/lock';
import Store from 'lucide-react-native/icons/store';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { SHOP_PURGE_DELAY_DAYS } from '@domain/deletion';
import { createRequest } from '@/backend/request';
import { Button } from '@/components/common/Button';
import { IconTile } from '@/components/common/IconTile';
import { Row } from '@/components/common/Row';
import { SectionCard } from '@/components/common/SectionCard';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { TextField } from '@/components/forms/TextField';
import { useMembership } from '@/hooks/useMembership';
import { useRuntime } from '@/hooks/useRuntime';
import { useServerAction } from '@/hooks/useServerAction';
import { matchesShopName } from './deletion.model';
import { useDataExport } from './useDataExport';

export function ShopDeletionSection(): ReactElement {
  const { t } = useTranslation('account');
  const { id, name: shopName } = useMembership().shop;
  const { session, sync } = useRuntime();
  const { run, isRunning } = useServerAction();
  const { canExport, exportData, isExporting } = useDataExport();
  const typedNameSchema = z
    .string()
    .refine((text) => matchesShopName(text, shopName), t('deletion.nameMismatch'));
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ typedName: typedNameSchema })),
    defaultValues: { typedName: '' },
  });

  const deleteShop = handleSubmit(() =>
    run(async (api) => {
      await sync.syncPhotos();
      await api.send(createRequest('post', '/shops/{id}/deletion', { params: { id } }));
      await session.signOut({ kind: 'shopDeleted', shopName });
    }),
  );

  const consequences = [
    { icon: Lock, text: t('deletion.closes', { shopName }) },
    { icon: CalendarX, text: t('deletion.erases', { days: SHOP_PURGE_DELAY_DAYS }) },
    { icon: Undo2, text: t('deletion.canCancel') },
  ];

  return (
    <SectionCard title={t('deletion.shopTitle')} icon={Store}>
      {consequences.map(({ icon, text }) => (
        <Row key={text}>
          <IconTile icon={icon} tone="neutral" size={32} />
          <Stack flex={1}>
            <Text>{text}</Text>
          </Stack>
        </Row>
      ))}
      {canExport && (
        <Button
          variant="secondary"
          icon={Download}
          label={t('export.title')}
          onPress={exportData}
          isLoading={isExporting}
        />
      )}
      <TextField
        control={control}
        name="typedName"
        label={t('deletion.confirmName', { shopName })}
        autoCorrect={false}
      />
      <Button
        variant="danger"
        label={t('deletion.deleteShop')}
        onPress={deleteShop}
        isLoading={isRunning}
        isDisabled={isExporting}
      />
    </SectionCard>
  );
}
