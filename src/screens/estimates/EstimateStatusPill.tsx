import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getEstimateStatus } from '@domain/estimates';
import type { Estimate } from '@/backend/types';
import { Pill } from '@/components/common/Pill';
import { StatusPill } from '@/components/common/StatusPill';
import { useToday } from '@/hooks/useToday';

/** Shows the client's reply in place of "Sent" until the shop acts on it. */
export function EstimateStatusPill({ estimate }: { estimate: Estimate }): ReactElement {
  const { t } = useTranslation('estimates');
  const status = getEstimateStatus(estimate, useToday());
  if (status !== 'sent' || !estimate.clientReply) return <StatusPill status={status} />;
  return estimate.clientReply.decision === 'accepted' ? (
    <Pill tone="accent" label={t('reply.acceptedPill')} />
  ) : (
    <Pill tone="danger" label={t('reply.declinedPill')} />
  );
}
