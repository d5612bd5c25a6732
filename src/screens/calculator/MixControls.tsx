import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { VOLUME_UNITS } from '@domain/units';
import { ChipRow } from '@/components/common/ChipRow';
import { Row } from '@/components/common/Row';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { Stack } from '@/components/common/Stack';
import { useFormat } from '@/i18n/useFormat';
import { getUnitSymbol } from '@/screens/inventory/measure/measure.model';
import { MeasureInput } from '@/screens/inventory/measure/MeasureInput';
import type { CalculatorSectionProps } from './calculator.view';
import { MIX_MODES } from './mix.model';
import { NumberInput } from './NumberInput';
import { RATIO_PRESETS, VOLUME_PRESETS, type Volume } from './presets';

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
        <NumberInput
          label={t('ratio.label')}
          error={errors.ratio}
          flex={1}
          prefix="1 :"
          value={inputs.ratio}
          onChange={(ratio) => onChange({ ratio })}
        />
        <MeasureInput
          label={t(`volume.${mode}`)}
          error={errors.volume}
          flex={1}
          units={VOLUME_UNITS}
          value={volumes[mode]}
          onChange={changeVolume}
        />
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
