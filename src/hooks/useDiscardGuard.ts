import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useConfirmDiscard } from '@/components/forms/useConfirmDiscard';

/**
 * Asks before the screen closes, by any means, while `isDirty`. Call the returned function after
 * saving, so that the navigation that follows does not ask.
 */
export function useDiscardGuard(isDirty: boolean): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isSavedRef = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isSavedRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return () => {
    isSavedRef.current = true;
  };
}
