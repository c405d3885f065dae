import type { LocalDate } from '../../../../src/domain/dates/localDate';
import {
  createDay,
  createNight,
  createRange,
  FUTURE,
  OLDER,
  type Period,
  PREVIOUS_WEEK,
  THIS_WEEK,
  TODAY,
} from '../period';
import {
  DAYS_PER_WEEK,
  findDayOfMonth,
  findMonth,
  getWeekdayOffset,
  listWeekendOffsets,
  parseCalendarDate,
  WEEKDAYS,
} from './calendar';

/** `capture` is the pattern's first group, or the whole match if it has none. */
type PeriodResolver = (capture: string, today: LocalDate) => Period;

const WEEKDAY = `(${WEEKDAYS.join('|')})`;
const FULL_MONTH =
  'january|february|march|april|june|july|august|september|october|november|december';
const MONTH = `(?:${FULL_MONTH}|may|jan|feb|mar|apr|jun|jul|aug|sept?|oct|nov|dec)`;
const DAY_OF_MONTH = '\\d\\d?(?:st|nd|rd|th)?';
const PAST = '(?:last|past|previous|recent|latest)';
const FEW_DAYS = 3;

function resolveRecentDays(dayCount: number, noun: string): Period {
  return createRange(Math.max(dayCount, 1) - 1, 0, `over the last ${dayCount} ${noun}`);
}

function resolveWeekend(phrase: string, today: LocalDate): Period {
  const saturdayOffset = getWeekdayOffset('saturday', today);
  const label = 'over the weekend';
  if (phrase.endsWith('weekends')) {
    return { kind: 'days', offsets: listWeekendOffsets(today), label };
  }
  const isWeekendNow = saturdayOffset <= 1;
  return isWeekendNow && phrase.startsWith('last')
    ? OLDER
    : createRange(saturdayOffset, Math.max(saturdayOffset - 1, 0), label);
}

function resolveWeekdays(_: string, today: LocalDate): Period {
  const weekendOffsets = listWeekendOffsets(today);
  const offsets = THIS_WEEK.offsets.filter(offset => !weekendOffsets.includes(offset));
  return { kind: 'days', offsets, label: 'on weekdays' };
}

function resolveWeekdayOfLastWeek(weekday: string, today: LocalDate): Period {
  return createDay(getWeekdayOffset('monday', today) + DAYS_PER_WEEK - WEEKDAYS.indexOf(weekday));
}

/** On a Friday, "last Friday" and "Friday night" are a week ago. */
function getPastWeekdayOffset(weekday: string, today: LocalDate): number {
  return getWeekdayOffset(weekday, today) || DAYS_PER_WEEK;
}

