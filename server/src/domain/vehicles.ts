/** Returns the latest valid model year on the calendar date `today`. */
export function getMaxVehicleYear(today: string): number {
  return Number(today.slice(0, 4)) + 1;
}

/** Returns a title such as "2021 Toyota Tacoma". */
export function getVehicleTitle(vehicle: {
  year?: number | null;
  make?: string;
  model?: string;
}): string {
  return [vehicle.year, vehicle.make, vehicle.model].filter(Boolean).join(' ');
}
