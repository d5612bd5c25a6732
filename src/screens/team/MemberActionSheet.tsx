import type { LucideIcon } from 'lucide-react-native';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import Crown from 'lucide-react-native/icons/crown';
import MailX from 'lucide-react-native/icons/mail-x';
import Send from 'lucide-react-native/icons/send';
import SprayCan from 'lucide-react-native/icons/spray-can';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Member } from '@/backend/types';
import { ActionSheet } from '@/components/common/ActionSheet';
import { showToast } from '@/components/common/showToast';
import { useConfirm } from '@/components/common/useConfirm';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useMembership } from '@/hooks/useMembership';
import { useServerAction } from '@/hooks/useServerAction';
import { createMemberRequest, getMemberActions, type MemberAction } from './team.view';

interface MemberActionSheetProps {
  member: Member;
  onClose: () => void;
}

const ICONS_BY_ACTION: Record<MemberAction, LucideIcon> = {
  resend: Send,
  revoke: MailX,
  makeManager: BriefcaseBusiness,
  makeDetailer: SprayCan,
  handOver: Crown,
  remove: UserRoundMinus,
};

function isDestructive(action: MemberAction): boolean {
  return action === 'revoke' || action === 'remove';
}

export function MemberActionSheet({ member, onClose }: MemberActionSheetProps): ReactElement {
  const { t } = useTranslation(['team', 'sync']);
  const confirm = useConfirm();
  const isOffline = useIsOffline();
  const { role } = useMembership();
  const { run } = useServerAction();
  const name = member.displayName ?? '';

  async function runAction(action: MemberAction): Promise<void> {
    const isConfirmed =
      action === 'resend' ||
      (await confirm({
        title: t(`confirm.${action}.title`, { name }),
        message: t(`confirm.${action}.message`, { name }),
        confirmLabel: t(`confirm.${action}.label`),
        isDestructive: isDestructive(action),
      }));
    if (!isConfirmed) return;
    const { isOk } = await run((api) => api.send(createMemberRequest(action, member)));
    if (isOk) showToast(t(`done.${action}`, { name }));
  }

  return (
    <ActionSheet
      isOpen
      onClose={onClose}
      title={name}
      subtitle={isOffline ? t('sync:needsConnection') : t(`roles.${member.role}`)}
      actions={getMemberActions(role, member).map((action) => ({
        label: t(`actions.${action}`),
        icon: ICONS_BY_ACTION[action],
        isDestructive: isDestructive(action),
        isDisabled: isOffline,
        onPress: () => runAction(action),
      }))}
    />
  );
}
