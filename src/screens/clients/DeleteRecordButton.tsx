import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { showToast } from '@/components/common/showToast';
import { useConfirm } from '@/components/common/useConfirm';
import { useMutate } from '@/hooks/useMutate';
import { useAppNavigation } from '@/navigation/useAppNavigation';

interface DeleteRecordButtonProps {
  kind: 'client' | 'vehicle';
  id: string;
  name: string;
}

/** Asks, deletes the record that the screen shows, and leaves the screen. */
export function DeleteRecordButton({ kind, id, name }: DeleteRecordButtonProps): ReactElement {
  const { t } = useTranslation('clients');
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const mutate = useMutate();

  async function deleteRecord(): Promise<void> {
    const isConfirmed = await confirm({
      title: t(`${kind}.deleteTitle`, { name }),
      message: t(`${kind}.deleteMessage`),
      confirmLabel: t(`${kind}.delete`),
      isDestructive: true,
    });
    const mutationType = kind === 'client' ? 'deleteClient' : 'deleteVehicle';
    if (!isConfirmed) return;
    // Leaving first keeps the screen from showing its deleted state while it slides out.
    navigation.goBack();
    if (await mutate(mutationType, { id })) showToast(t(`${kind}.deleted`));
  }

  return (
    <Button variant="danger" icon={Trash} label={t(`${kind}.delete`)} onPress={deleteRecord} />
  );
}
