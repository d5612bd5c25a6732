import type Big from 'big.js';
import {
  calculateMarginPercent,
  calculateRecipeCost,
  getServiceTerms,
  getSizedRecipeLines,
  type CatalogProduct,
  type Service,
} from '@domain/services';

export interface ServiceFigures {
  price: string;
  durationMin: number;
  productCost: Big;
  marginPercent: Big | null;
}

export function sortServices<Item extends { name: string }>(services: readonly Item[]): Item[] {
  return [...services].sort((a, b) => a.name.localeCompare(b.name));
}

export function getServiceFigures(
  service: Service,
  sizeId: string | null,
  products: ReadonlyMap<string, CatalogProduct>,
): ServiceFigures {
  const { price, durationMin } = getServiceTerms(service, sizeId);
  const productCost = calculateRecipeCost(getSizedRecipeLines(service, sizeId, products), products);
  return {
    price,
    durationMin,
    productCost,
    marginPercent: calculateMarginPercent(price, productCost),
  };
}
