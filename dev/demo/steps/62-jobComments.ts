import { addMinutes } from 'date-fns/addMinutes';
import type { Schemas } from '../../api/apiClient.ts';
import { getRecord, type DemoShop } from '../demoShop.ts';

export default async function loadJobComments({ manager, detailer }: DemoShop): Promise<void> {
  const jobs = await detailer.api.list<Schemas['Job']>('/jobs');
  const job = getRecord(jobs, 'status', 'in_progress');
  const comments = [
    { author: detailer, offsetMin: 12, text: 'Tar on both rocker panels. Remove it today?' },
    { author: manager, offsetMin: 20, text: 'Yes, the client agreed. Pickup is at five.' },
  ];
  for (const { author, offsetMin, text } of comments) {
    const api = author.api.withEditedAt(addMinutes(job.scheduledAt, offsetMin));
    await api.post(`/jobs/${job.id}/comments`, { text });
  }
}
