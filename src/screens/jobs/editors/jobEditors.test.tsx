import { fireEvent, screen } from '@testing-library/react-native';
import { buildStartedJobRecords } from '@test/jobRecords';
import { press } from '@test/press';
import { buildClient, buildJob, buildService, buildSop, buildVehicle } from '@test/records';
import { renderScreen } from '@test/renderScreen';
import { JobCreateScreen } from './JobCreateScreen';
import { JobEditScreen } from './JobEditScreen';

const client = buildClient({ name: 'Casey', address: '1 Main St' });
const vehicle = buildVehicle({ clientId: client.id, sizeId: 'suv' });
const sop = buildSop({ title: 'Wax' });
const sizeOverrides = [{ sizeId: 'suv', price: '60', durationMin: null, usageFactor: null }];
const service = buildService({ name: 'Hand Wax', price: '40', sopId: sop.id, sizeOverrides });
const records = { clients: [client], vehicles: [vehicle], services: [service], sops: [sop] };

describe('a walk-in', () => {
  it('shows an error beside each missing field', async () => {
    await renderScreen(JobCreateScreen, { params: {} });

    await press('Book');

    expect(screen.getByText('Choose a client.')).toBeTruthy();
    expect(screen.getByText('Add at least one service or custom line.')).toBeTruthy();
  });

  it("takes the client's address and the price for their vehicle's size", async () => {
    const params = { serviceItemIds: [service.id] };
    const { getMutations } = await renderScreen(JobCreateScreen, { params, records });

    await press(/^Client/);
    await press(/Casey/);
    await press('Book');

    expect(getMutations()).toMatchObject([
      { type: 'createJob', payload: { address: '1 Main St', lines: [{ unitPrice: '60' }] } },
    ]);
  });

  it('keeps a typed address when the client is chosen', async () => {
    await renderScreen(JobCreateScreen, { params: {}, records });

    fireEvent.changeText(screen.getByLabelText('Address'), '9 Dock Rd');
    await press(/^Client/);
    await press(/Casey/);

    expect(screen.getByLabelText('Address')).toHaveDisplayValue('9 Dock Rd');
  });
});

describe('Book again', () => {
  async function bookAgain(services: typeof records.services) {
    const copy = { durationMin: 0, recipeLines: [], sopId: null };
    const lines = [
      { ...copy, id: '1', serviceItemId: service.id, description: 'Wax', qty: 2, unitPrice: '10' },
      { ...copy, id: '2', serviceItemId: null, description: 'Pet hair', qty: 1, unitPrice: '45' },
    ];
    const job = buildJob({ clientId: client.id, vehicleId: vehicle.id, lines });
    const { getMutations } = await renderScreen(JobCreateScreen, {
      params: { sourceJobId: job.id },
      records: { ...records, services, jobs: [job] },
    });
    await press('Book');
    return getMutations()[0]?.payload;
  }

  it("repeats services at today's price, and custom lines as they were", async () => {
    expect(await bookAgain([service])).toMatchObject({
      lines: [
        { description: 'Hand Wax', qty: 2, unitPrice: '60' },
        { description: 'Pet hair', qty: 1, unitPrice: '45' },
      ],
    });
  });

  it('leaves out a deleted service', async () => {
    const deletedService = { ...service, archivedAt: '2026-06-01T12:00:00.000Z' };

    expect(await bookAgain([deletedService])).toMatchObject({
      lines: [{ description: 'Pet hair' }],
    });
  });
});

describe('editing a job', () => {
  async function renderEditor() {
    const fixture = buildStartedJobRecords();
    const options = { ...fixture, records: { ...records, ...fixture.records } };
    return { ...fixture, ...(await renderScreen(JobEditScreen, options)) };
  }

  it("adds an added service's SOP to the checklist", async () => {
    const { job, getReplica } = await renderEditor();

    await press('Add service');
    await press(/Hand Wax/);
    await press('Save');

    expect(getReplica().jobs.get(job.id)?.sops).toMatchObject([
      { title: 'Wash' },
      { title: 'Wax' },
    ]);
  });

  it('queues an added service with its SOP as the phone has it now', async () => {
    const { getMutations } = await renderEditor();

    await press('Add service');
    await press(/Hand Wax/);
    await press('Save');

    expect(getMutations()).toMatchObject([{ payload: { snapshot: { sops: [{ title: 'Wax' }] } } }]);
  });

  it('writes no line when only the notes change', async () => {
    const { getMutations } = await renderEditor();

    fireEvent.changeText(screen.getByLabelText('Job notes'), 'Side gate');
    await press('Save');

    expect(getMutations()).toMatchObject([{ payload: { changes: { notes: 'Side gate' } } }]);
  });

  it('saves nothing while the discount exceeds the subtotal', async () => {
    const { getMutations } = await renderEditor();

    fireEvent.changeText(screen.getByLabelText('Discount'), '151');
    await press('Save');

    expect(getMutations()).toEqual([]);
  });
});
