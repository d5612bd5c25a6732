import type Big from 'big.js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/common/Pill';
import { useFormat } from '@/i18n/useFormat';
import { getMarginTone } from './marginTone';

export function MarginPill({ marginPercent }: { marginPercent: Big | null }): ReactElement {
  const { t } = useTranslation('services');
  const margin = useFormat().percent(marginPercent);
  return <Pill label={t('marginOf', { margin })} tone={getMarginTone(marginPercent)} />;
}
