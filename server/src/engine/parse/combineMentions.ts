import {
  createNight,
  createRange,
  excludeDays,
  isSingleDay,
  isWholeWeek,
  OLDER,
  type Period,
  THIS_WEEK,
  TODAY,
} from '../period';
import { DAYS_PER_WEEK } from './calendar';

// Each pattern is tested on the text between a mention and the one before it.
const REFERENCE_PREFIX =
  /\b(than|vs|against|from|since|to|with|as|beat|match)( (i|it|did|was|do|had|got|on|in|at|the|my|over|rest|of))* $/;
const EXCLUSION_PREFIX =
  /\b(exclud\w+|except( for)?|without|(apart|aside) from|other than|besides|(not|dont) (count|includ)\w*|ignor\w+|(leav|tak)\w+ out|minus)( on| the)* $/;
const RANGE_INFIX = /^ (to|through|until|up to)( the)? $/;
const LIST_INFIX = /^ (and|or|plus|,|, and)( the)? $/;
const BOUND_PREFIX = /\b(since|starting|before|prior to|until|up to|after)( on| the)? $/;

/** A period and the characters that name it. */
export interface Mention {
  period: Period;
  start: number;
  end: number;
}

function joinEndpoints(first: Period, last: Period): Period {
  const [firstOffset] = first.offsets;
  const [lastOffset] = last.offsets;
  if (firstOffset === undefined || lastOffset === undefined) {
    return firstOffset === undefined ? first : last;
  }
  // On a Wednesday, "Monday to Friday" starts on the Monday before the latest Friday.
  const startOffset = firstOffset < lastOffset ? firstOffset + DAYS_PER_WEEK : firstOffset;
  return { ...createRange(startOffset, lastOffset), hasEndpoints: true, isNight: last.isNight };
}

/** Returns the days of the summary on one side of `period`. */
export function applyBound(preposition: string, period: Period): Period {
  const [firstOffset] = period.offsets;
  const lastOffset = period.offsets.at(-1);
  if (firstOffset === undefined || lastOffset === undefined) {
    return period;
  }
  if (preposition === 'since' || preposition === 'starting') {
    return joinEndpoints(period, TODAY);
  }
  if (preposition === 'after') {
    return createRange(lastOffset - 1, Math.min(lastOffset - 1, 0));
  }
  const endOffset =
    preposition === 'until' || preposition === 'up to' ? lastOffset : firstOffset + 1;
  return endOffset < DAYS_PER_WEEK ? createRange(DAYS_PER_WEEK - 1, endOffset) : OLDER;
}

/** "The night of January 5" starts on that date. */
function applyNightPrefix(prefix: string, period: Period): Period {
  const [offset = 0] = period.offsets;
  return isSingleDay(period) && prefix.endsWith('night of ') ? createNight(offset) : period;
}

/** Applies the words before each mention: "since A", "A to B", "except A", "than A". */
export function combineMentions(mentions: readonly Mention[], text: string): Period[] {
  const isComparison = /\b(compar|differ|gap)/.test(text);
  // "Monday and Tuesday vs the weekend" has two sides.
  const comparesLists =
    mentions.length > 2 &&
    /\b(than|vs|compared?)\b/.test(text) &&
    mentions.some(({ start }) =>
      /\b(than|vs|to|with|against)( on| the)* $/.test(text.slice(0, start)),
    );
  const periods: Period[] = [];
  let opensRange = false;
  let isExcluding = false;
  for (const [index, mention] of mentions.entries()) {
    const prefix = text.slice(mentions[index - 1]?.end ?? 0, mention.start);
    const period = applyNightPrefix(prefix, mention.period);
    const previous = periods.at(-1);
    const continuesList = LIST_INFIX.test(prefix);
    const endsRange =
      !isComparison &&
      isSingleDay(period) &&
      (RANGE_INFIX.test(prefix) || (opensRange && continuesList));
    const preposition = BOUND_PREFIX.exec(prefix)?.[1];
    isExcluding =
      EXCLUSION_PREFIX.test(prefix) || (isExcluding && (continuesList || isWholeWeek(period)));

    if (isExcluding) {
      periods.push(excludeDays(periods.pop() ?? THIS_WEEK, period));
    } else if (previous && previous.offsets.length <= 1 && endsRange) {
      periods.splice(-1, 1, joinEndpoints(previous, period));
    } else if (previous && previous.kind === 'days' && continuesList && comparesLists) {
      const offsets = [...previous.offsets, ...period.offsets].toSorted(
        (first, second) => second - first,
      );
      periods.splice(-1, 1, { ...previous, offsets, label: undefined });
    } else if (!previous && preposition && !isWholeWeek(period)) {
      periods.push(applyBound(preposition, period));
    } else {
      periods.push({ ...period, isReference: REFERENCE_PREFIX.test(prefix) });
    }
    opensRange = /between (the )?$/.test(prefix);
  }
  return periods;
}
