import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pencil from 'lucide-react-native/icons/pencil';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Timer from 'lucide-react-native/icons/timer';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/common/EmptyState';
import { IconButton } from '@/components/common/IconButton';
import { Pill } from '@/components/common/Pill';
import { Row } from '@/components/common/Row';
import { SectionCard } from '@/components/common/SectionCard';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Screen } from '@/components/layout/Screen';
import { ListRow } from '@/components/list/ListRow';
import { usePermission } from '@/hooks/useMembership';
import { useRefresh } from '@/hooks/useRefresh';
import { useActiveRecords, useIsLoading, useRecord } from '@/hooks/useReplica';
import { useFormat } from '@/i18n/useFormat';
import { useAppNavigation, useRouteParams } from '@/navigation/useAppNavigation';
import { MissingRecordScreen } from '@/screens/shared/MissingRecordScreen';
import { getDecorativeTone } from '@/theme/tones';
import { sumStepMinutes } from './sop.model';
import { SopActionSheet } from './SopActionSheet';
import { StepTimeline } from './StepTimeline';

export function SopDetailScreen(): ReactElement {
  const { t } = useTranslation(['sops', 'common']);
  const format = useFormat();
  const { sopId } = useRouteParams<'SopDetail'>();
  const navigation = useAppNavigation();
  const canManage = usePermission('sop:manage');
  const refresh = useRefresh();
  const sop = useRecord('sops', sopId);
  const isLoading = useIsLoading('sops');
  const services = useActiveRecords('services').filter((service) => service.sopId === sopId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  if (!sop || sop.archivedAt) {
    return (
      <MissingRecordScreen
        title={t('detailTitle')}
        isLoading={isLoading}
        missingTitle={t('missingTitle')}
        missingMessage={t('missingMessage')}
      />
    );
  }

  const minutes = sumStepMinutes(sop);
  const managerActions = (
    <>
      <IconButton
        icon={Pencil}
        label={t('common:actions.edit')}
        onPress={() => navigation.navigate('SopEdit', { sopId })}
      />
      <IconButton
        icon={Ellipsis}
        label={t('common:actions.more')}
        onPress={() => setIsMenuOpen(true)}
      />
    </>
  );

  return (
    <Screen
      title={t('detailTitle')}
      onBack={navigation.goBack}
      onRefresh={refresh}
      headerActions={canManage && managerActions}
    >
      <Stack gap="sm">
        <Text role="heading" variant="screenTitle">
          {sop.title}
        </Text>
        <Row wrap gap="sm">
          {sop.category ? (
            <Pill label={sop.category} tone={getDecorativeTone(sop.category)} />
          ) : null}
          {minutes > 0 && <Pill icon={Timer} label={format.duration(minutes)} />}
        </Row>
      </Stack>
      <SectionCard
        title={t('steps')}
        icon={ListChecks}
        detail={t('stepCount', { count: sop.steps.length })}
      >
        {sop.steps.length > 0 ? (
          <StepTimeline steps={sop.steps} />
        ) : (
          <EmptyState isCompact title={t('noSteps')} />
        )}
      </SectionCard>
      {services.length > 0 && (
        <SectionCard title={t('usedBy')} icon={Sparkles} isDivided>
          {services.map(({ id, name }) => (
            <ListRow
              key={id}
              variant="plain"
              title={name}
              hasChevron
              onPress={() => navigation.navigate('ServiceEdit', { serviceId: id })}
            />
          ))}
        </SectionCard>
      )}
      {isMenuOpen && (
        <SopActionSheet
          sop={sop}
          onClose={() => setIsMenuOpen(false)}
          onDeleted={navigation.goBack}
        />
      )}
    </Screen>
  );
}
