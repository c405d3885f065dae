import * as cueTables from '../vocabulary/cues';
import { SAFETY_PAIRS } from '../vocabulary/safetyPairs';
import { FILLER_WORDS, HARMLESS_PHRASES, SAFETY_PHRASES } from '../vocabulary/safetyPhrases';
import {
  CLINICAL_MEASUREMENT_PHRASES,
  TREATMENT_ACTION_PHRASES,
  TREATMENT_PHRASES,
} from '../vocabulary/safetyTreatments';
import { SITUATION_PHRASES } from '../vocabulary/situations';
import { FUNCTION_WORDS, KEYWORDS } from '../vocabulary/spelling';
import * as subjectTables from '../vocabulary/subjects';
import * as termTables from '../vocabulary/terms';
import type { WordSpan } from './phraseMatcher';
import { NUMBER_WORDS } from './replaceNumberWords';
import { getStem, listStems, splitWords } from './words';

const TABLES: Record<string, string>[] = [
  ...Object.values({ ...cueTables, ...subjectTables, ...termTables }),
  SAFETY_PHRASES,
  SITUATION_PHRASES,
  { FILLER_WORDS, FUNCTION_WORDS, HARMLESS_PHRASES, KEYWORDS },
  { CLINICAL_MEASUREMENT_PHRASES, TREATMENT_ACTION_PHRASES, TREATMENT_PHRASES },
];

const PHRASE_LISTS = [
  ...TABLES.flatMap(table => Object.values(table)),
  ...SAFETY_PAIRS.flatMap(([, first, second]) => [first, second]),
];

export const KNOWN_WORDS = [...new Set([...PHRASE_LISTS.flatMap(splitWords), ...NUMBER_WORDS])];

const knownStems = new Set(KNOWN_WORDS.map(getStem));

/** Returns whether `stem` is a word that no vocabulary table holds. Numbers are not words. */
export function isUnknownStem(stem: string): boolean {
  return !knownStems.has(stem) && /^[a-z]/.test(stem);
}

const functionStems = new Set(listStems(FUNCTION_WORDS));

/** Returns the indexes of the words and numbers that are in none of `matches` and could change the meaning. */
export function listUnmatchedIndexes(
  stems: readonly string[],
  matches: readonly WordSpan[],
): number[] {
  const isMatched = stems.map(stem => functionStems.has(stem) || /^(_|\d+[a-z])/.test(stem));
  for (const { start, end } of matches) {
    isMatched.fill(true, start, end);
  }
  return [...stems.keys()].filter(index => !isMatched[index]);
}
