import type { CoachMetric } from '../../../../contracts/coach';

/** For each habit that an explanation can name as unfavorable, the tip that addresses it. */
export const FACTOR_TIPS: Partial<Record<CoachMetric, string>> = {
  sleepMin: 'Head to bed 30 minutes earlier.',
  deepMin: 'Finish dinner about three hours before bed.',
  awakeMin: 'Keep your bedroom cool, dark and quiet.',
  caffeineMg: 'Have one coffee fewer, and none in the 8 hours before bed.',
  daylightMin: 'Get outside for 10 minutes in the morning.',
  averageStress: 'After a tense day, wind down with 4-7-8 breathing.',
};
