import { buildEstimate, buildVehicle } from '@test/records';
import { createNewForm, getEstimateChanges, toDuplicateForm } from './estimateForm.model';

function createSources(vehicles = [buildVehicle()]) {
  const vehiclesById = new Map(vehicles.map((vehicle) => [vehicle.id, vehicle]));
  return { vehicles: vehiclesById, taxRate: '8.25', today: '2030-06-03' };
}

describe('createNewForm', () => {
  it("selects the client's only vehicle and its size", () => {
    const vehicle = buildVehicle({ id: 'tacoma', clientId: 'casey', sizeId: 'truck' });

    const form = createNewForm({ clientId: 'casey' }, createSources([vehicle]));

    expect(form).toMatchObject({ clientId: 'casey', vehicleId: 'tacoma', sizeId: 'truck' });
  });

  it('leaves the vehicle open when the client has two', () => {
    const vehicles = [buildVehicle({ clientId: 'casey' }), buildVehicle({ clientId: 'casey' })];

    expect(createNewForm({ clientId: 'casey' }, createSources(vehicles)).vehicleId).toBeNull();
  });
});

describe('toDuplicateForm', () => {
  it("takes a new validity and the shop's current tax rate", () => {
    const estimate = buildEstimate({ validUntil: '2029-01-01', taxRate: '5' });

    const form = toDuplicateForm(estimate, createSources());

    expect(form).toMatchObject({ validUntil: '2030-07-03', taxRate: '8.25' });
  });

  it('leaves out a deleted vehicle', () => {
    const vehicle = buildVehicle({ archivedAt: '2030-01-01T00:00:00.000Z' });

    const form = toDuplicateForm(
      buildEstimate({ vehicleId: vehicle.id }),
      createSources([vehicle]),
    );

    expect(form.vehicleId).toBeNull();
  });
});

describe('getEstimateChanges', () => {
  it('sends a new vehicle together with its client and the lines', () => {
    const original = buildEstimate();

    const changes = getEstimateChanges(original, { ...original, vehicleId: 'other' });

    expect(Object.keys(changes)).toEqual(['vehicleId', 'clientId', 'lines']);
  });
});
