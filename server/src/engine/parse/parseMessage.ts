import type { LocalDate } from '../../../../src/domain/dates/localDate';
import { isSingleDay } from '../period';
import type { Cue } from '../vocabulary/cues';
import type { Situation } from '../vocabulary/situations';
import { classifyIntent, type Intent } from './classifyIntent';
import {
  asksAboutUndatedEvent,
  completeClause,
  isFollowUp,
  isRequest,
  isStatement,
} from './completeClause';
import { type Amount, parseAmounts } from './extractThreshold';
import { hasSubject } from './findSubjects';
import { removeCourtesies } from './normalizeText';
import {
  type Clause,
  hasCalculation,
  hasCue,
  hasPeriod,
  hasSuperlative,
  parseClause,
} from './parseClause';
import { resolvePeriodReference } from './resolvePeriodReference';
import { REQUEST_OPENER, splitClauses } from './splitClauses';

export interface Question extends Clause {
  intent: Intent;
  /** The message has a statement with unrecognized words, which may report a symptom. */
  isUnclearStatement?: boolean;
  /** It asks about the result of the question before: "Is that good?" */
  isFollowUp?: boolean;
  /** The 41 ms of "It says 41 ms. Is that good?" */
  quotedAmount?: Amount;
}

const CAUSE_PRONOUN = /^(did|does|will|would|could|is) (it|that|this)\b/;

const VALUE_PRONOUN = /\b(is|was|does|did) (it|that|this)\b/;
const USES_STATED_LIMIT =
  /\b(hit|reach\w*|meet|met|get|got|make|made|manage\w*|beat|do|than|over|under|above|below) (it|that|there)\b/;

const NARRATIVE_OPENER = /^(my|the|we) .*(\w\wed|does|gets|walks|sleeps|averages)\b/;
const OPEN_COMPARISON = /\bcompare( \?|$)|\b(to|with|than|above|below) that( \?|$)/;
const PERSONAL_COMPARISON = /\b(beat|than) (her|hers|him|his)\b|\bmine (\w+er|worse)( \?|$)/;
const STATED_AIM = /\b(aim\w*|try\w*|wants?|need|should|normally|usually)\b/;
const ASKS_ABOUT_SIZE = /\b(high|low|a lot|mine)\b(?<!too \w+)/;

const MAX_UNCLEAR_ADVICE_WORD_COUNT = 3;

/** How the user feels applies to the whole message: "I'm sore. Should I train?" */
const MESSAGE_CUES: readonly Cue[] = ['sore', 'ill', 'recentlyIll'];

/** "Killer workout yesterday" in "Killer workout yesterday, am I recovered?" */
function isOpeningRemark(clause: Clause, next: Clause | undefined): boolean {
  if (!next || !REQUEST_OPENER.test(next.text)) {
    return false;
  }
  const asksForAggregate = hasCalculation(clause) && !clause.periods.some(isSingleDay);
  const isNarrative =
    NARRATIVE_OPENER.test(clause.text) ||
    clause.unmatchedWordCount > 0 ||
    (clause.topics.length > 0 && !asksForAggregate) ||
    clause.situation !== undefined;
  return isNarrative && (!isRequest(clause) || hasCue(next, 'effectiveness'));
}

/** A statement may report a symptom or a crisis, so it is answered only if its subject is clear. */
function classifyStatement(clause: Clause): Question {
  const intent = classifyIntent(clause);
  if (intent === 'smallTalk' || intent === 'help') {
    return { ...clause, intent };
  }
  const unclearCount =
    clause.unmatchedWordCount + Number(clause.hasUnusedNumber && intent !== 'advice');
  const hasClearSubject =
    hasSubject(clause) ||
    clause.situation !== undefined ||
    (unclearCount === 0 && (hasCue(clause, 'summary') || clause.comparative !== undefined));
  // A wrong reading of these would clear someone for training or dismiss their report.
  const needsEveryWord =
    (clause.topics.includes('tiredness') && /\b(and|of) (my|being)\b/.test(clause.text)) ||
    (clause.topics.includes('training') && !hasCue(clause, 'decision')) ||
    (['otherPerson', 'situation', 'untracked'].includes(intent) &&
      !clause.topics.includes('calming'));
  const maxUnclearCount =
    intent === 'advice' || intent === 'situation' ? MAX_UNCLEAR_ADVICE_WORD_COUNT : 1;
  const isClear = hasClearSubject && unclearCount <= (needsEveryWord ? 0 : maxUnclearCount);
  return {
    ...clause,
    intent: isClear ? intent : 'unknown',
    isUnclearStatement: clause.unmatchedWordCount > 0,
  };
}

