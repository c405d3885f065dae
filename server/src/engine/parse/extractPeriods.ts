import { sort } from 'd3-array';

import type { LocalDate } from '../../../../src/domain/dates/localDate';
import { createNight, createRange, type Period, TODAY } from '../period';
import { combineMentions, type Mention } from './combineMentions';
import { PERIOD_RULES } from './periodRules';

/** Bounds the date parsing that one clause can cause. A week has fewer distinct days. */
const MAX_MENTION_COUNT = 10;

const PRECEDING_PERIOD =
  /\b(?:(?:\d )?(?:day|night)s? before(?! my| i\b| the| bed)|previous (?:day|night))\b/;

/** Hides characters without moving the others, so that indexes stay valid. */
export function maskText(text: string, start: number, end: number): string {
  return text.slice(0, start) + '_'.padEnd(end - start) + text.slice(end);
}

/** Resolves "the day before" or "the 3 days before" against the first period, or against today. */
function listPrecedingPeriods(text: string, [anchor = TODAY]: readonly Period[]): Period[] {
  const [offset] = anchor.offsets;
  if (offset === undefined || !PRECEDING_PERIOD.test(text)) {
    return [];
  }
  const period = anchor.isNight
    ? createNight(offset + 1)
    : createRange(offset + anchor.offsets.length, offset + 1);
  return [{ ...period, isReference: true }];
}

function removeDuplicates(periods: readonly Period[]): Period[] {
  const entries = periods.map(
    period => [[period.kind, period.isNight, ...period.offsets].join(), period] as const,
  );
  return [...new Map(entries).values()];
}

/** Returns the periods that `text` names, in order, and the text without them. */
export function extractPeriods(text: string, today: LocalDate) {
  const mentions: Mention[] = [];
  let remainingText = text;
  for (const { pattern, resolve } of PERIOD_RULES) {
    // matchAll copies the pattern, which costs more than searching with it.
    const matches = remainingText.search(pattern) < 0 ? [] : [...remainingText.matchAll(pattern)];
    for (const match of matches.slice(0, MAX_MENTION_COUNT - mentions.length)) {
      const end = match.index + match[0].length;
      mentions.push({ period: resolve(match[1] ?? match[0], today), start: match.index, end });
      remainingText = maskText(remainingText, match.index, end);
    }
  }
  const periods = combineMentions(
    sort(mentions, mention => mention.start),
    text,
  );
  return {
    periods: removeDuplicates([...periods, ...listPrecedingPeriods(remainingText, periods)]),
    remainingText: remainingText.replace(/\b\d (?=(days|nights) before\b(?! my| i\b| the))/, ''),
  };
}
