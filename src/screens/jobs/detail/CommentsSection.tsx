import MessageSquare from 'lucide-react-native/icons/message-square';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore, type StoreApi } from 'zustand';
import { LIMITS } from '@domain/limits';
import type { Job } from '@/backend/types';
import { Avatar } from '@/components/common/Avatar';
import { IconButton } from '@/components/common/IconButton';
import { Row } from '@/components/common/Row';
import { SectionCard } from '@/components/common/SectionCard';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Input } from '@/components/forms/Input';
import { useDevice } from '@/device/DeviceContext';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useMutate } from '@/hooks/useMutate';
import { useNow } from '@/hooks/useNow';
import { useIsPending, useRecord } from '@/hooks/useReplica';
import { useFormat } from '@/i18n/useFormat';
import { getMemberName } from '../job.view';

interface CommentsSectionProps {
  job: Job;
  /** The unsent text, which outlives this section. */
  draftStore: StoreApi<string>;
}

function CommentRow({
  comment,
  now,
}: {
  comment: Job['comments'][number];
  now: Date;
}): ReactElement {
  const { t } = useTranslation('jobs');
  const format = useFormat();
  const authorName = getMemberName(useRecord('members', comment.userId));
  const isPending = useIsPending(comment.id);
  return (
    <Row align="flex-start">
      <Avatar name={authorName} size={32} />
      <Stack flex={1} gap="none">
        <Row wrap gap="sm" justify="space-between" style={{ rowGap: 0 }}>
          <Text variant="bodyStrong" numberOfLines={1}>
            {authorName}
          </Text>
          <Text variant="secondary" tone={isPending ? 'warning' : undefined}>
            {isPending ? t('comments.pending') : format.timeAgo(comment.at, now)}
          </Text>
        </Row>
        <Text selectable>{comment.text}</Text>
      </Stack>
    </Row>
  );
}

function CommentComposer({ job, draftStore }: CommentsSectionProps): ReactElement {
  const { t } = useTranslation('jobs');
  const mutate = useMutate();
  const { createId } = useDevice();
  const draft = useStore(draftStore);
  const setDraft = (nextDraft: string): void => draftStore.setState(nextDraft);
  const text = draft.trim();
  useDiscardGuard(text !== '');

  async function sendComment(): Promise<void> {
    setDraft('');
    if (!(await mutate('createComment', { jobId: job.id, id: createId(), text }))) setDraft(draft);
  }

  return (
    <Row gap="xs" align="flex-end">
      <Stack flex={1}>
        <Input
          multiline
          label={t('comments.label')}
          placeholder={t('comments.placeholder')}
          maxLength={LIMITS.freeTextLength}
          value={draft}
          onChangeText={setDraft}
          style={{ minHeight: 0 }}
        />
      </Stack>
      <IconButton
        variant="tinted"
        tone="accent"
        icon={SendHorizontal}
        label={t('comments.send')}
        isDisabled={text === ''}
        onPress={sendComment}
      />
    </Row>
  );
}

export function CommentsSection({ job, draftStore }: CommentsSectionProps): ReactElement {
  const { t } = useTranslation('jobs');
  const now = useNow();
  return (
    <SectionCard icon={MessageSquare} title={t('comments.title')}>
      {job.comments.map((comment) => (
        <CommentRow key={comment.id} comment={comment} now={now} />
      ))}
      <CommentComposer job={job} draftStore={draftStore} />
    </SectionCard>
  );
}
