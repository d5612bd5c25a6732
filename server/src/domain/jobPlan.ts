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

/** Keeps the first usage of each product that `lines` plan or that the user entered. */
function planUsages<Usage extends JobUsage>(usages: Usage[], lines: JobLine[]): Usage[] {
  const amounts = sumConcentrateByProduct(lines);
  return usages
    .filter((usage) => usage === usages.find(({ productId }) => productId === usage.productId))
    .filter((usage) => usage.isEdited || amounts.has(usage.productId))
    .map((usage) => {
      const concentratePlanned = toQuantityString(amounts.get(usage.productId) ?? '0');
      const concentrateUsed = usage.isEdited ? usage.concentrateUsed : concentratePlanned;
      return { ...usage, concentratePlanned, concentrateUsed };
    });
}

/** Keeps the first copy of each SOP that `lines` use. */
function planSops(sops: JobSop[], lines: JobLine[]): JobSop[] {
  return [...new Set(lines.flatMap((line) => line.sopId ?? []))].flatMap((sopId) => {
    const sop = sops.find(({ id }) => id === sopId);
    return sop ? { id: sop.id, title: sop.title, steps: sop.steps } : [];
  });
}

/** Copies from `catalog` what `lines` need on a vehicle of size `sizeId`. */
export function createJobPlan(
  lines: readonly EstimateLine[],
  sizeId: string | null,
  catalog: Catalog,
): PricedJobPlan {
  const jobLines = lines.map((line) => createJobLine(line, sizeId, catalog));
  const usages = [...sumConcentrateByProduct(jobLines).keys()].map((productId) =>
    createUsage(productId, catalog.products),
  );
  return {
    lines: jobLines,
    sops: planSops([...catalog.sops.values()], jobLines),
    usages: planUsages(usages, jobLines),
  };
}

/** While its service stays the same, a line keeps its copied duration, recipe and SOP. */
function updateJobLine(line: JobLine, update: JobLine | undefined): JobLine {
  if (update?.serviceItemId !== line.serviceItemId) return update ?? line;
  const { durationMin, recipeLines, sopId } = line;
  return { ...update, durationMin, recipeLines, sopId };
}

/** Adds the lines of `addition`, or changes those with their ids. What `plan` copied stays. */
export function withJobLines(plan: JobPlan, addition: JobPlan): JobPlan {
  const updatesById = new Map(addition.lines.map((line) => [line.id, line]));
  const existingIds = new Set(plan.lines.map((line) => line.id));
  const lines = [
    ...plan.lines.map((line) => updateJobLine(line, updatesById.get(line.id))),
    ...addition.lines.filter((line) => !existingIds.has(line.id)),
  ];
  return {
    lines,
    sops: planSops([...plan.sops, ...addition.sops], lines),
    usages: planUsages([...plan.usages, ...addition.usages], lines),
  };
}

export function withoutJobLine(plan: JobPlan, lineId: string): JobPlan {
  const lines = plan.lines.filter(({ id }) => id !== lineId);
  return { lines, sops: planSops(plan.sops, lines), usages: planUsages(plan.usages, lines) };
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
