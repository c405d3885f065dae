import { randomUUID } from 'node:crypto';

import { FIXED_REPLY } from '../test/fixedReplyEngine';
import { REQUEST_BODY, startTestServer } from '../test/startTestServer';

const HOUR_MS = 3_600_000;
const [DAY] = REQUEST_BODY.summary.days;
const failingEngine = { answerQuestion: () => Promise.reject(new Error('internal detail')) };

afterEach(() => jest.restoreAllMocks());

describe('POST /coach', () => {
  it("returns the engine's response", async () => {
    const { postQuestion } = await startTestServer();
    const response = await postQuestion();
    expect([response.statusCode, response.body]).toEqual([200, { reply: FIXED_REPLY }]);
  });

  it('passes only the question and the summary to the engine', async () => {
    const answerQuestion = jest.fn(() => ({ reply: FIXED_REPLY }));
    const { postQuestion } = await startTestServer({ answerQuestion });
    await postQuestion();
    expect(answerQuestion.mock.calls).toEqual([['How did I sleep?', REQUEST_BODY.summary]]);
  });

  it.each([
    [{ age: 34 }, 'age: Unknown field'],
    [{ summary: { days: [{ ...DAY, tags: [] }] } }, 'summary.days.0.tags: Unknown field'],
    [
      { summary: { days: [{ ...DAY, stress: 101 }] } },
      'summary.days.0.stress: Number must be less than or equal to 100',
    ],
    [{ question: '  ' }, 'question: Must not be blank'],
    [{ question: 'a'.repeat(1001) }, 'question: String must contain at most 1000 character(s)'],
    [{ installId: undefined }, 'installId: Required'],
  ])('returns 400 and names the invalid field (%#)', async (overrides, expectedMessage) => {
    const { postQuestion } = await startTestServer();
    const response = await postQuestion(overrides);
    expect([response.statusCode, response.body.message]).toEqual([400, expectedMessage]);
  });

  it.each(['', '{"question":', 'null', '[]'])('returns 400 for the body %p', async payload => {
    const { postPayload } = await startTestServer();
    expect((await postPayload(payload)).statusCode).toBe(400);
  });

  it.each([
    [16_384, 200],
    [16_385, 413],
  ])('responds to a body of %d bytes with %d', async (byteCount, expectedStatus) => {
    const { postPayload } = await startTestServer();
    const response = await postPayload(JSON.stringify(REQUEST_BODY).padEnd(byteCount));
    expect(response.statusCode).toBe(expectedStatus);
  });

  it("returns 500 without the error's message when the engine fails", async () => {
    const { postQuestion } = await startTestServer(failingEngine);
    expect((await postQuestion()).body).toEqual({
      statusCode: 500,
      error: 'Internal Server Error',
      message: 'The request failed because of a server error',
    });
  });
});

describe('rate limit', () => {
  async function startServerAfterRequests(requestCount, { engine, overrides } = {}) {
    const testServer = await startTestServer(engine);
    for (let index = 0; index < requestCount; index++) {
      await testServer.postQuestion(overrides);
    }
    return testServer;
  }

  it('accepts the 30th request', async () => {
    const { postQuestion } = await startServerAfterRequests(29);
    expect((await postQuestion()).statusCode).toBe(200);
  });

  it('returns 429 for the 31st request, with the seconds until the window ends', async () => {
    const clock = jest.spyOn(Date, 'now').mockReturnValue(0);
    const { postQuestion } = await startServerAfterRequests(30);
    clock.mockReturnValue(23 * HOUR_MS);
    const response = await postQuestion();
    expect([response.statusCode, response.headers.get('retry-after')]).toEqual([429, '3600']);
  });

  it('resets 24 hours after the first request', async () => {
    const clock = jest.spyOn(Date, 'now').mockReturnValue(0);
    const { postQuestion } = await startServerAfterRequests(31);
    clock.mockReturnValue(24 * HOUR_MS);
    expect((await postQuestion()).statusCode).toBe(200);
  });

  it('counts two installs at one address separately', async () => {
    const { postQuestion } = await startServerAfterRequests(30);
    expect((await postQuestion({ installId: randomUUID() })).statusCode).toBe(200);
  });

  it('ignores the letter case of installId', async () => {
    const { postQuestion } = await startServerAfterRequests(30);
    const response = await postQuestion({ installId: REQUEST_BODY.installId.toUpperCase() });
    expect(response.statusCode).toBe(429);
  });

  it('does not count invalid requests', async () => {
    const { postQuestion } = await startServerAfterRequests(30, { overrides: { question: '' } });
    expect((await postQuestion()).statusCode).toBe(200);
  });

  it('does not count requests on which the engine failed', async () => {
    const { postQuestion } = await startServerAfterRequests(30, { engine: failingEngine });
    expect((await postQuestion()).statusCode).toBe(500);
  });

  it("keeps a counter beyond the plugin's default capacity of 5,000 keys", async () => {
    const { postQuestion } = await startServerAfterRequests(30);
    for (let index = 0; index < 5001; index++) {
      await postQuestion({ installId: randomUUID() });
    }
    expect((await postQuestion()).statusCode).toBe(429);
  });
});

describe('other routes', () => {
  it('returns ok from GET /health', async () => {
    const { sendRequest } = await startTestServer();
    const response = await sendRequest('/health');
    expect([response.statusCode, response.body]).toEqual([200, { status: 'ok' }]);
  });

  it('returns 404 for an unknown route', async () => {
    const { sendRequest } = await startTestServer();
    expect((await sendRequest('/coach')).statusCode).toBe(404);
  });
});
