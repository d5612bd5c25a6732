import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CODE_LIFETIME_MINUTES } from '@domain/signIn';
import { createRequest } from '@/backend/request';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { SectionCard } from '@/components/common/SectionCard';
import { showToast } from '@/components/common/showToast';
import { Text } from '@/components/common/Text';
import { TextField } from '@/components/forms/TextField';
import { FormScreen } from '@/components/layout/FormScreen';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useRuntime } from '@/hooks/useRuntime';
import { useServerAction } from '@/hooks/useServerAction';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { ignoreRequestError } from '@/backend/errors';
import { ConnectionNotice } from '@/screens/shared/ConnectionNotice';
import { CodeField } from '../auth/CodeField';
import { NewPasswordField } from '../auth/NewPasswordField';
import { ResendCodeButton } from '../auth/ResendCodeButton';
import { useCodeRequest } from '../auth/useCodeRequest';
import { createPasswordFormSchema, getPasswordFormError, toPasswordChange } from './password.model';
import { useAccount } from './useAccount';

export function PasswordEditScreen(): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useAppNavigation();
  const { session } = useRuntime();
  const [{ email, hasPassword }] = useState(useAccount().user);
  const { run, isRunning } = useServerAction();
  const codeRequest = useCodeRequest();
  const [resendAfterSeconds, setResendAfterSeconds] = useState<number | null>(null);
  const changeVerification = resendAfterSeconds === null ? 'currentPassword' : 'code';
  const verification = hasPassword ? changeVerification : 'none';
  const { control, handleSubmit, setError, resetField, formState } = useForm({
    resolver: zodResolver(createPasswordFormSchema(verification)),
    defaultValues: { password: '', currentPassword: '', code: '' },
  });
  const markSaved = useDiscardGuard(formState.isDirty);
  const errorMessage = formState.errors.root?.message ?? codeRequest.errorMessage;

  function showFailure(fallbackMessage: string, error: unknown): void {
    const { field, message } = getPasswordFormError(error, fallbackMessage);
    if (field === 'code') resetField('code');
    setError(field, { message });
  }

  const save = handleSubmit(async (form) => {
    const request = createRequest('post', '/auth/password', {
      body: toPasswordChange(form, verification),
    });
    const { isOk } = await run((api) => api.send(request), showFailure);
    if (!isOk) return;
    void session.refreshAccount().catch(ignoreRequestError);
    showToast(t('password.saved'));
    markSaved();
    navigation.goBack();
  });

  return (
    <FormScreen
      title={t(hasPassword ? 'password.change' : 'password.set')}
      subtitle={email}
      onClose={navigation.goBack}
      onSave={save}
      isSaving={isRunning}
    >
      <ConnectionNotice />
      {errorMessage && <Banner tone="danger" message={errorMessage} />}
      {verification === 'currentPassword' && (
        <SectionCard>
          <TextField
            isSecure
            control={control}
            name="currentPassword"
            label={t('password.current')}
            autoComplete="current-password"
          />
          <Button
            variant="ghost"
            size="small"
            label={t('password.useCode')}
            isLoading={codeRequest.isSending}
            onPress={() => codeRequest.sendCode(email, setResendAfterSeconds)}
          />
        </SectionCard>
      )}
      {resendAfterSeconds !== null && (
        <SectionCard>
          <Text>{t('password.codeSent', { minutes: CODE_LIFETIME_MINUTES })}</Text>
          <CodeField control={control} name="code" />
          <ResendCodeButton
            email={email}
            resendAfterSeconds={resendAfterSeconds}
            onResent={() => resetField('code')}
          />
        </SectionCard>
      )}
      <SectionCard>
        <NewPasswordField control={control} name="password" onSubmit={save} />
      </SectionCard>
      <Text variant="secondary">{t('password.codeStillWorks')}</Text>
    </FormScreen>
  );
}
