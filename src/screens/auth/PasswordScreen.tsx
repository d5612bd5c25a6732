import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { TextField } from '@/components/forms/TextField';
import { AuthScreen } from './AuthScreen';
import type { SignInScreenProps } from './params';
import { passwordSchema } from './signIn.model';
import { useCodeRequest } from './useCodeRequest';
import { useSignIn } from './useSignIn';

const formSchema = z.object({ password: passwordSchema });

export function PasswordScreen({ navigation, route }: SignInScreenProps<'Password'>): ReactElement {
  const { t } = useTranslation('auth');
  const { email } = route.params;
  const { signIn, isSigningIn } = useSignIn();
  const { sendCode, isSending, errorMessage } = useCodeRequest();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { password: '' },
  });

  const submit = handleSubmit(({ password }) =>
    signIn({ email, password }, (message) => setError('password', { message })),
  );

  function startReset(): Promise<void> {
    return sendCode(email, (resendAfterSeconds) =>
      navigation.navigate('ResetPassword', { email, resendAfterSeconds }),
    );
  }

  return (
    <AuthScreen
      title={t('password.title')}
      subtitle={t('password.subtitle')}
      email={email}
      onBack={navigation.goBack}
    >
      <TextField
        isSecure
        autoFocus
        control={control}
        name="password"
        label={t('password.label')}
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={() => submit()}
      />
      <Button label={t('signIn.submit')} onPress={submit} isLoading={isSigningIn} />
      {errorMessage && <Banner tone="danger" message={errorMessage} />}
      <Button
        variant="ghost"
        label={t('password.forgot')}
        onPress={startReset}
        isLoading={isSending}
      />
    </AuthScreen>
  );
}
