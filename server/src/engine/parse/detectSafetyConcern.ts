import { MAX_PAIR_DISTANCE_WORDS, SAFETY_PAIRS } from '../vocabulary/safetyPairs';
import {
  SAFETY_PATTERNS,
  type SafetyPatterns,
  UNKNOWN_WORD_PATTERNS,
} from '../vocabulary/safetyPatterns';
import {
  FILLER_WORDS,
  HARMLESS_PHRASES,
  SAFETY_CONCERNS,
  SAFETY_PHRASES,
  type SafetyConcern,
} from '../vocabulary/safetyPhrases';
import {
  CLINICAL_MEASUREMENT_PHRASES,
  CLINICAL_READING_PATTERN,
  TREATMENT_ACTION_PHRASES,
  TREATMENT_PHRASES,
} from '../vocabulary/safetyTreatments';
import { isUnknownStem } from './knownWords';
import { createLongestFilter, createPhraseMatcher, listKeys, type WordSpan } from './phraseMatcher';
import { getStem, splitWords } from './words';

/** One question that reports no dose: "Do beta blockers make you drowsy?" */
const GENERAL_QUESTION =
  /^(?!.*\b(took|taken|had|ate|eaten|drank|swallowed|gave|given|got|whole|entire|all|handful|i am|accident\w*)\b)(is it|do|does|can|could|will|would|should|am i)\b[^.,?]*\??$/;

const fillerWords = new Set(splitWords(FILLER_WORDS));
const findHarmlessPhrases = createPhraseMatcher({ harmless: HARMLESS_PHRASES });
const findSafetyPhrases = createPhraseMatcher(SAFETY_PHRASES);
const findTreatments = createPhraseMatcher({ treatment: TREATMENT_PHRASES });
const findTreatmentActions = createPhraseMatcher({ action: TREATMENT_ACTION_PHRASES });
const findClinicalMeasurements = createPhraseMatcher({ measurement: CLINICAL_MEASUREMENT_PHRASES });
const pairRules = SAFETY_PAIRS.map(([concern, first, second]) => ({
  concern,
  findFirst: createPhraseMatcher({ first }),
  findSecond: createPhraseMatcher({ second }),
}));

function areClose(first: WordSpan, second: WordSpan): boolean {
  return Math.max(first.start - second.end, second.start - first.end) <= MAX_PAIR_DISTANCE_WORDS;
}

function listContentStems(text: string): string[] {
  return splitWords(text)
    .filter(word => !fillerWords.has(word))
    .map(getStem);
}

function listPhraseConcerns(text: string): SafetyConcern[] {
  const stems = listContentStems(text);
  const isLiteral = createLongestFilter(findHarmlessPhrases(stems));
  const matchingPairRules = pairRules.filter(({ findFirst, findSecond }) => {
    const firsts = findFirst(stems).filter(isLiteral);
    const seconds = firsts.length > 0 ? findSecond(stems).filter(isLiteral) : [];
    return seconds.some(second => firsts.some(first => areClose(first, second)));
  });
  // The treatment and the action can be in different sentences, at any distance.
  const asksAboutTreatment =
    findTreatments(stems).some(isLiteral) && findTreatmentActions(stems).length > 0;
  return [
    ...(asksAboutTreatment ? (['medication'] as const) : []),
    ...listKeys(findSafetyPhrases(stems).filter(isLiteral)),
    ...matchingPairRules.map(({ concern }) =>
      concern === 'overdose' && GENERAL_QUESTION.test(text) ? 'medication' : concern,
    ),
  ];
}

function listPatternConcerns(text: string, patterns: SafetyPatterns): SafetyConcern[] {
  return SAFETY_CONCERNS.filter(concern => patterns[concern]?.some(pattern => pattern.test(text)));
}

export function hasClinicalMeasurement(text: string): boolean {
  return (
    findClinicalMeasurements(listContentStems(text)).length > 0 ||
    CLINICAL_READING_PATTERN.test(text)
  );
}

/** Returns the most serious concern in the normalized `text`. "No chest pain" is referred too. */
export function detectSafetyConcern(text: string): SafetyConcern | undefined {
  const maskedText = text.replace(/[a-z]\w*/g, word => (isUnknownStem(getStem(word)) ? '_' : word));
  const concerns = [
    ...listPhraseConcerns(text),
    ...listPatternConcerns(text, SAFETY_PATTERNS),
    ...listPatternConcerns(maskedText, UNKNOWN_WORD_PATTERNS),
  ];
  return SAFETY_CONCERNS.find(concern => concerns.includes(concern));
}
