import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Product } from '@/backend/types';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { useMutate } from '@/hooks/useMutate';
import { useFormat } from '@/i18n/useFormat';

interface DefaultDilutionButtonProps {
  product: Product;
  dilutionN: string;
}

/** Turns into a confirmation once `dilutionN` is the product's default. */
export function DefaultDilutionButton({
  product,
  dilutionN,
}: DefaultDilutionButtonProps): ReactElement {
  const { t } = useTranslation('calculator');
  const format = useFormat();
  const mutate = useMutate();
  if (product.defaultDilutionN === dilutionN) {
    const message = t('defaultDilution.current', { ratio: format.ratio(dilutionN) });
    return <Banner tone="success" icon={BookmarkCheck} message={message} />;
  }
  return (
    <Button
      icon={Bookmark}
      label={t('defaultDilution.save')}
      onPress={() =>
        mutate('updateProduct', { id: product.id, changes: { defaultDilutionN: dilutionN } })
      }
    />
  );
}
