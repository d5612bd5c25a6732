import Ban from 'lucide-react-native/icons/ban';
import Banknote from 'lucide-react-native/icons/banknote';
import Coins from 'lucide-react-native/icons/coins';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Landmark from 'lucide-react-native/icons/landmark';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Job, Schemas } from '@/backend/types';
import { ActionSheet } from '@/components/common/ActionSheet';
import { Pill } from '@/components/common/Pill';
import { showToast } from '@/components/common/showToast';
import { StatusPill } from '@/components/common/StatusPill';
import { useConfirm } from '@/components/common/useConfirm';
import { ListRow } from '@/components/list/ListRow';
import { useMutate } from '@/hooks/useMutate';
import { useIsPending } from '@/hooks/useReplica';
import { joinDetails } from '@/i18n/joinDetails';
import { useFormat } from '@/i18n/useFormat';

const METHOD_ICONS = { cash: Banknote, card: CreditCard, transfer: Landmark, other: Coins };

interface PaymentRowProps {
  job: Job;
  payment: Schemas['Payment'];
}

export function PaymentRow({ job, payment }: PaymentRowProps): ReactElement {
  const { t } = useTranslation('billing');
  const format = useFormat();
  const confirm = useConfirm();
  const mutate = useMutate();
  const isPending = useIsPending(payment.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const isVoid = payment.voidedAt !== null;
  const isDeposit = job.startedAt === null || payment.paidAt < job.startedAt;
  const method = t(`methods.${payment.method}`);
  const title = isDeposit ? t('job.deposit', { method }) : method;
  const subtitle = joinDetails([format.date(payment.paidAt), payment.reference]);
  const amount = format.money(payment.amount);

  async function voidPayment(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('payment.voidTitle', { amount }),
      message: t('payment.voidMessage'),
      confirmLabel: t('payment.void'),
      isDestructive: true,
    });
    if (isConfirmed && (await mutate('voidPayment', { jobId: job.id, paymentId: payment.id }))) {
      showToast(t('payment.voided'));
    }
  }

  const pendingPill = isPending ? <Pill label={t('job.pending')} tone="warning" /> : undefined;
  return (
    <>
      <ListRow
        variant="plain"
        icon={METHOD_ICONS[payment.method]}
        tone={isVoid ? 'neutral' : 'success'}
        title={title}
        subtitle={subtitle}
        figure={isVoid ? undefined : amount}
        figureCaption={isVoid ? amount : undefined}
        pill={isVoid ? <StatusPill status="void" /> : pendingPill}
        onPress={isVoid ? undefined : () => setIsSheetOpen(true)}
      />
      <ActionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={joinDetails([title, amount])}
        subtitle={subtitle}
        actions={[
          {
            label: t('payment.void'),
            description: t('payment.voidHint'),
            icon: Ban,
            isDestructive: true,
            onPress: voidPayment,
          },
        ]}
      />
    </>
  );
}
