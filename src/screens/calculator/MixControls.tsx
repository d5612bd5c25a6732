import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { VOLUME_UNITS } from '@domain/units';
import { ChipRow } from '@/components/common/ChipRow';
import { Row } from '@/components/common/Row';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { Stack } from '@/components/common/Stack';
import { Field } from '@/components/forms/Field';
import { Input } from '@/components/forms/Input';
import { useFormat } from '@/i18n/useFormat';
import { getUnitSymbol } from '@/screens/inventory/measure/measure.model';
import { MeasureInput } from '@/screens/inventory/measure/MeasureInput';
import type { CalculatorInputs, CalculatorResult } from './calculator.view';
import { MIX_MODES } from './mix.model';
import { RATIO_PRESETS, VOLUME_PRESETS, type Volume } from './presets';

export interface CalculatorSectionProps {
  inputs: CalculatorInputs;
  result: CalculatorResult;
  onChange: (changes: Partial<CalculatorInputs>) => void;
}

function getVolumeLabel({ amount, unit }: Volume): string {
  return `${amount} ${getUnitSymbol(unit)}`;
}

export function MixControls({ inputs, result, onChange }: CalculatorSectionProps): ReactElement {
  const { t } = useTranslation('calculator');
  const format = useFormat();
  const { mode, volumes } = inputs;
  const { errors } = result;
  const volumePresets = VOLUME_PRESETS[mode][format.settings.unitSystem];

  function changeVolume(volume: Volume | undefined): void {
    if (volume) onChange({ volumes: { ...volumes, [mode]: volume } });
  }

  return (
    <Stack>
      <SegmentedControl
        label={t('mode.label')}
        options={MIX_MODES.map((value) => ({ value, label: t(`mode.${value}`) }))}
        value={mode}
        onChange={(value) => onChange({ mode: value })}
      />
      <Row align="flex-start">
        <Field label={t('ratio.label')} error={errors.ratio} flex={1}>
          <Input
            label={t('ratio.label')}
            prefix="1 :"
            inputMode="decimal"
            selectTextOnFocus
            value={inputs.ratio}
            onChangeText={(ratio) => onChange({ ratio })}
            isInvalid={errors.ratio !== undefined}
          />
        </Field>
        <Field label={t(`volume.${mode}`)} error={errors.volume} flex={1}>
          <MeasureInput
            label={t(`volume.${mode}`)}
            units={VOLUME_UNITS}
            value={volumes[mode]}
            onChange={changeVolume}
            isInvalid={errors.volume !== undefined}
          />
        </Field>
      </Row>
      <Stack gap="none">
        <ChipRow
          label={t('ratio.presets')}
          options={RATIO_PRESETS[mode].map((value) => ({ value, label: format.ratio(value) }))}
          value={result.dilutionN}
          onChange={(ratio) => onChange({ ratio })}
        />
        <ChipRow
          label={t('volume.presets')}
          options={volumePresets.map(getVolumeLabel).map((label) => ({ value: label, label }))}
          value={getVolumeLabel(volumes[mode])}
          onChange={(label) =>
            changeVolume(volumePresets.find((preset) => getVolumeLabel(preset) === label))
          }
        />
      </Stack>
    </Stack>
  );
}
