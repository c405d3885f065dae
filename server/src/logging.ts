import type { FastifyReply, FastifyRequest, FastifyServerOptions } from 'fastify';

export interface LogStream {
  write(line: string): void;
}

/** Keeps the type and the call sites. The message is dropped because it can quote the request. */
function serializeError(error: unknown) {
  if (!(error instanceof Error)) {
    return { type: typeof error, message: '', stack: '' };
  }
  const messageLineCount = error.message.split('\n').length;
  const callSites = (error.stack ?? '')
    .split('\n')
    .slice(messageLineCount)
    .filter(line => line.startsWith('    at '));
  return { type: error.name, message: '', stack: callSites.join('\n') };
}

export function createLoggerOptions(stream: LogStream): FastifyServerOptions['logger'] {
  return {
    stream,
    // Fastify's default `req` serializer includes the URL and the client's address.
    serializers: { err: serializeError, req: ({ method }) => ({ method }) },
  };
}

/** Logs the route pattern instead of the URL, which can contain anything. */
export function logResponse(request: FastifyRequest, reply: FastifyReply, done: () => void): void {
  request.log.info(
    {
      method: request.method,
      route: request.routeOptions.url,
      statusCode: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
    },
    'request completed',
  );
  done();
}
