import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isJobOpen } from '@domain/jobs';
import { calculateLineTotal } from '@domain/totals';
import type { Job } from '@/backend/types';
import { SectionCard } from '@/components/common/SectionCard';
import { ListRow } from '@/components/list/ListRow';
import { usePermission } from '@/hooks/useMembership';
import { useFormat } from '@/i18n/useFormat';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function ServicesSection({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation(['jobs', 'common']);
  const format = useFormat();
  const navigation = useAppNavigation();
  const canEdit = usePermission('job:manage') && isJobOpen(job);
  const canReadMoney = usePermission('money:read');
  const { currency } = format.settings;

  const editAction = {
    label: t('common:actions.edit'),
    accessibilityLabel: t('detail.editServices'),
    onPress: () => navigation.navigate('JobEdit', { jobId: job.id }),
  };
  return (
    <SectionCard
      isDivided
      icon={Sparkles}
      title={t('detail.services')}
      action={canEdit ? editAction : undefined}
    >
      {job.lines.map((line) => (
        <ListRow
          key={line.id}
          variant="plain"
          title={line.qty === 1 ? line.description : t('detail.lineWithQty', line)}
          subtitle={line.durationMin > 0 ? format.duration(line.durationMin * line.qty) : null}
          figure={canReadMoney ? format.money(calculateLineTotal(line, currency)) : undefined}
        />
      ))}
      {job.lines.length === 0 && <ListRow variant="plain" title={t('noServices')} />}
    </SectionCard>
  );
}
