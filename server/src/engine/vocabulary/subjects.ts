import type { CoachMetric } from '../../../../contracts/coach';

// Every vocabulary table lists phrases separated by commas. "(a|b|)" is a choice that may be empty.

// Phrases match by stem, after the rewrites in rewrites.ts. Where subjects overlap, the longest wins.

export const METRIC_PHRASES: Record<CoachMetric, string> = {
  stress: `stress, destress, score, scores, grade, recovery, recover, readiness, calmest, calmer, chillest, number on (the|my) (dashboard|home screen|watch), (big|main) number,
    (stress|morning|recovery|readiness) (score|scores|level|number|rating),
    (most|least|more|less|how|well|am i) (relaxed|calm|rested|tense|chill)`,
  averageStress: `average stress meaning, (all day|daytime|whole day) (average|) stress, stress (during|throughout|across) the day`,
  hrvMs: `hrv, hrv score, sdnn, rmssd, (heart rate|heart|heartbeat|hr|) variability,
    heart (rate|) (variation|variance)`,
  restingHr: `rhr, hr, pulse, heartbeat, heart (rate|beat), resting (heart rate|heart|hr|pulse|rate|bpm)`,
  sleepMin: `sleep, slept, asleep, shuteye, shut eye, kip, zzz, oversleep, overslept,
    after (a|) (short|bad|poor|good|long|late) (night|nights)`,
  deepMin: `deep, deepest, (deep|deeper|deepest|slow wave|restorative) sleep, slow wave, sws,
    (sleep|slept) (deep|deeper|deeply|more deeply)`,
  remMin: `rem, (rem|dream) sleep, rapid eye movement`,
  coreMin: `core, (core|light) sleep`,
  awakeMin: `awake, awake in bed, restless, (restless|disturbed|broken|interrupted) (sleep|night), toss and turn`,
  inBedMin: `in bed`,
  sleepQuality: `sleep (quality|score|scores|rating|quality score), quality (of|of my|) sleep, quality`,
  steps: `steps, walk, pedometer, stepcount, footsteps`,
  activeKcal: `calories, (active|move|activity) (energy|calories), energy (burned|burnt|expenditure),
    energy (did|have|do) i (burn|use), move ring`,
  exerciseMin: `exercise, workout, work out, train, cardio, active (minutes|time), minutes of activity`,
  standH: `stand, stood, on my feet`,
  daylightMin: `daylight, day light, sun, sunlight, sunshine, sunniest, outside, outdoors, fresh air,
    (natural|morning|bright) light, light exposure`,
  mindfulMin: `mindful, mindfulness, meditate, breathing (minutes|time), minutes of breathing`,
  noiseDb: `noise, noisy, noisier, noisiest, loud, louder, loudest, quiet, quieter, quietest, decibels,
    sound (level|exposure), (ambient|environmental) sound`,
  waterMl: `water, hydration, dehydrated, fluids, h2o`,
  caffeineMg: `caffeine, caffeinated, coffee, espresso, latte, cappuccino, americano, tea, matcha, cola,
    cold brew, energy drink, red bull, decaf, pre workout`,
};

/** Words that suggest a metric only when the question names none. */
export const IMPLIED_METRIC_PHRASES = {
  sleepMin: `night, nights, (much|enough|of|more|less|most|least)  rest`,
  steps: `active, move, movement, lazy, laziest, sedentary, busiest`,
  activeKcal: `burn, burnt, kcal`,
  waterMl: `drink, drank, drunk, ml, liters, oz`,
  caffeineMg: `mg`,
  hrvMs: `ms`,
  restingHr: `bpm, my heart`,
  noiseDb: `db`,
} satisfies Partial<Record<CoachMetric, string>>;

