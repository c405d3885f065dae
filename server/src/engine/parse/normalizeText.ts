import { COURTESY_REWRITES } from '../vocabulary/courtesies';
import { GRAMMAR_REWRITES } from '../vocabulary/grammar';
import { PHRASE_REWRITES, type Rewrite, SYMBOL_REWRITES } from '../vocabulary/rewrites';
import { WORD_VARIANTS } from '../vocabulary/wordVariants';
import { correctSpelling } from './correctSpelling';
import { replaceNumberWords } from './replaceNumberWords';
import { splitWords } from './words';

const TOKEN_PATTERN = new RegExp(
  [
    /\d{4}-\d\d-\d\d/,
    /\d\d?\/\d\d?(?:\/\d{2,4})?(?!\d)/,
    /\d\d?(?:st|nd|rd|th)\b|2(?:day|nite)\b/,
    /\d+(?:\.\d+)?/,
    /[a-z]+(?:[24][a-z]*\b)?/,
    /[.,?]/,
  ]
    .map(pattern => pattern.source)
    .join('|'),
  'g',
);

const canonicalWordByVariant = new Map(
  Object.entries(WORD_VARIANTS).flatMap(([word, variants]) =>
    splitWords(variants).map(variant => [variant, word] as const),
  ),
);

function applyRewrites(text: string, rewrites: readonly Rewrite[]): string {
  return rewrites.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
}

/** Returns spell-checked lowercase words, numbers and the marks ".,?", separated by single spaces. */
export function normalizeText(question: string): string {
  const lowercaseText = question
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
  const tokens = applyRewrites(lowercaseText, SYMBOL_REWRITES).match(TOKEN_PATTERN) ?? [];
  const words = tokens.map(token => canonicalWordByVariant.get(token) ?? correctSpelling(token));
  const text = replaceNumberWords(words.filter(Boolean).join(' '));
  return applyRewrites(applyRewrites(text, GRAMMAR_REWRITES), PHRASE_REWRITES).trim();
}

/** A message that is only a courtesy, such as "thanks", is returned unchanged. */
export function removeCourtesies(text: string): string {
  const remainingText = applyRewrites(text, COURTESY_REWRITES).trim();
  return /\b(?!(ok|great|cool|perfect|brilliant|lovely|awesome|nice|coach|no)\b)[a-z]/.test(
    remainingText,
  )
    ? remainingText
    : text;
}
