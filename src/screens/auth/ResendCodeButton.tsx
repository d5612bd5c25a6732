import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { showToast } from '@/components/common/showToast';
import { Text } from '@/components/common/Text';
import { useNow } from '@/hooks/useNow';
import { useRuntime } from '@/hooks/useRuntime';
import { useTheme } from '@/theme/useTheme';
import { useCodeRequest } from './useCodeRequest';

interface ResendCodeButtonProps {
  email: string;
  /** The cooldown that is left when the button mounts. */
  resendAfterSeconds: number;
  onResent: () => void;
}

export function ResendCodeButton({
  email,
  resendAfterSeconds,
  onResent,
}: ResendCodeButtonProps): ReactElement {
  const { t } = useTranslation('auth');
  const { spacing } = useTheme();
  const { sendCode, isSending, errorMessage } = useCodeRequest();
  const { clock } = useRuntime();
  const nowMs = useNow(1000).getTime();
  const [cooldown, setCooldown] = useState({ startMs: nowMs, seconds: resendAfterSeconds });
  const elapsedSeconds = Math.max(0, Math.floor((nowMs - cooldown.startMs) / 1000));
  const remainingSeconds = cooldown.seconds - elapsedSeconds;

  function handleResent(seconds: number): void {
    setCooldown({ startMs: clock.getNow().getTime(), seconds });
    showToast(t('code.resent'));
    onResent();
  }

  if (remainingSeconds > 0) {
    return (
      <Text color="muted" align="center" isTabular style={{ paddingVertical: spacing.lg }}>
        {t('code.resendIn', { seconds: remainingSeconds })}
      </Text>
    );
  }
  return (
    <>
      {errorMessage && <Banner tone="danger" message={errorMessage} />}
      <Button
        variant="ghost"
        label={t('code.resend')}
        isLoading={isSending}
        onPress={() => sendCode(email, handleResent)}
      />
    </>
  );
}
