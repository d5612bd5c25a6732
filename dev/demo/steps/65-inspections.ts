import { addMinutes } from 'date-fns/addMinutes';
import type { Schemas } from '../../api/apiClient.ts';
import { getRecord, type DemoShop } from '../demoShop.ts';
import { drawWheelCloseUp } from '../photos/scenes.ts';
import { uploadPhoto } from '../photos/uploadPhoto.ts';

/** Returns a looping stroke from `left` that passes for a handwritten word. */
function createStroke(left: number, pointCount: number): { x: number; y: number }[] {
  return Array.from({ length: pointCount }, (_, index) => {
    const height = index < 12 ? 85 : 26 + 12 * Math.sin(index / 5);
    return {
      x: Math.round(left + index * 3.2 + 16 * Math.sin(index / 1.9)),
      y: Math.round(240 - height * (1 - Math.cos(index / 1.9))),
    };
  });
}

export default async function loadInspections({ owner, detailer }: DemoShop): Promise<void> {
  const jobs = await owner.api.list<Schemas['Job']>('/jobs');
  const job = getRecord(jobs, 'status', 'in_progress');
  const api = detailer.api.withEditedAt(addMinutes(job.scheduledAt, -5));
  const wheelImage = drawWheelCloseUp('#e8edf3', 'dirty');
  const photoKey = await uploadPhoto(api, wheelImage, { jobId: job.id, kind: 'damage' });
  const inspection: Schemas['SignedInspection'] = {
    marks: [
      { x: 52, y: 214, kind: 'scratch', note: 'About 4 inches, in the clear coat only.' },
      { x: 244, y: 78, kind: 'chip', note: 'Three stone chips near the leading edge.' },
      { x: 406, y: 346, kind: 'scuff', note: 'Curb rash on the rim.', photoKeys: [photoKey] },
    ],
    notes: '31,204 miles. Child seat stays in place. Sunglasses in the door pocket.',
    signerName: job.client.name,
    signature: [createStroke(70, 58), createStroke(310, 70)],
  };
  await api.post(`/jobs/${job.id}/inspection/sign`, inspection);
}