const RULES: [pattern: string, resolve: PeriodResolver][] = [
  [
    `(?:${MONTH} ${DAY_OF_MONTH}|${DAY_OF_MONTH} (?:of )?${MONTH})(?: 20\\d\\d)?`,
    parseCalendarDate,
  ],
  ['\\d{4}-\\d\\d-\\d\\d|\\d\\d?/\\d\\d?(?:/\\d{2,4})?', parseCalendarDate],
  [
    '(?:the )?(\\d\\d?)(?:st|nd|rd|th)(?! \\w+st\\b| percentile)',
    (day, today) => findDayOfMonth(Number(day), today),
  ],
  [
    `tomorrow(?: night| morning)?|tonight|next (?:week|weekend|month|year|${WEEKDAYS.join('|')})`,
    () => FUTURE,
  ],
  ['(?:the )?night before last|(?:the )?day before yesterday night', () => createNight(2)],
  ['(?:the )?day before yesterday', () => createDay(2)],
  [
    '(\\d+|a) (?:days?|mornings?) (?:ago|back)',
    count => createDay(count === 'a' ? 1 : Number(count)),
  ],
  ['(\\d+) nights? (?:ago|back)', count => createNight(Number(count))],
  [
    `(?:\\w+ )?(?:weeks?|weekends?|months?|years?|${WEEKDAY}) (?:ago|back)|(?:week|weekend|${WEEKDAY}) before last|this (?:time|day) last week`,
    () => OLDER,
  ],
  [
    `(?:${PAST}|this|the|a|per|my|all|\\d+|few) (?:months?|years?(?! old)|quarter|semester|term|season|autumn|summer|winter|spring)`,
    () => OLDER,
  ],
  [`(?:in|this|for|during) (${FULL_MONTH}|may)`, findMonth],
  [
    `(?:best|worst) (?:month|year)|(?:[2-9]|\\d\\d+|few|several|recent) weeks|the other week|fortnight|monthly|yearly|annual|all time|ytd|${FULL_MONTH}|in may`,
    () => OLDER,
  ],
  [
    '(?:in|of|for|during) 20[12]\\d|christmas|thanksgiving|easter|new years?|since i (?:started|got|installed)|(?<=st |st \\w{1,9} )ever',
    () => OLDER,
  ],
  [`${WEEKDAY} (?:of )?last week`, resolveWeekdayOfLastWeek],
  [`last weeks? (?:on )?${WEEKDAY}`, resolveWeekdayOfLastWeek],
  [
    `(?:the )?night before ${WEEKDAY}`,
    (day, today) => createNight(getWeekdayOffset(day, today) + 1),
  ],
  [`(?:the )?day before ${WEEKDAY}`, (day, today) => createDay(getWeekdayOffset(day, today) + 1)],
  [
    `(?:the )?(?:day|morning) after ${WEEKDAY}`,
    (day, today) => createDay(getPastWeekdayOffset(day, today) - 1),
  ],
  [`(?:last )?${WEEKDAY} nights?`, (day, today) => createNight(getPastWeekdayOffset(day, today))],
  [`(?:last|previous) ${WEEKDAY}`, (day, today) => createDay(getPastWeekdayOffset(day, today))],
  [
    `${WEEKDAY}(?: morning(?! score))?(?: (?:of )?this week)?`,
    (day, today) => createDay(getWeekdayOffset(day, today)),
  ],
  ['(?:last|yesterday|past) nights?|overnight(?! vitals| heart)', () => createNight(1)],
  ['yesterday(?: morning(?! score))?', () => createDay(1)],
  [`${PAST} (\\d+) (?:days?|mornings)`, count => resolveRecentDays(Number(count), 'days')],
  [`${PAST} (\\d+) nights?`, count => resolveRecentDays(Number(count), 'nights')],
  [`${PAST} (24|48|72) hours`, hours => resolveRecentDays(Number(hours) / 24, 'days')],
  [`${PAST} (?:few|several) (days|nights)`, noun => resolveRecentDays(FEW_DAYS, noun)],
  ['([7-9]|\\d\\d+) (?:days?|nights)', count => resolveRecentDays(Number(count), 'days')],
  [
    '([2-6]) (?:day|night)(?= average| total| mean| trend)',
    count => resolveRecentDays(Number(count), 'days'),
  ],
  [
    'first ([2-6]) (?:days|nights)(?: of (?:the|this) week)?',
    count => createRange(6, 7 - Number(count)),
  ],
  ['(?:last |this |the )?weekends?', resolveWeekend],
  [
    'week ?days?|(?:week|school) ?nights?|work ?(?:week|days?)|(?<=than |vs |or )during the week',
    resolveWeekdays,
  ],
  [
    '(?:the )?(?:first half|start|beginning) of (?:the|this) week|(?:early|earlier) (?:in the|this) week',
    () => createRange(6, 4),
  ],
  [
    '(?:the )?(?:(?:second|last) half(?: of (?:the|this) week)?|end of (?:the|this) week)',
    () => createRange(2, 0),
  ],
  ['(?:the )?middle of (?:the|this) week|mid ?week', () => createRange(4, 2)],
  ['(?:the|this) (?:last|past) week|past week', () => THIS_WEEK],
  ['(?:the )?(?:(?:last|previous|prior) weeks?|week before)', () => PREVIOUS_WEEK],
  [
    '(?:this |the |my |all )?(?:whole )?weeks?|weekly(?! summary)|lately|recently|these days',
    () => THIS_WEEK,
  ],
  ['today|this morning|(?:right )?now|currently|at the moment', () => TODAY],
];

/** In order of precedence: the words that one rule matches are hidden from the later ones. */
export const PERIOD_RULES = RULES.map(([source, resolve]) => ({
  pattern: new RegExp(`\\b(?:${source})\\b`, 'g'),
  resolve,
}));
