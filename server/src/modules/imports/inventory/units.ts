import type Big from 'big.js';
import { normalizeHeading } from '../../../csv/findHeader.ts';
import { convertVolume, type ProductUnit, type VolumeUnit } from '../../../domain/units.ts';

/** A unit that a file may use. */
export type FileUnit = VolumeUnit | 'each';

const SPELLINGS: [FileUnit, string[]][] = [
  ['oz', ['oz', 'floz', 'usfloz', 'ounce', 'fluidounce', 'fluidoz']],
  ['pt', ['pt', 'pint']],
  ['qt', ['qt', 'quart']],
  ['gal', ['gal', 'gallon', 'usgal']],
  ['ml', ['ml', 'milliliter', 'millilitre']],
  ['L', ['l', 'ltr', 'liter', 'litre']],
  ['each', ['each', 'ea', 'pc', 'piece', 'count', 'ct', 'unit']],
];

const unitsBySpelling = new Map(
  SPELLINGS.flatMap(([unit, spellings]) => spellings.map((spelling) => [spelling, unit])),
);

/** Reads a unit in any case, punctuation and grammatical number, such as "Fl. Oz." or "litres". */
export function findFileUnit(text: string): FileUnit | undefined {
  return unitsBySpelling.get(normalizeHeading(text).replace(/s$/, ''));
}

/** Returns the unit in which a product is stored. gal, qt, pt and L keep an existing volume unit. */
export function getStoredUnit(fileUnit: FileUnit, currentUnit?: ProductUnit): ProductUnit {
  if (fileUnit === 'oz' || fileUnit === 'ml' || fileUnit === 'each') return fileUnit;
  if (currentUnit && currentUnit !== 'each') return currentUnit;
  return fileUnit === 'L' ? 'ml' : 'oz';
}

/** Returns null if one unit is a count and the other is a volume. */
export function convertAmount(amount: Big, fromUnit: FileUnit, toUnit: ProductUnit): Big | null {
  if (fromUnit === 'each' || toUnit === 'each') return fromUnit === toUnit ? amount : null;
  return convertVolume(amount, fromUnit, toUnit);
}
