import { and, eq } from 'drizzle-orm';
import type { ShopContext } from '../../context.ts';
import { updateRecord } from '../../db/records.ts';
import { writeShop } from '../../db/writeShop.ts';
import { DAMAGE_KIND_LABELS } from '../../domain/inspections.ts';
import { getAreaAt, VEHICLE_AREA_LABELS } from '../../domain/vehicleAreas.ts';
import { getVehicleTitle } from '../../domain/vehicles.ts';
import { Problem } from '../../http/problem.ts';
import { sendClientEmail, type ClientMessage } from '../../mail/clientEmail.ts';
import { getReadableJob } from '../jobs/access.ts';
import { loadJob } from '../jobs/loadJobs.ts';
import type { Job } from '../jobs/schemas.ts';
import { jobs } from '../jobs/tables.ts';
import { readPhoto } from '../photos/service.ts';
import { renderInspectionPdf, type InspectionReport } from './renderInspectionPdf.ts';
import { getInspection } from './service.ts';
import { inspections, type InspectionRow } from './tables.ts';

function formatInstant(instant: string, timeZone: string): string {
  const options = { dateStyle: 'long', timeStyle: 'short', timeZone } as const;
  return new Date(instant).toLocaleString('en-US', options);
}

/** Reads only the job's own damage photos, and skips the keys that have not been uploaded. */
function readDamagePhotos(context: ShopContext, job: Job, photoKeys: string[]): Promise<Buffer[]> {
  const storedKeys = photoKeys.filter((key) =>
    job.photos.some((photo) => photo.kind === 'damage' && photo.storageKey === key),
  );
  return Promise.all(storedKeys.map((key) => readPhoto(context, key, 'thumbnail')));
}

async function loadReport(context: ShopContext, job: Job): Promise<InspectionReport> {
  const { inspection } = job;
  if (!inspection?.signedAt || !inspection.signerName || !inspection.signature) {
    throw new Problem(409, 'inspection_unsigned', `Job ${job.id} has no signed inspection.`);
  }
  const marks = [];
  for (const mark of inspection.marks) {
    marks.push({ ...mark, photos: await readDamagePhotos(context, job, mark.photoKeys) });
  }
  return {
    shop: context.shop,
    clientName: job.client.name,
    vehicle: job.vehicle,
    marks,
    notes: inspection.notes,
    signerName: inspection.signerName,
    signature: inspection.signature,
    signedAtText: formatInstant(inspection.signedAt, context.shop.timeZone),
  };
}

async function createMessage(report: InspectionReport): Promise<ClientMessage> {
  const { marks } = report;
  const vehicleTitle = getVehicleTitle(report.vehicle);
  return {
    subject: `Check-in inspection of your ${vehicleTitle}`,
    heading: 'Your check-in inspection',
    paragraphs: [
      `Hello ${report.clientName},`,
      `Your signed copy for the ${vehicleTitle} is attached, with the diagram, notes and photos.`,
      marks.length > 0 ? 'We noted this before starting work:' : 'We found no existing damage.',
    ],
    rows: marks.map((mark, index) => ({
      label: `${index + 1}. ${VEHICLE_AREA_LABELS[getAreaAt(mark)]}`,
      value: DAMAGE_KIND_LABELS[mark.kind],
    })),
    footnote: `Signed by ${report.signerName} on ${report.signedAtText}.`,
    pdf: await renderInspectionPdf(report),
  };
}

export async function sendInspection(context: ShopContext, jobId: string): Promise<InspectionRow> {
  await getReadableJob(context, jobId);
  const job = await loadJob(context, jobId);
  const report = await loadReport(context, job);
  await sendClientEmail(context, job.client.email, () => createMessage(report));

  await writeShop(context, async (write) => {
    await write.db
      .update(inspections)
      .set({ emailedAt: write.getNow().toISOString() })
      .where(and(eq(inspections.shopId, write.shop.id), eq(inspections.jobId, jobId)));
    await updateRecord(write, jobs, jobId);
    return jobId;
  });
  return getInspection(context, jobId);
}
