import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/common/Pill';
import { StatusPill } from '@/components/common/StatusPill';
import type { BillingStatus } from './billing.view';

export function BillingStatusPill({ status }: { status: BillingStatus | 'void' }): ReactElement {
  const { t } = useTranslation('billing');
  if (status === 'overdue') return <Pill label={t('invoice.overdue')} tone="danger" />;
  return <StatusPill status={status} />;
}
