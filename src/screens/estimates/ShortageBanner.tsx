import Big from 'big.js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common/Banner';
import { useFormat } from '@/i18n/useFormat';
import type { Shortage } from './estimateCosts.model';

const MAX_LISTED_COUNT = 3;

export function ShortageBanner({ shortages }: { shortages: Shortage[] }): ReactElement | null {
  const { t } = useTranslation('estimates');
  const format = useFormat();
  if (shortages.length === 0) return null;

  const messages = shortages
    .slice(0, MAX_LISTED_COUNT)
    .map(({ product, neededQty, availableQty }) =>
      t('shortage.product', {
        name: product.name,
        amount: format.quantity(
          new Big(neededQty).minus(availableQty.lt(0) ? 0 : availableQty),
          product.unit,
        ),
      }),
    );
  const unlistedCount = shortages.length - messages.length;
  const lines =
    unlistedCount > 0 ? [...messages, t('shortage.more', { count: unlistedCount })] : messages;
  return <Banner tone="warning" title={t('shortage.title')} message={lines.join('\n')} />;
}
