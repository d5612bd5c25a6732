import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '@/components/common/ActionSheet';
import { useMembership } from '@/hooks/useMembership';
import { useMutate } from '@/hooks/useMutate';
import { useAppNavigation } from '@/navigation/useAppNavigation';

interface NameReviewSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function NameReviewSheet(sheetProps: NameReviewSheetProps): ReactElement {
  const { t } = useTranslation('onboarding');
  const navigation = useAppNavigation();
  const mutate = useMutate();
  const { id, name } = useMembership().shop;
  // Saving the name, changed or not, is what clears `needsNameReview`.
  const keepName = (): Promise<unknown> => mutate('updateShop', { id, changes: { name } });
  const changeName = (): void => navigation.navigate('ShopSettings');
  return (
    <ActionSheet
      {...sheetProps}
      title={t('nameReview.title', { shopName: name })}
      subtitle={t('nameReview.subtitle')}
      actions={[
        { label: t('nameReview.keep'), icon: Check, onPress: keepName },
        { label: t('nameReview.change'), icon: Pencil, onPress: changeName },
      ]}
    />
  );
}
