import { REQUEST_BODY, startTestServer } from '../test/startTestServer';

const PRIVATE_VALUES = /How did I sleep|3f0c1a52|56\.4321|2027-01-08|127\.0\.0\.1/;

function expectNoPrivateValues(logLines) {
  expect(logLines).not.toEqual([]);
  expect(logLines.join('')).not.toMatch(PRIVATE_VALUES);
}

describe('logging', () => {
  it('logs only the route, status and duration of a request', async () => {
    const { postQuestion, logLines } = await startTestServer();
    await postQuestion();
    expect(logLines.map(line => JSON.parse(line))).toEqual([
      {
        level: 30,
        time: expect.any(Number),
        pid: process.pid,
        hostname: expect.any(String),
        reqId: 'req-1',
        method: 'POST',
        route: '/coach',
        statusCode: 200,
        durationMs: expect.any(Number),
        msg: 'request completed',
      },
    ]);
  });

  it.each([
    ['an unknown field', JSON.stringify({ ...REQUEST_BODY, 'How did I sleep': 1 })],
    ['malformed JSON', JSON.stringify(REQUEST_BODY).slice(0, -1)],
    ['an oversized body', JSON.stringify(REQUEST_BODY).padEnd(20_000)],
  ])('logs no private value for %s', async (_, payload) => {
    const { postPayload, logLines } = await startTestServer();
    await postPayload(payload);
    expectNoPrivateValues(logLines);
  });

  it('logs no private value for a rate-limited request', async () => {
    const { postQuestion, logLines } = await startTestServer();
    await Promise.all(Array.from({ length: 31 }, () => postQuestion()));
    expectNoPrivateValues(logLines);
  });

  it('does not log the URL of an unknown route', async () => {
    const { sendRequest, logLines } = await startTestServer();
    await sendRequest(`/${REQUEST_BODY.installId}?hrvMs=56.4321`);
    expectNoPrivateValues(logLines);
  });

  it.each([
    ['in its message', question => new Error(`Cannot parse\n    at ${question}`)],
    ['in a property', question => Object.assign(new Error('Cannot parse'), { question })],
    ['as a thrown string', question => question],
  ])('logs no question that an engine error carries %s', async (_, createError) => {
    const engine = { answerQuestion: question => Promise.reject(createError(question)) };
    const { postQuestion, logLines } = await startTestServer(engine);
    await postQuestion();
    expectNoPrivateValues(logLines);
  });

  it('logs the type and call sites of an engine error', async () => {
    const engine = { answerQuestion: () => Promise.reject(new RangeError('Invalid index')) };
    const { postQuestion, logLines } = await startTestServer(engine);
    await postQuestion();
    expect(JSON.parse(logLines[0]).err).toMatchObject({
      type: 'RangeError',
      stack: expect.stringContaining('logging.test.ts'),
    });
  });
});
