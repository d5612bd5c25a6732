import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Job } from '@/backend/types';
import { ProgressRing } from '@/components/common/ProgressRing';
import { Text } from '@/components/common/Text';
import { useChecklistProgress } from './useChecklistProgress';

export function ChecklistRing({ job }: { job: Job }): ReactElement | null {
  const { t } = useTranslation('jobs');
  const { doneCount, stepCount } = useChecklistProgress(job.id, job.sops);
  if (stepCount === 0) return null;
  return (
    <ProgressRing
      size={76}
      label={t('checklist.progress')}
      progress={doneCount / stepCount}
      tone={doneCount === stepCount ? 'success' : 'accent'}
    >
      <Text variant="bodyStrong" isTabular maxFontSizeMultiplier={1.1}>
        {t('checklist.fraction', { doneCount, stepCount })}
      </Text>
    </ProgressRing>
  );
}
