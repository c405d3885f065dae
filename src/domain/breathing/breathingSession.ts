import type { LocalDate } from '../dates/localDate';

export const BREATHING_PATTERNS = ['box', '478', 'slow'] as const;

export type BreathingPattern = (typeof BREATHING_PATTERNS)[number];

export interface BreathingSession {
  id: string;
  date: LocalDate;
  pattern: BreathingPattern;
  /** The time actually spent breathing, without pauses. */
  durationSec: number;
  startedAtMs: number;
  completed: boolean;
  device: 'phone' | 'watch';
}
