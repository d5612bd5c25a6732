import { addMinutes } from 'date-fns/addMinutes';
import type { Schemas } from '../../api/apiClient.ts';
import type { DemoShop } from '../demoShop.ts';
import { drawCar, drawSeats, drawWheelCloseUp, type Finish } from '../photos/scenes.ts';
import { uploadPhoto } from '../photos/uploadPhoto.ts';

type Job = Schemas['Job'];

const photographedJobCount = 5;

const paintsByColor: Record<string, string> = {
  black: '#1f2937',
  blue: '#1d4ed8',
  gray: '#64748b',
  green: '#166534',
  red: '#b91c1c',
  silver: '#aab4c2',
  white: '#e8edf3',
};

function drawJob(job: Job, finish: Finish): string[] {
  if (job.lines[0]?.description === 'Interior Detail') return [drawSeats(finish)];
  const color = job.vehicle.color?.toLowerCase() ?? '';
  const paint =
    Object.entries(paintsByColor).find(([name]) => color.includes(name))?.[1] ?? '#64748b';
  return [drawCar(paint, finish), drawWheelCloseUp(paint, finish)];
}

async function photographJob(demo: DemoShop, job: Job): Promise<void> {
  const { api } = job.assigneeId === demo.detailer.userId ? demo.detailer : demo.manager;
  const photoSets = [
    { kind: 'before', finish: 'dirty', takenAt: job.startedAt },
    { kind: 'after', finish: 'clean', takenAt: job.completedAt },
  ] as const;
  for (const { kind, finish, takenAt } of photoSets) {
    if (!takenAt) continue;
    for (const [index, svg] of drawJob(job, finish).entries()) {
      await uploadPhoto(api.withEditedAt(addMinutes(takenAt, index)), svg, { jobId: job.id, kind });
    }
  }
}

/** Adds photos to the most recently started jobs. */
export default async function loadJobPhotos(demo: DemoShop): Promise<void> {
  const jobs = (await demo.owner.api.list<Job>('/jobs'))
    .filter((job) => job.startedAt)
    .sort((a, b) => b.scheduledAt.localeCompare(a.scheduledAt))
    .slice(0, photographedJobCount);
  await Promise.all(jobs.map((job) => photographJob(demo, job)));
}
