import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isJobOpen } from '@domain/jobs';
import type { Job } from '@/backend/types';
import { Button } from '@/components/common/Button';
import { Pill } from '@/components/common/Pill';
import { SectionCard } from '@/components/common/SectionCard';
import { Text } from '@/components/common/Text';
import { ListRow } from '@/components/list/ListRow';
import { useAppNavigation } from '@/navigation/useAppNavigation';

/** Shows nothing for a closed job that was never inspected. */
export function JobInspectionSection({ job }: { job: Job }): ReactElement | null {
  const { t } = useTranslation('inspections');
  const navigation = useAppNavigation();
  const openInspection = (): void => navigation.navigate('Inspection', { jobId: job.id });

  if (!job.inspection) {
    if (!isJobOpen(job)) return null;
    return (
      <SectionCard title={t('title')} icon={ClipboardCheck}>
        <Text color="muted">{t('section.prompt')}</Text>
        <Button variant="secondary" label={t('section.start')} onPress={openInspection} />
      </SectionCard>
    );
  }

  const { marks, signerName, signedAt } = job.inspection;
  return (
    <SectionCard title={t('title')} icon={ClipboardCheck} isDivided>
      <ListRow
        variant="plain"
        title={marks.length > 0 ? t('marks.count', { count: marks.length }) : t('marks.none')}
        subtitle={signerName ? t('section.signedBy', { name: signerName }) : t('section.unsigned')}
        pill={
          <Pill
            label={t(signedAt ? 'status.signed' : 'status.draft')}
            tone={signedAt ? 'success' : 'warning'}
          />
        }
        hasChevron
        onPress={openInspection}
      />
    </SectionCard>
  );
}
