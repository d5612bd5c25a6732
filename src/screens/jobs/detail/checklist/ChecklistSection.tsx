import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isJobOpen, type JobSop } from '@domain/jobs';
import type { Job } from '@/backend/types';
import { Row } from '@/components/common/Row';
import { SectionCard } from '@/components/common/SectionCard';
import { SectionHeader } from '@/components/common/SectionHeader';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { StepRow } from './StepRow';
import { useChecklistProgress } from './useChecklistProgress';

interface SopChecklistProps {
  job: Job;
  sop: JobSop;
}

function SopProgress({ job, sop }: SopChecklistProps): ReactElement {
  const { t } = useTranslation('jobs');
  const { doneCount, stepCount } = useChecklistProgress(job.id, [sop]);
  return (
    <Text variant="secondary" isTabular>
      {t('checklist.fraction', { doneCount, stepCount })}
    </Text>
  );
}

/** The count is a component of its own, so that a tick does not render the card. */
function SopChecklist({ job, sop }: SopChecklistProps): ReactElement {
  return (
    <SectionCard isDivided>
      <Row gap="sm" padding="lg">
        <Stack flex={1}>
          <SectionHeader icon={ListChecks} title={sop.title} />
        </Stack>
        <SopProgress job={job} sop={sop} />
      </Row>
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
