import { getSetupApi, type DemoShop } from '../demoShop.ts';

// `qtyOnHand` is the opening stock. The completed jobs then leave Iron Remover, Tire Dressing,
// Ceramic Coating and Clay Bar low, and Glass Cleaner negative.
// prettier-ignore
const productRows = [
  // name, category, sku, containerSize, unit, costPerContainer, qtyOnHand, reorderLevel, defaultDilutionN
  ['Car Shampoo', 'Wash', 'WSH-101', '128', 'oz', '34.99', '256', '32', '128'],
  ['Foam Pre-Wash', 'Wash', 'WSH-102', '128', 'oz', '42', '256', '48', '10'],
  ['Rinseless Wash', 'Wash', 'WSH-103', '128', 'oz', '49.5', '118', '16', '256'],
  ['All Purpose Cleaner', 'Cleaners', 'CLN-201', '128', 'oz', '28.5', '256', '64', '10'],
  ['Engine Degreaser', 'Cleaners', 'CLN-202', '128', 'oz', '31', '128', '32', '4'],
  ['Glass Cleaner', 'Cleaners', 'CLN-203', '32', 'oz', '11.99', '64', '16', null],
  ['Wheel Cleaner', 'Wheels', 'WHL-301', '128', 'oz', '45', '192', '32', '3'],
  ['Tire Dressing', 'Wheels', 'WHL-302', '128', 'oz', '38', '48', '32', '1'],
  ['Iron Remover', 'Decontamination', 'DEC-401', '128', 'oz', '64', '80', '32', null],
  ['Tar Remover', 'Decontamination', 'DEC-402', '32', 'oz', '19.95', '64', '8', null],
  ['Clay Lubricant', 'Decontamination', 'DEC-403', '128', 'oz', '24', '128', '16', '4'],
  ['Clay Bar', 'Decontamination', 'DEC-404', '4', 'each', '22', '8', '4', null],
  ['Interior Cleaner', 'Interior', 'INT-501', '128', 'oz', '32', '128', '24', '8'],
  ['Carpet Cleaner', 'Interior', 'INT-502', '128', 'oz', '36.5', '192', '32', '6'],
  ['Leather Conditioner', 'Interior', 'INT-503', '16', 'oz', '18.99', '48', '8', null],
  ['Odor Neutralizer', 'Interior', 'INT-504', '32', 'oz', '21', '32', '8', '4'],
  ['Cutting Compound', 'Polish', 'POL-601', '32', 'oz', '39.99', '64', '8', null],
  ['Finishing Polish', 'Polish', 'POL-602', '32', 'oz', '36.99', '48', '8', null],
  ['Foam Polishing Pad', 'Polish', 'POL-603', '6', 'each', '47.4', '24', '6', null],
  ['Panel Wipe', 'Protection', 'PRO-701', '32', 'oz', '16.5', '64', '12', null],
  ['Spray Sealant', 'Protection', 'PRO-702', '128', 'oz', '72', '128', '16', null],
  ['Ceramic Coating', 'Protection', 'PRO-703', '50', 'ml', '89', '200', '100', null],
  ['Microfiber Towel', 'Supplies', 'SUP-801', '24', 'each', '28.8', '144', '24', null],
  ['Nitrile Gloves', 'Supplies', 'SUP-802', '100', 'each', '14', '300', '50', null],
] as const;

export default async function loadProducts(demo: DemoShop): Promise<void> {
  const api = getSetupApi(demo);
  await Promise.all(
    productRows.map(([name, category, sku, containerSize, unit, ...amounts]) => {
      const [costPerContainer, qtyOnHand, reorderLevel, defaultDilutionN] = amounts;
      const stock = { qtyOnHand, reorderLevel, defaultDilutionN };
      return api.post('/products', {
        name,
        category,
        sku,
        containerSize,
        unit,
        costPerContainer,
        ...stock,
      });
    }),
  );
}
