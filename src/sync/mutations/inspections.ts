import { getMarkTitle, type DamageMark, type Signature } from '@domain/inspections';
import { createRequest } from '@/backend/request';
import { i18n } from '@/i18n/i18n';
import { defineMutation, type MutationContext } from '../mutation';
import type { RecordChanges } from '../replica';
import { changeJob, getJobName } from './jobChanges';
import { formatContent } from './recordEdits';

export interface InspectionContent {
  marks: DamageMark[];
  notes: string;
}

type Draft = InspectionContent & { jobId: string };
type Signing = { signerName: string; signature: Signature };

/** A signed inspection stays as it is, because the server will refuse the write. */
function replaceInspection(
  { jobId, ...content }: Draft & Partial<Signing & { signedAt: string }>,
  context: MutationContext,
): RecordChanges {
  const unsigned = { signerName: null, signature: null, signedAt: null, emailedAt: null };
  return changeJob(jobId, context, ({ inspection }) =>
    inspection?.signedAt ? null : { inspection: { ...unsigned, ...content } },
  );
}

function formatInspection({ marks, notes }: InspectionContent): string {
  return formatContent([marks.map((mark) => [getMarkTitle(mark), mark.note]), notes]);
}

export const inspectionMutations = {
  saveInspection: defineMutation<Draft>({
    createRequest: ({ jobId, ...body }) =>
      createRequest('put', '/jobs/{id}/inspection', { params: { id: jobId }, body }),
    apply: replaceInspection,
    describe: (draft, context) => ({
      title: i18n.t('inspections:mutations.saveInspection', getJobName(draft.jobId, context)),
      content: formatInspection(draft),
    }),
  }),

  signInspection: defineMutation<Draft & Signing>({
    createRequest: ({ jobId, ...body }) =>
      createRequest('post', '/jobs/{id}/inspection/sign', { params: { id: jobId }, body }),
    apply: (signed, context) =>
      replaceInspection({ ...signed, signedAt: context.editedAt }, context),
    describe: (signed, context) => ({
      title: i18n.t('inspections:mutations.signInspection', getJobName(signed.jobId, context)),
      content: formatInspection(signed),
    }),
  }),
};
