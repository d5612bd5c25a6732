import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { CODE_LIFETIME_MINUTES } from '@domain/signIn';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { AuthScreen } from './AuthScreen';
import { CodeField } from './CodeField';
import { NewPasswordField } from './NewPasswordField';
import type { SignInScreenProps } from './params';
import { ResendCodeButton } from './ResendCodeButton';
import { codeSchema, getCodeRefusal, newPasswordSchema } from './signIn.model';
import { useSignIn } from './useSignIn';

const formSchema = z.object({ code: codeSchema, newPassword: newPasswordSchema });

export function ResetPasswordScreen({
  navigation,
  route,
}: SignInScreenProps<'ResetPassword'>): ReactElement {
  const { t } = useTranslation('auth');
  const { email, resendAfterSeconds } = route.params;
  const { signIn, isSigningIn } = useSignIn();
  const { control, handleSubmit, setError, setFocus, resetField, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { code: '', newPassword: '' },
  });
  const errorMessage = formState.errors.root?.message;

  const submit = handleSubmit((values) =>
    signIn({ email, ...values }, (message, error) => {
      const refusal = getCodeRefusal(error, message);
      if (refusal) resetField('code');
      setError(refusal ? 'code' : 'root', { message: refusal ?? message });
    }),
  );

  return (
    <AuthScreen
      title={t('password.resetTitle')}
      subtitle={t('code.subtitle', { minutes: CODE_LIFETIME_MINUTES })}
      email={email}
      onBack={navigation.goBack}
    >
      <CodeField control={control} name="code" onComplete={() => setFocus('newPassword')} />
      <NewPasswordField control={control} name="newPassword" onSubmit={submit} />
      {errorMessage && <Banner tone="danger" message={errorMessage} />}
      <Button label={t('password.reset')} onPress={submit} isLoading={isSigningIn} />
      <ResendCodeButton
        email={email}
        resendAfterSeconds={resendAfterSeconds}
        onResent={() => resetField('code')}
      />
    </AuthScreen>
  );
}
