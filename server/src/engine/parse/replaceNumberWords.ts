import { splitWords } from './words';

const SMALL_NUMBERS =
  splitWords(`zero one two three four five six seven eight nine ten eleven twelve
  thirteen fourteen fifteen sixteen seventeen eighteen nineteen`);
const TENS = splitWords('twenty thirty forty fifty sixty seventy eighty ninety');

const VALUE_BY_WORD = new Map([
  ...SMALL_NUMBERS.map((word, index) => [word, index] as const),
  ...TENS.map((word, index) => [word, 20 + 10 * index] as const),
]);

const ORDINALS =
  splitWords(`first second third fourth fifth sixth seventh eighth ninth tenth eleventh
  twelfth thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth`);
const MONTH = '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)';
const DATE_ORDINAL_PATTERN = new RegExp(
  `\\b(?:([23]0) )?(${ORDINALS.join('|')})\\b(?:(?= of ${MONTH})|(?<=\\b(?:on the|${MONTH}\\w{0,6}(?: the)?) (?:\\d0 )?\\w+)(?= [.,?]|$))`,
  'g',
);

export const NUMBER_WORDS = [...VALUE_BY_WORD.keys(), ...ORDINALS, 'hundred', 'thousand'];

const WORD = [...VALUE_BY_WORD.keys()].join('|');
const MULTIPLIER = 'hundred|thousand|k';
const NUMBER_PATTERN = new RegExp(
  `\\b(?:${WORD}|(?:a|\\d{1,4}(?:\\.\\d{1,3})?)(?= (?:${MULTIPLIER})\\b))(?: (?:${WORD}|${MULTIPLIER})){0,5}\\b`,
  'g',
);

function parseNumberWords(phrase: string): number {
  let thousands = 0;
  let remainder = 0;
  for (const word of phrase.split(' ')) {
    if (word === 'thousand' || word === 'k') {
      thousands += remainder;
      remainder = 0;
    } else if (word === 'hundred') {
      remainder *= 100;
    } else {
      remainder += word === 'a' ? 1 : (VALUE_BY_WORD.get(word) ?? Number(word));
    }
  }
  return Math.round(thousands * 1000 + remainder);
}

/** Replaces "seven", "ten thousand", "7.5 k" and the "sixth" of a date with digits. */
export function replaceNumberWords(text: string): string {
  return text
    .replace(NUMBER_PATTERN, phrase => String(parseNumberWords(phrase)))
    .replace(
      DATE_ORDINAL_PATTERN,
      (_, tens: string | undefined, ordinal: string) =>
        `${Number(tens ?? 0) + ORDINALS.indexOf(ordinal) + 1}th`,
    );
}
