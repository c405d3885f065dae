import type { CoachMetric } from '../../../../contracts/coach';

export interface Advice {
  /** The general answer to "how do I improve this?" */
  answer: string;
  /** The metric that is quoted as evidence, where a number helps. */
  metric?: CoachMetric;
  heading: 'Try now' | 'Try today' | 'Try tonight' | 'Try this week' | 'If you drink';
  tips: readonly [string, string];
}

export const ADVICE = {
  sleep: {
    answer:
      'The surest way to sleep better is **a steady schedule**: the same bedtime and wake time, weekends too.',
    metric: 'sleepMin',
    heading: 'Try tonight',
    tips: [
      'Start winding down 30 minutes before bed, with dim lights and no screens.',
      'Keep your bedroom cool, dark and quiet.',
    ],
  },
  deepSleep: {
    answer:
      'You can’t force deep sleep, but **a regular bedtime, daytime exercise and no late alcohol** give it room.',
    metric: 'deepMin',
    heading: 'Try tonight',
    tips: [
      'Keep your bedroom cool and go to bed at your usual time.',
      'Finish dinner about three hours before bed.',
    ],
  },
  remSleep: {
    answer:
      'Most REM sleep comes in the last hours of the night, so **sleeping longer** is the best way to get more.',
    metric: 'remMin',
    heading: 'Try tonight',
    tips: [
      'Go to bed 30 minutes earlier, so your alarm cuts off less REM sleep.',
      'Skip alcohol, which holds REM sleep back.',
    ],
  },
  fallingAsleep: {
    answer:
      'Sleep comes more easily after **a quiet, dim half hour** that is the same every night.',
    metric: 'sleepMin',
    heading: 'Try tonight',
    tips: [
      'Put your phone away, then do a few rounds of 4-7-8 breathing in bed.',
      'Still awake after 20 minutes? Get up and do something calm until you feel sleepy.',
    ],
  },
  nightWaking: {
    answer:
      'Waking briefly is normal. Longer spells often follow **alcohol, a warm room or a late meal**.',
    metric: 'awakeMin',
    heading: 'Try tonight',
    tips: [
      'Keep the room cool, and drink less in the two hours before bed.',
      'If you wake, ignore the clock and breathe slowly. After 20 minutes, get up until you feel sleepy.',
    ],
  },
  bedtime: {
    answer:
      'Go to bed **about eight and a half hours before you need to be up**, and keep that time steady.',
    metric: 'sleepMin',
    heading: 'Try tonight',
    tips: [
      'Move your bedtime by 15 to 30 minutes a night, not all at once.',
      'Get daylight soon after waking to set your body clock.',
    ],
  },
  hrv: {
    answer: 'HRV rises over weeks with **regular sleep, easy aerobic exercise and less alcohol**.',
    metric: 'hrvMs',
    heading: 'Try today',
    tips: [
      'Do 5 minutes of slow breathing: 5 seconds in, 5 seconds out.',
      'Follow a hard training day with an easy one.',
    ],
  },
  restingHr: {
    answer:
      'Resting heart rate comes down over weeks of **regular aerobic exercise** and enough sleep.',
    metric: 'restingHr',
    heading: 'Try this week',
    tips: [
      'Keep alcohol and big meals away from bedtime.',
      'Fit in three 30-minute walks or rides at a pace where you can still talk.',
    ],
  },
  stress: {
    answer:
      'Your stress comes down when your body gets time to recover: **enough sleep, easy movement and short pauses**.',
    metric: 'stress',
    heading: 'Try today',
    tips: [
      'Take 3 minutes for slow breathing between two tasks.',
      'Walk outside for 10 minutes without your phone.',
    ],
  },
  calming: {
    answer:
      'Let’s slow things down. **Breathe in for 5 seconds and out for 5**, and keep going for a minute or two.',
    heading: 'Try now',
    tips: [
      'Start a breathing exercise from the Dashboard. Let your shoulders drop as you breathe out.',
      'Name five things you can see, then pick one small next step.',
    ],
  },
  lowMood: {
    answer:
      'I’m sorry you’re feeling this way. **Talking to someone you trust** helps, and so can a doctor or counselor if it lasts. If you ever feel unsafe, call your emergency number or a crisis line.',
    heading: 'Try today',
    tips: [
      'Message one person you feel at ease with.',
      'Step outside for a short walk in daylight.',
    ],
  },
  breathing: {
    answer:
      'Try **slow breathing**: sit comfortably, breathe in through your nose for 5 seconds, then out for 5, and repeat for 3 minutes. For focus, use **box breathing** (in 4, hold 4, out 4, hold 4). For sleep, use **4-7-8** (in 4, hold 7, out 8).',
    heading: 'Try now',
    tips: [
      'Start a 3-minute breathing exercise from the Dashboard.',
      'Tie a breathing session to something you do every day, such as lunch.',
    ],
  },
  evening: {
    answer:
      'The best thing you can do for tomorrow is **a full night’s sleep**: a light, early dinner, no alcohol and bed on time.',
    metric: 'sleepMin',
    heading: 'Try tonight',
    tips: ['Dim the lights 30 minutes before bed.', 'Finish with 4-7-8 breathing.'],
  },
  tiredness: {
    answer:
      'Tiredness most often follows **short or irregular sleep**, hard training or a run of stressful days. If it lasts for weeks, see a doctor.',
    metric: 'sleepMin',
    heading: 'Try today',
    tips: [
      'Get 10 minutes of daylight and a glass of water.',
      'Keep today’s effort light and go to bed a little earlier.',
    ],
  },
  caffeine: {
    answer:
      'Caffeine is fine for most adults **up to 400 mg a day, ending about 8 hours before bed**. Half of it is still in you after 5 hours.',
    metric: 'caffeineMg',
    heading: 'Try today',
    tips: [
      'Have your last coffee 8 hours before bed: 2 PM for a 10 PM bedtime.',
      'Make any late cup decaf or herbal tea.',
    ],
  },
  alcohol: {
    answer:
      'Alcohol tends to **lower HRV, raise resting heart rate and break up sleep**, even after one or two drinks. Tag the days you drink, and Habit effects in Insights will look for your own pattern.',
    metric: 'stress',
    heading: 'If you drink',
    tips: [
      'Keep it small, have it with food and stop three hours before bed.',
      'The day after, drink water and keep exercise easy.',
    ],
  },
  water: {
    answer:
      'The easiest way to drink enough water is **a glass at fixed moments**: on waking, with each meal and after exercise.',
    metric: 'waterMl',
    heading: 'Try today',
    tips: [
      'Keep a filled bottle where you can see it.',
      'Drink most of your water before the evening, so it doesn’t wake you.',
    ],
  },
  nap: {
    answer:
      'A nap works best at **10 to 20 minutes, before 3 PM**. Longer or later ones can leave you groggy and delay your sleep.',
    metric: 'sleepMin',
    heading: 'Try today',
    tips: [
      'Set an alarm before you lie down.',
      'If you can’t nap, a short walk in daylight lifts alertness too.',
    ],
  },
  daylight: {
    answer:
      'Aim for **about 30 minutes of daylight**, ideally in the morning. It sets your body clock, even under clouds.',
    metric: 'daylightMin',
    heading: 'Try today',
    tips: ['Take a drink or a call outside.', 'Walk outside for 10 minutes after lunch.'],
  },
  activity: {
    answer:
      'The activity that lasts is **a little more than you do now**, built into things you already do.',
    metric: 'steps',
    heading: 'Try today',
    tips: ['Take a brisk 10-minute walk after a meal.', 'Get up and move for a minute every hour.'],
  },
  trainingPlan: {
    answer:
      'Aim for **150 minutes of moderate exercise a week**, with one or two rest days. Any time of day works, as long as hard sessions end about three hours before bed.',
    metric: 'exerciseMin',
    heading: 'Try this week',
    tips: ['Put your hardest session on a Good or Great morning.', 'Keep the day after it easy.'],
  },
  noise: {
    answer:
      'Your noise level is set mostly by the loudest moments, so **shortening those** helps most.',
    metric: 'noiseDb',
    heading: 'Try today',
    tips: [
      'Take a few quiet minutes after time somewhere loud.',
      'Carry earplugs for concerts and loud commutes.',
    ],
  },
} satisfies Record<string, Advice>;

export const ADVICE_BY_METRIC: Record<CoachMetric, Advice> = {
  stress: ADVICE.stress,
  averageStress: ADVICE.stress,
  hrvMs: ADVICE.hrv,
  averageHrvMs: ADVICE.hrv,
  restingHr: ADVICE.restingHr,
  sleepMin: ADVICE.sleep,
  deepMin: ADVICE.deepSleep,
  remMin: ADVICE.remSleep,
  coreMin: ADVICE.sleep,
  awakeMin: ADVICE.nightWaking,
  inBedMin: ADVICE.sleep,
  sleepQuality: ADVICE.sleep,
  steps: ADVICE.activity,
  activeKcal: ADVICE.activity,
  exerciseMin: ADVICE.activity,
  standH: ADVICE.activity,
  daylightMin: ADVICE.daylight,
  mindfulMin: ADVICE.breathing,
  noiseDb: ADVICE.noise,
  waterMl: ADVICE.water,
  caffeineMg: ADVICE.caffeine,
};
