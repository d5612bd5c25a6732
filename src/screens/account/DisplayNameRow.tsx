import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/common/IconButton';
import { ListRow } from '@/components/list/ListRow';
import { DisplayNameSheet } from './DisplayNameSheet';
import { useAccount } from './useAccount';

/** A new user's name is guessed from their address, so they get to correct it before they join. */
export function DisplayNameRow(): ReactElement {
  const { t } = useTranslation('account');
  const { displayName } = useAccount().user;
  const [isEditing, setIsEditing] = useState(false);

  return (
    <>
      <ListRow
        avatarName={displayName}
        title={displayName}
        subtitle={t('profile.shownToTeam')}
        trailing={
          <IconButton
            variant="plain"
            icon={Pencil}
            label={t('profile.edit')}
            onPress={() => setIsEditing(true)}
          />
        }
      />
      <DisplayNameSheet
        displayName={displayName}
        isOpen={isEditing}
        onClose={() => setIsEditing(false)}
      />
    </>
  );
}
