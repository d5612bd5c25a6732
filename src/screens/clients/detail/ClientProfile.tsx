import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Client } from '@/backend/types';
import { ActionTile } from '@/components/common/ActionTile';
import { Avatar } from '@/components/common/Avatar';
import { Row } from '@/components/common/Row';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { useFormat } from '@/i18n/useFormat';
import { useContactActions } from '../useContactActions';

export function ClientProfile({ client }: { client: Client }): ReactElement {
  const { t } = useTranslation('clients');
  const format = useFormat();
  const contactActions = useContactActions(client);
  return (
    <>
      <Row gap="lg">
        <Avatar name={client.name} size={64} />
        <Stack flex={1} gap="xxs">
          <Text role="heading" variant="figure" isTabular={false}>
            {client.name}
          </Text>
          <Text variant="secondary">
            {t('client.since', { date: format.date(client.createdAt, 'monthAndYear') })}
          </Text>
        </Stack>
      </Row>
      {contactActions.length > 0 && (
        <Row gap="sm">
          {contactActions.map((action) => (
            <ActionTile key={action.label} {...action} />
          ))}
        </Row>
      )}
    </>
  );
}
