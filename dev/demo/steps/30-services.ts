import type { Schemas } from '../../api/apiClient.ts';
import { getRecord, getSetupApi, type DemoShop } from '../demoShop.ts';

type RecipeRow = [productName: string, rtuAmount: string, dilutionN: string];

interface DemoService {
  name: string;
  /** In the order of the shop's vehicle sizes. The first is the base price. */
  prices: string[];
  durationMin: number;
  sopTitle?: string;
  repeatIntervalDays?: number;
  recipe: RecipeRow[];
}

const usageFactorBySizeIndex = ['1', '1.2', '1.3', '1.4'];

const washRecipe: RecipeRow[] = [
  ['Foam Pre-Wash', '33', '10'],
  ['Car Shampoo', '387', '128'],
  ['Wheel Cleaner', '12', '3'],
  ['Tire Dressing', '2', '1'],
];

const interiorRecipe: RecipeRow[] = [
  ['Interior Cleaner', '18', '8'],
  ['Carpet Cleaner', '35', '6'],
  ['All Purpose Cleaner', '22', '10'],
  ['Leather Conditioner', '1', '0'],
];

const finishRecipe: RecipeRow[] = [
  ['Glass Cleaner', '3', '0'],
  ['Microfiber Towel', '2', '0'],
];

const services: DemoService[] = [
  {
    name: 'Maintenance Wash',
    prices: ['119', '139', '149', '159'],
    durationMin: 45,
    sopTitle: 'Two-Bucket Wash',
    repeatIntervalDays: 30,
    recipe: [...washRecipe, ...finishRecipe],
  },
  {
    name: 'Interior Detail',
    prices: ['179', '219', '239', '249'],
    durationMin: 120,
    sopTitle: 'Interior Deep Clean',
    recipe: [...interiorRecipe, ...finishRecipe],
  },
  {
    name: 'Full Detail',
    prices: ['239', '289', '319', '329'],
    durationMin: 180,
    sopTitle: 'Full Detail',
    repeatIntervalDays: 90,
    recipe: [
      ...washRecipe,
      ['Iron Remover', '4', '0'],
      ['Spray Sealant', '2', '0'],
      ...interiorRecipe,
      ...finishRecipe,
    ],
  },
  {
    name: 'Correction and Ceramic Coating',
    prices: ['929', '1029', '1109', '1149'],
    durationMin: 480,
    sopTitle: 'Correction and Coating',
    repeatIntervalDays: 365,
    recipe: [
      ['Iron Remover', '6', '0'],
      ['Cutting Compound', '4', '0'],
      ['Finishing Polish', '3', '0'],
      ['Foam Polishing Pad', '3', '0'],
      ['Panel Wipe', '6', '0'],
      ['Ceramic Coating', '40', '0'],
    ],
  },
  {
    name: 'Clay and Seal',
    prices: ['120', '140', '150', '150'],
    durationMin: 60,
    sopTitle: 'Paint Decontamination',
    recipe: [
      ['Iron Remover', '4', '0'],
      ['Tar Remover', '2', '0'],
      ['Clay Lubricant', '15', '4'],
      ['Clay Bar', '1', '0'],
      ['Spray Sealant', '2', '0'],
    ],
  },
  {
    name: 'Engine Bay Cleaning',
    prices: ['50'],
    durationMin: 30,
    sopTitle: 'Engine Bay',
    recipe: [
      ['Engine Degreaser', '20', '4'],
      ['Nitrile Gloves', '2', '0'],
    ],
  },
  {
    name: 'Odor Treatment',
    prices: ['85'],
    durationMin: 45,
    recipe: [['Odor Neutralizer', '10', '4']],
  },
  {
    name: 'Headlight Restoration',
    prices: ['90'],
    durationMin: 60,
    recipe: [
      ['Cutting Compound', '1', '0'],
      ['Foam Polishing Pad', '1', '0'],
    ],
  },
];

export default async function loadServices(demo: DemoShop): Promise<void> {
  const api = getSetupApi(demo);
  const products = await api.list<Schemas['Product']>('/products');
  const sops = await api.list<Schemas['Sop']>('/sops');

  await Promise.all(
    services.map(({ prices, sopTitle, recipe, ...fields }) =>
      api.post('/services', {
        ...fields,
        price: prices[0],
        sopId: sopTitle ? getRecord(sops, 'title', sopTitle).id : null,
        recipeLines: recipe.map(([productName, rtuAmount, dilutionN]) => ({
          productId: getRecord(products, 'name', productName).id,
          rtuAmount,
          dilutionN,
        })),
        sizeOverrides: demo.owner.shop.vehicleSizes
          .map(({ id }, index) => ({
            sizeId: id,
            price: prices[index],
            usageFactor: usageFactorBySizeIndex[index],
          }))
          .slice(1, prices.length),
      }),
    ),
  );
}
