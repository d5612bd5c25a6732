import FileText from 'lucide-react-native/icons/file-text';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { sumDecimals } from '@domain/decimal';
import { calculateTotals } from '@domain/totals';
import type { Estimate } from '@/backend/types';
import { Row } from '@/components/common/Row';
import { StatCard } from '@/components/common/StatCard';
import { useFormat } from '@/i18n/useFormat';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useUnpaidSummary } from '@/screens/billing/useUnpaidSummary';

function UnpaidStat(): ReactElement {
  const { t } = useTranslation(['dashboard', 'common']);
  const format = useFormat();
  const navigation = useAppNavigation();
  const summary = useUnpaidSummary();
  return (
    <StatCard
      icon={Wallet}
      tone="warning"
      label={t('stats.unpaid')}
      value={summary ? format.money(summary.total) : t('common:format.noValue')}
      caption={summary ? t('stats.unpaidJobs', { count: summary.jobCount }) : t('common:loading')}
      onPress={() => navigation.navigate('Unpaid')}
    />
  );
}

export function MoneyStats({ awaitingReply }: { awaitingReply: Estimate[] }): ReactElement {
  const { t } = useTranslation('dashboard');
  const format = useFormat();
  const navigation = useAppNavigation();
  const { currency } = format.settings;
  const quotedTotal = sumDecimals(
    awaitingReply.map((estimate) => calculateTotals(estimate, currency).total),
  );
  return (
    <Row>
      <StatCard
        icon={FileText}
        tone="info"
        label={t('stats.awaitingReply')}
        value={String(awaitingReply.length)}
        caption={
          awaitingReply.length > 0
            ? t('stats.quoted', { amount: format.money(quotedTotal) })
            : t('stats.noEstimates')
        }
        onPress={() => navigation.navigate('Estimates', { status: 'sent' })}
      />
      <UnpaidStat />
    </Row>
  );
}
