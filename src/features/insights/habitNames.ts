import type { Habit } from '../../domain/habits/habitExposures';

export const HABIT_NAMES: Record<Habit, string> = {
  alcohol: 'Alcohol',
  lateMeal: 'Late meal',
  illness: 'Illness',
  travel: 'Travel',
  stressfulDay: 'Stressful day',
  lateCaffeine: 'Caffeine after 2 PM',
  daylight: '30+ min daylight',
  exercise: '30+ min exercise',
  mindfulness: '5+ mindful min',
  earlyBedtime: 'Earlier bedtime',
};
