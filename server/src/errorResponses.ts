import { STATUS_CODES } from 'node:http';

import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { ZodError, ZodIssue } from 'zod/v3';

const MAX_REPORTED_ISSUES = 5;

function describeIssue(issue: ZodIssue): string[] {
  if (issue.code === 'unrecognized_keys') {
    return issue.keys.map(key => `${[...issue.path, key].join('.')}: Unknown field`);
  }
  return [`${issue.path.join('.') || 'body'}: ${issue.message}`];
}

/** Returns an error whose message names the invalid fields: "summary.days.0.stress: …". */
export function createValidationError({ issues }: ZodError): Error {
  return new Error(issues.flatMap(describeIssue).slice(0, MAX_REPORTED_ISSUES).join('; '));
}

export function sendError(reply: FastifyReply, statusCode: number, message: string): FastifyReply {
  return reply.code(statusCode).send({ statusCode, error: STATUS_CODES[statusCode], message });
}

export function sendServerError(reply: FastifyReply, error: unknown): FastifyReply {
  reply.log.error({ err: error }, 'request failed');
  return sendError(reply, 500, 'The request failed because of a server error');
}

export function handleError(error: FastifyError, _: FastifyRequest, reply: FastifyReply) {
  const { statusCode = 500 } = error;
  return statusCode < 500
    ? sendError(reply, statusCode, error.message)
    : sendServerError(reply, error);
}
