import type { Schemas } from '../api/apiClient.ts';
import { getRecord, type DemoShop } from './demoShop.ts';

/** The fields that a new estimate and a new job share. */
interface Order {
  clientId: string;
  vehicleId: string;
  lines: { serviceItemId: string }[];
}

type OrderBuilder = (vehicleModel: string, serviceNames: string[]) => Order;

export async function loadOrderBuilder({ owner }: DemoShop): Promise<OrderBuilder> {
  const vehicles = await owner.api.list<Schemas['Vehicle']>('/vehicles');
  const services = await owner.api.list<Schemas['Service']>('/services');
  return (vehicleModel, serviceNames) => {
    const { id, clientId } = getRecord(vehicles, 'model', vehicleModel);
    const lines = serviceNames.map((name) => ({
      serviceItemId: getRecord(services, 'name', name).id,
    }));
    return { clientId, vehicleId: id, lines };
  };
}
