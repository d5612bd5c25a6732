import { act, render, screen } from '@testing-library/react-native';
import axios from 'axios';
import { hasPermission } from '@domain/permissions';
import { buildCompletedJob, buildInvoice, buildPayment } from '@test/billingRecords';
import { createFakeDevice } from '@test/createFakeDevice';
import { createFakeAdapter, createTestRuntime } from '@test/createTestRuntime';
import { buildStartedJobRecords } from '@test/jobRecords';
import { buildClient, buildEstimate, buildService, buildSop, buildVehicle } from '@test/records';
import { App } from './App';
import { STACK_SCREENS } from './navigation/stackScreens';
import { TabNavigator } from './navigation/TabNavigator';
import { getTabs } from './navigation/tabs';

const client = buildClient();
const vehicle = buildVehicle({ clientId: client.id });
const vehicleIds = { clientId: client.id, vehicleId: vehicle.id };
const { job, product } = buildStartedJobRecords({ ...vehicleIds, client, vehicle });
const invoice = buildInvoice();
const completedJob = buildCompletedJob({
  ...vehicleIds,
  id: invoice.jobId,
  invoices: [invoice],
  payments: [buildPayment()],
});
const sop = buildSop();
const service = buildService({ sopId: sop.id, recipeLines: job.lines[0].recipeLines });
const estimate = buildEstimate(vehicleIds);

const records = {
  clients: [client],
  vehicles: [vehicle],
  products: [product],
  sops: [sop],
  services: [service],
  estimates: [estimate],
  jobs: [job, completedJob],
};

/** A screen ignores the parameters that it does not declare. */
const sharedParams = {
  ...vehicleIds,
  jobId: job.id,
  productId: product.id,
  sopId: sop.id,
  serviceId: service.id,
  estimateId: estimate.id,
  kind: 'inventory',
};
const paramsByRoute = {
  InvoiceCreate: { jobId: completedJob.id },
  InvoiceDetail: { jobId: completedJob.id, invoiceId: invoice.id },
};

/** Returns the strings outside `Text`, which a browser draws and a phone refuses. */
function findRawStrings(node) {
  if (typeof node === 'string') return [node];
  if (Array.isArray(node)) return node.flatMap(findRawStrings);
  return node.type === 'Text' ? [] : findRawStrings(node.children ?? []);
}

/** Starts the app offline, on a phone that has signed in as `role` and pulled `records`. */
async function startApp(role) {
  const recordCrash = jest.fn();
  const device = createFakeDevice({ crashReports: { setUserId() {}, recordCrash } });
  await createTestRuntime({ role, records, device });
  axios.defaults.adapter = createFakeAdapter(() => undefined);
  render(<App device={device} apiUrl="https://api.glossbay.example" />);
  await screen.findByRole('tab', { name: 'Home' });
  return { recordCrash, navigation: screen.UNSAFE_getByType(TabNavigator).props.navigation };
}

it.each(['owner', 'detailer'] as const)(
  'opens every route of the %s without an error',
  async (role) => {
    const { recordCrash, navigation } = await startApp(role);
    const stackScreens = STACK_SCREENS.filter(({ permission }) => hasPermission(role, permission));

    function expectRendered(component) {
      expect(recordCrash).not.toHaveBeenCalled();
      expect(screen.UNSAFE_queryAllByType(component).length).toBeGreaterThan(0);
      expect(findRawStrings(screen.toJSON())).toEqual([]);
    }

    for (const { name, component } of getTabs(role)) {
      await act(async () => navigation.navigate('Tabs', { screen: name }));
      expectRendered(component);
    }
    for (const { name, component } of stackScreens) {
      await act(async () => navigation.navigate(name, paramsByRoute[name] ?? sharedParams));
      expectRendered(component);
      await act(async () => navigation.popToTop());
    }
  },
  180_000,
);
