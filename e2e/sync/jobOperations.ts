import {
  createLine,
  getAmount,
  pickId,
  SCHEDULED_AT,
  withJob,
  type Operation,
} from './operation.ts';

/** What a detailer can do, and a manager too. */
export const WORK_OPERATIONS: Operation[] = [
  withJob(({ id, status }, { mutate }) =>
    mutate('runJobAction', { id, action: status === 'scheduled' ? 'start' : 'complete' }),
  ),
  withJob(async (job, { mutate, random }) => {
    const step = random.pickItem(job.sops.flatMap((sop) => sop.steps));
    const isDone = random.getFraction() < 0.7;
    if (step) await mutate('setStepCheck', { jobId: job.id, sopStepId: step.id, isDone });
  }),
  withJob(async (job, { mutate, random, replica }) => {
    const productId = pickId(random, replica.products);
    const concentrateUsed = getAmount(random);
    if (productId) await mutate('setUsage', { jobId: job.id, productId, concentrateUsed });
  }),
  withJob(async (job, { mutate, random, phone }) => {
    const id = random.createId();
    await phone.device.photoFiles.savePhoto(id, 'file:///camera.jpg');
    await mutate('addJobPhoto', { id, jobId: job.id, kind: 'before' });
  }),
  withJob((job, { mutate, random }) =>
    mutate('createComment', { id: random.createId(), jobId: job.id, text: 'Looks good' }),
  ),
  withJob(async (job, { mutate, random }) => {
    if (job.inspection?.signedAt) return;
    const mark = {
      id: random.createId(),
      x: 50,
      y: 200,
      kind: 'dent',
      note: '',
      photoKeys: [],
    } as const;
    const draft = { jobId: job.id, marks: [mark], notes: getAmount(random) };
    if (random.getFraction() < 0.7) return mutate('saveInspection', draft);
    const signature = [
      [
        { x: 40, y: 200 },
        { x: 120, y: 80 },
        { x: 300, y: 220 },
      ],
    ];
    await mutate('signInspection', { ...draft, signerName: 'Client', signature });
  }),
];

export const SCHEDULING_OPERATIONS: Operation[] = [
  async (input) => {
    const { mutate, random, replica } = input;
    const vehicle = random.pickItem(replica.vehicles.values());
    const detailer = [...replica.members.values()].find(({ role }) => role === 'detailer');
    if (!vehicle) return;
    await mutate('createJob', {
      id: random.createId(),
      clientId: vehicle.clientId,
      vehicleId: vehicle.id,
      lines: [createLine(input)],
      scheduledAt: SCHEDULED_AT,
      assigneeId: detailer?.id ?? null,
      address: null,
      lat: null,
      lng: null,
      notes: '',
      discount: '0',
    });
  },
  withJob(({ id }, { mutate, random, replica }) =>
    random.getFraction() < 0.2
      ? mutate('runJobAction', { id, action: 'cancel' })
      : mutate('updateJob', { id, changes: { assigneeId: pickId(random, replica.members) } }),
  ),
  withJob((job, input) => {
    const line = input.random.pickItem(job.lines);
    return line && input.random.getFraction() < 0.3
      ? input.mutate('deleteJobLine', { jobId: job.id, lineId: line.id })
      : input.mutate('setJobLine', { jobId: job.id, line: createLine(input) });
  }),
];

export const BILLING_OPERATIONS: Operation[] = [
  withJob((job, { mutate, random }) => {
    const payment = {
      id: random.createId(),
      amount: getAmount(random),
      method: 'cash',
      reference: null,
    } as const;
    return mutate('recordPayment', { jobId: job.id, payment });
  }),
  withJob(async (job, { mutate, random }) => {
    const payment = random.pickItem(job.payments ?? []);
    if (payment) await mutate('voidPayment', { jobId: job.id, paymentId: payment.id });
  }),
];
