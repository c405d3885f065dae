import { type IntakeKind, MAX_INTAKE_AMOUNT } from './intakeLog';
import { convertToStoredAmount, formatIntakeAmount, type IntakeUnit } from './intakeUnits';

export type ParsedAmount =
  { amount: number; errorMessage: null } | { amount: null; errorMessage: string };

const MIN_DISPLAY_AMOUNT: Record<IntakeUnit, number> = { ml: 1, mg: 1, oz: 0.1 };

// No amount has three decimal places, so a separator before exactly three digits groups thousands
// in every locale, and any other separator is the decimal separator.
const AMOUNT_PATTERN = /^([1-9]\d{0,2}(?:[.,]\d{3})+|\d*)(?:[.,](\d*))?$/;

/** The digit 0 in Arabic, Persian, Devanagari, Bengali, Thai, Tibetan and Burmese. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0xf20, 0x1040];
const ARABIC_SEPARATOR_PATTERN = /[\u066b\u066c]/g;

function convertDigitToAscii(character: string): string {
  const digit = ZERO_CODE_POINTS.map(zero => character.charCodeAt(0) - zero).find(
    offset => offset >= 0 && offset <= 9,
  );
  return digit === undefined ? character : String(digit);
}

/** NFKC converts the full-width digits and separators of East Asian keyboards. */
function convertToAscii(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\D/g, convertDigitToAscii)
    .replace(ARABIC_SEPARATOR_PATTERN, '.');
}

export function parseLocalizedNumber(text: string): number | null {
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
