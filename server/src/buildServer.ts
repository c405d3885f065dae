import rateLimit from '@fastify/rate-limit';
import Fastify, { type FastifyInstance, type FastifyRequest, LogController } from 'fastify';
import type { ZodType } from 'zod/v3';

import {
  COACH_PATH,
  type CoachRequest,
  coachRequestSchema,
  MAX_BODY_BYTES,
  MAX_REQUESTS_PER_DAY,
} from '../../contracts/coach';
import { MS_PER_HOUR, MS_PER_SECOND } from '../../src/domain/dates/time';
import type { CoachEngine } from './CoachEngine';
import { createValidationError, handleError, sendError, sendServerError } from './errorResponses';
import { createLoggerOptions, logResponse, type LogStream } from './logging';

/** The capacity of the counters' LRU cache: 500,000 installs a day, plus 20%. */
const MAX_TRACKED_INSTALLS = 600_000;

const RATE_LIMIT_WINDOW_MS = 24 * MS_PER_HOUR;
const REQUEST_TIMEOUT_MS = 30 * MS_PER_SECOND;

interface ServerOptions {
  engine: CoachEngine;
  logStream: LogStream;
}

/** UUIDs are case-insensitive, so each spelling must reach the same counter. */
function getRateLimitKey(request: FastifyRequest): string {
  // The limiter is a preHandler, so the body has been validated.
  return (request.body as CoachRequest).installId.toLowerCase();
}

export async function buildServer({ engine, logStream }: ServerOptions): Promise<FastifyInstance> {
  const server = Fastify({
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    logger: createLoggerOptions(logStream),
    logController: new LogController({ disableRequestLogging: true }),
  });

  server.setValidatorCompiler<ZodType<unknown>>(({ schema }) => input => {
    const result = schema.safeParse(input);
    return result.success ? { value: result.data } : { error: createValidationError(result.error) };
  });
  server.setErrorHandler(handleError);
  server.setNotFoundHandler((_, reply) => sendError(reply, 404, 'Route not found'));
  server.addHook('onResponse', logResponse);

  await server.register(rateLimit, {
    global: false,
    max: MAX_REQUESTS_PER_DAY,
    timeWindow: RATE_LIMIT_WINDOW_MS,
    cache: MAX_TRACKED_INSTALLS,
    keyGenerator: getRateLimitKey,
  });
  // Called without options, createRateLimit and rateLimit share the plugin's store.
  const updateRateLimit = server.createRateLimit();

  server.get('/health', { logLevel: 'warn' }, () => ({ status: 'ok' }));

  server.post<{ Body: CoachRequest }>(
    COACH_PATH,
    { schema: { body: coachRequestSchema }, preHandler: server.rateLimit() },
    async (request, reply) => {
      try {
        return await engine.answerQuestion(request.body.question, request.body.summary);
      } catch (error) {
        await updateRateLimit(request, { refund: true });
        return sendServerError(reply, error);
      }
    },
  );

  return server;
}
