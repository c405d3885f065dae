import { buildServer } from '../src/buildServer';
import { fixedReplyEngine } from './fixedReplyEngine';

export const REQUEST_BODY = {
  installId: '3f0c1a52-8d1e-4b7a-9c55-0e6f2d7b9a41',
  question: 'How did I sleep?',
  summary: {
    days: [
      {
        date: '2027-01-08',
        stress: 38,
        hrvMs: 56.4321,
        restingHr: 57,
        sleepMin: 452,
        deepMin: 61,
        steps: 1240,
      },
    ],
  },
};

const runningServers = [];

afterEach(() => Promise.all(runningServers.splice(0).map(server => server.close())));

/** Starts a server on a free loopback port, and closes it after the current test. */
export async function startTestServer(engine = fixedReplyEngine) {
  const logLines = [];
  const server = await buildServer({ engine, logStream: { write: line => logLines.push(line) } });
  runningServers.push(server);
  const origin = await server.listen({ host: '127.0.0.1', port: 0 });
  logLines.length = 0;

  async function sendRequest(path, options) {
    const response = await fetch(origin + path, options);
    return { statusCode: response.status, headers: response.headers, body: await response.json() };
  }

  function postPayload(body) {
    const headers = { 'content-type': 'application/json' };
    return sendRequest('/coach', { method: 'POST', headers, body });
  }

  function postQuestion(overrides = {}) {
    return postPayload(JSON.stringify({ ...REQUEST_BODY, ...overrides }));
  }

  return { logLines, sendRequest, postPayload, postQuestion };
}
