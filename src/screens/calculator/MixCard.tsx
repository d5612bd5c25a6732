import type Big from 'big.js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { convertVolume } from '@domain/units';
import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { Row } from '@/components/common/Row';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { useFormat } from '@/i18n/useFormat';
import { useTheme } from '@/theme/useTheme';
import type { CalculatorResult } from './calculator.view';
import type { MixMode } from './mix.model';
import { MixVessel } from './MixVessel';

interface IngredientProps {
  label: string;
  amount: string;
  color: string;
  /** The same amount in the other unit system. */
  alternative?: string;
  isPrimary?: boolean;
}

const MAX_LARGE_AMOUNT_LENGTH = 8;

function Ingredient({
  label,
  amount,
  color,
  alternative,
  isPrimary,
}: IngredientProps): ReactElement {
  const isLarge = isPrimary && amount.length <= MAX_LARGE_AMOUNT_LENGTH;
  return (
    <Stack gap="none">
      <Row wrap gap="sm" style={{ rowGap: 0 }}>
        <View style={{ width: 8, height: 8, borderRadius: 4, backgroundColor: color }} />
        <Text variant="secondaryStrong">{label}</Text>
        {alternative && (
          <Text variant="secondary" align="right" isTabular style={{ flexGrow: 1 }}>
            {alternative}
          </Text>
        )}
      </Row>
      <Text variant={isLarge ? 'display' : 'figure'} tone={isPrimary ? 'accent' : undefined}>
        {amount}
      </Text>
    </Stack>
  );
}

interface MixCardProps {
  mode: MixMode;
  result: CalculatorResult;
}

export function MixCard({ mode, result: { mix, dilutionN } }: MixCardProps): ReactElement {
  const { t } = useTranslation(['calculator', 'common']);
  const format = useFormat();
  const { colors, tones } = useTheme();
  const { unitSystem } = format.settings;
  const otherUnit = unitSystem === 'oz' ? 'ml' : 'oz';

  /** Rounds to what a measuring cup can tell apart, and never a small dose to 0. */
  function formatPour(amount: Big | undefined, unit = unitSystem): string {
    if (!amount) return t('common:format.noValue');
    const converted = convertVolume(amount, unitSystem, unit);
    const decimalCount = (unit === 'oz' ? 2 : 1) + (converted.lt(1) ? 1 : 0);
    return `${format.decimal(converted, decimalCount)} ${t(`common:units.${unit}`)}`;
  }

  const product = formatPour(mix?.concentrate);
  const water = formatPour(mix?.water);
  const caption =
    mix && dilutionN
      ? t('mix.total', { total: formatPour(mix.total), ratio: format.ratio(dilutionN) })
      : t('mix.incomplete');

  return (
    <Card>
      <Row
        accessible
        role="img"
        aria-label={mix ? t('mix.summary', { product, water }) : caption}
        aria-live="polite"
        gap="lg"
      >
        <MixVessel
          mode={mode}
          concentrateShare={mix && mix.concentrate.div(mix.total).toNumber()}
        />
        <Stack flex={1}>
          <Ingredient
            isPrimary
            label={t('mix.product')}
            amount={product}
            alternative={mix ? formatPour(mix.concentrate, otherUnit) : undefined}
            color={colors.accent}
          />
          <Ingredient label={t('mix.water')} amount={water} color={tones.cyan.foreground} />
          <Divider />
          <Text variant="secondary" isTabular>
            {caption}
          </Text>
        </Stack>
      </Row>
    </Card>
  );
}