export const TOPIC_PHRASES = {
  training: `train, workout, work out, exercise, gym, run, jog, lift, weights, cardio, hiit, intervals,
    crossfit, swim, bike, cycling, ride, hike, race, marathon, sport, tennis, football, soccer, yoga,
    (spin|boxing) class, (leg|chest|rest|recovery|easy) day, day off, take it easy, go (hard|easy|all out), take (a|) rest,
    push (myself|it|hard|harder), overtrain, overdoing, (i|to|or) rest, (hard|heavy|intense|big|tough|strength|long) (session|effort|class), deload, i push, squat, deadlift,
    sprint, tempo, speed work, pilates, peloton, rowing, climbing, bouldering, (i|to) play, basketball, padel, pickleball, golf, ski, intensity,
    (do|for) a (5000|10000)`,
  trainingPlan: `how often (should i|do i need to|to) (exercise|train|work out|run|lift|rest),
    rest days, (exercise|train|work out|workout|run) (before bed|at night|in the evening|late),
    best time (of day|) (to|for) (a|) (exercise|train|work out|workout|run)`,
  fallingAsleep: `(fall|get to|getting to|go to) (asleep|sleep), (cant|couldnt|trouble|struggle to|unable to) sleep,
    (drift|nod) off, wind down, lying awake, (bedtime|evening|night|sleep) (routine|hygiene),
    (do|avoid|phone|screens|tv|screen time) (before|in) bed, blue light`,
  nightWaking: `(keep|kept|stop|always) waking, (wake|woke) up (at|around) oclock, wake up (at night|in the night|so much|so often|too early),
    middle of the night, stay asleep, sleep through, restless, tossing, back to sleep`,
  bedtime: `bedtime, bed time, (go|get|head) to bed, (time|when) should i (go to|) sleep, sleep schedule,
    early night, jet lag, jetlag`,
  calming: `calm, relax, unwind, chill, anxious, anxiety, nervous, nerves, overwhelmed, panic, panicking,
    panicky, freaking out, on edge, wound up, worked up, tense, frazzled, jittery, overthinking, angry,
    spiraling, (mind|thoughts) (is|are|) racing, racing (mind|thoughts), (switch|shut|turn) off my (mind|brain), (wont|cant) (switch|shut) off, decompress,
    settle down, cool off, my mind off, clear my head, blow off steam, take the edge off, cant stop worrying, upset, shaking, scared, frustrated, irritable, under pressure, losing it, meltdown, ground myself`,
  lowMood: `sad, lonely, unhappy, miserable, crying, feel (so|really|a bit|) (down|low|blue), unmotivated`,
  tiredness: `tired, (wake|woke) up (tired|exhausted|groggy), zombie, shattered, lethargic, foggy, tiredness, exhausted, fatigue, drained, sleepy, groggy, sluggish, knackered,
    (worn|wiped|burned|burnt) out, burnout, run down, (no|low|more|my) energy, energetic,
    feel (so|really|) (awful|terrible|rough|off|bad|like crap)`,
  breathing: `breathe, breathwork, deep breath, breathing (exercise|technique|pattern|session)`,
  alcohol: `alcohol, beer, wine, whisky, whiskey, vodka, gin, tequila, cocktail, booze, liquor, pint,
    nightcap, glass of (red|white|bubbly), champagne, prosecco, cider, rum, margarita, happy hour, pub, sober, hangover, hungover, (a|few|for|some|2|3|4|5) drinks, (will|does) drinking (affect|hurt|ruin|lower), (out|go|went) drinking, (got|get|was) drunk`,
  nap: `nap, siesta, snooze, doze`,
};

/** Phrases that contain a subject's word without being about that subject. */
export const IDIOM_PHRASES = {
  idiom: `(stand|stood) (out|for), cant stand, where (do|) i stand, (you|app|it) work out, how do you work out, is (it|that) worked out,
    walk me through, (what|next|first) steps (can|should|do|to), next step, step by step, deep dive,
    in the long run, run (me|) through, running (low|on), outside (of|my|the range)`,
};
