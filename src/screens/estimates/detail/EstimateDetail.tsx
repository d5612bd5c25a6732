import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isEstimateClosed, isPastValidity } from '@domain/estimates';
import type { Estimate } from '@/backend/types';
import { Button } from '@/components/common/Button';
import { SectionCard } from '@/components/common/SectionCard';
import { Text } from '@/components/common/Text';
import { Screen } from '@/components/layout/Screen';
import { useHistoryRecord } from '@/hooks/useHistory';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useRefresh } from '@/hooks/useRefresh';
import { useRecord } from '@/hooks/useReplica';
import { useToday } from '@/hooks/useToday';
import { useFormat } from '@/i18n/useFormat';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { PricedLines } from '@/screens/billing/PricedLines';
import { JobRow } from '../../jobs/JobRow';
import { ScheduleSheet } from '../../jobs/ScheduleSheet';
import { ShortageBanner } from '../ShortageBanner';
import { useEstimateCosts } from '../useEstimateCosts';
import { ActionFooter, ActionTiles, type ActionHandlers } from './ActionControls';
import { DeliveryBanner } from './DeliveryBanner';
import { getEstimateActions } from './estimateDetail.view';
import { HeadlineCard } from './HeadlineCard';
import { MarginCard } from './MarginCard';
import { ReplyCard } from './ReplyCard';
import { useEstimateDelivery } from './useEstimateDelivery';
import { useEstimateTransitions } from './useEstimateTransitions';

export function EstimateDetail({ estimate }: { estimate: Estimate }): ReactElement {
  const { id, number, jobId, clientReply, notes } = estimate;
  const { t } = useTranslation('estimates');
  const format = useFormat();
  const navigation = useAppNavigation();
  const refresh = useRefresh();
  const today = useToday();
  const isOffline = useIsOffline();
  const client = useRecord('clients', estimate.clientId);
  const vehicle = useRecord('vehicles', estimate.vehicleId);
  const { record: job } = useHistoryRecord('jobs', jobId);
  const costs = useEstimateCosts(estimate.lines, vehicle?.sizeId ?? null);
  const delivery = useEstimateDelivery(estimate);
  const transitions = useEstimateTransitions(estimate);
  const [isScheduling, setIsScheduling] = useState(false);

  const isOpen = !isEstimateClosed(estimate);
  const mayBecomeJob =
    isOpen && !isPastValidity(estimate, today) && clientReply?.decision !== 'declined';
  const email = client && !client.archivedAt ? client.email : null;
  const actions = getEstimateActions(estimate, { today, hasClientEmail: email !== null });
  const send = { onPress: () => email && delivery.sendEmail(email), isLoading: delivery.isSending };
  const handlers: ActionHandlers = {
    send: { ...send, isDisabled: isOffline },
    resend: send,
    sharePdf: { onPress: delivery.sharePdf, isLoading: delivery.isSharing },
    markGiven: { onPress: transitions.markGiven },
    accept: { onPress: () => setIsScheduling(true) },
    schedule: { onPress: () => setIsScheduling(true) },
    decline: { onPress: transitions.decline },
    renew: { onPress: transitions.renew },
    openJob: { onPress: () => jobId && navigation.push('JobDetail', { jobId }) },
    edit: { onPress: () => navigation.push('EstimateEdit', { estimateId: id }) },
    duplicate: { onPress: () => navigation.push('EstimateEdit', { sourceId: id }) },
  };

  return (
    <Screen
      title={number === null ? t('unnumberedTitle') : t('title', { number })}
      onBack={navigation.goBack}
      onRefresh={refresh}
      footer={
        <>
          {isOpen && <DeliveryBanner estimate={estimate} sendError={delivery.sendError} />}
          <ActionFooter actions={actions} handlers={handlers} />
        </>
      }
    >
      <HeadlineCard estimate={estimate} />
      {job && <JobRow job={job} />}
      {clientReply && <ReplyCard reply={clientReply} />}
      <ActionTiles actions={actions} handlers={handlers} />
      {mayBecomeJob && <ShortageBanner shortages={costs.shortages} />}
      <SectionCard title={t('services')} icon={Sparkles}>
        <PricedLines document={estimate} format={format} />
      </SectionCard>
      {/* The costs follow today's recipes. Once accepted, the job has the actual ones. */}
      {isOpen && <MarginCard estimate={estimate} productCost={costs.productCost} />}
      {notes ? (
        <SectionCard title={t('notes')} icon={NotebookPen}>
          <Text selectable>{notes}</Text>
        </SectionCard>
      ) : null}
      <Button
        variant="danger"
        icon={Trash}
        label={t('delete.action')}
        onPress={transitions.deleteEstimate}
      />

      <ScheduleSheet
        isOpen={isScheduling && estimate.status === 'sent'}
        onClose={() => setIsScheduling(false)}
        title={t('accept.title')}
        subtitle={clientReply?.note ? t('reply.quote', { note: clientReply.note }) : client?.name}
        confirmLabel={t('accept.confirm')}
        durationMin={costs.durationMin}
        onConfirm={transitions.accept}
      />
    </Screen>
  );
}
