export const CONTAINER_SIZES = {
  gallon: { oz: 128, ml: 4000 },
  quart: { oz: 32, ml: 1000 },
  pint: { oz: 16, ml: 500 },
  vial: { oz: 1.7, ml: 50 },
};

export interface KitProduct {
  name: string;
  category: string;
  /** A number is the count of items in a pack. */
  container: keyof typeof CONTAINER_SIZES | number;
  costUsd: number;
  dilutionN?: number;
}

function defineProduct(
  name: string,
  category: string,
  container: KitProduct['container'],
  costUsd: number,
  dilutionN?: number,
): KitProduct {
  return { name, category, container, costUsd, dilutionN };
}

export const KIT_PRODUCTS = {
  shampoo: defineProduct('Car Shampoo', 'Wash', 'gallon', 32, 256),
  foam: defineProduct('Foam Pre-Wash', 'Wash', 'gallon', 38, 10),
  wheelCleaner: defineProduct('Wheel Cleaner', 'Wheels', 'gallon', 42, 3),
  tireDressing: defineProduct('Tire Dressing', 'Wheels', 'gallon', 40, 1),
  allPurpose: defineProduct('All Purpose Cleaner', 'Cleaners', 'gallon', 28, 10),
  degreaser: defineProduct('Degreaser', 'Cleaners', 'gallon', 30, 5),
  glassCleaner: defineProduct('Glass Cleaner', 'Cleaners', 'gallon', 22, 0),
  interiorCleaner: defineProduct('Interior Cleaner', 'Interior', 'gallon', 34, 8),
  carpetCleaner: defineProduct('Carpet and Fabric Cleaner', 'Interior', 'gallon', 32, 6),
  leatherCleaner: defineProduct('Leather Cleaner', 'Interior', 'quart', 20, 0),
  leatherConditioner: defineProduct('Leather Conditioner', 'Interior', 'pint', 18, 0),
  ironRemover: defineProduct('Iron Remover', 'Decontamination', 'gallon', 65, 0),
  tarRemover: defineProduct('Tar Remover', 'Decontamination', 'quart', 22, 0),
  clayLubricant: defineProduct('Clay Lubricant', 'Decontamination', 'gallon', 28, 4),
  clayBar: defineProduct('Clay Bar', 'Decontamination', 4, 20),
  compound: defineProduct('Cutting Compound', 'Polishing', 'quart', 40, 0),
  polish: defineProduct('Finishing Polish', 'Polishing', 'quart', 38, 0),
  panelWipe: defineProduct('Panel Wipe', 'Polishing', 'quart', 18, 0),
  sealant: defineProduct('Spray Sealant', 'Protection', 'quart', 26, 0),
  coating: defineProduct('Ceramic Coating', 'Protection', 'vial', 75, 0),
  applicator: defineProduct('Coating Applicator', 'Supplies', 12, 12),
  sandingDisc: defineProduct('Sanding Disc', 'Supplies', 30, 18),
};
