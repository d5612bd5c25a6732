import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { createRequest } from '@/backend/request';
import { Button } from '@/components/common/Button';
import { CodeInput } from '@/components/forms/CodeInput';
import { TextField } from '@/components/forms/TextField';
import { emailSchema } from '@/components/forms/textSchemas';
import { Screen } from '@/components/layout/Screen';
import { useRuntime } from '@/hooks/useRuntime';
import { useServerAction } from '@/hooks/useServerAction';

const schema = z.object({ email: emailSchema });

export function SignInFlow(): ReactElement {
  const { t } = useTranslation('auth');
  const { session } = useRuntime();
  const { run, isRunning } = useServerAction();
  const [sentEmail, setSentEmail] = useState<string>();
  const [code, setCode] = useState('');
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { email: '' },
  });

  const sendCode = handleSubmit(async (body) => {
    const result = await run((api) => api.send(createRequest('post', '/auth/code', { body })));
    if (result.isOk) setSentEmail(body.email);
  });

  function verifyCode(body: { email: string; code: string }): void {
    void run(async (api) =>
      session.signIn(await api.send(createRequest('post', '/auth/verify', { body }))),
    );
  }

  return (
    <Screen title={t('signIn.title')} hasLargeTitle>
      <TextField control={control} name="email" label={t('signIn.email')} inputMode="email" />
      <Button label={t('signIn.sendCode')} onPress={sendCode} isLoading={isRunning} />
      {sentEmail ? (
        <CodeInput
          label={t('signIn.code')}
          value={code}
          onChange={setCode}
          onComplete={(enteredCode) => verifyCode({ email: sentEmail, code: enteredCode })}
        />
      ) : null}
    </Screen>
  );
}
