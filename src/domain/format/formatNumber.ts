export const MISSING_VALUE_TEXT = '—';

const MINUS_SIGN = '−';

// Constructing an Intl.NumberFormat is slow in Hermes, so each precision has one instance.
const NUMBER_FORMATS = {
  0: new Intl.NumberFormat(undefined, { maximumFractionDigits: 0 }),
  1: new Intl.NumberFormat(undefined, { minimumFractionDigits: 1, maximumFractionDigits: 1 }),
};

export type FractionDigits = keyof typeof NUMBER_FORMATS;

/** A formatted number and its unit, which screens set in different text styles. */
export interface Quantity {
  value: string;
  unit: string;
}

/** Formats `value` with the device locale's separators: "8,240". */
export function formatNumber(value: number, fractionDigits: FractionDigits = 0): string {
  // Hermes rounds halves to even, while grades and the coach round them up.
  const scale = 10 ** fractionDigits;
  const roundedValue = Math.round(value * scale) / scale;
  // Intl formats negative zero with its sign.
  return NUMBER_FORMATS[fractionDigits].format(roundedValue === 0 ? 0 : roundedValue);
}

/** Formats a difference: "+3", "−1.7", or "0" without a sign. */
export function formatSignedNumber(value: number, fractionDigits: FractionDigits = 0): string {
  const magnitude = formatNumber(Math.abs(value), fractionDigits);
  if (magnitude === formatNumber(0, fractionDigits)) {
    return magnitude;
  }
  return `${value > 0 ? '+' : MINUS_SIGN}${magnitude}`;
}

/** Formats `count` with a regular noun: "1 point", "14 points". */
export function formatCount(count: number, singularNoun: string): string {
  return `${formatNumber(count)} ${singularNoun}${Math.round(count) === 1 ? '' : 's'}`;
}

/** Returns a dash without the unit for null. */
export function getQuantities(value: number | null, unit = ''): Quantity[] {
  return [
    value === null ? { value: MISSING_VALUE_TEXT, unit: '' } : { value: formatNumber(value), unit },
  ];
}

export function joinQuantities(quantities: readonly Quantity[]): string {
  return quantities.map(({ value, unit }) => `${value} ${unit}`.trim()).join(' ');
}

/** Splits `durationMin` into hours and minutes, omitting a part that is 0. */
export function getDurationQuantities(durationMin: number): Quantity[] {
  const roundedMin = Math.round(durationMin);
  const hours = { value: String(Math.floor(roundedMin / 60)), unit: 'h' };
  const minutes = { value: String(roundedMin % 60), unit: 'min' };
  if (roundedMin < 60) {
    return [minutes];
  }
  return roundedMin % 60 === 0 ? [hours] : [hours, minutes];
}

/** Formats `durationMin` as "7 h 32 min". */
export function formatDuration(durationMin: number): string {
  return joinQuantities(getDurationQuantities(durationMin));
}

/** Formats whole seconds as "2:14". */
export function formatTimer(durationSec: number): string {
  return `${Math.floor(durationSec / 60)}:${String(durationSec % 60).padStart(2, '0')}`;
}
