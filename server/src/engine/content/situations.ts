import type { CoachMetric } from '../../../../contracts/coach';
import type { Situation } from '../vocabulary/situations';

interface SituationAdvice {
  answer: string;
  /** The metrics that are quoted as evidence. */
  metrics: readonly CoachMetric[];
  tip: string;
}

export const SITUATION_ADVICE: Record<Situation, SituationAdvice> = {
  shiftNap: {
    answer:
      'Before a night shift, nap for **about 90 minutes** in the afternoon, or **20 minutes** if time is short.',
    metrics: ['sleepMin'],
    tip: 'Set an alarm, and leave half an hour to wake up fully before you drive.',
  },
  shiftWork: {
    answer:
      'With shift work, **protect one main block of sleep**, whatever the clock says, in a dark, cool, quiet room. A nap before a night shift helps. Have your last caffeine about 8 hours before you plan to sleep.',
    metrics: ['sleepMin'],
    tip: 'Wear sunglasses on the way home, then use an eye mask and earplugs.',
  },
  newParent: {
    answer:
      'Broken nights with a little one are hard, and you can’t schedule them away. **Go for total rest, not a perfect night**: nap when you can, and share the wake-ups if someone can help.',
    metrics: ['sleepMin'],
    tip: 'Ask someone to cover one stretch, so that you get about four hours unbroken.',
  },
  travel: {
    answer:
      'Travel and clock changes often unsettle sleep and HRV for a few days. **Switch to local time at once**, and allow about a day for each hour of difference.',
    metrics: ['sleepMin'],
    tip: 'Get morning daylight after going east, and evening daylight after going west. Keep naps to 20 minutes.',
  },
  cycle: {
    answer:
      'I don’t have your cycle data, but it can matter: **HRV often dips and resting heart rate rises in the days before a period**, and sleep can be lighter.',
    metrics: ['hrvMs'],
    tip: 'Compare with the same point of your last cycle in Insights, and go by how you feel.',
  },
  hangover: {
    answer:
      'Alcohol tends to lower HRV and break up sleep, and only time clears it. **Keep today easy**, with water and a proper meal.',
    metrics: ['stress'],
    tip: 'Swap hard training for a walk outside, and get an early night.',
  },
  overtraining: {
    answer:
      'A week of numbers can’t confirm overtraining. The warning sign is **HRV below and resting heart rate above your usual for several days**, with heavy legs or poor sleep.',
    metrics: ['stress', 'hrvMs', 'restingHr'],
    tip: 'If that sounds like you, take two or three easy days. See a doctor if rest doesn’t help.',
  },
  taper: {
    answer:
      'I can’t write a race plan, but a usual taper **cuts your volume by about half and keeps a few short, brisk efforts**. The last two days are very easy.',
    metrics: ['hrvMs'],
    tip: 'Put sleep first in race week, and try nothing new.',
  },
  beginner: {
    answer:
      'Start small: **10 to 15 minutes of brisk walking on most days**, at a pace where you can still talk. Add a few minutes each week, toward 150 minutes of exercise a week.',
    metrics: [],
    tip: 'Pick a fixed time for it. If you have a health condition, check with a doctor first.',
  },
  fueling: {
    answer:
      'I don’t have your meals and can’t plan a diet. In general, keep food light before training, and **have carbohydrate and protein soon after it**. Finish dinner about three hours before bed, since late meals can lower HRV.',
    metrics: [],
    tip: 'Keep regular mealtimes, with a glass of water at each.',
  },
  fasting: {
    answer:
      '**Check with a doctor before you fast or cut out foods**, above all if you take medicine or have a health condition. It can move HRV and sleep either way, and I don’t have your meals.',
    metrics: [],
    tip: 'Keep training easy on days when you eat less, and stop if you feel weak or dizzy.',
  },
  heatAndCold: {
    answer:
      'Heat, cold, massage and stretching **can ease soreness and help you relax**, but they do less for recovery than sleep and easy days. I can’t tell from your data whether they work for you.',
    metrics: ['hrvMs'],
    tip: 'Try one for two weeks and watch your HRV. With a heart condition, ask a doctor before strong heat or cold.',
  },
  lightActivity: {
    answer:
      '**Gentle movement, such as an easy walk or swim, is fine on almost any day**, and often helps you recover.',
    metrics: ['stress'],
    tip: 'Keep a pace at which you can chat, outdoors if you can.',
  },
  catchUpSleep: {
    answer:
      'Extra sleep repays some of a short night, but a long lie-in shifts your body clock. **Go to bed earlier instead**, and get up within an hour of your usual time.',
    metrics: ['sleepMin'],
    tip: 'Add 30 minutes to the next few nights, or take a 20-minute nap after lunch.',
  },
  lessCaffeine: {
    answer:
      '**Cut caffeine gradually**, by about one cup every few days, to avoid headaches. Drop the day’s last cup first, since that helps your sleep most.',
    metrics: ['caffeineMg'],
    tip: 'Keep the ritual with decaf or herbal tea.',
  },
  screens: {
    answer:
      'Screens can delay sleep, through their light and by keeping your mind busy. **Give yourself a dim, screen-free half hour before bed.** I can’t tell your screen time from your data.',
    metrics: ['sleepMin'],
    tip: 'Charge your phone out of reach of the bed.',
  },
  bedroom: {
    answer:
      'Most people sleep best in a room that is **cool, dark and quiet**, at around 18 °C (65 °F).',
    metrics: ['sleepMin'],
    tip: 'Use an eye mask, earplugs or a fan for what you can’t change.',
  },
  workload: {
    answer:
      'When the pressure won’t let up, **short, regular pauses** bring stress down more than one long break.',
    metrics: ['stress'],
    tip: 'Between tasks, stand up and breathe in for 5 seconds and out for 5, for a minute. Set a time to stop for the day.',
  },
  mornings: {
    answer:
      'Good mornings start with **one wake time for every day, then daylight** within the first hour.',
    metrics: ['sleepMin'],
    tip: 'Put the alarm across the room, and move bedtime earlier by 15 minutes at a time.',
  },
  afternoonSlump: {
    answer:
      'An afternoon dip is part of your body clock, and short sleep deepens it. **Daylight and a few minutes of movement** lift it without costing you sleep.',
    metrics: ['sleepMin'],
    tip: 'Walk outside after lunch, or nap for 20 minutes before 3 PM.',
  },
  timeToImprove: {
    answer:
      'After a hard day or a short night, your numbers often settle in **a day or two**. Lasting change takes **several weeks** of steady sleep and easy aerobic exercise.',
    metrics: ['hrvMs'],
    tip: 'Judge progress by the Month view in Insights, not by single days.',
  },
  raceDay: {
    answer:
      'Before a big day, **keep everything familiar**: light movement, your usual dinner and your usual bedtime. One nervous night rarely spoils a performance.',
    metrics: ['stress'],
    tip: 'Lay your things out early, then wind down with 4-7-8 breathing.',
  },
  decaf: {
    answer:
      '**Decaf and herbal tea are fine in the evening** for most people. Decaf has only a little caffeine, and most herbal teas have none.',
    metrics: ['caffeineMg'],
    tip: 'Keep the last cup small, so that it doesn’t wake you.',
  },
  cortisol: {
    answer:
      'I don’t have your cortisol: a watch can’t measure it. What calms your stress response is **regular sleep, easy movement and slow breathing**.',
    metrics: [],
    tip: 'Take 3 minutes to breathe in for 5 seconds and out for 5.',
  },
  fitness: {
    answer:
      'I can’t tell how fit you are from one week. The best sign here is **a resting heart rate that falls over months**.',
    metrics: ['restingHr', 'hrvMs'],
    tip: 'Aim for 150 minutes of moderate exercise a week.',
  },
  weather: {
    answer:
      '**Heat, humidity and altitude often raise resting heart rate and lower HRV** until your body adapts. I can’t tell the conditions from your data.',
    metrics: ['hrvMs'],
    tip: 'Drink more, and keep effort easy for the first few days.',
  },
  aging: {
    answer:
      '**HRV and deep sleep tend to fall with age**, but people of one age differ widely. I don’t have your age, and your own usual is the fairer guide.',
    metrics: ['hrvMs'],
    tip: 'Regular aerobic exercise and steady sleep help at any age.',
  },
  feelingVersusScore: {
    answer:
      '**How you feel comes first.** The score sees only your HRV and resting heart rate, so it can miss soreness, mood or an early cold.',
    metrics: ['stress'],
    tip: 'When the two disagree, start easy and decide after ten minutes.',
  },
  meditation: {
    answer:
      'Sit comfortably and **follow your breath for 3 minutes**. When your mind wanders, notice it and come back. That is the whole exercise.',
    metrics: ['mindfulMin'],
    tip: 'The Dashboard’s breathing exercises set the pace for you. Finished sessions count as mindful time.',
  },
};
