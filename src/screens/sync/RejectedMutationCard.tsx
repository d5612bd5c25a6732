import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Row } from '@/components/common/Row';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { useConfirm } from '@/components/common/useConfirm';
import { useRuntime } from '@/hooks/useRuntime';
import { getCodeMessage } from '@/i18n/errorMessages';
import { useFormat } from '@/i18n/useFormat';
import type { Mutation } from '@/sync/mutation';

export function RejectedMutationCard({ mutation }: { mutation: Mutation }): ReactElement {
  const { t } = useTranslation('sync');
  const format = useFormat();
  const confirm = useConfirm();
  const { sync } = useRuntime();
  const { title, content } = mutation.description;

  async function dismissMutation(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('notSaved.dismissTitle'),
      message: t('notSaved.dismissMessage'),
      confirmLabel: t('notSaved.dismiss'),
      isDestructive: true,
    });
    if (isConfirmed) await sync.dismissMutation(mutation);
  }

  return (
    <Card>
      <Stack gap="xxs">
        <Text variant="rowTitle">{title}</Text>
        <Text variant="secondary">{format.dateTime(mutation.editedAt)}</Text>
      </Stack>
      {content ? <Text selectable>{content}</Text> : null}
      <Banner tone="danger" message={getCodeMessage(mutation.errorCode ?? 'unknown')} />
      <Row>
        <Button
          variant="secondary"
          size="small"
          flex={1}
          label={t('notSaved.dismiss')}
          onPress={dismissMutation}
        />
        <Button
          variant="secondary"
          size="small"
          flex={1}
          label={t('notSaved.retry')}
          onPress={() => sync.retryMutation(mutation)}
        />
      </Row>
    </Card>
  );
}
