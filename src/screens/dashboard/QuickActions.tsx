import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import FilePlus from 'lucide-react-native/icons/file-plus';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Rss from 'lucide-react-native/icons/rss';
import UserPlus from 'lucide-react-native/icons/user-plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionTile } from '@/components/common/ActionTile';
import { Row } from '@/components/common/Row';
import { usePermission } from '@/hooks/useMembership';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function QuickActions(): ReactElement {
  const { t } = useTranslation('dashboard');
  const { navigate } = useAppNavigation();
  const canManage = usePermission('job:manage');
  const calculatorTile = (
    <ActionTile
      icon={FlaskConical}
      tone="cyan"
      label={t('actions.calculator')}
      onPress={() => navigate('Calculator', {})}
    />
  );
  if (!canManage) {
    return (
      <Row gap="sm">
        {calculatorTile}
        <ActionTile
          icon={UsersRound}
          tone="violet"
          label={t('actions.team')}
          onPress={() => navigate('Team')}
        />
        <ActionTile
          icon={Rss}
          tone="info"
          label={t('actions.activity')}
          onPress={() => navigate('Activity')}
        />
      </Row>
    );
  }
  return (
    <Row gap="sm">
      <ActionTile
        icon={FilePlus}
        tone="info"
        label={t('actions.estimate')}
        onPress={() => navigate('EstimateEdit', {})}
      />
      <ActionTile
        icon={CalendarPlus}
        tone="accent"
        label={t('actions.job')}
        onPress={() => navigate('JobCreate', {})}
      />
      <ActionTile
        icon={UserPlus}
        tone="violet"
        label={t('actions.client')}
        onPress={() => navigate('ClientEdit', {})}
      />
      {calculatorTile}
    </Row>
  );
}
