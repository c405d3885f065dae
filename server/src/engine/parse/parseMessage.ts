import type { LocalDate } from '../../../../src/domain/dates/localDate';
import type { Cue } from '../vocabulary/cues';
import { classifyIntent, type Intent } from './classifyIntent';
import { hasSubject } from './findSubjects';
import { removeCourtesies } from './normalizeText';
import { type Clause, hasCalculation, hasCue, parseClause } from './parseClause';
import { REQUEST_OPENER, splitClauses } from './splitClauses';

export interface Question extends Clause {
  intent: Intent;
  /** The message asks nothing and has unrecognized words, so it may report a symptom. */
  isUnclearStatement?: boolean;
}

const NARRATIVE_WORD =
  /\b(i|me|is|are|was|were|been|had|has|did|got|feel|feels|feeling|felt|slept|went|so)\b/;
const EMBEDDED_QUESTION =
  /\?$|\b((should|can|did|do|am) i|(is|was) (that|it)|how (much|many|long)|what (is|was))\b/;
const FOLLOW_UP_OPENER = /^(what|how) about\b/;
const CAUSE_PRONOUN = /^(did|does|will|would|could|is) (it|that|this)\b/;
const PRONOUN = /\b(it|that|this|them|mine|those)\b/;

/** How the user feels applies to the whole message: "I'm sore. Should I train?" */
const MESSAGE_CUES: readonly Cue[] = ['sore', 'ill'];

function isStatement(clause: Clause): boolean {
  const isRequest =
    REQUEST_OPENER.test(clause.text) ||
    EMBEDDED_QUESTION.test(clause.text) ||
    hasCue(clause, 'howTo', 'why');
  return !isRequest && (NARRATIVE_WORD.test(clause.text) || classifyIntent(clause) === 'unknown');
}

/** Completes "and on Monday?", "what about steps?" and "why?" from the clause before. */
function inheritContext(clause: Clause, previous: Clause | undefined): Clause {
  if (!previous) {
    return clause;
  }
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

/** A partly understood statement is never cleared for training, because it may report a symptom. */
function classifyStatement(clause: Clause): Question {
  const isUnclearStatement = clause.unmatchedWordCount > 0;
  const isUnsafe =
    isUnclearStatement && clause.topics.includes('training') && !hasCue(clause, 'decision');
  return { ...clause, isUnclearStatement, intent: isUnsafe ? 'unknown' : classifyIntent(clause) };
}

/** Reads "What can I do?" and "Did that hurt my sleep?" together with the statement they refer to. */
function joinStatement(clause: Clause, statement: Clause, today: LocalDate): Clause | undefined {
  if (CAUSE_PRONOUN.test(clause.text) && hasCue(clause, 'influence', 'why')) {
    return parseClause(`${statement.text} , ${clause.text}`, today);
  }
  return hasSubject(clause) || hasCue(clause, 'summary')
    ? undefined
    : parseClause(`${clause.text} ${statement.text}`, today);
}

/** Returns the questions in normalized `text`. Statements beside a question only give it context. */
export function parseMessage(text: string, today: LocalDate): Question[] {
  const clauses = splitClauses(removeCourtesies(text), today);
  const statements = new Set(clauses.filter(isStatement));
  const hasRequest = clauses.some(
    clause => !statements.has(clause) && classifyIntent(clause) !== 'smallTalk',
  );
  const messageCues = MESSAGE_CUES.filter(cue => clauses.some(clause => hasCue(clause, cue)));

  const questions: Question[] = [];
  let previous: Clause | undefined;
  for (const [index, clause] of clauses.entries()) {
    if (hasRequest && statements.has(clause)) {
      previous = hasSubject(clause) || clause.periods.length > 0 ? clause : previous;
      continue;
    }
    const next = clauses[index + 1];
    const statement = [previous, next].find(
      other => other && statements.has(other) && hasSubject(other),
    );
    const joined = statement && joinStatement(clause, statement, today);
    const completed = joined ?? inheritContext(inheritSubject(clause, next), previous);
    const withCues = { ...completed, cues: new Set([...completed.cues, ...messageCues]) };
    questions.push(
      statements.has(clause)
        ? classifyStatement(withCues)
        : { ...withCues, intent: classifyIntent(withCues) },
    );
    previous = withCues;
  }
  return questions;
}
