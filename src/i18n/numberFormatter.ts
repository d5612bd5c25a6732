import Big from 'big.js';
import type { Decimal } from '@domain/decimal';
import { getMinorUnitDigits } from '@domain/money';
import {
  convertQuantity,
  convertVolume,
  getDisplayUnit,
  type ProductUnit,
  type UnitSystem,
} from '@domain/units';
import { i18n } from './i18n';

export interface NumberSettings {
  locale: string;
  currency: string;
  unitSystem: UnitSystem;
}

export interface NumberFormatter {
  currencySymbol: string;
  money(amount: Decimal): string;
  /** Has 4 decimals. A cost that would round to zero gives `< $0.0001`. */
  unitCost(amount: Decimal): string;
  /** Drops trailing zeros. `maxDecimals` defaults to 2. */
  decimal(value: Decimal | number, maxDecimals?: number): string;
  /** `percentage` is on a scale of 100: `'42.5'` gives `42.5%`. */
  percent(percentage: Decimal | null): string;
  /** Converts `amount` to the shop's units, or to liters from 10 L. `maxDecimals` defaults to 2. */
  quantity(amount: Decimal, unit: ProductUnit, maxDecimals?: number): string;
  ratio(dilutionN: Decimal): string;
  duration(minuteCount: number): string;
}

const UNIT_COST_DECIMALS = 4;
const MIN_UNIT_COST = '0.0001';
const MIN_MILLILITERS_AS_LITERS = 10_000;

/** Rounds in decimal arithmetic, so that Intl never rounds a binary float. */
function roundForDisplay(value: Decimal | number, decimalCount: number): number {
  const rounded = new Big(value).round(decimalCount, Big.roundHalfUp);
  return rounded.eq(0) ? 0 : rounded.toNumber();
}

function formatDuration(minuteCount: number): string {
  const hours = Math.floor(Math.round(minuteCount) / 60);
  const minutes = Math.round(minuteCount) % 60;
  if (hours === 0) return i18n.t('format.minutes', { minutes });
  if (minutes === 0) return i18n.t('format.hours', { hours });
  return i18n.t('format.hoursAndMinutes', { hours, minutes });
}

export function createNumberFormatter({
  locale,
  currency,
  unitSystem,
}: NumberSettings): NumberFormatter {
  function createFixedFormat(decimalCount: number, options?: Intl.NumberFormatOptions) {
    const numberFormat = new Intl.NumberFormat(locale, {
      ...options,
      minimumFractionDigits: decimalCount,
      maximumFractionDigits: decimalCount,
    });
    return (value: Decimal) => numberFormat.format(roundForDisplay(value, decimalCount));
  }

  const currencyOptions = { style: 'currency', currency } as const;
  const formatUnitCost = createFixedFormat(UNIT_COST_DECIMALS, currencyOptions);
  const formatOneDecimal = createFixedFormat(1);
  const decimalFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 10 });

  function formatDecimal(value: Decimal | number, maxDecimals = 2): string {
    return decimalFormat.format(roundForDisplay(value, maxDecimals));
  }

  return {
    // Hermes on iOS has no NumberFormat.formatToParts, so the digit is removed instead.
    currencySymbol: createFixedFormat(0, currencyOptions)('0').replace(formatDecimal(0), '').trim(),
    money: createFixedFormat(getMinorUnitDigits(currency), currencyOptions),
    unitCost: (amount) =>
      new Big(amount).gt(0) && roundForDisplay(amount, UNIT_COST_DECIMALS) === 0
        ? `< ${formatUnitCost(MIN_UNIT_COST)}`
        : formatUnitCost(amount),
    decimal: formatDecimal,
    percent: (percentage) =>
      percentage === null ? i18n.t('format.noValue') : `${formatOneDecimal(percentage)}%`,
    quantity(amount, unit, maxDecimals) {
      const displayUnit = getDisplayUnit(unit, unitSystem);
      const displayAmount = convertQuantity(amount, unit, displayUnit);
      if (displayUnit === 'ml' && displayAmount.abs().gte(MIN_MILLILITERS_AS_LITERS)) {
        return `${formatDecimal(convertVolume(displayAmount, 'ml', 'L'), maxDecimals)} ${i18n.t('units.L')}`;
      }
      return `${formatDecimal(displayAmount, maxDecimals)} ${i18n.t(`units.${displayUnit}`)}`;
    },
    ratio: (dilutionN) =>
      new Big(dilutionN).eq(0) ? i18n.t('format.neat') : `1:${formatDecimal(dilutionN, 4)}`,
    duration: formatDuration,
  };
}
