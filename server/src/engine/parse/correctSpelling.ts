import { group, least } from 'd3-array';
import measureEditDistance from 'damerau-levenshtein';

import { KEYWORDS, NEAR_MISS_WORDS } from '../vocabulary/spelling';
import { isUnknownStem } from './knownWords';
import { getStem, splitWords } from './words';

const MIN_CORRECTED_LENGTH = 4;
const MIN_STEM_LENGTH_FOR_TWO_EDITS = 7;

const keywords = splitWords(KEYWORDS);
const correctWords = new Set([...keywords, ...splitWords(NEAR_MISS_WORDS)]);

// A typo rarely changes the first letter, and real words often differ only there: later, water.
const candidatesByInitial = group(
  keywords.map(keyword => ({
    keyword,
    maxEditCount: getStem(keyword).length >= MIN_STEM_LENGTH_FOR_TWO_EDITS ? 2 : 1,
  })),
  ({ keyword }) => keyword.charAt(0),
);

/** Returns the keyword that `word` misspells, or `word` itself. */
export function correctSpelling(word: string): string {
  if (
    word.length < MIN_CORRECTED_LENGTH ||
    correctWords.has(word) ||
    !isUnknownStem(getStem(word))
  ) {
    return word;
  }
  const matches = (candidatesByInitial.get(word.charAt(0)) ?? [])
    .filter(({ keyword, maxEditCount }) => Math.abs(keyword.length - word.length) <= maxEditCount)
    .flatMap(({ keyword, maxEditCount }) => {
      const editCount = measureEditDistance(word, keyword).steps;
      return editCount <= maxEditCount ? { keyword, editCount } : [];
    });
  return least(matches, match => match.editCount)?.keyword ?? word;
}
