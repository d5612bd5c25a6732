import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isJobOpen, type JobSop } from '@domain/jobs';
import type { Job } from '@/backend/types';
import { SectionCard } from '@/components/common/SectionCard';
import { Text } from '@/components/common/Text';
import { StepRow } from './StepRow';
import { useChecklistProgress } from './useChecklistProgress';

function SopChecklist({ job, sop }: { job: Job; sop: JobSop }): ReactElement {
  const { t } = useTranslation('jobs');
  const { doneCount, stepCount } = useChecklistProgress(job.id, [sop]);
  return (
    <SectionCard
      isDivided
      icon={ListChecks}
      title={sop.title}
      detail={t('checklist.fraction', { doneCount, stepCount })}
    >
      {sop.steps.map((step, index) => (
        <StepRow
          key={step.id}
          jobId={job.id}
          step={step}
          stepNumber={index + 1}
          isEditable={isJobOpen(job)}
        />
      ))}
    </SectionCard>
  );
}

export function ChecklistSection({ job }: { job: Job }): ReactElement | null {
  const { t } = useTranslation('jobs');
  const sops = job.sops.filter((sop) => sop.steps.length > 0);
  if (sops.length === 0) {
    return isJobOpen(job) ? (
      <SectionCard icon={ListChecks} title={t('checklist.title')}>
        <Text color="muted">{t('checklist.empty')}</Text>
      </SectionCard>
    ) : null;
  }
  return (
    <>
      {sops.map((sop) => (
        <SopChecklist key={sop.id} job={job} sop={sop} />
      ))}
    </>
  );
}
