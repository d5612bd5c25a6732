import { KIT_PRODUCTS, type KitProduct } from './kitProducts.ts';
import { KIT_SOPS, type KitSop } from './kitSops.ts';

export interface KitService {
  name: string;
  priceUsd: number;
  durationMin: number;
  sop: KitSop;
  /** Ready-to-use amounts in oz, or counts, at each product's own dilution. */
  recipe: [product: KitProduct, rtuAmount: number][];
  variesBySize?: boolean;
  repeatIntervalDays?: number;
}

/** The factor on price, duration and product use for each default vehicle size. */
export const SIZE_FACTORS = new Map([
  ['suv', 1.2],
  ['truck', 1.3],
  ['van', 1.4],
]);

const WASH_RECIPE: KitService['recipe'] = [
  [KIT_PRODUCTS.foam, 32],
  [KIT_PRODUCTS.shampoo, 500],
  [KIT_PRODUCTS.wheelCleaner, 12],
];

const DECONTAMINATION_RECIPE: KitService['recipe'] = [
  [KIT_PRODUCTS.ironRemover, 10],
  [KIT_PRODUCTS.tarRemover, 2],
  [KIT_PRODUCTS.clayLubricant, 20],
  [KIT_PRODUCTS.clayBar, 1],
];

export const KIT_SERVICES: KitService[] = [
  {
    name: 'Maintenance Wash',
    priceUsd: 90,
    durationMin: 45,
    sop: KIT_SOPS.maintenanceWash,
    recipe: [...WASH_RECIPE, [KIT_PRODUCTS.glassCleaner, 2], [KIT_PRODUCTS.tireDressing, 3]],
    variesBySize: true,
    repeatIntervalDays: 30,
  },
  {
    name: 'Interior Detail',
    priceUsd: 180,
    durationMin: 120,
    sop: KIT_SOPS.interior,
    recipe: [
      [KIT_PRODUCTS.interiorCleaner, 16],
      [KIT_PRODUCTS.carpetCleaner, 16],
      [KIT_PRODUCTS.allPurpose, 12],
      [KIT_PRODUCTS.glassCleaner, 3],
    ],
    variesBySize: true,
  },
  {
    name: 'Clay and Seal',
    priceUsd: 120,
    durationMin: 60,
    sop: KIT_SOPS.decontamination,
    recipe: [...DECONTAMINATION_RECIPE, [KIT_PRODUCTS.sealant, 3]],
    variesBySize: true,
  },
  {
    name: 'One-Step Polish',
    priceUsd: 400,
    durationMin: 240,
    sop: KIT_SOPS.polish,
    recipe: [
      ...WASH_RECIPE,
      ...DECONTAMINATION_RECIPE,
      [KIT_PRODUCTS.polish, 4],
      [KIT_PRODUCTS.panelWipe, 6],
      [KIT_PRODUCTS.sealant, 3],
    ],
    variesBySize: true,
  },
  {
    name: 'Ceramic Coating',
    priceUsd: 900,
    durationMin: 480,
    sop: KIT_SOPS.coating,
    recipe: [
      ...WASH_RECIPE,
      ...DECONTAMINATION_RECIPE,
      [KIT_PRODUCTS.compound, 4],
      [KIT_PRODUCTS.polish, 4],
      [KIT_PRODUCTS.panelWipe, 8],
      [KIT_PRODUCTS.coating, 1.2],
      [KIT_PRODUCTS.applicator, 3],
    ],
    variesBySize: true,
    repeatIntervalDays: 365,
  },
  {
    name: 'Carpet and Seat Extraction',
    priceUsd: 100,
    durationMin: 60,
    sop: KIT_SOPS.extraction,
    recipe: [[KIT_PRODUCTS.carpetCleaner, 40]],
    variesBySize: true,
  },
  {
    name: 'Leather Care',
    priceUsd: 70,
    durationMin: 45,
    sop: KIT_SOPS.leather,
    recipe: [
      [KIT_PRODUCTS.leatherCleaner, 4],
      [KIT_PRODUCTS.leatherConditioner, 2],
    ],
  },
  {
    name: 'Wheel Deep Clean',
    priceUsd: 60,
    durationMin: 35,
    sop: KIT_SOPS.wheels,
    recipe: [
      [KIT_PRODUCTS.wheelCleaner, 20],
      [KIT_PRODUCTS.allPurpose, 16],
      [KIT_PRODUCTS.tireDressing, 3],
    ],
  },
  {
    name: 'Engine Bay Clean',
    priceUsd: 50,
    durationMin: 30,
    sop: KIT_SOPS.engineBay,
    recipe: [
      [KIT_PRODUCTS.degreaser, 20],
      [KIT_PRODUCTS.tireDressing, 4],
    ],
  },
  {
    name: 'Headlight Restoration',
    priceUsd: 90,
    durationMin: 60,
    sop: KIT_SOPS.headlights,
    recipe: [
      [KIT_PRODUCTS.sandingDisc, 6],
      [KIT_PRODUCTS.compound, 1],
      [KIT_PRODUCTS.polish, 0.5],
      [KIT_PRODUCTS.panelWipe, 1],
      [KIT_PRODUCTS.coating, 0.1],
    ],
  },
];
