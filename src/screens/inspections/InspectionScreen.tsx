import type { ReactElement } from 'react';
import { useRecord } from '@/hooks/useReplica';
import { useRouteParams } from '@/navigation/useAppNavigation';
import { MissingJobScreen } from '@/screens/jobs/MissingJobScreen';
import { DraftInspection } from './DraftInspection';
import { SignedInspection } from './SignedInspection';

export function InspectionScreen(): ReactElement {
  const { jobId } = useRouteParams<'Inspection'>();
  const job = useRecord('jobs', jobId);
  if (!job) return <MissingJobScreen jobId={jobId} />;

  const { signerName, signature, signedAt } = job.inspection ?? {};
  return signerName && signature && signedAt ? (
    <SignedInspection job={job} signerName={signerName} signature={signature} signedAt={signedAt} />
  ) : (
    <DraftInspection job={job} />
  );
}
