import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { Row } from '@/components/common/Row';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { useAccountDeletion } from '../account/useAccountDeletion';
import { useSignOut } from '../account/useSignOut';

export function NoShopFooter({ email }: { email: string }): ReactElement {
  const { t } = useTranslation(['auth', 'account']);
  const signOut = useSignOut();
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
          onPress={signOut}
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
