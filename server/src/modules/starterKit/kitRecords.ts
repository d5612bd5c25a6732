import Big from 'big.js';
import type { Write } from '../../context.ts';
import type { NewRecord } from '../../db/records.ts';
import { getProductIdentityKey } from '../../domain/products.ts';
import type { RecipeLine, SizeOverride } from '../../domain/services.ts';
import { hasExamplePrices } from '../../domain/starterKit.ts';
import type { ProductRow, products } from '../products/tables.ts';
import type { services } from '../services/tables.ts';
import type { ShopRow } from '../shops/tables.ts';
import type { sops } from '../sops/tables.ts';
import { CONTAINER_SIZES, type KitProduct } from './kitProducts.ts';
import { SIZE_FACTORS, type KitService } from './kitServices.ts';
import type { KitSop } from './kitSops.ts';

/** Rounded, so that a recipe in ml has round amounts. */
const MILLILITERS_PER_RECIPE_OUNCE = 30;
const REORDER_FRACTION = 0.25;

function roundToFive(value: number): number {
  return Math.round(value / 5) * 5;
}

function getExamplePrice(shop: ShopRow, amountUsd: number): string {
  return hasExamplePrices(shop.currency) ? String(amountUsd) : '0';
}

export function buildProduct(shop: ShopRow, kitProduct: KitProduct): NewRecord<typeof products> {
  const { name, category, container, costUsd, dilutionN } = kitProduct;
  const isCounted = typeof container === 'number';
  const containerSize = new Big(
    isCounted ? container : CONTAINER_SIZES[container][shop.unitSystem],
  );
  return {
    name,
    category,
    identityKey: getProductIdentityKey({ sku: null, name }),
    containerSize: containerSize.toFixed(),
    unit: isCounted ? 'each' : shop.unitSystem,
    costPerContainer: getExamplePrice(shop, costUsd),
    reorderLevel: containerSize.times(REORDER_FRACTION).round(0, Big.roundUp).toFixed(),
    defaultDilutionN: dilutionN?.toString(),
  };
}

export function buildSop(write: Write, { title, category, steps }: KitSop): NewRecord<typeof sops> {
  const sopSteps = steps.map(([minutes, text]) => ({
    id: write.createId(),
    text,
    minutes,
    photoKey: null,
  }));
  return { title, category, steps: sopSteps };
}

/** Leaves out a line whose product the shop counts where the kit measures it, or the reverse. */
function buildRecipeLines(
  write: Write,
  recipe: KitService['recipe'],
  productsByKitProduct: Map<KitProduct, ProductRow>,
): RecipeLine[] {
  return recipe.flatMap(([kitProduct, amount]) => {
    const product = productsByKitProduct.get(kitProduct);
    const isCounted = typeof kitProduct.container === 'number';
    if (!product || isCounted !== (product.unit === 'each')) return [];
    const unitFactor = product.unit === 'ml' ? MILLILITERS_PER_RECIPE_OUNCE : 1;
    return {
      id: write.createId(),
      productId: product.id,
      rtuAmount: new Big(amount).times(unitFactor).toFixed(),
      dilutionN: product.defaultDilutionN ?? String(kitProduct.dilutionN ?? 0),
    };
  });
}

function buildSizeOverrides(shop: ShopRow, kitService: KitService): SizeOverride[] {
  return shop.vehicleSizes.flatMap(({ id: sizeId }) => {
    const factor = SIZE_FACTORS.get(sizeId);
    if (!factor || !kitService.variesBySize) return [];
    const price = String(roundToFive(kitService.priceUsd * factor));
    return {
      sizeId,
      price: hasExamplePrices(shop.currency) ? price : null,
      durationMin: roundToFive(kitService.durationMin * factor),
      usageFactor: String(factor),
    };
  });
}

export function buildService(
  write: Write,
  kitService: KitService,
  links: { products: Map<KitProduct, ProductRow>; sops: Map<KitSop, { id: string }> },
): NewRecord<typeof services> {
  return {
    name: kitService.name,
    price: getExamplePrice(write.shop, kitService.priceUsd),
    durationMin: kitService.durationMin,
    sopId: links.sops.get(kitService.sop)?.id,
    recipeLines: buildRecipeLines(write, kitService.recipe, links.products),
    sizeOverrides: buildSizeOverrides(write.shop, kitService),
    repeatIntervalDays: kitService.repeatIntervalDays,
  };
}
