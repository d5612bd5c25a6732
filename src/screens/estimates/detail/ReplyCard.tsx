import MessageSquareQuote from 'lucide-react-native/icons/message-square-quote';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ClientReply } from '@domain/estimates';
import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { Row } from '@/components/common/Row';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { useFormat } from '@/i18n/useFormat';
import { STATUS_TONES } from '@/theme/statusTones';

export function ReplyCard({ reply }: { reply: ClientReply }): ReactElement {
  const { t } = useTranslation('estimates');
  const format = useFormat();
  return (
    <Card>
      <Row>
        <IconTile icon={MessageSquareQuote} tone={STATUS_TONES[reply.decision]} />
        <Stack flex={1} gap="xxs">
          <Text role="heading" variant="rowTitle">
            {t(`reply.${reply.decision}`)}
          </Text>
          <Text variant="secondary">{format.dateTime(reply.at)}</Text>
        </Stack>
      </Row>
      {reply.note ? (
        <Text color="heading" selectable>
          {t('reply.quote', { note: reply.note })}
        </Text>
      ) : null}
    </Card>
  );
}
