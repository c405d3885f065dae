import { coachRequestSchema, type CoachSummary } from '../../contracts/coach';

/** One value per date, from Saturday to Friday. Friday is today, so its totals are unfinished. */
const VALUES_BY_METRIC = {
  stress: [42, 68, 54, 44, 24, 35, 38],
  averageStress: [47, 63, 56, 49, 33, 41, 40],
  hrvMs: [53, 39, 47, 52, 66, 58, 56],
  averageHrvMs: [49, 37, 43, 48, 62, 54, 50],
  restingHr: [58, 64, 61, 59, 55, 56, 57],
  sleepMin: [465, 348, 402, 431, 488, 415, 452],
  deepMin: [64, 34, 48, null, 77, 55, 61],
  remMin: [104, 66, 85, null, 118, 92, 99],
  coreMin: [297, 248, 269, null, 293, 268, 292],
  awakeMin: [18, 41, 27, null, 12, 22, 15],
  inBedMin: [495, 400, 440, 460, 510, 450, 480],
  sleepQuality: [82, 55, 71, 78, 91, 75, 86],
  steps: [11420, 4310, 7850, 9120, 12680, 6540, 1240],
  activeKcal: [640, 290, 450, 520, 710, 380, 85],
  exerciseMin: [55, 8, 25, 36, 62, 18, 4],
  standH: [12, 8, 11, 13, 14, 10, 2],
  daylightMin: [95, 20, 35, 48, 70, 26, 6],
  mindfulMin: [null, null, 5, 10, 12, 3, null],
  noiseDb: [74, 58, 63, 65, 61, 67, 52],
  waterMl: [1500, 1250, 2000, 2250, 2500, 1750, 250],
  caffeineMg: [240, 160, 200, 120, 80, 100, 60],
};

const days = VALUES_BY_METRIC.stress.map((_, index) => ({
  date: `2027-01-0${index + 2}`,
  ...Object.fromEntries(
    Object.entries(VALUES_BY_METRIC).map(([metric, values]) => [metric, values[index]]),
  ),
}));

export const SAMPLE_SUMMARY: CoachSummary = coachRequestSchema.shape.summary.parse({
  days,
  baselines: { stress: 46, hrvMs: 51, restingHr: 60 },
  previousWeek: {
    stress: 49,
    hrvMs: 48,
    restingHr: 61,
    sleepMin: 407,
    deepMin: 50,
    remMin: 88,
    steps: 7400,
    activeKcal: 430,
    exerciseMin: 28,
    waterMl: 1600,
    caffeineMg: 180,
  },
});
