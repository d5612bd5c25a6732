import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/common/Row';
import { StatCard } from '@/components/common/StatCard';
import { useFormat } from '@/i18n/useFormat';
import { calculateLifetimeValue, type Visit } from './visits.model';

/** `visits` is undefined while it loads. */
export function VisitStats({ visits }: { visits: readonly Visit[] | undefined }): ReactElement {
  const { t } = useTranslation(['clients', 'common']);
  const format = useFormat();
  const noValue = t('common:format.noValue');
  const lastVisitAt = visits?.[0]?.completedAt;
  return (
    <Row>
      <StatCard
        label={t('history.revenue')}
        icon={TrendingUp}
        tone="success"
        value={
          visits ? format.money(calculateLifetimeValue(visits, format.settings.currency)) : noValue
        }
        caption={t('history.beforeTax')}
      />
      <StatCard
        label={t('history.visits')}
        icon={CalendarCheck}
        tone="info"
        value={visits ? format.decimal(String(visits.length)) : noValue}
        caption={
          lastVisitAt
            ? t('history.lastVisit', { date: format.date(lastVisitAt) })
            : visits && t('history.noVisit')
        }
      />
    </Row>
  );
}
