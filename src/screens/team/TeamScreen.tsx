import Mail from 'lucide-react-native/icons/mail';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Member } from '@/backend/types';
import { EmptyState } from '@/components/common/EmptyState';
import { ListRow } from '@/components/list/ListRow';
import { ListScreen } from '@/components/list/ListScreen';
import { useMembership, usePermission } from '@/hooks/useMembership';
import { useRefresh } from '@/hooks/useRefresh';
import { useActiveRecords, useIsLoading } from '@/hooks/useReplica';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { InviteSheet } from './InviteSheet';
import { MemberActionSheet } from './MemberActionSheet';
import { getMemberActions, groupMembers } from './team.view';

export function TeamScreen(): ReactElement {
  const { t } = useTranslation('team');
  const navigation = useAppNavigation();
  const { role, userId } = useMembership();
  const canInvite = usePermission('team:manage');
  const members = useActiveRecords('members');
  const isLoading = useIsLoading('members');
  const refresh = useRefresh();
  const [isInviting, setIsInviting] = useState(false);
  const [selectedId, setSelectedId] = useState<string | null>(null);

  const selectedMember = members.find(({ id }) => id === selectedId);
  const activeCount = members.filter(({ status }) => status === 'active').length;
  const inviteAction = {
    label: t('invite.action'),
    icon: UserRoundPlus,
    onPress: () => setIsInviting(true),
  };
  const soloState = {
    icon: UsersRound,
    title: t('solo.title'),
    message: t('solo.message'),
    action: inviteAction,
  };
  const isSolo = canInvite && members.length === 1;

  function renderMember(member: Member): ReactElement {
    const name = member.displayName ?? '';
    const hasActions = getMemberActions(role, member).length > 0;
    const isInvited = member.status === 'invited';
    return (
      <ListRow
        {...(isInvited ? { icon: Mail, tone: 'neutral' } : { avatarName: name })}
        title={member.id === userId ? t('you', { name }) : name}
        subtitle={isInvited ? t('notJoined', { role: t(`roles.${member.role}`) }) : member.email}
        hasChevron={hasActions}
        onPress={hasActions ? () => setSelectedId(member.id) : undefined}
      />
    );
  }

  return (
    <ListScreen<Member>
      title={t('title')}
      subtitle={isLoading ? undefined : t('count', { count: activeCount })}
      onBack={navigation.goBack}
      onRefresh={refresh}
      isLoading={isLoading}
      items={groupMembers(members).flatMap((group) => [
        { sectionTitle: t(`groups.${group.key}`) },
        ...group.members,
      ])}
      getKey={(member) => member.id}
      renderItem={renderMember}
      emptyState={soloState}
      listFooter={isSolo && <EmptyState {...soloState} />}
      fab={canInvite && !isSolo ? inviteAction : undefined}
    >
      <InviteSheet isOpen={isInviting} onClose={() => setIsInviting(false)} />
      {selectedMember && (
        <MemberActionSheet member={selectedMember} onClose={() => setSelectedId(null)} />
      )}
    </ListScreen>
  );
}