/** Reads "What can I do?" and "Did that hurt my sleep?" together with the statement they refer to. */
function joinStatement(clause: Clause, statement: Clause, today: LocalDate): Clause | undefined {
  if (CAUSE_PRONOUN.test(clause.text) && hasCue(clause, 'influence', 'why', 'effectiveness')) {
    return parseClause(`${statement.text} , ${clause.text}`, today);
  }
  // The 35 of "My HRV was 35 on Tuesday. What is it now?" is not a limit to check.
  const restatesValue =
    (statement.hasUnusedNumber || statement.threshold !== undefined) &&
    !(statement.untrackedSubject ?? statement.helpTopic) &&
    !USES_STATED_LIMIT.test(clause.text) &&
    !STATED_AIM.test(statement.text) &&
    (hasPeriod(clause) ||
      hasSuperlative(clause) ||
      hasCue(clause, 'comparison', 'usual', 'change', 'whichDay') ||
      ASKS_ABOUT_SIZE.test(clause.text));
  const comparesPeriods =
    hasPeriod(clause) &&
    hasPeriod(statement) &&
    clause.comparative !== undefined &&
    !hasCue(clause, 'howTo', 'decision');
  return hasSubject(clause) || hasCue(clause, 'summary') || restatesValue || comparesPeriods
    ? undefined
    : parseClause(`${clause.text} ${statement.text}`, today);
}

/** "How does today compare to that?" makes the quoted value the reference. */
export function comparesWithQuotedValue(clause: Clause): boolean {
  return clause.periods.length === 1 && OPEN_COMPARISON.test(clause.text);
}

/** "My brother's HRV is 70. Is mine higher?" */
function comparesWithOtherPerson(clause: Clause, previous: Clause | undefined): boolean {
  return (
    previous !== undefined &&
    hasCue(previous, 'otherPerson') &&
    PERSONAL_COMPARISON.test(clause.text)
  );
}

function findQuotedAmount(clause: Clause, statement: Clause | undefined): Amount | undefined {
  const asksAboutValue =
    clause.metrics.every(metric => statement?.metrics.includes(metric)) &&
    (VALUE_PRONOUN.test(clause.text) || comparesWithQuotedValue(clause)) &&
    !hasCue(clause, 'howTo', 'influence') &&
    !hasSuperlative(clause);
  const quotesOneDay =
    statement?.metrics.length === 1 &&
    !hasPeriod(statement) &&
    !hasCue(statement, 'average', 'baseline', 'total');
  return asksAboutValue && quotesOneDay ? parseAmounts(statement.text)[0] : undefined;
}

/** In "I work nights. How can I sleep better?", the statement decides which advice fits. */
function applySituation(question: Question, situation: Situation | undefined): Question {
  const asksForAdvice =
    question.intent === 'advice' || (question.intent === 'unknown' && hasCue(question, 'howTo'));
  const needsOwnAnswer =
    question.topics.includes('calming') ||
    (question.topics.includes('fallingAsleep') && situation === 'workload') ||
    (question.topics.includes('training') &&
      hasCue(question, 'decision') &&
      situation !== 'hangover');
  return situation && asksForAdvice && !needsOwnAnswer
    ? { ...question, situation, intent: 'situation' }
    : question;
}

/** Returns the questions in normalized `text`. Statements beside a question only give it context. */
export function parseMessage(text: string, today: LocalDate): Question[] {
  const clauses = splitClauses(removeCourtesies(text), today);
  const statements = new Set(
    clauses.filter(
      (clause, index) => isStatement(clause) || isOpeningRemark(clause, clauses[index + 1]),
    ),
  );
  const hasRequest = clauses.some(
    clause =>
      !statements.has(clause) &&
      (classifyIntent(clause) !== 'smallTalk' || VALUE_PRONOUN.test(clause.text)),
  );
  const messageCues = MESSAGE_CUES.filter(cue => clauses.some(clause => hasCue(clause, cue)));

  const hasUnclearRemark = [...statements].some(
    statement =>
      statement.unmatchedWordCount > 1 && hasCue(statement, 'self') && !hasSubject(statement),
  );

  const questions: Question[] = [];
  let previous: Clause | undefined;
  for (const [index, clause] of clauses.entries()) {
    if (hasRequest && statements.has(clause)) {
      // Of consecutive statements, the one that names a period is the context.
      const followsDatedStatement = previous && statements.has(previous) && hasPeriod(previous);
      const isContext = hasPeriod(clause) || (hasSubject(clause) && !followsDatedStatement);
      previous = isContext ? clause : previous;
      continue;
    }
    const next = clauses[index + 1];
    const statement = [previous, next].find(
      other => other && statements.has(other) && hasSubject(other),
    );
    const resolved = resolvePeriodReference(clause, clauses.slice(0, index), today);
    const joined =
      statement && resolved === clause ? joinStatement(clause, statement, today) : undefined;
    const completed = joined ?? completeClause(resolved, previous, next);
    const withCues = {
      ...completed,
      hasUnknownPeriod:
        completed.hasUnknownPeriod || asksAboutUndatedEvent(completed, [...statements]),
      cues: new Set([...completed.cues, ...messageCues]),
    };
    questions.push(
      statements.has(clause)
        ? classifyStatement(withCues)
        : {
            ...withCues,
            intent: comparesWithOtherPerson(clause, clauses[index - 1])
              ? 'otherPerson'
              : classifyIntent(withCues),
            isFollowUp: isFollowUp(clause),
            quotedAmount: findQuotedAmount(clause, statement),
            isUnclearStatement: hasUnclearRemark && withCues.topics.includes('training'),
          },
    );
    previous = withCues;
  }
  const situation = clauses.find(clause => clause.situation)?.situation;
  return questions.map(question => applySituation(question, situation));
}
