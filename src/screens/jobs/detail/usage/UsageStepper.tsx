import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/common/Row';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Stepper } from '@/components/forms/Stepper';
import { useFormat } from '@/i18n/useFormat';
import { getUsageStep, MAX_USAGE_AMOUNT, toMixVolume, type UsageScale } from './usage.model';

interface UsageStepperProps {
  productName: string;
  concentratePlanned: string;
  scale: UsageScale;
  /** The text in the input, in the unit that `scale` displays. */
  value: string;
  onChange: (value: string) => void;
  hint?: string;
  error?: string;
}

export function UsageStepper({
  productName,
  concentratePlanned,
  scale,
  hint,
  error,
  ...stepperProps
}: UsageStepperProps): ReactElement {
  const { t } = useTranslation(['jobs', 'common']);
  const format = useFormat();
  const plannedAmount = toMixVolume(concentratePlanned, scale);
  return (
    <Stack gap="xs">
      <Row wrap gap="xs" justify="space-between" align="baseline">
        <Text variant="bodyStrong">{productName}</Text>
        <Text variant="secondary" isTabular>
          {plannedAmount.gt(0)
            ? t('usage.planned', { amount: format.quantity(plannedAmount, scale.storedUnit) })
            : t('usage.unplanned')}
        </Text>
      </Row>
      <Stepper
        {...stepperProps}
        label={productName}
        step={getUsageStep(scale)}
        max={MAX_USAGE_AMOUNT}
        suffix={t(`common:units.${scale.displayUnit}`)}
        isInvalid={error !== undefined}
      />
      {hint ? (
        <Text variant="secondary" align="center" isTabular>
          {hint}
        </Text>
      ) : null}
      {error ? (
        <Text role="alert" variant="secondaryStrong" tone="danger">
          {error}
        </Text>
      ) : null}
    </Stack>
  );
}
