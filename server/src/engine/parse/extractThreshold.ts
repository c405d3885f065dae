import { least } from 'd3-array';

import { maskText } from './extractPeriods';

const UNITS = [
  'hours',
  'minutes',
  'liters',
  'ml',
  'oz',
  'gallon',
  'glasses',
  'cups',
  'coffees',
  'mg',
  'ms',
  'bpm',
  'db',
  'kcal',
  'percent',
] as const;

export type Unit = (typeof UNITS)[number];
export type Operator = 'above' | 'atLeast' | 'below' | 'atMost' | 'between' | 'exactly';

export interface Amount {
  value: number;
  unit?: Unit;
}

export interface Threshold {
  operator: Operator;
  /** Two amounts for `between`, otherwise one. */
  amounts: Amount[];
  /** The amount is a difference: "by more than 10 ms", "at least 5 below my baseline". */
  isRelative: boolean;
}

const AMOUNT = `(\\d{1,7}(?:\\.\\d+)?)\\b(?! (?:days|nights|mornings|weeks|times|grades|of)\\b| percent (?:above|below|higher|lower|more|less|up|down)\\b)(?: (${UNITS.join('|')})\\b)?(?:(?<=hours) (\\d\\d?)(?: minutes|$))?`;
const AMOUNT_PATTERN = new RegExp(`\\b${AMOUNT}`, 'g');
const UNIT = `(?: (?:${UNITS.join('|')}))?`;

const MORE = '(?:more|higher|greater|longer|louder|bigger)';
const LESS = '(?:less|fewer|lower|shorter|quieter|smaller)';
const REACH =
  '(?:hit|hitting|reach|reached|get|got|gotten|get to|(?:make|made)(?: it to)?|achieve|log|clock|have|take|manage|managed|meet|met|sleep|slept|walk|walked|drink|drank|do|with|exercise|burn|(?:i|far|away|off) from|close (?:am i |was i )?to|need|aim for|aiming for|(?:goal|target) (?:is|of)|against(?: an)?|assuming|average|averaging|scored?|done|until|before|left to|left for)';

/** In order of precedence. A subject inside a phrase ("8000 steps or more") is in a lookahead. */
const RULES: [Operator, string][] = [
  ['between', `between ${AMOUNT} and ${AMOUNT}|(?<!from )${AMOUNT} to ${AMOUNT}`],
  ['exactly', `(?:exactly|precisely|equal to) ${AMOUNT}`],
  ['atMost', `(?:at most|(?:no|not) ${MORE} than|within) ${AMOUNT}`],
  [
    'atLeast',
    `(?:at least|atleast|(?:no|not) ${LESS} than|minimum of|at or (?:above|over)) ${AMOUNT}`,
  ],
  [
    'atMost',
    `at or (?:below|under) ${AMOUNT}|${AMOUNT}(?=(?: [a-z]+){0,3} or (?:${LESS}|below|under)\\b)`,
  ],
  [
    'atLeast',
    `${AMOUNT} or more${UNIT}|${AMOUNT}(?=(?: [a-z]+){0,3} or (?:${MORE}|above|over)\\b)`,
  ],
  [
    'above',
    `(?:${MORE} than|over|above|past|beyond|(?:north|upwards|in excess) of|exceed(?:ed|ing|s)?|topped|(?<=i )top|beat|break|broke|crack|cross|crossed|pass|passed) (?:the |my )?${AMOUNT}`,
  ],
  [
    'below',
    `(?:${LESS} than|under|below|beneath|sub|(?:short|shy|south) of|miss|missed) (?:the |my )?${AMOUNT}`,
  ],
  ['atLeast', `(?<=${REACH} (?:my |the |a |a full |my goal of )?)${AMOUNT}`],
  [
    'exactly',
    `(?<=^(?:on )?(?:(?:which|what) (?:day|night|morning)|when (?:was|did)) (?:[a-z]+ ){1,7})${AMOUNT}`,
  ],
  ['atLeast', `${AMOUNT}(?= (?:steps?|limit|goal|target)\\b)`],
];

const THRESHOLD_RULES = RULES.map(([operator, source]) => ({
  operator,
  pattern: new RegExp(`\\b(?:${source})`),
}));

const RELATIVE_PREFIX =
  /\b(by \w+( \w+)?|(drop|dropped|fall|rise|jump|change|increase|decrease|improve) (more than|at least)) $/;
const RELATIVE_SUFFIX =
  /^( points?| steps)? (above|below|higher|lower|more|less|fewer|longer|shorter)\b/;
const NEGATION = /\b(not|didnt|wasnt|fail|failed)\b/;
const NEGATED_OPERATORS: Partial<Record<Operator, Operator>> = {
  above: 'atMost',
  atLeast: 'below',
  below: 'atLeast',
  atMost: 'above',
};

export function parseAmounts(phrase: string): Amount[] {
  const lastUnit = UNITS.find(unit => phrase.endsWith(` ${unit}`));
  return [...phrase.matchAll(AMOUNT_PATTERN)].map(([, value, unitName, minutes = 0]) => ({
    value: Number(value) + Number(minutes) / 60,
    unit: UNITS.find(unit => unit === unitName) ?? lastUnit,
  }));
}

/** Returns the first condition such as "under 7 hours" in `text`, and the text without it. */
export function extractThreshold(text: string): { threshold?: Threshold; remainingText: string } {
  const matches = (/\d/.test(text) ? THRESHOLD_RULES : []).flatMap(({ operator, pattern }) => {
    const match = pattern.exec(text);
    return match ? { operator, phrase: match[0], start: match.index } : [];
  });
  const first = least(matches, ({ phrase, start }) => start + phrase.search(/\d/));
  if (!first) {
    return { remainingText: text };
  }
  const { operator, phrase, start } = first;
  const isNegated = NEGATION.test(text.slice(0, start));
  return {
    threshold: {
      operator: (isNegated ? NEGATED_OPERATORS[operator] : undefined) ?? operator,
      amounts: parseAmounts(phrase),
      isRelative:
        phrase.startsWith('within') ||
        RELATIVE_PREFIX.test(text.slice(0, start) + phrase.replace(/\d.*/, '')) ||
        RELATIVE_SUFFIX.test(text.slice(start + phrase.length)),
    },
    remainingText: maskText(text, start, start + phrase.length),
  };
}
