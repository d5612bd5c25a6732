import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { STATUS_TONES, type Status } from '@/theme/statusTones';
import { Pill } from './Pill';

export function StatusPill({ status }: { status: Status }): ReactElement {
  const { t } = useTranslation();
  return <Pill label={t(`status.${status}`)} tone={STATUS_TONES[status]} />;
}
