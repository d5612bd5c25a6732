import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { Row } from '@/components/common/Row';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { useRuntime } from '@/hooks/useRuntime';
import { useAccountDeletion } from '../account/useAccountDeletion';

export function NoShopFooter({ email }: { email: string }): ReactElement {
  const { t } = useTranslation(['auth', 'account']);
  const { session } = useRuntime();
  const { deleteAccount, isDeleting } = useAccountDeletion();
  return (
    <Stack gap="none">
      <Text variant="secondary" align="center">
        {t('signedInAs', { email })}
      </Text>
      <Row wrap gap="none" justify="center">
        <Button
          variant="ghost"
          size="small"
          label={t('account:signOut.action')}
          onPress={session.signOut}
        />
        <Button
          variant="ghost"
          size="small"
          label={t('account:deletion.deleteAccount')}
          onPress={deleteAccount}
          isLoading={isDeleting}
        />
      </Row>
    </Stack>
  );
}
