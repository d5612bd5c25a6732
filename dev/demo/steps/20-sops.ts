import { getSetupApi, type DemoShop } from '../demoShop.ts';

const sops: { title: string; category: string; steps: [text: string, minutes: number][] }[] = [
  {
    title: 'Two-Bucket Wash',
    category: 'Exterior',
    steps: [
      ['Clean the wheels and tires first, one at a time, while they are cool.', 10],
      ['Foam the whole vehicle and let it dwell. Do not let it dry.', 5],
      ['Rinse from the roof down.', 3],
      ['Wash top to bottom in straight lines. Rinse the mitt after each panel.', 12],
      ['Rinse, dry, and blow out mirrors and trim.', 10],
      ['Dress the tires and wipe off the excess.', 5],
    ],
  },
  {
    title: 'Interior Deep Clean',
    category: 'Interior',
    steps: [
      ['Bag the client’s belongings and take out the mats.', 5],
      ['Blow out vents and seat rails, then vacuum.', 25],
      ['Scrub and extract the mats and carpet.', 35],
      ['Clean the dash, console and door panels.', 20],
      ['Clean the seats and condition the leather.', 25],
      ['Finish the glass with two towels.', 10],
    ],
  },
  {
    title: 'Full Detail',
    category: 'Packages',
    steps: [
      ['Walk around the vehicle and photograph any damage.', 5],
      ['Clean the wheels, tires and arches.', 15],
      ['Foam, rinse and wash with two buckets.', 25],
      ['Spray iron remover, wait 3 to 5 minutes, and rinse.', 10],
      ['Dry, then seal the paint one panel at a time.', 25],
      ['Vacuum, then extract the mats and carpet.', 50],
      ['Clean the hard surfaces and seats.', 35],
      ['Clean the glass and dress the tires.', 15],
    ],
  },
  {
    title: 'Paint Decontamination',
    category: 'Exterior',
    steps: [
      ['Spray iron remover on cool paint, wait 3 to 5 minutes, and rinse.', 10],
      ['Dissolve tar spots on the lower panels.', 10],
      ['Clay each panel with plenty of lubricant. Discard a dropped bar.', 30],
      ['Rinse, dry and seal.', 10],
    ],
  },
  {
    title: 'Correction and Coating',
    category: 'Protection',
    steps: [
      ['Wash, decontaminate and clay the paint.', 75],
      ['Measure paint depth and tape the trim.', 25],
      ['Polish a test spot, then compound panel by panel.', 160],
      ['Refine with finishing polish.', 100],
      ['Degrease every panel with panel wipe.', 20],
      ['Coat one section at a time and level the high spots.', 90],
      ['Inspect under the light. Keep the vehicle dry for 4 hours.', 10],
    ],
  },
  {
    title: 'Engine Bay',
    category: 'Exterior',
    steps: [
      ['Let the engine cool. Cover the alternator and the intake.', 5],
      ['Spray degreaser and agitate with a soft brush.', 12],
      ['Rinse at low pressure and blow dry.', 8],
      ['Remove the covers and run the engine.', 5],
    ],
  },
];

export default async function loadSops(demo: DemoShop): Promise<void> {
  const api = getSetupApi(demo);
  await Promise.all(
    sops.map(({ steps, ...sop }) =>
      api.post('/sops', { ...sop, steps: steps.map(([text, minutes]) => ({ text, minutes })) }),
    ),
  );
}
