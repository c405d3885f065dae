import type { CoachResponse, CoachSummary } from '../../../contracts/coach';
import type { CoachEngine } from '../CoachEngine';
import { createWeek, type Week } from './compute/week';
import { CLINICAL_MEASUREMENT_NOTE, REFERRALS, SAFETY_NOTE } from './content/referrals';
import { detectSafetyConcern, hasClinicalMeasurement } from './parse/detectSafetyConcern';
import { hasPersonalStatement } from './parse/hasPersonalStatement';
import { normalizeText } from './parse/normalizeText';
import { parseClause } from './parse/parseClause';
import { parseMessage, type Question } from './parse/parseMessage';
import { joinParagraphs } from './write/joinParagraphs';
import { listSuggestions } from './write/listSuggestions';
import { writeAnswers } from './write/writeAnswer';

const MAX_ANSWER_COUNT = 3;

function writeResponse(text: string, week: Week): CoachResponse {
  const questions = parseMessage(text, week.today);
  const requests = questions.filter(({ intent }) => intent !== 'smallTalk' && intent !== 'unknown');
  const unknownParts = questions.filter(
    ({ intent, unmatchedWordCount }) => intent === 'unknown' && unmatchedWordCount > 0,
  );
  const smallTalk =
    unknownParts.length > 0 ? undefined : questions.find(({ intent }) => intent === 'smallTalk');
  const hasUnclearStatement =
    requests.length > 0 ? requests.some(request => request.isUnclearStatement) : !smallTalk;
  const answered: Question[] =
    requests.length > 0
      ? requests.slice(0, MAX_ANSWER_COUNT)
      : [smallTalk ?? { ...parseClause(text, week.today), intent: 'unknown' }];
  const answers = writeAnswers(answered, week);

  return {
    reply: joinParagraphs([
      ...answers.flatMap(answer => answer.paragraphs),
      hasClinicalMeasurement(text) && CLINICAL_MEASUREMENT_NOTE,
      requests.length > MAX_ANSWER_COUNT &&
        `I answer ${MAX_ANSWER_COUNT} questions at a time, so please send the rest again.`,
      requests.length > 0 &&
        unknownParts.some(part => part.text.endsWith('?') || part === questions.at(-1)) &&
        'I couldn’t follow the rest of your message.',
      answers.findLast(answer => answer.tip)?.tip,
      hasUnclearStatement && hasPersonalStatement(text) && SAFETY_NOTE,
    ]),
    suggestions:
      answers.find(answer => answer.suggestions)?.suggestions ?? listSuggestions(answered, week),
  };
}

function answerQuestion(question: string, summary: CoachSummary): CoachResponse {
  const text = normalizeText(question);
  const concern = detectSafetyConcern(text);
  return concern
    ? { reply: joinParagraphs(REFERRALS[concern]) }
    : writeResponse(text, createWeek(summary));
}

export const ruleEngine = { answerQuestion } satisfies CoachEngine;
