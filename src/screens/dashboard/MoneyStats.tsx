import FileText from 'lucide-react-native/icons/file-text';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { sumDecimals } from '@domain/decimal';
import { calculateTotals } from '@domain/totals';
import type { Estimate } from '@/backend/types';
import { Row } from '@/components/common/Row';
import { useFormat } from '@/i18n/useFormat';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useUnpaidSummary } from '@/screens/billing/useUnpaidSummary';
import { DashboardStat } from './DashboardStat';

interface MoneyStatsProps {
  awaitingReply: Estimate[];
  isLoading: boolean;
}

function UnpaidStat({ isLoading }: { isLoading: boolean }): ReactElement {
  const { t } = useTranslation('dashboard');
  const format = useFormat();
  const navigation = useAppNavigation();
  const summary = useUnpaidSummary();
  return (
    <DashboardStat
      isLoading={isLoading || !summary}
      icon={Wallet}
      tone="warning"
      label={t('stats.unpaid')}
      value={format.money(summary?.total ?? '0')}
      caption={t('stats.unpaidJobs', { count: summary?.jobCount ?? 0 })}
      onPress={() => navigation.navigate('Unpaid')}
    />
  );
}

export function MoneyStats({ awaitingReply, isLoading }: MoneyStatsProps): ReactElement {
  const { t } = useTranslation('dashboard');
  const format = useFormat();
  const navigation = useAppNavigation();
  const { currency } = format.settings;
  const quotedTotal = sumDecimals(
    awaitingReply.map((estimate) => calculateTotals(estimate, currency).total),
  );
  return (
    <Row>
      <DashboardStat
        isLoading={isLoading}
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
      <UnpaidStat isLoading={isLoading} />
    </Row>
  );
}
