import { type IntakeKind, MAX_INTAKE_AMOUNT } from './intakeLog';
import { convertToStoredAmount, formatIntakeAmount, type IntakeUnit } from './intakeUnits';

export type ParsedAmount =
  { amount: number; errorMessage: null } | { amount: null; errorMessage: string };

const MIN_DISPLAY_AMOUNT: Record<IntakeUnit, number> = { ml: 1, mg: 1, oz: 0.1 };

// No amount has three decimal places, so a separator before exactly three digits groups thousands
// in every locale, and any other separator is the decimal separator.
const AMOUNT_PATTERN = /^([1-9]\d{0,2}(?:[.,]\d{3})+|\d*)(?:[.,](\d*))?$/;

/** Converts the digits and separators of the Arabic and Persian keypads to ASCII. */
function convertToAscii(text: string): string {
  return text
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, digit => String(digit.charCodeAt(0) % 16))
    .replace(/[\u066b\u066c]/g, '.');
}

function parseLocalizedNumber(text: string): number | null {
  const match = AMOUNT_PATTERN.exec(convertToAscii(text).replace(/[\s'’]/g, ''));
  const [, integerPart = '', fractionPart = ''] = match ?? [];
  if (integerPart === '' && fractionPart === '') {
    return null;
  }
  return Number(`${integerPart.replace(/[.,]/g, '')}.${fractionPart}`);
}

/** Parses `text`, typed in `unit`, to milliliters or milligrams. */
export function parseIntakeAmount(text: string, kind: IntakeKind, unit: IntakeUnit): ParsedAmount {
  const displayAmount = parseLocalizedNumber(text.replace(new RegExp(`${unit}\\s*$`, 'i'), ''));
  if (displayAmount === null) {
    return { amount: null, errorMessage: `Enter the amount as a number, in ${unit}` };
  }
  if (displayAmount < MIN_DISPLAY_AMOUNT[unit]) {
    const minAmount = convertToStoredAmount(MIN_DISPLAY_AMOUNT[unit], unit);
    return { amount: null, errorMessage: `Enter at least ${formatIntakeAmount(minAmount, unit)}` };
  }
  const amount = convertToStoredAmount(displayAmount, unit);
  if (amount > MAX_INTAKE_AMOUNT[kind]) {
    return {
      amount: null,
      errorMessage: `Enter an amount up to ${formatIntakeAmount(MAX_INTAKE_AMOUNT[kind], unit)}`,
    };
  }
  return { amount, errorMessage: null };
}
