import type { Schemas } from '../../api/apiClient.ts';
import { getShopTime, type DemoShop } from '../demoShop.ts';
import { loadOrderBuilder } from '../orders.ts';

interface DemoEstimate {
  dayOffset: number;
  vehicleModel: string;
  serviceNames: string[];
  status: Schemas['Estimate']['status'];
  isEmailed?: boolean;
  fields?: Pick<Schemas['NewEstimate'], 'discount' | 'notes'>;
}

const acceptedJobDelayDays = 9;

// Oldest first, so that the numbers rise with the date. The Odyssey's has expired.
// prettier-ignore
const estimates: DemoEstimate[] = [
  { dayOffset: -74, vehicleModel: 'F-150', serviceNames: ['Full Detail', 'Engine Bay Cleaning'], status: 'accepted' },
  { dayOffset: -61, vehicleModel: 'Highlander', serviceNames: ['Full Detail'], status: 'accepted' },
  { dayOffset: -47, vehicleModel: 'M340i', serviceNames: ['Correction and Ceramic Coating'], status: 'accepted' },
  { dayOffset: -41, vehicleModel: 'Odyssey', serviceNames: ['Interior Detail', 'Odor Treatment'], status: 'sent' },
  { dayOffset: -18, vehicleModel: 'Accord', serviceNames: ['Correction and Ceramic Coating'], status: 'declined' },
  { dayOffset: -7, vehicleModel: 'RX 350', serviceNames: ['Correction and Ceramic Coating'], status: 'accepted', fields: { discount: '50', notes: 'Includes the first yearly inspection.' } },
  { dayOffset: -5, vehicleModel: '1500', serviceNames: ['Full Detail', 'Engine Bay Cleaning'], status: 'accepted' },
  { dayOffset: -3, vehicleModel: 'MX-5', serviceNames: ['Full Detail', 'Headlight Restoration'], status: 'sent', isEmailed: true, fields: { notes: 'The soft top is washed by hand.' } },
  { dayOffset: -2, vehicleModel: 'Tahoe', serviceNames: ['Full Detail', 'Clay and Seal'], status: 'sent', isEmailed: true, fields: { discount: '40' } },
  { dayOffset: -1, vehicleModel: 'Wrangler', serviceNames: ['Interior Detail', 'Engine Bay Cleaning'], status: 'draft' },
];

export default async function loadEstimates(demo: DemoShop): Promise<void> {
  const buildOrder = await loadOrderBuilder(demo);
  for (const { dayOffset, vehicleModel, serviceNames, status, isEmailed, fields } of estimates) {
    const api = demo.owner.api.withEditedAt(getShopTime(demo, dayOffset, 11));
    const replyApi = demo.owner.api.withEditedAt(getShopTime(demo, dayOffset + 1, 15));
    const order = buildOrder(vehicleModel, serviceNames);
    const { id } = await api.post<Schemas['Estimate']>('/estimates', { ...order, ...fields });

    // The estimates that await a reply are emailed, so that their links are in the local inbox.
    if (isEmailed) await api.post(`/estimates/${id}/send`);
    else if (status !== 'draft') await api.post(`/estimates/${id}/mark-sent`);
    if (status === 'declined') await replyApi.post(`/estimates/${id}/decline`);
    if (status === 'accepted') {
      await replyApi.post(`/estimates/${id}/accept`, {
        scheduledAt: getShopTime(demo, dayOffset + acceptedJobDelayDays, 9).toISOString(),
        assigneeId: demo.detailer.userId,
      });
    }
  }
}
