import closeWithGrace from 'close-with-grace';
import { z } from 'zod/v3';

import { buildServer } from './buildServer';
import type { CoachEngine } from './CoachEngine';
import { readEnvironment } from './readEnvironment';

const SHUTDOWN_TIMEOUT_MS = 10_000;

const environmentSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65_535).default(8787),
  HOST: z.string().min(1).default('127.0.0.1'),
});

/** Listens on HOST and PORT until a signal arrives, then finishes the requests in progress. */
export async function startServer(engine: CoachEngine): Promise<void> {
  const { PORT, HOST } = readEnvironment(environmentSchema);
  const server = await buildServer({ engine, logStream: process.stdout });

  // A keep-alive connection that is busy when the server closes would otherwise stay open after it.
  server.addHook('onSend', (_, reply, payload, done) => {
    if (!server.server.listening) {
      reply.header('connection', 'close');
    }
    done(null, payload);
  });

  // The library's own logger would print an error's message, which can quote a request.
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: false }, async ({ err, signal }) => {
    server.log[err ? 'fatal' : 'info']({ err, signal }, 'shutting down');
    await server.close();
  });

  await server.listen({
    port: PORT,
    host: HOST,
    listenTextResolver: address =>
      `listening on port ${address.slice(address.lastIndexOf(':') + 1)}`,
  });
}

/** No request has been read at startup, so the error's message is safe to print. */
export function exitOnStartupError(error: unknown): never {
  console.error(`The server failed to start. ${String(error)}`);
  process.exit(1);
}
