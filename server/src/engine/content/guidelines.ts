import type { CoachMetric } from '../../../../contracts/coach';
import { MAX_STRESS_BY_GRADE } from '../../../../src/domain/stress/grade';

interface Guideline {
  text: string;
  /** Daily limits in the contract's unit. Without either, only the user's own usual is a guide. */
  min?: number;
  max?: number;
}

export const RECOMMENDED_SLEEP_MIN = 7 * 60;
export const MAX_DAILY_CAFFEINE_MG = 400;

const STRESS_GUIDELINE = {
  text: 'Lower is calmer: up to 25 is Great, up to 45 Good, up to 65 Fair, and above that Poor. Fair is a typical day.',
  max: MAX_STRESS_BY_GRADE.Fair,
};

const HRV_GUIDELINE = {
  text: 'There is no single good HRV: it varies widely with age and between people. Being near or above your own usual is a good sign.',
};

/** General guidance for healthy adults. */
export const GUIDELINES: Record<CoachMetric, Guideline> = {
  stress: STRESS_GUIDELINE,
  averageStress: STRESS_GUIDELINE,
  hrvMs: HRV_GUIDELINE,
  averageHrvMs: HRV_GUIDELINE,
  restingHr: {
    text: 'Most adults rest at 60 to 100 bpm, and active people are often lower. Your own usual is the better guide.',
    min: 40,
    max: 100,
  },
  sleepMin: {
    text: 'Most adults need 7 to 9 hours of sleep a night.',
    min: RECOMMENDED_SLEEP_MIN,
    max: 9.5 * 60,
  },
  deepMin: {
    text: 'A watch typically records around 50 minutes of deep sleep, and it varies a lot from night to night.',
    min: 40,
  },
  remMin: { text: 'REM is usually 20 to 25% of a night, or about 85 to 120 minutes.', min: 85 },
  coreMin: {
    text: 'Core sleep usually fills half of the night or more, and has no target of its own.',
  },
  awakeMin: { text: 'Up to about 30 minutes awake in a night is ordinary.', max: 30 },
  inBedMin: {
    text: 'Sleeping 7 to 9 hours takes at least seven and a half hours in bed.',
    min: 7.5 * 60,
  },
  sleepQuality: { text: 'A sleep quality of 70 or more is a solid night.', min: 70 },
  steps: {
    text: 'About 7,000 to 10,000 steps a day brings most of the benefit of walking.',
    min: 7000,
  },
  activeKcal: {
    text: 'Active energy depends on your size and routine, so your own average is the best guide.',
  },
  exerciseMin: {
    text: 'The usual guidance is 150 minutes of moderate exercise a week, a little over 20 a day.',
    min: 21,
  },
  standH: { text: 'The watch’s default goal is 12 stand hours a day.', min: 12 },
  daylightMin: {
    text: 'About 30 minutes of daylight a day, ideally in the morning, helps set your body clock.',
    min: 30,
  },
  mindfulMin: { text: 'Five to ten mindful minutes on most days is a good habit.', min: 5 },
  noiseDb: {
    text: 'A daily average up to 70 dB is considered safe for hearing. Long spells above 85 dB are not.',
    max: 70,
  },
  waterMl: {
    text: 'Six to eight glasses of water a day (1.5 to 2 liters, or 50 to 68 oz) suits most adults, with more in heat or after exercise.',
    min: 1500,
  },
  caffeineMg: {
    text: 'Up to 400 mg of caffeine a day is fine for most adults, ideally ending 8 hours before bed.',
    max: MAX_DAILY_CAFFEINE_MG,
  },
};

/** What commonly moves each kind of metric. */
export const COMMON_INFLUENCES = {
  morning: 'sleep, alcohol, hard training, late meals, illness and mental strain',
  sleep: 'your schedule, late caffeine or alcohol, a warm room and a busy mind',
  total: 'your routine, and how much of the day was recorded',
  level: 'where you spend the day and what you do in it',
};
