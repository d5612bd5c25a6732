import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '@/components/common/useConfirm';

/**
 * Asks before the screen closes, by any means, while `isDirty`. Call the returned function after
 * saving, so that the navigation that follows does not ask.
 */
export function useDiscardGuard(isDirty: boolean): () => void {
  const { t } = useTranslation('common');
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isSavedRef = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    const canLeave =
      isSavedRef.current ||
      (await confirm({
        title: t('discard.title'),
        message: t('discard.message'),
        confirmLabel: t('discard.confirm'),
        cancelLabel: t('discard.cancel'),
        isDestructive: true,
      }));
    if (canLeave) navigation.dispatch(data.action);
  });

  return () => {
    isSavedRef.current = true;
  };
}
