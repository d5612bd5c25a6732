import type { ReactElement } from 'react';
import { useHistoryRecord } from '@/hooks/useHistory';
import { useRouteParams } from '@/navigation/useAppNavigation';
import { DraftInspection } from './DraftInspection';
import { MissingInspectionScreen } from './MissingInspectionScreen';
import { SignedInspection } from './SignedInspection';

export function InspectionScreen(): ReactElement {
  const { jobId } = useRouteParams<'Inspection'>();
  const { record: job, isLoading } = useHistoryRecord('jobs', jobId);
  if (!job) return <MissingInspectionScreen isLoading={isLoading} />;

  const { signerName, signature, signedAt } = job.inspection ?? {};
  return signerName && signature && signedAt ? (
    <SignedInspection job={job} signerName={signerName} signature={signature} signedAt={signedAt} />
  ) : (
    <DraftInspection job={job} />
  );
}
