import { zodResolver } from '@hookform/resolvers/zod';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { SectionCard } from '@/components/common/SectionCard';
import { Stack } from '@/components/common/Stack';
import { useConfirm } from '@/components/common/useConfirm';
import { EmailField } from '@/components/forms/EmailField';
import { emailSchema } from '@/components/forms/textSchemas';
import { ListRow } from '@/components/list/ListRow';
import { useSyncState } from '@/hooks/useReplica';
import { useSession } from '@/hooks/useSession';
import { countUnsentChanges } from '@/session/session';
import { AuthScreen } from './AuthScreen';
import type { SignInScreenProps } from './params';
import { SessionNoticeBanner } from './SessionNoticeBanner';
import { useCodeRequest } from './useCodeRequest';
import { useHasPassword } from './useHasPassword';

const formSchema = z.object({ email: emailSchema });

export function SignInScreen({ navigation }: SignInScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation('auth');
  const confirm = useConfirm();
  const previousEmail = useSession().account?.user.email ?? '';
  const unsentCount = useSyncState(countUnsentChanges);
  const { sendCode, isSending, errorMessage } = useCodeRequest();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: previousEmail },
  });
  const hasPassword = useHasPassword(
    emailSchema.safeParse(useWatch({ control, name: 'email' })).data,
  );

  async function canSignInAs(email: string): Promise<boolean> {
    if (unsentCount === 0 || !previousEmail || email === previousEmail) return true;
    return confirm({
      title: t('replaceUser.title'),
      message: t('replaceUser.message', { count: unsentCount, email: previousEmail }),
      confirmLabel: t('replaceUser.confirm'),
      isDestructive: true,
    });
  }

  const continueWithCode = handleSubmit(async ({ email }) => {
    if (!(await canSignInAs(email))) return;
    await sendCode(email, (resendAfterSeconds) =>
      navigation.navigate('Code', { email, resendAfterSeconds }),
    );
  });

  const continueWithPassword = handleSubmit(async ({ email }) => {
    if (await canSignInAs(email)) navigation.navigate('Password', { email });
  });

  const footer = (
    <Stack gap="xs">
      <SectionCard isDivided>
        <ListRow
          variant="plain"
          icon={Sparkles}
          tone="accent"
          title={t('signIn.newUserTitle')}
          subtitle={t('signIn.newUserMessage')}
        />
        <ListRow
          variant="plain"
          icon={BadgeCheck}
          tone="info"
          title={t('signIn.clubTitle')}
          subtitle={t('signIn.clubMessage')}
        />
      </SectionCard>
      <Button
        variant="ghost"
        size="small"
        label={t('signIn.privacy')}
        onPress={() => navigation.navigate('Privacy')}
      />
    </Stack>
  );

  return (
    <AuthScreen title={t('signIn.title')} subtitle={t('signIn.subtitle')} footer={footer}>
      <SessionNoticeBanner />
      <EmailField
        control={control}
        name="email"
        label={t('signIn.email')}
        placeholder={t('signIn.emailPlaceholder')}
        icon={Mail}
        autoComplete="email"
        returnKeyType="send"
        onSubmitEditing={() => continueWithCode()}
      />
      {errorMessage && <Banner tone="danger" message={errorMessage} />}
      <Button label={t('signIn.sendCode')} onPress={continueWithCode} isLoading={isSending} />
      {hasPassword && (
        <Button
          variant="secondary"
          icon={KeyRound}
          label={t('signIn.usePassword')}
          onPress={continueWithPassword}
        />
      )}
    </AuthScreen>
  );
}
