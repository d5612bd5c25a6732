import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { calculateConcentrateAmount, calculateMixCost } from '@domain/dilution';
import { getContainerPrice, type RecipeLine } from '@domain/services';
import { getDisplayUnit } from '@domain/units';
import { IconButton } from '@/components/common/IconButton';
import { Row } from '@/components/common/Row';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { DecimalField } from '@/components/forms/DecimalField';
import { useRecord } from '@/hooks/useReplica';
import { useFormat } from '@/i18n/useFormat';
import type { ServiceControl } from './service.model';

interface RecipeLineFieldsProps {
  control: ServiceControl;
  index: number;
  productId: string;
  /** The line as typed so far, or undefined while it is invalid. */
  line: RecipeLine | undefined;
  onRemove: () => void;
}

export function RecipeLineFields({
  control,
  index,
  productId,
  line,
  onRemove,
}: RecipeLineFieldsProps): ReactElement {
  const { t } = useTranslation(['services', 'common']);
  const format = useFormat();
  const product = useRecord('products', productId);
  const { unitSystem } = format.settings;
  const name = product?.name ?? t('recipe.deletedProduct');
  const unit = product?.unit ?? unitSystem;
  const isLiquid = unit !== 'each';
  const { rtuAmount = '0', dilutionN = '0' } = line ?? {};
  const cost = calculateMixCost(getContainerPrice(product), rtuAmount, dilutionN);
  const concentrate = format.quantity(calculateConcentrateAmount(rtuAmount, dilutionN), unit);

  return (
    <Stack role="group" aria-label={name} gap="sm" padding="lg">
      <Row gap="xs">
        <Stack flex={1} gap="xxs">
          <Text variant="rowTitle" numberOfLines={2}>
            {name}
          </Text>
          {line && isLiquid && (
            <Text variant="secondary" isTabular>
              {t('recipe.concentrate', { amount: concentrate })}
            </Text>
          )}
        </Stack>
        <Text variant="rowTitle" isTabular>
          {line ? format.money(cost) : t('common:format.noValue')}
        </Text>
        <IconButton
          variant="plain"
          icon={Trash}
          label={t('recipe.remove', { name })}
          onPress={onRemove}
        />
      </Row>
      <Row align="flex-start">
        <DecimalField
          control={control}
          name={`recipeLines.${index}.amount`}
          label={t(isLiquid ? 'recipe.mixAmount' : 'recipe.quantity')}
          suffix={t(`common:units.${getDisplayUnit(unit, unitSystem)}`)}
          flex={1}
        />
        {isLiquid && (
          <DecimalField
            control={control}
            name={`recipeLines.${index}.dilutionN`}
            label={t('recipe.dilution')}
            prefix="1 :"
            placeholder={t('common:format.neat')}
            flex={1}
          />
        )}
      </Row>
    </Stack>
  );
}
