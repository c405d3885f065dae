import type { LocalDate } from '../dates/localDate';

export type CoachFailure =
  | { reason: 'timeout' | 'network' | 'server' | 'interrupted' }
  | { reason: 'dailyLimit'; resetAtMs: number | null };

export interface CoachMessage {
  id: string;
  date: LocalDate;
  role: 'user' | 'coach';
  text: string;
  atMs: number;
  /** Orders the conversation, which `atMs` cannot do after the clock moves back. */
  sequenceNumber: number;
  state: 'sending' | 'done' | 'error';
  /** Set when `state` is `error`. */
  failure: CoachFailure | null;
  /** Follow-up questions of a coach message. */
  suggestions: string[];
}
