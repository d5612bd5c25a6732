import { zodResolver } from '@hookform/resolvers/zod';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { canManageRole, STAFF_ROLES } from '@domain/team';
import { createRequest } from '@/backend/request';
import { DetailRow } from '@/components/common/DetailRow';
import { Sheet } from '@/components/common/Sheet';
import { showToast } from '@/components/common/showToast';
import { Text } from '@/components/common/Text';
import { SegmentedField } from '@/components/forms/SegmentedField';
import { EmailField } from '@/components/forms/EmailField';
import { emailSchema } from '@/components/forms/textSchemas';
import { useMembership } from '@/hooks/useMembership';
import { useServerAction } from '@/hooks/useServerAction';
import { ConnectionNotice } from '@/screens/shared/ConnectionNotice';

interface InviteSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

const formSchema = z.object({ email: emailSchema, role: z.enum(STAFF_ROLES) });

/** Keeps what was typed when it is dismissed, and clears it once the invitation is sent. */
export function InviteSheet({ isOpen, onClose }: InviteSheetProps): ReactElement {
  const { t } = useTranslation('team');
  const canChooseRole = canManageRole(useMembership().role, 'manager');
  const { run, isRunning } = useServerAction();
  const { control, handleSubmit, setError, reset } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: '', role: 'detailer' as const },
  });
  const role = useWatch({ control, name: 'role' });

  const sendInvitation = handleSubmit(async (body) => {
    const { isOk } = await run(
      (api) => api.send(createRequest('post', '/invitations', { body })),
      (message) => setError('email', { message }),
    );
    if (!isOk) return;
    showToast(t('invite.sent', { email: body.email }));
    reset();
    onClose();
  });

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('invite.action')}
      subtitle={t('invite.subtitle')}
      action={{ label: t('invite.send'), onPress: sendInvitation, isLoading: isRunning }}
    >
      <ConnectionNotice />
      <EmailField control={control} name="email" label={t('invite.email')} icon={Mail} />
      {canChooseRole ? (
        <SegmentedField
          control={control}
          name="role"
          label={t('invite.role')}
          options={STAFF_ROLES.map((value) => ({ value, label: t(`roles.${value}`) }))}
        />
      ) : (
        <DetailRow label={t('invite.role')} value={t(`roles.${role}`)} />
      )}
      <Text variant="secondary">{t(`roleDescriptions.${role}`)}</Text>
    </Sheet>
  );
}
