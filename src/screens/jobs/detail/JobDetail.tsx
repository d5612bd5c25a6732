import Repeat from 'lucide-react-native/icons/repeat';
import { Fragment, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createStore } from 'zustand';
import { isJobOpen } from '@domain/jobs';
import type { Job } from '@/backend/types';
import { Button } from '@/components/common/Button';
import { Screen } from '@/components/layout/Screen';
import { useDevice } from '@/device/DeviceContext';
import { usePermission } from '@/hooks/useMembership';
import { useRefresh } from '@/hooks/useRefresh';
import { joinDetails } from '@/i18n/joinDetails';
import { useFormat } from '@/i18n/useFormat';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { JobBillingSection } from '@/screens/billing/JobBillingSection';
import { JobInspectionSection } from '@/screens/inspections/JobInspectionSection';
import { JobPhotosSection } from '@/screens/photos/JobPhotosSection';
import { getJobDisplayTime, getJobTitle } from '../job.view';
import { ChecklistSection } from './checklist/ChecklistSection';
import { CommentsSection } from './CommentsSection';
import { SECTIONS_BY_STATUS, type JobSectionName } from './jobDetail.view';
import { JobFooter } from './JobFooter';
import { JobHeaderCard } from './JobHeaderCard';
import { JobMenu } from './JobMenu';
import { ScheduleSection } from './ScheduleSection';
import { ServicesSection } from './ServicesSection';
import { SiteSection } from './SiteSection';
import { UsageSection } from './usage/UsageSection';

/** `job.stepChecks` is empty here: see `useJobWithoutTicks`. */
export function JobDetail({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation('jobs');
  const format = useFormat();
  const navigation = useAppNavigation();
  const refresh = useRefresh();
  const { feedback } = useDevice();
  const canManage = usePermission('job:manage');
  const [draftStore] = useState(() => createStore(() => ''));
  const displayTime = getJobDisplayTime(job);
  const isInProgress = job.status === 'in_progress';

  useEffect(
    () => (isInProgress ? feedback.keepScreenAwake() : undefined),
    [isInProgress, feedback],
  );

  const sections: Record<JobSectionName, ReactNode> = {
    schedule: <ScheduleSection job={job} />,
    site: <SiteSection job={job} />,
    services: <ServicesSection job={job} />,
    checklist: <ChecklistSection job={job} />,
    inspection: <JobInspectionSection job={job} />,
    photos: <JobPhotosSection job={job} />,
    usage: <UsageSection job={job} />,
    comments: <CommentsSection job={job} draftStore={draftStore} />,
    billing: <JobBillingSection job={job} />,
  };

  function renderFooter(): ReactNode {
    if (isJobOpen(job)) return <JobFooter job={job} />;
    if (!canManage) return null;
    return (
      <Button
        variant="secondary"
        icon={Repeat}
        label={t('detail.bookAgain')}
        onPress={() => navigation.push('JobCreate', { sourceJobId: job.id })}
      />
    );
  }

  return (
    <Screen
      // A new status reorders the sections, so the screen starts again from its top.
      key={job.status}
      title={getJobTitle(job)}
      subtitle={joinDetails([format.relativeDay(displayTime), format.time(displayTime)])}
      onBack={navigation.goBack}
      headerActions={canManage && <JobMenu job={job} />}
      onRefresh={refresh}
      footer={renderFooter()}
    >
      <JobHeaderCard job={job} />
      {SECTIONS_BY_STATUS[job.status].map((name) => (
        <Fragment key={name}>{sections[name]}</Fragment>
      ))}
    </Screen>
  );
}
