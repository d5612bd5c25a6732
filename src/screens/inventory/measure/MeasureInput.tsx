import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { PickerSheet } from '@/components/common/PickerSheet';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { Field, type FieldProps } from '@/components/forms/Field';
import { Input, type InputProps } from '@/components/forms/Input';
import type { Theme } from '@/theme/theme';
import { useStyles } from '@/theme/useStyles';
import { getUnitSymbol, type Measure, type MeasureUnit } from './measure.model';

interface MeasureInputProps<Unit extends MeasureUnit>
  extends FieldProps, Pick<InputProps, 'onBlur' | 'ref'> {
  error: string | undefined;
  value: Measure<Unit>;
  onChange: (value: Measure<Unit>) => void;
  units: readonly Unit[];
}

/** A labelled number input whose suffix opens a choice of units. */
export function MeasureInput<Unit extends MeasureUnit>({
  value,
  onChange,
  units,
  onBlur,
  ref,
  ...fieldProps
}: MeasureInputProps<Unit>): ReactElement {
  const { t } = useTranslation('inventory');
  const styles = useStyles(createStyles);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const symbol = getUnitSymbol(value.unit);
  const hasUnitChoice = units.length > 1;
  const getUnitName = (unit: MeasureUnit) => t(`measure.names.${unit}`);

  const unitButton = (
    <Touchable
      aria-label={t('measure.unitLabel', { label: fieldProps.label, unit: symbol })}
      onPress={() => setIsPickerOpen(true)}
      style={styles.unit}
    >
      <Text variant="bodyStrong" tone="accent">
        {symbol}
      </Text>
      <Icon icon={ChevronDown} tone="accent" size={16} />
    </Touchable>
  );

  return (
    <Field {...fieldProps}>
      <Input
        ref={ref}
        label={fieldProps.label}
        isInvalid={fieldProps.error !== undefined}
        onBlur={onBlur}
        inputMode="decimal"
        autoCorrect={false}
        selectTextOnFocus
        value={value.amount}
        onChangeText={(amount) => onChange({ ...value, amount })}
        suffix={hasUnitChoice ? undefined : symbol}
        trailing={hasUnitChoice && unitButton}
        style={styles.amount}
      />
      <PickerSheet<Unit>
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={t('measure.unitTitle')}
        options={units.map((unit) => ({ value: unit, label: getUnitName(unit) }))}
        value={value.unit}
        onSelect={(unit) => onChange({ ...value, unit })}
      />
    </Field>
  );
}

const createStyles = ({ sizes, spacing }: Theme) =>
  StyleSheet.create({
    amount: { fontVariant: ['tabular-nums'] },
    unit: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xxs,
      minHeight: sizes.touchTarget,
      minWidth: sizes.touchTarget,
      paddingRight: spacing.md,
    },
  });
