import Big from 'big.js';
import type { EstimateLine } from '@domain/estimates';
import {
  createJobPlan,
  withJobLines,
  withoutJobLine,
  withUsage,
  type PricedJobPlan,
} from '@domain/jobPlan';
import { applyJobAction, withStepCheck, type JobAction } from '@domain/jobs';
import { createRequest } from '@/backend/request';
import { i18n } from '@/i18n/i18n';
import { defineMutation } from '../mutation';
import {
  addJob,
  changeJob,
  createJobSnapshot,
  getJobName,
  type JobFields,
  type NewJob,
} from './jobChanges';
import { captureUnit, formatContent, type Edit, type ProductAmount } from './recordEdits';

export const jobMutations = {
  createJob: defineMutation<NewJob>({
    capture: (job, context) => ({
      ...job,
      snapshot: createJobSnapshot({ ...job, taxRate: context.shop.taxRate ?? '0' }, context),
    }),
    createRequest: (body) => createRequest('post', '/jobs', { body }),
    apply: (job, context) => addJob({ ...job, estimateId: null }, context),
    describe: (job, { replica }) => ({
      title: i18n.t('sync:mutations.createJob', {
        name: replica.clients.get(job.clientId)?.name ?? '',
      }),
      content: formatContent(job),
    }),
    getCreatedIds: ({ id }) => [id],
  }),

  updateJob: defineMutation<Edit<JobFields>>({
    createRequest: ({ id, changes }) =>
      createRequest('patch', '/jobs/{id}', { params: { id }, body: changes }),
    apply: ({ id, changes }, context) => changeJob(id, context, () => changes),
    describe: ({ id, changes }, context) => ({
      title: i18n.t('sync:mutations.updateJob', getJobName(id, context)),
      content: formatContent(changes),
    }),
  }),

  runJobAction: defineMutation<{ id: string; action: JobAction }>({
    createRequest: ({ id, action }) =>
      createRequest('post', `/jobs/{id}/${action}`, { params: { id } }),
    apply: ({ id, action }, context) =>
      changeJob(id, context, (job) => applyJobAction(job, action, context.editedAt)),
    describe: ({ id, action }, context) => ({
      title: i18n.t(`sync:mutations.${action}Job`, getJobName(id, context)),
    }),
  }),

  setStepCheck: defineMutation<{ jobId: string; sopStepId: string; isDone: boolean }>({
    createRequest: ({ jobId: id, sopStepId, isDone }) =>
      createRequest('put', '/jobs/{id}/step-checks/{sopStepId}', {
        params: { id, sopStepId },
        body: { isDone },
      }),
    apply: ({ jobId, sopStepId, isDone }, context) =>
      changeJob(jobId, context, (job) => {
        const check = { sopStepId, doneBy: context.userId, doneAt: context.editedAt };
        return { stepChecks: withStepCheck(job.stepChecks, check, isDone) };
      }),
    describe({ jobId, sopStepId, isDone }, context) {
      const steps = context.replica.jobs.get(jobId)?.sops.flatMap((sop) => sop.steps);
      return {
        title: i18n.t(
          `sync:mutations.${isDone ? 'tickStep' : 'untickStep'}`,
          getJobName(jobId, context),
        ),
        content: steps?.find((step) => step.id === sopStepId)?.text,
      };
    },
  }),

  setUsage: defineMutation<{ jobId: string; concentrateUsed: string } & ProductAmount>({
    capture: captureUnit,
    supersedes: (usage, previous) =>
      usage.jobId === previous.jobId && usage.productId === previous.productId,
    createRequest: ({ jobId: id, productId, concentrateUsed, unit }) =>
      createRequest('put', '/jobs/{id}/usage/{productId}', {
        params: { id, productId },
        body: { concentrateUsed, unit },
      }),
    apply: (usage, context) =>
      changeJob(usage.jobId, context, (job) => ({
        usages: withUsage(job.usages, usage, context.replica.products),
      })),
    describe({ jobId, productId, concentrateUsed }, context) {
      const product = context.replica.products.get(productId);
      return {
        title: i18n.t('sync:mutations.setUsage', getJobName(jobId, context)),
        content: formatContent({
          name: product?.name,
          amount: `${new Big(concentrateUsed).round(2)} ${product?.unit}`,
        }),
      };
    },
  }),

  setJobLine: defineMutation<{ jobId: string; line: EstimateLine; snapshot?: PricedJobPlan }>({
    capture({ jobId, line }, { replica }) {
      const sizeId = replica.jobs.get(jobId)?.vehicle.sizeId ?? null;
      return { jobId, line, snapshot: createJobPlan([line], sizeId, replica) };
    },
    createRequest: ({ jobId: id, line, snapshot }) =>
      createRequest('put', '/jobs/{id}/lines/{lineId}', {
        params: { id, lineId: line.id },
        body: { ...line, snapshot },
      }),
    apply: ({ jobId, snapshot }, context) =>
      changeJob(jobId, context, (job) => (snapshot ? withJobLines(job, snapshot) : null)),
    describe: ({ jobId, line }, context) => ({
      title: i18n.t('sync:mutations.setJobLine', getJobName(jobId, context)),
      content: formatContent(line),
    }),
  }),

  deleteJobLine: defineMutation<{ jobId: string; lineId: string }>({
    createRequest: ({ jobId: id, lineId }) =>
      createRequest('delete', '/jobs/{id}/lines/{lineId}', { params: { id, lineId } }),
    apply: ({ jobId, lineId }, context) =>
      changeJob(jobId, context, (job) => withoutJobLine(job, lineId)),
    describe: ({ jobId }, context) => ({
      title: i18n.t('sync:mutations.deleteJobLine', getJobName(jobId, context)),
    }),
  }),

  createComment: defineMutation<{ jobId: string; id: string; text: string }>({
    createRequest: ({ jobId, ...body }) =>
      createRequest('post', '/jobs/{id}/comments', { params: { id: jobId }, body }),
    apply: ({ jobId, id, text }, context) =>
      changeJob(jobId, context, (job) => ({
        comments: [
          ...job.comments.filter((comment) => comment.id !== id),
          { id, text, userId: context.userId, at: context.editedAt },
        ],
      })),
    describe: ({ jobId, text }, context) => ({
      title: i18n.t('jobs:comments.mutation', getJobName(jobId, context)),
      content: text,
    }),
  }),
};
