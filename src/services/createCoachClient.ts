import ky, { HTTPError, TimeoutError } from 'ky';

import { COACH_PATH, coachResponseSchema } from '../../contracts/coach';
import type { CoachClient, CoachResult } from './CoachClient';

const REQUEST_TIMEOUT_MS = 30_000;
const STATUS_TOO_MANY_REQUESTS = 429;

function getFailure(error: unknown): CoachResult {
  if (error instanceof TimeoutError) {
    return { status: 'timeout' };
  }
  // The body is not JSON.
  if (error instanceof SyntaxError) {
    return { status: 'server' };
  }
  if (!(error instanceof HTTPError)) {
    return { status: 'network' };
  }
  if (error.response.status !== STATUS_TOO_MANY_REQUESTS) {
    return { status: 'server' };
  }
  const retryAfterSec = Number(error.response.headers.get('Retry-After'));
  return { status: 'dailyLimit', retryAfterSec: retryAfterSec > 0 ? retryAfterSec : null };
}

export function createCoachClient(serverUrl: string, timeoutMs = REQUEST_TIMEOUT_MS): CoachClient {
  const server = ky.create({
    prefix: serverUrl,
    timeout: timeoutMs,
    totalTimeout: timeoutMs,
    retry: 0,
  });
  return {
    async sendQuestion(request) {
      try {
        const response = coachResponseSchema.safeParse(
          await server.post(COACH_PATH, { json: request }).json(),
        );
        return response.success ? { status: 'answered', ...response.data } : { status: 'server' };
      } catch (error) {
        return getFailure(error);
      }
    },
  };
}
