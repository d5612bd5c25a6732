import Big from 'big.js';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDevice } from '@/device/DeviceContext';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Row';
import { Input } from './Input';
import { parseDecimalText } from './parseDecimalText';

interface StepperProps {
  /** The accessible name. */
  label: string;
  /** The text in the input: the user can type too, so validate it with a number schema. */
  value: string;
  onChange: (value: string) => void;
  onBlur?: () => void;
  step?: number | string;
  min?: number | string;
  max?: number | string;
  suffix?: string;
  isInvalid?: boolean;
}

export function Stepper({
  value,
  onChange,
  step = 1,
  min = 0,
  max,
  ...inputProps
}: StepperProps): ReactElement {
  const { t } = useTranslation();
  const { feedback } = useDevice();
  const { label, suffix } = inputProps;
  const parsed = parseDecimalText(value);
  const amount = parsed.status === 'valid' ? parsed.value : new Big(0);

  function stepTo(nextAmount: Big): void {
    feedback.playHaptic('selection');
    if (nextAmount.lt(min)) onChange(String(min));
    else if (max !== undefined && nextAmount.gt(max)) onChange(String(max));
    else onChange(nextAmount.toFixed());
  }

  return (
    <Row gap="xs">
      <IconButton
        variant="tinted"
        icon={Minus}
        label={t('field.decrease', { label })}
        isDisabled={amount.lte(min)}
        onPress={() => stepTo(amount.minus(step))}
      />
      <View style={{ flexGrow: 1, width: suffix ? 112 : 68 }}>
        <Input
          {...inputProps}
          value={value}
          onChangeText={onChange}
          inputMode="decimal"
          selectTextOnFocus
          style={{ textAlign: 'center', fontVariant: ['tabular-nums'] }}
        />
      </View>
      <IconButton
        variant="tinted"
        icon={Plus}
        label={t('field.increase', { label })}
        isDisabled={max !== undefined && amount.gte(max)}
        onPress={() => stepTo(amount.plus(step))}
      />
    </Row>
  );
}
