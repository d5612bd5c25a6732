import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Sop } from '@/backend/types';
import { ActionSheet } from '@/components/common/ActionSheet';
import { showToast } from '@/components/common/showToast';
import { useConfirm } from '@/components/common/useConfirm';
import { useMutate } from '@/hooks/useMutate';
import { useAppNavigation } from '@/navigation/useAppNavigation';

interface SopActionSheetProps {
  sop: Sop;
  onClose: () => void;
  onDeleted?: () => void;
}

/** Open while mounted. */
export function SopActionSheet({ sop, onClose, onDeleted }: SopActionSheetProps): ReactElement {
  const { t } = useTranslation(['sops', 'common']);
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const mutate = useMutate();

  async function deleteSop(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('delete.title', { title: sop.title }),
      message: t('delete.message'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed || !(await mutate('deleteSop', { id: sop.id }))) return;
    showToast(t('delete.done'));
    onDeleted?.();
  }

  return (
    <ActionSheet
      isOpen
      onClose={onClose}
      title={sop.title}
      actions={[
        {
          label: t('common:actions.edit'),
          icon: Pencil,
          onPress: () => navigation.navigate('SopEdit', { sopId: sop.id }),
        },
        {
          label: t('duplicate'),
          icon: Copy,
          onPress: () => navigation.navigate('SopEdit', { copyOfId: sop.id }),
        },
        { label: t('delete.action'), icon: Trash, isDestructive: true, onPress: deleteSop },
      ]}
    />
  );
}
