// Metro does not tree-shake: minified, `zod/v3` is 72 KB, `zod/mini` 570 KB and `zod` 599 KB.
import { z } from 'zod/v3';

export const COACH_PATH = '/coach';

/** In UTF-16 code units, as `String.length` and a TextInput's `maxLength` count. */
export const MAX_QUESTION_LENGTH = 1000;
export const MAX_SUMMARY_DAYS = 7;
export const MAX_BODY_BYTES = 16 * 1024;
export const MAX_REQUESTS_PER_DAY = 30;
export const MAX_SUGGESTIONS = 3;

// A sleep session can span several dates, and is counted on one.
const MAX_DURATION_MIN = 7 * 24 * 60;

function createMetricSchema(minimum: number, maximum: number) {
  return z.number().min(minimum).max(maximum).nullable();
}

const stressSchema = createMetricSchema(0, 100);
const hrvSchema = createMetricSchema(1, 500);
const durationSchema = createMetricSchema(0, MAX_DURATION_MIN);

const metricsSchema = z.strictObject({
  /** The morning score. `hrvMs` and `restingHr` are the values it was computed from. */
  stress: stressSchema,
  hrvMs: hrvSchema,
  restingHr: createMetricSchema(25, 250),
  /** The night that ended on the date. */
  sleepMin: durationSchema,
  deepMin: durationSchema,
  steps: createMetricSchema(0, 500_000),
  /** The mean of all of the date's stress samples. */
  averageStress: stressSchema.optional(),
  /** The mean of all of the date's HRV samples. */
  averageHrvMs: hrvSchema.optional(),
  remMin: durationSchema.optional(),
  coreMin: durationSchema.optional(),
  awakeMin: durationSchema.optional(),
  inBedMin: durationSchema.optional(),
  sleepQuality: createMetricSchema(0, 100).optional(),
  activeKcal: createMetricSchema(0, 50_000).optional(),
  exerciseMin: durationSchema.optional(),
  standH: createMetricSchema(0, 48).optional(),
  daylightMin: durationSchema.optional(),
  mindfulMin: durationSchema.optional(),
  noiseDb: createMetricSchema(0, 200).optional(),
  waterMl: createMetricSchema(0, 200_000).optional(),
  caffeineMg: createMetricSchema(0, 100_000).optional(),
});

export const coachDaySchema = metricsSchema.extend({
  date: z
    .string()
    .date('Expected a calendar date as YYYY-MM-DD')
    .refine(date => date >= '1970', 'Expected a date from 1970 on'),
  /** The measured time behind `noiseDb`, which is its weight in averages. */
  noiseDurationMin: durationSchema.optional(),
});

const summarySchema = z.strictObject({
  /** In any order. The latest date is today, so send today even if all of its metrics are null. */
  days: z
    .array(coachDaySchema)
    .max(MAX_SUMMARY_DAYS)
    .refine(days => new Set(days.map(day => day.date)).size === days.length, 'Duplicate date'),
  /** The baselines of today's score. Omit them while calibrating. */
  baselines: metricsSchema
    .pick({ stress: true, hrvMs: true, restingHr: true })
    .partial()
    .optional(),
  /** Daily averages of the dates from 13 to 7 days before today. */
  previousWeek: metricsSchema.partial().optional(),
  /** The unit of water in replies, `ml` by default. `waterMl` is always in milliliters. */
  units: z.enum(['ml', 'oz']).optional(),
});

export const coachRequestSchema = z.strictObject({
  installId: z.string().uuid(),
  question: z.string().max(MAX_QUESTION_LENGTH).regex(/\S/, 'Must not be blank'),
  summary: summarySchema,
});

// Not strict, so that installed apps accept fields that a later server adds.
export const coachResponseSchema = z.object({
  /** Markdown: paragraphs, bold text and bullet lists. */
  reply: z.string().min(1),
  /** Follow-up questions that the coach can answer. */
  suggestions: z.array(z.string()).optional(),
});

export type CoachMetric = keyof z.infer<typeof metricsSchema>;
export type CoachDay = z.infer<typeof coachDaySchema>;
export type CoachSummary = z.infer<typeof summarySchema>;
export type CoachRequest = z.infer<typeof coachRequestSchema>;
export type CoachResponse = z.infer<typeof coachResponseSchema>;
