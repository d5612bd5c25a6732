import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isJobOpen } from '@domain/jobs';
import type { Job } from '@/backend/types';
import { Button } from '@/components/common/Button';
import { SectionCard } from '@/components/common/SectionCard';
import { Text } from '@/components/common/Text';
import { usePermission } from '@/hooks/useMembership';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { getJobPin } from '../job.view';
import { SiteMap } from '../SiteMap';
import { useJobLinks } from './useJobLinks';

export function SiteSection({ job }: { job: Job }): ReactElement | null {
  const { t } = useTranslation(['jobs', 'common']);
  const navigation = useAppNavigation();
  const canEdit = usePermission('job:manage') && isJobOpen(job);
  const { openMaps } = useJobLinks(job);
  const pin = getJobPin(job);
  if (!openMaps && !canEdit) return null;

  const editAction = {
    label: t('common:actions.edit'),
    accessibilityLabel: t('site.edit'),
    onPress: () => navigation.navigate('JobSite', { jobId: job.id }),
  };
  return (
    <SectionCard icon={MapPin} title={t('site.title')} action={canEdit ? editAction : undefined}>
      {pin && <SiteMap pin={pin} />}
      <Text color={job.address ? 'heading' : 'muted'} selectable>
        {job.address ?? t(pin ? 'site.pinOnly' : 'site.none')}
      </Text>
      {openMaps && (
        <Button
          variant="secondary"
          icon={Navigation}
          label={t('site.openMaps')}
          onPress={openMaps}
        />
      )}
    </SectionCard>
  );
}
