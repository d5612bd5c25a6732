import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { createRequest } from '@/backend/request';
import { Sheet } from '@/components/common/Sheet';
import { showToast } from '@/components/common/showToast';
import { TextField } from '@/components/forms/TextField';
import { nameSchema } from '@/components/forms/textSchemas';
import { useRuntime } from '@/hooks/useRuntime';
import { useServerAction } from '@/hooks/useServerAction';
import { ConnectionNotice } from '@/screens/shared/ConnectionNotice';

interface DisplayNameSheetProps {
  displayName: string;
  isOpen: boolean;
  onClose: () => void;
}

const formSchema = z.object({ displayName: nameSchema });

export function DisplayNameSheet({
  displayName,
  isOpen,
  onClose,
}: DisplayNameSheetProps): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const { session } = useRuntime();
  const { run, isRunning } = useServerAction();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(formSchema),
    values: { displayName },
  });

  const save = handleSubmit(async (body) => {
    const { isOk } = await run(
      async (api) => {
        await api.send(createRequest('patch', '/me', { body }));
        await session.refreshAccount();
      },
      (message) => setError('displayName', { message }),
    );
    if (!isOk) return;
    showToast(t('profile.saved'));
    onClose();
  });

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('profile.edit')}
      action={{ label: t('common:actions.save'), onPress: save, isLoading: isRunning }}
    >
      <ConnectionNotice />
      <TextField
        control={control}
        name="displayName"
        label={t('profile.name')}
        hint={t('profile.hint')}
        autoComplete="name"
        autoCapitalize="words"
        onSubmitEditing={() => save()}
      />
    </Sheet>
  );
}
