import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { calculateProfit } from '@domain/profit';
import type { Service } from '@/backend/types';
import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { ListRow } from '@/components/list/ListRow';
import { useMembership } from '@/hooks/useMembership';
import { useReplica } from '@/hooks/useReplica';
import { joinDetails } from '@/i18n/joinDetails';
import { useFormat } from '@/i18n/useFormat';
import { getDecorativeTone } from '@/theme/tones';
import { MarginPill } from './MarginPill';
import { getServiceFigures } from './services.view';

interface ServiceRowProps {
  service: Service;
  onPress: () => void;
  onLongPress: () => void;
}

export function ServiceRow({ service, ...pressProps }: ServiceRowProps): ReactElement {
  const { t } = useTranslation('services');
  const format = useFormat();
  const { laborRate = null, currency } = useMembership().shop;
  const products = useReplica((replica) => replica.products);
  const { price, durationMin, productCost, marginPercent } = getServiceFigures(
    service,
    null,
    products,
  );
  const { profit } = calculateProfit(
    { revenue: price, productCost, durationMin, laborRate },
    currency,
  );
  const productCount = service.recipeLines.length;
  const details = [
    durationMin > 0 && format.duration(durationMin),
    productCount > 0 ? t('productCount', { count: productCount }) : t('noRecipe'),
  ];
  const amounts = [
    t('costOf', { cost: format.money(productCost) }),
    laborRate !== null && t('profitOf', { profit: format.money(profit) }),
  ];

  return (
    <ListRow
      {...pressProps}
      icon={Sparkles}
      tone={getDecorativeTone(service.name)}
      title={service.name}
      subtitle={joinDetails(details)}
      figure={format.money(price)}
      figureCaption={service.sizeOverrides.length > 0 ? t('variesBySize') : undefined}
      footer={
        <Row wrap gap="xs" justify="space-between">
          <Text variant="secondary" isTabular>
            {joinDetails(amounts)}
          </Text>
          <MarginPill marginPercent={marginPercent} />
        </Row>
      }
    />
  );
}
