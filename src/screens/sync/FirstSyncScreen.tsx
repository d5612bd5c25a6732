import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { BrandMark } from '@/components/common/BrandMark';
import { EmptyState } from '@/components/common/EmptyState';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { useRefresh } from '@/hooks/useRefresh';
import { useSyncState } from '@/hooks/useReplica';
import { getCodeMessage } from '@/i18n/errorMessages';
import { useTheme } from '@/theme/useTheme';
import { useSignOut } from '../account/useSignOut';
import { CenteredScreen } from './CenteredScreen';

/** Shown until the first page of the first pull brings the shop's record. */
export function FirstSyncScreen(): ReactElement {
  const { t } = useTranslation(['sync', 'account']);
  const { colors } = useTheme();
  const signOut = useSignOut();
  const errorCode = useSyncState((state) => state.errorCode);
  const refresh = useRefresh();
  return (
    <CenteredScreen>
      {errorCode ? (
        <EmptyState
          title={t('firstSync.failedTitle')}
          message={getCodeMessage(errorCode)}
          onRetry={refresh}
          secondaryAction={{ label: t('account:signOut.action'), onPress: signOut }}
        />
      ) : (
        <Stack align="center" gap="lg">
          <BrandMark size={72} />
          <Stack gap="xs">
            <Text variant="sectionTitle" align="center">
              {t('firstSync.title')}
            </Text>
            <Text color="muted" align="center">
              {t('firstSync.message')}
            </Text>
          </Stack>
          <ActivityIndicator color={colors.accent} aria-label={t('firstSync.title')} />
        </Stack>
      )}
    </CenteredScreen>
  );
}
