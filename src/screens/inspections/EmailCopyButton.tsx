import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createRequest } from '@/backend/request';
import type { Job } from '@/backend/types';
import { Button } from '@/components/common/Button';
import { showToast } from '@/components/common/showToast';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useRuntime } from '@/hooks/useRuntime';
import { useServerAction } from '@/hooks/useServerAction';
import { useFormat } from '@/i18n/useFormat';
import { EMAIL_TIMEOUT_MS } from '@/screens/shared/emailTimeout';

export function EmailCopyButton({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation('inspections');
  const format = useFormat();
  const { sync } = useRuntime();
  const isOffline = useIsOffline();
  const { run, isRunning } = useServerAction();
  const { email } = job.client;
  const emailedAt = job.inspection?.emailedAt;

  async function sendCopy(): Promise<void> {
    const result = await run(async (api) => {
      // The copy can show only the photos that the server has.
      await sync.syncPhotos();
      const options = { params: { id: job.id }, timeoutMs: EMAIL_TIMEOUT_MS };
      return api.send(createRequest('post', '/jobs/{id}/inspection/send', options));
    });
    if (result.isOk) showToast(t('email.sent'));
  }

  function getCaption(): string {
    if (!email) return t('email.noAddress');
    if (isOffline) return t('email.offline');
    if (emailedAt) return t('email.lastSent', { date: format.dateTime(emailedAt) });
    return t('email.recipient', { email });
  }

  return (
    <Stack gap="sm">
      <Text variant="secondary" align="center">
        {getCaption()}
      </Text>
      <Button
        variant={emailedAt ? 'secondary' : 'primary'}
        icon={Send}
        label={t(emailedAt ? 'email.resend' : 'email.send')}
        isDisabled={!email || isOffline}
        isLoading={isRunning}
        onPress={sendCopy}
      />
    </Stack>
  );
}
