import type { LocalDate } from '../dates/localDate';

export type NudgeContext = 'morning' | 'midday' | 'evening';

export interface NudgeLog {
  /** The ID of the StressSample that triggered the nudge. */
  id: string;
  date: LocalDate;
  atMs: number;
  context: NudgeContext;
  stress: number;
}
