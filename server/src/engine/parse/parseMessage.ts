import type { LocalDate } from '../../../../src/domain/dates/localDate';
import type { Cue } from '../vocabulary/cues';
import { classifyIntent, type Intent } from './classifyIntent';
import { hasSubject } from './findSubjects';
import { type Clause, hasCalculation, hasCue, parseClause } from './parseClause';
import { REQUEST_OPENER, splitClauses } from './splitClauses';

export interface Question extends Clause {
  intent: Intent;
}

const NARRATIVE_WORD =
  /\b(i|me|is|are|was|were|been|had|has|did|got|feel|feels|feeling|felt|slept|went|so)\b/;
const FOLLOW_UP_OPENER = /^(what|how) about\b/;
const PRONOUN = /\b(it|that|this|them|mine|those)\b/;

/** How the user feels applies to the whole message: "I'm sore. Should I train?" */
const MESSAGE_CUES: readonly Cue[] = ['sore', 'ill'];

function isStatement(clause: Clause): boolean {
  const isRequest =
    REQUEST_OPENER.test(clause.text) || clause.text.endsWith('?') || hasCue(clause, 'howTo', 'why');
  return !isRequest && (NARRATIVE_WORD.test(clause.text) || classifyIntent(clause) === 'unknown');
}

/** Completes "and on Monday?", "what about steps?" and "why?" from the clause before. */
function inheritContext(clause: Clause, previous: Clause): Clause {
  const hasOwnSubject = hasSubject(clause);
  const hasOwnPeriod = clause.periods.length > 0;
  const periods = hasOwnPeriod ? clause.periods : previous.periods;
  const { metrics, topics, terms, untrackedSubject } = hasOwnSubject ? clause : previous;
  const completed = { ...clause, metrics, topics, terms, untrackedSubject, periods };

  if (hasOwnSubject && hasCue(clause, 'sameDay') && previous.superlatives.length > 0) {
    return {
      ...previous,
      metrics: [...metrics, ...previous.metrics],
      cues: new Set(['condition', 'self']),
    };
  }
  const isFragment = FOLLOW_UP_OPENER.test(clause.text) || !REQUEST_OPENER.test(clause.text);
  const hasOwnRequest =
    hasCalculation(clause) || hasCue(clause, 'howTo', 'decision', 'why', 'summary', 'comparison');
  if (isFragment && !hasOwnRequest && hasOwnSubject !== hasOwnPeriod && !isStatement(previous)) {
    const threshold = hasOwnSubject ? undefined : previous.threshold;
    return { ...completed, cues: previous.cues, superlatives: previous.superlatives, threshold };
  }
  if (hasOwnSubject) {
    const isSamePeriod =
      isFragment || (hasCue(clause, 'past', 'sameDay') && !hasCalculation(clause));
    return isSamePeriod ? completed : clause;
  }
  const refersBack = (hasOwnRequest || PRONOUN.test(clause.text)) && !hasCue(clause, 'summary');
  const superlatives = hasCue(clause, 'why') ? previous.superlatives : clause.superlatives;
  return refersBack ? { ...completed, superlatives } : clause;
}

/** Completes "highest" in "highest and lowest steps on weekdays" from the clause after. */
function inheritSubject(clause: Clause, next: Clause | undefined): Clause {
  if (!next || hasSubject(clause) || !hasCalculation(clause) || REQUEST_OPENER.test(next.text)) {
    return clause;
  }
  return {
    ...clause,
    metrics: next.metrics,
    periods: next.periods,
    cues: new Set([...clause.cues, 'day']),
  };
}

/** Returns the questions in normalized `text`. Statements beside a question only give it context. */
export function parseMessage(text: string, today: LocalDate): Question[] {
  const clauses = splitClauses(text, today);
  const statements = new Set(clauses.filter(isStatement));
  const hasRequest = clauses.some(
    clause => !statements.has(clause) && classifyIntent(clause) !== 'smallTalk',
  );
  const messageCues = MESSAGE_CUES.filter(cue => clauses.some(clause => hasCue(clause, cue)));

  const questions: Question[] = [];
  let previous: Clause | undefined;
  clauses.forEach((clause, index) => {
    if (hasRequest && statements.has(clause)) {
      previous = hasSubject(clause) || clause.periods.length > 0 ? clause : previous;
      return;
    }
    const next = clauses[index + 1];
    const context = [previous, next].find(
      other => other && statements.has(other) && hasSubject(other),
    );
    let completed = inheritSubject(clause, next);
    if (context && !hasSubject(clause) && !hasCue(clause, 'summary')) {
      completed = parseClause(`${clause.text} ${context.text}`, today);
    } else if (previous) {
      completed = inheritContext(completed, previous);
    }
    previous = { ...completed, cues: new Set([...completed.cues, ...messageCues]) };
    questions.push({ ...previous, intent: classifyIntent(previous) });
  });
  return questions;
}
