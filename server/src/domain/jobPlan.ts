import Big from 'big.js';
import { toQuantityString } from './decimal.ts';
import { calculateConcentrateAmount, calculateConcentrateUnitCost } from './dilution.ts';
import type { EstimateLine } from './estimates.ts';
import type { JobLine, JobSop, JobUsage } from './jobs.ts';
import {
  getContainerPrice,
  getServiceTerms,
  getSizedRecipeLines,
  type CatalogProduct,
  type Service,
} from './services.ts';

/** The shop's current records by id. A job copies from them and never reads them again. */
export interface Catalog {
  services: ReadonlyMap<string, Service>;
  sops: ReadonlyMap<string, JobSop>;
  products: ReadonlyMap<string, CatalogProduct>;
}

export interface JobPlan {
  lines: JobLine[];
  sops: JobSop[];
  usages: JobUsage[];
}

/** A plan with all its amounts, which only a detailer's copy of a job lacks. */
export interface PricedJobPlan extends JobPlan {
  lines: Required<JobLine>[];
  usages: Required<JobUsage>[];
}

function createJobLine(
  line: EstimateLine,
  sizeId: string | null,
  catalog: Catalog,
): Required<JobLine> {
  const service = line.serviceItemId ? catalog.services.get(line.serviceItemId) : undefined;
  if (!service) return { ...line, durationMin: 0, recipeLines: [], sopId: null };
  const { durationMin } = getServiceTerms(service, sizeId);
  const recipeLines = getSizedRecipeLines(service, sizeId, catalog.products);
  return { ...line, durationMin, recipeLines, sopId: service.sopId };
}

function createUsage(productId: string, products: Catalog['products']): Required<JobUsage> {
  const unitCost = calculateConcentrateUnitCost(getContainerPrice(products.get(productId)));
  return {
    productId,
    concentratePlanned: '0',
    concentrateUsed: '0',
    isEdited: false,
    unitCost: unitCost.toFixed(),
  };
}

function sumConcentrateByProduct(lines: readonly JobLine[]): Map<string, Big> {
  const amounts = new Map<string, Big>();
  for (const { qty, recipeLines } of lines) {
    for (const { productId, rtuAmount, dilutionN } of recipeLines) {
      const amount = calculateConcentrateAmount(new Big(rtuAmount).times(qty), dilutionN);
      amounts.set(productId, amount.plus(amounts.get(productId) ?? 0));
    }
  }
  return amounts;
}

function planUsages<Usage extends JobUsage>(
  previous: Usage[],
  lines: JobLine[],
  catalog: Catalog,
): (Usage | Required<JobUsage>)[] {
  const amounts = sumConcentrateByProduct(lines);
  const editedProductIds = previous.filter((u) => u.isEdited).map((usage) => usage.productId);
  return [...new Set([...amounts.keys(), ...editedProductIds])].map((productId) => {
    const usage =
      previous.find((candidate) => candidate.productId === productId) ??
      createUsage(productId, catalog.products);
    const concentratePlanned = toQuantityString(amounts.get(productId) ?? '0');
    const concentrateUsed = usage.isEdited ? usage.concentrateUsed : concentratePlanned;
    return { ...usage, concentratePlanned, concentrateUsed };
  });
}

function planSops(previous: JobSop[], lines: JobLine[], catalog: Catalog): JobSop[] {
  return [...new Set(lines.flatMap((line) => line.sopId ?? []))].flatMap((sopId) => {
    const sop = previous.find(({ id }) => id === sopId) ?? catalog.sops.get(sopId);
    return sop ? { id: sop.id, title: sop.title, steps: sop.steps } : [];
  });
}

function replanJob(previous: JobPlan, lines: JobLine[], catalog: Catalog): JobPlan {
  return {
    lines,
    sops: planSops(previous.sops, lines, catalog),
    usages: planUsages(previous.usages, lines, catalog),
  };
}

/** Returns the snapshot of a new job on a vehicle of size `sizeId`. */
export function createJobPlan(
  lines: readonly EstimateLine[],
  sizeId: string | null,
  catalog: Catalog,
): PricedJobPlan {
  const jobLines = lines.map((line) => createJobLine(line, sizeId, catalog));
  return {
    lines: jobLines,
    sops: planSops([], jobLines, catalog),
    usages: planUsages([], jobLines, catalog),
  };
}

/** Adds `line`, or changes the line with its id. Everything already copied stays as it is. */
export function withJobLine(
  plan: JobPlan,
  line: EstimateLine,
  sizeId: string | null,
  catalog: Catalog,
): JobPlan {
  const existingLine = plan.lines.find(({ id }) => id === line.id);
  const savedLine =
    existingLine?.serviceItemId === line.serviceItemId
      ? { ...existingLine, ...line }
      : createJobLine(line, sizeId, catalog);
  const lines = existingLine
    ? plan.lines.map((candidate) => (candidate === existingLine ? savedLine : candidate))
    : [...plan.lines, savedLine];
  return replanJob(plan, lines, catalog);
}

export function withoutJobLine(plan: JobPlan, lineId: string, catalog: Catalog): JobPlan {
  const lines = plan.lines.filter(({ id }) => id !== lineId);
  return replanJob(plan, lines, catalog);
}

/** Sets the concentrate used of one product, which need not be planned. */
export function withUsage(
  usages: readonly JobUsage[],
  { productId, concentrateUsed }: { productId: string; concentrateUsed: string },
  products: Catalog['products'],
): JobUsage[] {
  const isListed = usages.some((usage) => usage.productId === productId);
  const allUsages = isListed ? usages : [...usages, createUsage(productId, products)];
  return allUsages.map((usage) =>
    usage.productId === productId ? { ...usage, concentrateUsed, isEdited: true } : usage,
  );
}
