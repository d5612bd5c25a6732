import { addMinutes } from 'date-fns/addMinutes';
import { clamp } from 'date-fns/clamp';
import { min } from 'date-fns/min';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { subDays } from 'date-fns/subDays';
import type { Member } from '../../api/accounts.ts';
import type { Schemas } from '../../api/apiClient.ts';
import { getRecord, getShopTime, type DemoShop } from '../demoShop.ts';
import { loadOrderBuilder } from '../orders.ts';

type Job = Schemas['Job'];

const wash = 'Maintenance Wash';
const interior = 'Interior Detail';
const full = 'Full Detail';
const coating = 'Correction and Ceramic Coating';

const completedRows: [dayOffset: number, hour: number, vehicleModel: string, ...string[]][] = [
  [-92, 9, 'A6', full],
  [-87, 8, 'Macan', coating],
  [-83, 13, 'Model Y', wash],
  [-79, 10, 'Outback', interior, 'Odor Treatment'],
  [-74, 9, 'Tahoe', full],
  [-70, 14, 'M340i', wash, 'Clay and Seal'],
  [-65, 9, 'F-150', full, 'Engine Bay Cleaning'],
  [-60, 11, 'Accord', interior],
  [-56, 10, 'Macan', wash],
  [-52, 9, 'Highlander', full],
  [-47, 9, 'CX-5', wash, 'Headlight Restoration'],
  [-43, 15, 'Model Y', wash],
  [-38, 9, 'M340i', coating],
  [-34, 10, 'Camry', wash],
  [-29, 9, 'Odyssey', full],
  [-26, 13, 'Macan', wash],
  [-22, 10, '1500', wash, 'Clay and Seal'],
  [-18, 9, 'Outback', interior],
  [-14, 11, 'MX-5', wash],
  [-11, 9, 'Wrangler', full, 'Engine Bay Cleaning'],
  [-8, 14, 'RX 350', wash],
  [-6, 9, 'Tahoe', interior],
  [-4, 10, 'Accord', full],
  [-2, 13, 'F-150', wash, 'Clay and Seal'],
  [-1, 9, 'Camry', interior],
];

/** Returns the half hour nearest to `offsetMin` from now, kept within the shop's today. */
function getTimeToday(demo: DemoShop, offsetMin: number): Date {
  const time = roundToNearestMinutes(addMinutes(new Date(), offsetMin), { nearestTo: 30 });
  return clamp(time, { start: getShopTime(demo, 0, 0), end: getShopTime(demo, 0, 23.5) });
}

/** Starts `job` at its scheduled time and ticks `stepCount` steps. Returns the last tick's time. */
async function workOnJob({ api }: Member, job: Job, stepCount?: number): Promise<Date> {
  await api.withEditedAt(job.scheduledAt).post(`/jobs/${job.id}/start`);
  let doneAt = new Date(job.scheduledAt);
  for (const step of job.sops.flatMap((sop) => sop.steps).slice(0, stepCount)) {
    doneAt = addMinutes(doneAt, step.minutes ?? 0);
    await api.withEditedAt(doneAt).put(`/jobs/${job.id}/step-checks/${step.id}`, { isDone: true });
  }
  return doneAt;
}

export default async function loadJobs(demo: DemoShop): Promise<void> {
  const { owner, manager, detailer } = demo;
  const buildOrder = await loadOrderBuilder(demo);
  const clients = await owner.api.list<Schemas['Client']>('/clients');
  // The accepted estimates have booked some of the completed rows already.
  const quotedJobs = await owner.api.list<Job>('/jobs');

  function bookJob(
    scheduledAt: Date,
    assignee: Member | null,
    order: ReturnType<typeof buildOrder>,
    fields: Partial<Schemas['NewJob']> = {},
  ): Promise<Job> {
    const bookedAt = min([subDays(scheduledAt, 4), getShopTime(demo, -2, 16)]);
    return owner.api.withEditedAt(bookedAt).post('/jobs', {
      ...order,
      scheduledAt: scheduledAt.toISOString(),
      assigneeId: assignee?.userId,
      address: getRecord(clients, 'id', order.clientId).address,
      ...fields,
    });
  }

  await Promise.all(
    completedRows.map(async ([dayOffset, hour, vehicleModel, ...serviceNames], index) => {
      const assignee = index % 3 === 1 ? manager : detailer;
      const order = buildOrder(vehicleModel, serviceNames);
      const scheduledAt = getShopTime(demo, dayOffset, hour);
      const job =
        quotedJobs.find((quotedJob) => quotedJob.scheduledAt === scheduledAt.toISOString()) ??
        (await bookJob(scheduledAt, assignee, order));
      const completedAt = addMinutes(await workOnJob(assignee, job), 5 + (index % 4) * 6);
      await assignee.api.withEditedAt(completedAt).post(`/jobs/${job.id}/complete`);
    }),
  );

  const startedJob = await bookJob(
    getTimeToday(demo, -75),
    detailer,
    buildOrder('Model Y', [full]),
    {
      notes: 'Coffee stain on the passenger seat.',
      lat: 30.2849,
      lng: -97.7341,
    },
  );
  await workOnJob(detailer, startedJob, 4);

  await bookJob(getTimeToday(demo, 150), detailer, buildOrder('M340i', [wash]));
  await bookJob(getTimeToday(demo, 240), manager, buildOrder('Highlander', [interior]));
  await bookJob(getShopTime(demo, 1, 10), detailer, buildOrder('Macan', [wash]));
  await bookJob(getShopTime(demo, 6, 13.5), null, buildOrder('A6', [full]));
  // Overdue: it was never started.
  await bookJob(getShopTime(demo, -1, 15), detailer, buildOrder('CX-5', [interior]));

  const cancelledJob = await bookJob(getShopTime(demo, -9, 11), manager, buildOrder('A6', [wash]));
  await owner.api.withEditedAt(getShopTime(demo, -10, 17)).post(`/jobs/${cancelledJob.id}/cancel`);
}
