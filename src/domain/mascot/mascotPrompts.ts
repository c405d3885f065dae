import type { DailyMetrics } from '../metrics/dailyMetrics';
import { isPartialSleep } from '../sleep/sleepNight';
import { SHORT_SLEEP_MIN } from '../sleep/sleepQuality';
import { getGrade, type Grade } from '../stress/grade';

const WORKOUT_MIN = 30;
const NOTABLE_CHANGE_POINTS = 10;
const SEDENTARY_STEP_COUNT = 3000;
const HIGH_CAFFEINE_MG = 240;
const LOW_DAYLIGHT_MIN = 15;
const LOW_WATER_ML = 750;
const EVENING_START_HOUR = 18;

interface PromptContext {
  stress: number;
  isFromLastEvening: boolean;
  previousStress: number | null;
  baselineStress: number | null;
  hour: number;
  day: DailyMetrics;
}

interface PromptRule {
  isRelevant: (context: PromptContext) => boolean;
  prompt: string;
}

const GRADE_PROMPTS: Record<Grade, { daytime: string; evening: string; tip: string }> = {
  Great: {
    daytime: 'Fully charged. A good day to aim high!',
    evening: 'What a day. Let’s end it just as well.',
    tip: 'Whatever we did yesterday, it worked.',
  },
  Good: {
    daytime: 'Feeling rested. Up for a long walk?',
    evening: 'A good day. Time to slow down a little.',
    tip: 'The same bedtime tonight will keep this going.',
  },
  Fair: {
    daytime: 'A typical day. Steady as we go.',
    evening: 'A steady day. Let’s have a quiet evening.',
    tip: 'Small breaks add up. How about a stretch?',
  },
  Poor: {
    daytime: 'I’m feeling it. Let’s take today gently.',
    evening: 'A heavy day. An early night will help.',
    tip: 'A stroll suits us better than a hard workout.',
  },
};

function hadShortNight({ day }: PromptContext): boolean {
  return day.sleepMin !== null && day.sleepMin < SHORT_SLEEP_MIN && !isPartialSleep(day);
}

function hadWorkout({ day }: PromptContext): boolean {
  return (day.exerciseMin ?? 0) >= WORKOUT_MIN;
}

/** Cycling and swimming add exercise minutes without steps. */
function isSedentary(context: PromptContext): boolean {
  const { steps } = context.day;
  return steps !== null && steps < SEDENTARY_STEP_COUNT && !hadWorkout(context);
}

/** The first relevant rule replaces the grade's own opening prompt. */
const OPENING_RULES: PromptRule[] = [
  {
    isRelevant: ({ hour }) => hour < 5 || hour >= 23,
    prompt: 'It’s late. Sleep is the best thing for us now.',
  },
  {
    isRelevant: ({ isFromLastEvening }) => isFromLastEvening,
    prompt: 'No reading yet, so I’m going by last evening.',
  },
  {
    isRelevant: ({ stress, baselineStress }) =>
      getGrade(stress) === 'Fair' &&
      baselineStress !== null &&
      stress - baselineStress >= NOTABLE_CHANGE_POINTS,
    prompt: 'A bit more tense than usual. Let’s pace ourselves.',
  },
  {
    isRelevant: context =>
      context.hour < 12 && getGrade(context.stress) === 'Poor' && hadShortNight(context),
    prompt: 'Rough night. Let’s take today gently.',
  },
  {
    isRelevant: ({ stress, previousStress, hour }) =>
      hour < EVENING_START_HOUR &&
      getGrade(stress) === 'Good' &&
      previousStress !== null &&
      previousStress - stress >= NOTABLE_CHANGE_POINTS,
    prompt: 'We bounced back since yesterday!',
  },
];

const FOLLOWING_RULES: PromptRule[] = [
  { isRelevant: hadShortNight, prompt: 'We’re short on sleep. Bed a bit earlier tonight?' },
  {
    isRelevant: ({ day }) => (day.caffeineMg ?? 0) >= HIGH_CAFFEINE_MG,
    prompt: 'That’s plenty of caffeine. Water next?',
  },
  { isRelevant: hadWorkout, prompt: 'Good workout. Rest is when it pays off.' },
  {
    isRelevant: context => context.hour >= 14 && context.hour < 21 && isSedentary(context),
    prompt: 'We’ve barely moved. Ten minutes outside?',
  },
  {
    isRelevant: ({ day, hour }) =>
      hour >= 7 && hour < 16 && (day.daylightMin ?? 0) < LOW_DAYLIGHT_MIN,
    prompt: 'My leaves would love some daylight.',
  },
  {
    isRelevant: ({ day, hour }) => hour >= 10 && hour < 21 && (day.waterMl ?? 0) < LOW_WATER_ML,
    prompt: 'I’m a little thirsty. Are you?',
  },
];

/** Returns the prompts that fit the day, the most relevant first. */
export function listMascotPrompts(context: PromptContext): string[] {
  const selectPrompts = (rules: readonly PromptRule[]) =>
    rules.filter(rule => rule.isRelevant(context)).map(rule => rule.prompt);
  const { daytime, evening, tip } = GRADE_PROMPTS[getGrade(context.stress)];
  const gradePrompt = context.hour >= EVENING_START_HOUR ? evening : daytime;
  const openingPrompt = selectPrompts(OPENING_RULES)[0] ?? gradePrompt;
  return [openingPrompt, ...selectPrompts(FOLLOWING_RULES), tip, 'One long breath out. Feel that?'];
}
