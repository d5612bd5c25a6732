/** Input limits, shared by the API's schemas and the app's forms. */
export const LIMITS = {
  nameLength: 80,
  emailLength: 254,
  phoneLength: 40,
  addressLength: 300,
  freeTextLength: 5000,
  /** Digits before the decimal point in any price, cost or quantity. */
  integerDigits: 9,
  dilutionN: 1000,
  minVehicleYear: 1900,
  lineCount: 100,
  lineQty: 999,
  stepCount: 200,
  durationMin: 14_400,
  vehicleSizeCount: 12,
  usageFactor: 10,
  repeatIntervalDays: 3650,
  jsonBytes: 1024 * 1024,
  /** Array items in one JSON body, at any depth. */
  jsonItemCount: 20_000,
  csvBytes: 2 * 1024 * 1024,
  csvRowCount: 5000,
  photoBytes: 15 * 1024 * 1024,
  photoPixels: 50_000_000,
  minPasswordLength: 10,
  maxPasswordLength: 128,
} as const;
