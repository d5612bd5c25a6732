import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Decimal } from '@domain/decimal';
import { calculateMarginPercent } from '@domain/services';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Row } from '@/components/common/Row';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { useFormat } from '@/i18n/useFormat';
import type { Tone } from '@/theme/tones';
import { getMarginTone } from './marginTone';

interface FigureProps {
  label: string;
  value: string;
  align: 'flex-start' | 'center' | 'flex-end';
  tone?: Tone;
}

/** The footer is always on screen, so its three figures must keep to one row at a large text size. */
const MAX_LABEL_FONT_SCALE = 1.15;

function Figure({ label, value, align, tone }: FigureProps): ReactElement {
  return (
    <Stack accessible role="group" aria-label={`${label}, ${value}`} gap="none" align={align}>
      <Text variant="secondary" maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
        {label}
      </Text>
      <Text variant="figure" tone={tone} isTabular maxFontSizeMultiplier={1}>
        {value}
      </Text>
    </Stack>
  );
}

interface MarginFooterProps {
  total: Decimal;
  /** The discounted total before tax, which the margin is taken on. Defaults to `total`. */
  netTotal?: Decimal;
  productCost: Decimal;
  totalLabel?: string;
}

/** The `footer` of an editor. */
export function MarginFooter({
  total,
  netTotal = total,
  productCost,
  totalLabel,
}: MarginFooterProps): ReactElement {
  const { t } = useTranslation('services');
  const format = useFormat();
  const marginPercent = calculateMarginPercent(netTotal, productCost);
  const tone = getMarginTone(marginPercent);
  return (
    <Stack gap="sm">
      <Row wrap gap="sm" justify="space-between">
        <Figure label={totalLabel ?? t('total')} value={format.money(total)} align="flex-start" />
        <Figure label={t('productCost')} value={format.money(productCost)} align="center" />
        <Figure
          label={t('margin')}
          value={format.percent(marginPercent)}
          align="flex-end"
          tone={tone}
        />
      </Row>
      <ProgressBar
        label={t('margin')}
        progress={marginPercent?.div(100).toNumber() ?? 0}
        tone={tone}
      />
    </Stack>
  );
}
