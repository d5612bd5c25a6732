import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '@domain/signIn';
import { Button } from '@/components/common/Button';
import { CodeInput } from '@/components/forms/CodeInput';
import { AuthScreen } from './AuthScreen';
import type { SignInScreenProps } from './params';
import { ResendCodeButton } from './ResendCodeButton';
import { getCodeRefusal } from './signIn.model';
import { useHasPassword } from './useHasPassword';
import { useSignIn } from './useSignIn';

export function CodeScreen({ navigation, route }: SignInScreenProps<'Code'>): ReactElement {
  const { t } = useTranslation('auth');
  const { email, resendAfterSeconds } = route.params;
  const { signIn, isSigningIn } = useSignIn();
  const hasPassword = useHasPassword(email);
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();

  function changeCode(nextCode: string): void {
    setCode(nextCode);
    setErrorMessage(undefined);
  }

  async function submitCode(enteredCode: string): Promise<void> {
    if (enteredCode.length < CODE_LENGTH) return setErrorMessage(t('code.incomplete'));
    await signIn({ email, code: enteredCode }, (message, error) => {
      const refusal = getCodeRefusal(error, message);
      // After a lost connection the code stays, so that one tap tries it again.
      if (refusal) setCode('');
      setErrorMessage(refusal ?? message);
    });
  }

  return (
    <AuthScreen
      title={t('code.title')}
      subtitle={t('code.subtitle', { minutes: CODE_LIFETIME_MINUTES })}
      email={email}
      onBack={navigation.goBack}
    >
      <CodeInput
        autoFocus
        label={t('code.label')}
        value={code}
        onChange={changeCode}
        onComplete={submitCode}
        error={errorMessage}
      />
      <Button label={t('signIn.submit')} onPress={() => submitCode(code)} isLoading={isSigningIn} />
      {hasPassword && (
        <Button
          variant="secondary"
          icon={KeyRound}
          label={t('signIn.usePassword')}
          onPress={() => navigation.navigate('Password', { email })}
        />
      )}
      <ResendCodeButton
        email={email}
        resendAfterSeconds={resendAfterSeconds}
        onResent={() => changeCode('')}
      />
    </AuthScreen>
  );
}
