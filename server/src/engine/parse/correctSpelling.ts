import { group, least } from 'd3-array';
import measureEditDistance from 'damerau-levenshtein';

import { KEYWORDS, NEAR_MISS_WORDS } from '../vocabulary/spelling';
import { isUnknownStem, KNOWN_WORDS } from './knownWords';
import { getStem, splitWords } from './words';

const MIN_CORRECTED_LENGTH = 4;

/** Few real words are one edit from a word this long, or two edits from a stem this long. */
const LONG_WORD_LENGTH = 7;

const keywords = splitWords(KEYWORDS);
const nearMissStems = new Set(splitWords(NEAR_MISS_WORDS).map(getStem));

// A typo rarely changes the first letter, and real words often differ only there: later, water.
const candidatesByInitial = group(
  [
    ...keywords.map(word => ({
      word,
      maxEditCount: getStem(word).length >= LONG_WORD_LENGTH ? 2 : 1,
    })),
    ...KNOWN_WORDS.filter(
      word =>
        word.length >= LONG_WORD_LENGTH && !keywords.includes(word) && !/(ed|ing)$/.test(word),
    ).map(word => ({ word, maxEditCount: 1 })),
  ],
  ({ word }) => word.charAt(0),
);

/** Swapping two letters or doubling one leaves this key unchanged. */
function getLetterKey(word: string): string {
  return word.charAt(0) + [...new Set(word)].sort().join('');
}

const pluralWords = KNOWN_WORDS.filter(word => word.length >= MIN_CORRECTED_LENGTH).map(
  word => `${word}s`,
);

const candidatesByLetterKey = group(
  [...KNOWN_WORDS, ...pluralWords].map(word => ({ word, maxEditCount: 1 })),
  ({ word }) => getLetterKey(word),
);

/** Returns the vocabulary word that `typedWord` misspells, or `typedWord` itself. */
export function correctSpelling(typedWord: string): string {
  if (typedWord.length < MIN_CORRECTED_LENGTH) {
    return typedWord;
  }
  const stem = getStem(typedWord);
  if (!isUnknownStem(stem) || nearMissStems.has(stem)) {
    return typedWord;
  }
  const matches = [
    ...(candidatesByLetterKey.get(getLetterKey(typedWord)) ?? []),
    ...(candidatesByInitial.get(typedWord.charAt(0)) ?? []),
  ]
    .filter(({ word, maxEditCount }) => Math.abs(word.length - typedWord.length) <= maxEditCount)
    .flatMap(({ word, maxEditCount }) => {
      const editCount = measureEditDistance(typedWord, word).steps;
      return editCount <= maxEditCount ? { word, editCount } : [];
    });
  return least(matches, match => match.editCount)?.word ?? typedWord;
}
