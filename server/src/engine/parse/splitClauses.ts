import type { LocalDate } from '../../../../src/domain/dates/localDate';
import { type Clause, hasCalculation, hasCue, parseClause } from './parseClause';

export const REQUEST_OPENER =
  /^(what|how|why|which|who|where|when(?! i\b| my\b)|should|shall|can|could|do|did|does|is|was|were|are|has|will|would|(am|have) (i|my|there)|any|tell|show|give|compare|explain|list|help)\b/;

const SENTENCE_PATTERN = /(?:[^.?]|\.(?=\d))+\??/g;
const CONJUNCTION_BOUNDARY =
  /(?<!,|\band) (?=(?:,|and|but|also|plus|so(?= (?:what|how|why|should|can))) )/;
/** Finds where a question follows a remark without punctuation: "slept badly how is my score". */
const RUN_ON_QUESTION =
  /^(?!(?:what|how|why|which|when|is|was|do|does|did|am|are|can|should|tell|show|explain|on|in|by|for)\b)((?:\w+ ){2,30}?)(?<!\b(?:and|but|or|so|also|me|know|of|for|about|to|at|with|by|on) )(?=(?:how (?:long|much|many|did|was|is|do|can)|(?:what|why) (?:is|was|did|do|can|should)|should i)\b)/;
const LEADING_FILLER =
  /^(?:(?:,|and|but|also|plus|so|then|oh|well|just|btw|coach|(?:hey|hi|yo|ok)(?= \w+ \w)) )+/;

/** "On Monday, …" and "If I sleep more, …" belong to the question that follows them. */
const INTRODUCTION =
  /^(on(?! [a-z]+day i\b)|over|in|all together|altogether|overall|typically|usually|for|during|across|since|after|before|from|between|out of|of|compared|if|when i|when my|apart|excluding|looking at|last|this|yesterday(?! i\b)|today)\b(?!.*(\b(what|which|how|why)|, (is|was|did|do|does|am|should|can|when))\b)/;

function trimFiller(text: string): string {
  return text.trim().replace(LEADING_FILLER, '');
}

function hasMetricAndPeriod(clause: Clause): boolean {
  return clause.metrics.length > 0 && clause.periods.length > 0;
}

/** Distinguishes "average HRV and total steps", two requests, from "sleep and HRV today", one. */
function startsNewClause(previous: Clause, fragment: Clause): boolean {
  if (REQUEST_OPENER.test(fragment.text)) {
    return !previous.text.includes('between');
  }
  const addsCondition = previous.threshold && fragment.threshold && !hasCue(fragment, 'day');
  if (
    addsCondition ||
    /\b(between|both)\b/.test(previous.text) ||
    [previous, fragment].some(clause => hasCue(clause, 'comparison', 'relation'))
  ) {
    return false;
  }
  return (
    (hasCalculation(previous) && hasCalculation(fragment)) ||
    (hasMetricAndPeriod(previous) && hasMetricAndPeriod(fragment)) ||
    (previous.metrics.length > 0 && fragment.untrackedSubject !== undefined) ||
    (fragment.metrics.length > 0 && previous.untrackedSubject !== undefined)
  );
}

function splitSentence(sentence: string, today: LocalDate): Clause[] {
  const groups: { texts: string[]; lastFragment: Clause }[] = [];
  for (const text of sentence.replace(RUN_ON_QUESTION, '$1, ').split(CONJUNCTION_BOUNDARY)) {
    const fragment = parseClause(trimFiller(text), today);
    const group = groups.at(-1);
    if (
      group &&
      (INTRODUCTION.test(trimFiller(group.texts.join(' '))) ||
        !startsNewClause(group.lastFragment, fragment))
    ) {
      group.texts.push(text);
      group.lastFragment = fragment;
    } else {
      groups.push({ texts: [text], lastFragment: fragment });
    }
  }
  return groups.map(({ texts, lastFragment }) =>
    texts.length === 1 ? lastFragment : parseClause(trimFiller(texts.join(' ')), today),
  );
}

/** Splits normalized `text` into its questions and statements. */
export function splitClauses(text: string, today: LocalDate): Clause[] {
  return (text.match(SENTENCE_PATTERN) ?? [])
    .filter(sentence => /\w/.test(sentence))
    .flatMap(sentence => splitSentence(sentence.trim(), today))
    .filter(clause => clause.wordCount > 0);
}
