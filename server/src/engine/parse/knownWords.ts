import { COMPARATIVE_PHRASES, CUE_PHRASES, SUPERLATIVE_PHRASES } from '../vocabulary/cues';
import { SAFETY_PAIRS } from '../vocabulary/safetyPairs';
import { FILLER_WORDS, HARMLESS_PHRASES, SAFETY_PHRASES } from '../vocabulary/safetyPhrases';
import { FUNCTION_WORDS, KEYWORDS } from '../vocabulary/spelling';
import {
  IDIOM_PHRASES,
  IMPLIED_METRIC_PHRASES,
  METRIC_PHRASES,
  TOPIC_PHRASES,
} from '../vocabulary/subjects';
import {
  HELP_PHRASES,
  SMALL_TALK_PHRASES,
  TERM_PHRASES,
  UNTRACKED_PHRASES,
} from '../vocabulary/terms';
import type { WordSpan } from './phraseMatcher';
import { listStems } from './words';

const TABLES: Record<string, string>[] = [
  COMPARATIVE_PHRASES,
  CUE_PHRASES,
  HELP_PHRASES,
  IDIOM_PHRASES,
  IMPLIED_METRIC_PHRASES,
  METRIC_PHRASES,
  SAFETY_PHRASES,
  SMALL_TALK_PHRASES,
  SUPERLATIVE_PHRASES,
  TERM_PHRASES,
  TOPIC_PHRASES,
  UNTRACKED_PHRASES,
  { FILLER_WORDS, FUNCTION_WORDS, HARMLESS_PHRASES, KEYWORDS },
];

const knownStems = new Set(
  [
    ...TABLES.flatMap(table => Object.values(table)),
    ...SAFETY_PAIRS.flatMap(([, first, second]) => [first, second]),
  ].flatMap(listStems),
);

/** Returns whether `stem` is a word that no vocabulary table holds. Numbers are not words. */
export function isUnknownStem(stem: string): boolean {
  return !knownStems.has(stem) && /^[a-z]/.test(stem);
}

const functionStems = new Set(listStems(FUNCTION_WORDS));

/** Counts the words that are in none of `matches` and could have changed the meaning. */
export function countUnmatchedWords(
  stems: readonly string[],
  matches: readonly WordSpan[],
): number {
  const isMatched = stems.map(stem => functionStems.has(stem) || /^[\d_]/.test(stem));
  for (const { start, end } of matches) {
    isMatched.fill(true, start, end);
  }
  return isMatched.filter(isWordMatched => !isWordMatched).length;
}
