import { millisecondsInMinute } from 'date-fns/constants';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Play from 'lucide-react-native/icons/play';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Job } from '@/backend/types';
import { Button } from '@/components/common/Button';
import { Row } from '@/components/common/Row';
import { showToast } from '@/components/common/showToast';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { useDevice } from '@/device/DeviceContext';
import { useMutate } from '@/hooks/useMutate';
import { useNow } from '@/hooks/useNow';
import { useFormat } from '@/i18n/useFormat';
import { useChecklistProgress } from './checklist/useChecklistProgress';
import { CompleteSheet } from './CompleteSheet';

function WorkSummary({ job, startedAt }: { job: Job; startedAt: string }): ReactElement {
  const { t } = useTranslation('jobs');
  const format = useFormat();
  const { doneCount, stepCount } = useChecklistProgress(job.id, job.sops);
  const elapsedMs = Math.max(0, useNow().getTime() - Date.parse(startedAt));
  const duration = format.duration(Math.floor(elapsedMs / millisecondsInMinute));
  return (
    <Stack flex={2} gap="none">
      {stepCount > 0 && (
        <Text variant="bodyStrong" isTabular>
          {t('checklist.summary', { doneCount, count: stepCount })}
        </Text>
      )}
      <Text variant="secondary" isTabular maxFontSizeMultiplier={1.15}>
        {t('detail.elapsed', { duration })}
      </Text>
    </Stack>
  );
}

/** The primary action of an open job: Start, then Complete. */
export function JobFooter({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation('jobs');
  const mutate = useMutate();
  const { feedback } = useDevice();
  const [isConfirming, setIsConfirming] = useState(false);

  function startJob(): void {
    feedback.playHaptic('success');
    void mutate('runJobAction', { id: job.id, action: 'start' });
  }

  async function completeJob(): Promise<void> {
    setIsConfirming(false);
    if (!(await mutate('runJobAction', { id: job.id, action: 'complete' }))) return;
    feedback.playHaptic('success');
    showToast(t('complete.done'));
  }

  if (!job.startedAt) return <Button icon={Play} label={t('detail.start')} onPress={startJob} />;
  return (
    <Row>
      <WorkSummary job={job} startedAt={job.startedAt} />
      <Button
        flex={3}
        icon={CircleCheck}
        label={t('complete.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <CompleteSheet job={job} onClose={() => setIsConfirming(false)} onConfirm={completeJob} />
      )}
    </Row>
  );
}
