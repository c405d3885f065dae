import { z } from 'zod/v3';

import { BREATHING_PATTERNS } from '../src/domain/breathing/breathingSession';
import { INTAKE_KINDS, isValidIntakeAmount } from '../src/domain/intake/intakeLog';
import { GRADES, MAX_STRESS } from '../src/domain/stress/grade';

// ios/WatchCore declares the same messages. Both sides are tested against contracts/fixtures.
export const WATCH_PROTOCOL_VERSION = 1;

const versionSchema = z.literal(WATCH_PROTOCOL_VERSION);
const epochMsSchema = z.number().int().safe().nonnegative();
const entryIdSchema = z
  .string()
  .uuid()
  .refine(id => id === id.toLowerCase());

const readingSchema = z.object({
  stress: z.number().int().min(0).max(MAX_STRESS),
  grade: z.enum(GRADES),
  /** The latest HRV sample, which can be newer than the samples of the score. */
  hrvMs: z.number().min(1).max(500),
  /** The time of the `hrvMs` sample. */
  updatedAtMs: epochMsSchema,
  isCalibrating: z.boolean(),
});

const stateSchema = z.object({
  version: versionSchema,
  type: z.literal('state'),
  /** Increases with every message, also when the phone's clock moves back. */
  sentAtMs: epochMsSchema,
  units: z.enum(['ml', 'oz']),
  reading: readingSchema.optional(),
  /** The time of the latest "Delete all app data". Every later state repeats it. */
  resetAtMs: epochMsSchema.optional(),
});

const acknowledgementSchema = z.object({
  version: versionSchema,
  type: z.literal('acknowledgement'),
  entryIds: z.array(entryIdSchema),
});

const entryFields = {
  version: versionSchema,
  id: entryIdSchema,
  /** The `resetAtMs` of the watch's state when it created the entry. */
  knownResetAtMs: epochMsSchema.optional(),
};

const intakeEntrySchema = z
  .object({
    ...entryFields,
    type: z.literal('intake'),
    kind: z.enum(INTAKE_KINDS),
    /** Milliliters of water or milligrams of caffeine, whatever `units` is. */
    amount: z.number(),
    atMs: epochMsSchema,
  })
  .refine(({ kind, amount }) => isValidIntakeAmount(kind, amount));

const breathingEntrySchema = z.object({
  ...entryFields,
  type: z.literal('breathingSession'),
  pattern: z.enum(BREATHING_PATTERNS),
  durationSec: z.number().int().nonnegative(),
  startedAtMs: epochMsSchema,
  completed: z.boolean(),
});

const stateRequestSchema = z.object({
  version: versionSchema,
  type: z.literal('stateRequest'),
  /** The `sentAtMs` of the watch's state, which the next state must exceed. 0 if it has none. */
  lastSentAtMs: epochMsSchema,
});

const phoneMessageSchema = z.union([stateSchema, acknowledgementSchema]);

const watchMessageSchema = z.union([intakeEntrySchema, breathingEntrySchema, stateRequestSchema]);

export type SharedReading = z.infer<typeof readingSchema>;
export type StateMessage = z.infer<typeof stateSchema>;
export type WatchIntakeEntry = z.infer<typeof intakeEntrySchema>;
export type WatchBreathingEntry = z.infer<typeof breathingEntrySchema>;
export type WatchEntry = WatchIntakeEntry | WatchBreathingEntry;

/** A message from the phone to the watch. */
export type PhoneMessage = z.infer<typeof phoneMessageSchema>;

/** A message from the watch to the phone. */
export type WatchMessage = z.infer<typeof watchMessageSchema>;

/** The dictionary that WatchConnectivity transfers. */
export type Payload = Record<string, unknown>;

/** Wraps `message` as a JSON string, which the bridge and property lists cannot alter. */
export function encodePayload(message: PhoneMessage | WatchMessage): Payload {
  return { json: JSON.stringify(message) };
}

function decodePayload<Message>(schema: z.ZodType<Message>, { json }: Payload): Message | null {
  if (typeof json !== 'string') {
    return null;
  }
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

/** Returns null if `payload` is malformed or has an unknown version or type. */
export function decodePhoneMessage(payload: Payload): PhoneMessage | null {
  return decodePayload(phoneMessageSchema, payload);
}

/** Returns null if `payload` is malformed or has an unknown version or type. */
export function decodeWatchMessage(payload: Payload): WatchMessage | null {
  return decodePayload(watchMessageSchema, payload);
}

/**
 * Returns true if `entry` was created before the reset at `resetAtMs`. An entry that knows the
 * reset is newer than it whatever its timestamp, because the clock can move back.
 */
export function isDeletedByReset(entry: WatchEntry, resetAtMs: number | null): boolean {
  if (resetAtMs === null || entry.knownResetAtMs === resetAtMs) {
    return false;
  }
  return (entry.type === 'intake' ? entry.atMs : entry.startedAtMs) <= resetAtMs;
}
