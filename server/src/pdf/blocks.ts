import { getVehicleTitle } from '../domain/vehicles.ts';
import { createLabel, joinLines, type TextBlock } from './drawing.ts';
import type { PdfContent, PdfParty } from './pdfContent.ts';

/** Returns a block for each of `details` that has a value, with its lines joined. */
export function createDetailBlocks(
  details: (string | null)[],
  style: TextBlock['style'],
): TextBlock[] {
  return details.flatMap((detail) => (detail ? { text: joinLines(detail), style } : []));
}

export function createShopBlocks(shop: PdfParty): TextBlock[] {
  return [
    ...createDetailBlocks([shop.name], 'title'),
    ...createDetailBlocks([shop.address, shop.phone, shop.email], 'caption'),
  ];
}

export function createVehicleBlocks(vehicle: PdfContent['vehicle']): TextBlock[] {
  return [
    createLabel('Vehicle'),
    ...createDetailBlocks([getVehicleTitle(vehicle)], 'strong'),
    ...createDetailBlocks([vehicle.color, vehicle.plate && `Plate ${vehicle.plate}`], 'body'),
  ];
}
