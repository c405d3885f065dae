import type { CoachMetric } from '../../../../contracts/coach';
import type { Intent } from '../parse/classifyIntent';

/** Follow-up questions, keyed by their intent so that the one just asked can be left out. */
type Suggestions = Partial<Record<Intent, string>>;

export const NO_DATA_SUGGESTIONS = [
  'What is HRV?',
  'How is the score calculated?',
  'How can I sleep better?',
];

export const CALMING_SUGGESTIONS = ['What is box breathing?', 'How can I fall asleep faster?'];

export const GENERAL_SUGGESTIONS: Suggestions = {
  summary: 'How was my week?',
  value: 'How did I sleep last night?',
  explanation: 'What’s behind my score today?',
  advice: 'What should I focus on?',
};

const STRESS: Suggestions = {
  explanation: 'What’s behind my score today?',
  advice: 'Should I train today?',
  extreme: 'Which day was my calmest?',
  trend: 'Is my stress going up or down?',
};
const HRV: Suggestions = {
  trend: 'Is my HRV improving?',
  advice: 'How can I raise my HRV?',
  correlation: 'Does sleep affect my HRV?',
};
const SLEEP: Suggestions = {
  assessment: 'Am I getting enough sleep?',
  correlation: 'Does sleep affect my stress?',
  advice: 'How can I sleep better?',
  extreme: 'Which night did I sleep longest?',
};
const EXERCISE: Suggestions = {
  assessment: 'Am I exercising enough?',
  advice: 'Should I train today?',
  correlation: 'Does exercise help my sleep?',
};

export const SUGGESTIONS_BY_METRIC: Record<CoachMetric, Suggestions> = {
  stress: STRESS,
  averageStress: STRESS,
  hrvMs: HRV,
  averageHrvMs: HRV,
  restingHr: {
    assessment: 'Is my resting heart rate normal?',
    advice: 'How can I lower my resting heart rate?',
  },
  sleepMin: SLEEP,
  deepMin: { assessment: 'Do I get enough deep sleep?', advice: 'How can I get more deep sleep?' },
  remMin: { assessment: 'Do I get enough REM sleep?', advice: 'How can I get more REM sleep?' },
  coreMin: { definition: 'What is core sleep?', sleepStages: 'Show last night’s sleep stages' },
  awakeMin: { extreme: 'Which night was I awake the most?', advice: 'How can I stay asleep?' },
  inBedMin: SLEEP,
  sleepQuality: {
    definition: 'How is sleep quality calculated?',
    advice: 'How can I sleep better?',
  },
  steps: { assessment: 'Am I walking enough?', extreme: 'Which day did I walk the most?' },
  activeKcal: EXERCISE,
  exerciseMin: EXERCISE,
  standH: { assessment: 'Do I stand enough?', advice: 'How can I move more?' },
  daylightMin: {
    assessment: 'Do I get enough daylight?',
    correlation: 'Does daylight help my sleep?',
  },
  mindfulMin: { count: 'How many days did I meditate?', advice: 'Teach me a breathing exercise' },
  noiseDb: { extreme: 'Which day was the loudest?', correlation: 'Does noise affect my sleep?' },
  waterMl: { assessment: 'Am I drinking enough water?', advice: 'How can I drink more water?' },
  caffeineMg: {
    assessment: 'Am I having too much caffeine?',
    correlation: 'Does caffeine affect my sleep?',
  },
};
