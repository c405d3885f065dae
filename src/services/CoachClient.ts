import type { CoachRequest, CoachResponse } from '../../contracts/coach';

export type CoachResult =
  | ({ status: 'answered' } & CoachResponse)
  | { status: 'dailyLimit'; retryAfterSec: number | null }
  | { status: 'timeout' | 'network' | 'server' };

export interface CoachClient {
  /** Resolves with the failure instead of rejecting. */
  sendQuestion(request: CoachRequest): Promise<CoachResult>;
}
