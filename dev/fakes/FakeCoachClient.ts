import { type CoachRequest, coachRequestSchema } from '../../contracts/coach';
import type { CoachClient, CoachResult } from '../../src/services/CoachClient';

export class FakeCoachClient implements CoachClient {
  /** Assign a pending promise to keep a request in flight. */
  result: CoachResult | Promise<CoachResult> = {
    status: 'answered',
    reply: 'Take it **easy** today.',
  };
  readonly requests: CoachRequest[] = [];

  sendQuestion(request: CoachRequest): Promise<CoachResult> {
    this.requests.push(request);
    // The server refuses a request that violates the contract.
    return Promise.resolve(
      coachRequestSchema.safeParse(request).success ? this.result : { status: 'server' },
    );
  }
}
