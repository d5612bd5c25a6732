import Big from 'big.js';
import { sumDecimals, toQuantityString, type Decimal } from './decimal.ts';
import { calculateMixCost, type ContainerPrice } from './dilution.ts';
import type { ProductUnit } from './units.ts';

export interface VehicleSize {
  id: string;
  name: string;
}

export const DEFAULT_VEHICLE_SIZES: VehicleSize[] = [
  { id: 'car', name: 'Car' },
  { id: 'suv', name: 'SUV' },
  { id: 'truck', name: 'Truck' },
  { id: 'van', name: 'Van' },
];

export interface RecipeLine {
  id: string;
  productId: string;
  /** In the product's own unit. */
  rtuAmount: string;
  dilutionN: string;
}

/** What differs for one vehicle size. A null field follows the service. */
export interface SizeOverride {
  sizeId: string;
  price: string | null;
  durationMin: number | null;
  usageFactor: string | null;
}

export interface ServiceTerms {
  price: string;
  durationMin: number;
}

export interface Service extends ServiceTerms {
  name: string;
  sopId: string | null;
  recipeLines: RecipeLine[];
  sizeOverrides: SizeOverride[];
}

/** `costPerContainer` is absent from a detailer's replica, where costs count as zero. */
export interface CatalogProduct {
  unit: ProductUnit;
  containerSize: string;
  costPerContainer?: string;
}

export function getContainerPrice(product: CatalogProduct | undefined): ContainerPrice {
  return {
    containerSize: product?.containerSize ?? '1',
    costPerContainer: product?.costPerContainer ?? '0',
  };
}

function findSizeOverride(service: Service, sizeId: string | null): SizeOverride | undefined {
  return service.sizeOverrides.find((override) => override.sizeId === sizeId);
}

/** Returns the price and duration of `service` for a vehicle of size `sizeId`. */
export function getServiceTerms(service: Service, sizeId: string | null): ServiceTerms {
  const override = findSizeOverride(service, sizeId);
  return {
    price: override?.price ?? service.price,
    durationMin: override?.durationMin ?? service.durationMin,
  };
}

/** Returns the recipe scaled for a vehicle of size `sizeId`. A whole count of items stays whole. */
export function getSizedRecipeLines(
  service: Service,
  sizeId: string | null,
  products: ReadonlyMap<string, CatalogProduct>,
): RecipeLine[] {
  const usageFactor = new Big(findSizeOverride(service, sizeId)?.usageFactor ?? 1);
  return service.recipeLines.map((line) => {
    const amount = usageFactor.times(line.rtuAmount);
    const isWholeCount =
      products.get(line.productId)?.unit === 'each' && new Big(line.rtuAmount).mod(1).eq(0);
    return { ...line, rtuAmount: toQuantityString(isWholeCount ? amount.round() : amount) };
  });
}

/** Returns the unrounded product cost of a recipe. */
export function calculateRecipeCost(
  recipeLines: readonly Omit<RecipeLine, 'id'>[],
  products: ReadonlyMap<string, CatalogProduct>,
): Big {
  return sumDecimals(
    recipeLines.map(({ productId, rtuAmount, dilutionN }) =>
      calculateMixCost(getContainerPrice(products.get(productId)), rtuAmount, dilutionN),
    ),
  );
}

/** Returns the margin as a percentage of `price`, or null when `price` is 0. */
export function calculateMarginPercent(price: Decimal, cost: Decimal): Big | null {
  const exactPrice = new Big(price);
  return exactPrice.eq(0) ? null : exactPrice.minus(cost).times(100).div(exactPrice);
}
