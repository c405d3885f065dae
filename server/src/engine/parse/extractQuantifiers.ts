import { maskText } from './extractPeriods';
import type { Unit } from './extractThreshold';

const RANK_COUNT =
  /\b(?:top|bottom|best|worst|\w{2,}est) ([2-6])\b(?! hours)|\b([2-6]) (?=(?:(?:days|nights|mornings) (?!before|after)(?:\w+ ){1,5})?(?:\w{2,}est|best|(?<!at )(?:most|least)|worst)\b)/;

const CONVERTIBLE_UNITS = [
  'minutes',
  'hours',
  'liters',
  'ml',
  'oz',
  'glasses',
  'cups',
  'coffees',
] as const satisfies Unit[];
const REQUESTED_UNIT = new RegExp(`\\b(?:in|many|as) (${CONVERTIBLE_UNITS.join('|')})\\b`);

/** Returns the 3 of "top 3" or "3 best nights", and the text without that digit. */
export function extractRankCount(text: string): { rankCount?: number; remainingText: string } {
  const match = RANK_COUNT.exec(text);
  const digit = match?.[1] ?? match?.[2];
  if (!match || !digit) {
    return { remainingText: text };
  }
  const index = text.indexOf(digit, match.index);
  return { rankCount: Number(digit), remainingText: maskText(text, index, index + 1) };
}

/** Returns the unit of "in ml" or "how many minutes". */
export function findRequestedUnit(text: string): Unit | undefined {
  const name = REQUESTED_UNIT.exec(text)?.[1];
  return CONVERTIBLE_UNITS.find(unit => unit === name);
}

const DAY_QUOTA =
  /\b(at least|more than|over) (once|twice|([1-7]) (?:days|nights|mornings|times))\b/;

/** Returns the 4 of "on at least 4 days" or "more than 3 times", and the text without that phrase. */
export function extractMinDayCount(text: string): { minDayCount?: number; remainingText: string } {
  const match = DAY_QUOTA.exec(text);
  if (!match) {
    return { remainingText: text };
  }
  const [phrase, operator, word, digit] = match;
  const count = Number(digit ?? (word === 'once' ? 1 : 2));
  return {
    minDayCount: operator === 'at least' ? count : count + 1,
    remainingText: maskText(text, match.index, match.index + phrase.length),
  };
}
