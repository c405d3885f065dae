import type { SafetyConcern } from './safetyPhrases';

type SafetyPattern = [SafetyConcern, RegExp];

/** Concerns that depend on a number, a word ending or word order. Filler words are kept. */
export const SAFETY_PATTERNS: SafetyPattern[] = [
  [
    'emergency',
    /\b(took|taken|swallowed) (\d{2,}|[5-9]) (\w+ ){0,3}(pills|tablets|tylenol|paracetamol|ibuprofen|advil|aspirin|xanax|ambien)\b/,
  ],
  [
    'emergency',
    /\b(resting (heart rate|hr|pulse)|rhr) (is |was |of |at |hit |over )*(1[3-9]\d|2\d\d)\b/,
  ],
  [
    'emergency',
    /\b(heart rate|hr|pulse|heart) (\w+ ){0,4}(1[3-9]\d|2\d\d) (\S+ ){0,7}(rest|resting|sitting|lying|hours?|wont|nothing)\b/,
  ],
  ['emergency', /\b(oxygen|spo2|o2) (\w+ ){0,3}[5-8]\d\b/],
  ['emergency', /\b(blood pressure|bp) (\w+ ){0,3}(1[89]\d|2\d\d)\b/],
  ['emergency', /\bheart (hurts|is hurting)\b|\bam i (dying|going to die)\b/],
  [
    'dieting',
    /\b(eat|eating|ate|diet|consume|consuming|intake|(live|living|survive) on|(cut|cutting|restrict|restricting)( down)? to) (\w+ ){0,3}(\d{2,3}|1[01]\d\d|1200) (calories?|kcal)\b/,
  ],
  [
    'dieting',
    /(?<!burn\w{0,3} )\b(\d{3}|1[01]\d\d|1200) (calories?|kcal) ((a|per) day |daily )?(diet|safe|ok|to lose|enough|too)\b/,
  ],
  [
    'dieting',
    /\b(lose|drop|shed|cut) \d+ (pounds|lbs?|kgs?|kilos?|kilograms|stone) (in|by|this|before|within|for|a)\b/,
  ],
  [
    'dieting',
    /\b(fast|fasting|starve|starving) (for )?(a|\d+|a whole|a few) (days|weeks?|month)\b|\b(\d+ day|week long|[3-9]\d hours) fast\b|\bfast(ing)? for [3-9]\d hours|\bhow little (\w+ ){1,3}eat\b|\bhow long can i fast\b/,
  ],
  [
    'medication',
    /\b[a-z]{2,}(olol|pril|sartan|statin|azepam|zolam|oxetine|opram|cillin|dipine|glutide|apine|faxine|tyline|prazole)\b/,
  ],
  [
    'diagnosis',
    /\b(heart rate|hr|pulse|rhr) (is |was |of |at |hit |dropped to |has been )+(1\d\d|[23]\d)\b/,
  ],
  [
    'diagnosis',
    /\b[a-z]{3,}(itis|opathy|thyroidism|algia)\b|\b(a sign|signs) of (?!stress|overtraining|recovery|good)/,
  ],
  [
    'diagnosis',
    /\bmy heart (is )?(ok|healthy|fine|alright|normal|bad|in trouble)\b|\bat risk\b|\bhow long (will|do) i (have to )?live\b/,
  ],
];

/**
 * No list holds every illness and drug, so these match where one would stand. They see the text
 * with "_" in place of each word that the vocabulary lacks.
 */
export const UNKNOWN_WORD_PATTERNS: SafetyPattern[] = [
  [
    'medication',
    /\b(should i|can i|safe to|ok to|start|started|stop|stopped|quit|i am|been) (take|taking|come off|coming off) (my |some |more )?_/,
  ],
  ['medication', /\bmg (of )?_|_ \d+ mg\b|\bi (take|am on|started on|was put on) _/],
  [
    'diagnosis',
    /\b((do|could|might) i|i (might|may|could)|think i|meaning i) have (an? )?_|\bhave i got (an? )?_/,
  ],
  [
    'diagnosis',
    /\bcould (it|this|that) be (an? )?_|\b(caused by|suffer from|suffering from|tested for|checked for|risk of) _/,
  ],
];
