import { stemmer } from 'stemmer';

import { UNSTEMMED_WORDS } from '../vocabulary/spelling';

export function splitWords(text: string): string[] {
  return text.match(/[a-z\d_]+/g) ?? [];
}

const unstemmedWords = new Set(splitWords(UNSTEMMED_WORDS));

export function getStem(word: string): string {
  // The capital letters keep an unstemmed word distinct from every stem.
  return unstemmedWords.has(word) ? word.toUpperCase() : stemmer(word);
}

export function listStems(text: string): string[] {
  return splitWords(text).map(getStem);
}
