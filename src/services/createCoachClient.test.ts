import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

import { createCoachClient } from './createCoachClient';

const SHORT_TIMEOUT_MS = 300;
const REQUEST = {
  installId: '0b1f6c1e-7d0a-4c55-9a39-5f0c2f6d8e11',
  question: 'How did I sleep?',
  summary: { days: [] },
};

let server;
let receivedRequests;

/** Sends REQUEST to a new loopback server that answers with `writeResponse`. */
async function sendQuestion(writeResponse, timeoutMs) {
  receivedRequests = [];
  server = createServer(async (request, response) => {
    receivedRequests.push({ method: request.method, url: request.url, body: await json(request) });
    writeResponse(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return createCoachClient(`http://127.0.0.1:${server.address().port}`, timeoutMs).sendQuestion(
    REQUEST,
  );
}

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

it('posts the request to /coach once, even if it fails', async () => {
  await sendQuestion(response => response.writeHead(503).end());

  expect(receivedRequests).toEqual([{ method: 'POST', url: '/coach', body: REQUEST }]);
});

it('returns the reply without unknown fields', async () => {
  const body = '{"reply":"Well.","suggestions":["Why?"],"status":"new"}';

  expect(await sendQuestion(response => response.end(body))).toEqual({
    status: 'answered',
    reply: 'Well.',
    suggestions: ['Why?'],
  });
});

it.each([
  [{ 'Retry-After': '3600' }, 3600],
  [{ 'Retry-After': 'tomorrow' }, null],
  [{}, null],
])('returns the daily limit for a 429 with the headers %j', async (headers, retryAfterSec) => {
  expect(await sendQuestion(response => response.writeHead(429, headers).end())).toEqual({
    status: 'dailyLimit',
    retryAfterSec,
  });
});

it.each([
  [400, ''],
  [500, ''],
  [200, '{"reply":""}'],
  [200, '<html>'],
])('returns a server failure for status %d with the body %j', async (statusCode, body) => {
  expect(await sendQuestion(response => response.writeHead(statusCode).end(body))).toEqual({
    status: 'server',
  });
});

it('returns a network failure when the connection closes', async () => {
  expect(await sendQuestion(response => response.destroy())).toEqual({ status: 'network' });
});

it.each([
  ['no response arrives', () => {}],
  ['the body never ends', response => response.write('{"reply":')],
])('returns a timeout when %s', async (_, writeResponse) => {
  expect(await sendQuestion(writeResponse, SHORT_TIMEOUT_MS)).toEqual({ status: 'timeout' });
});
