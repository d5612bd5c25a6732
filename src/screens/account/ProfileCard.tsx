import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/common/Avatar';
import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { Pill } from '@/components/common/Pill';
import { Row } from '@/components/common/Row';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { useMembership } from '@/hooks/useMembership';
import { DisplayNameSheet } from './DisplayNameSheet';
import { RolePill } from './RolePill';
import { useAccount } from './useAccount';

export function ProfileCard(): ReactElement {
  const { t } = useTranslation('account');
  const { displayName, email, isClubMember } = useAccount().user;
  const { role } = useMembership();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Card>
      <Row>
        <Avatar name={displayName} size={64} />
        <Stack flex={1} gap="sm">
          <Stack gap="none">
            <Text variant="sectionTitle" numberOfLines={2}>
              {displayName}
            </Text>
            <Text variant="secondary" numberOfLines={1}>
              {email}
            </Text>
          </Stack>
          <Row wrap gap="xs">
            <RolePill role={role} />
            {isClubMember && <Pill tone="info" icon={BadgeCheck} label={t('profile.clubMember')} />}
          </Row>
        </Stack>
        <IconButton
          variant="plain"
          icon={Pencil}
          label={t('profile.edit')}
          onPress={() => setIsEditing(true)}
        />
      </Row>
      <DisplayNameSheet
        displayName={displayName}
        isOpen={isEditing}
        onClose={() => setIsEditing(false)}
      />
    </Card>
  );
}
