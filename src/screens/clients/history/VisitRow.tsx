import type { ReactElement } from 'react';
import { calculateTotals } from '@domain/totals';
import { getVehicleTitle } from '@domain/vehicles';
import { ListRow } from '@/components/list/ListRow';
import { ListSkeleton } from '@/components/list/ListSkeleton';
import { useHistoryRecord } from '@/hooks/useHistory';
import { joinDetails } from '@/i18n/joinDetails';
import { useFormat } from '@/i18n/useFormat';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { VisitPhotos } from './VisitPhotos';
import type { Visit } from './visits.model';

interface VisitRowProps {
  visit: Visit;
  hasVehicleTitle: boolean;
  variant?: 'card' | 'plain';
}

/** Reads its whole job from SQLite when it renders, so a long history loads as it scrolls. */
export function VisitRow({ visit, hasVehicleTitle, variant }: VisitRowProps): ReactElement {
  const format = useFormat();
  const navigation = useAppNavigation();
  const { record: job } = useHistoryRecord('jobs', visit.id);
  if (!job?.completedAt) return <ListSkeleton rowCount={1} />;

  const details = [format.date(job.completedAt), hasVehicleTitle && getVehicleTitle(job.vehicle)];
  return (
    <ListRow
      variant={variant}
      title={job.lines.map((line) => line.description).join(', ')}
      subtitle={joinDetails(details)}
      figure={format.money(calculateTotals(job, format.settings.currency).total)}
      footer={<VisitPhotos photos={job.photos} />}
      onPress={() => navigation.navigate('JobDetail', { jobId: job.id })}
    />
  );
}
