/** Returns a line such as "Red · Truck · ABC 123", without the `details` that are absent or blank. */
export function joinDetails(details: readonly (string | null | undefined | false)[]): string {
  return details.filter(Boolean).join(' · ');
}
