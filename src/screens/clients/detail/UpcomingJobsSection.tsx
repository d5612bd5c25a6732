import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isJobOpen } from '@domain/jobs';
import { SectionCard } from '@/components/common/SectionCard';
import { useActiveRecords } from '@/hooks/useReplica';
import { JobRow } from '@/screens/jobs/JobRow';

export function UpcomingJobsSection({ clientId }: { clientId: string }): ReactElement | null {
  const { t } = useTranslation('clients');
  const openJobs = useActiveRecords('jobs')
    .filter((job) => job.clientId === clientId && isJobOpen(job))
    .sort((a, b) => Date.parse(a.scheduledAt) - Date.parse(b.scheduledAt));
  if (openJobs.length === 0) return null;
  return (
    <SectionCard title={t('upcomingJobs')} icon={CalendarClock} isDivided>
      {openJobs.map((job) => (
        <JobRow key={job.id} job={job} variant="plain" />
      ))}
    </SectionCard>
  );
}
