import { parseTime } from '../../../test/helpers/samples';
import { restartServices, startTestServices } from '../../../test/helpers/testServices';
import { getLatestCoachMessages } from '../../database/coachQueries';
import { clearCoachHistory } from './clearCoachHistory';
import { retryCoachQuestion, saveCoachQuestion, sendCoachQuestion } from './sendCoachQuestion';

const ANSWER = { status: 'answered', reply: 'Rest.', suggestions: ['Why?'] };

let services;

async function askQuestion(text, result = ANSWER) {
  services.coachClient.result = result;
  const questionId = await saveCoachQuestion(services, text);
  await sendCoachQuestion(services, questionId);
  services.coachClient.result = ANSWER;
  return questionId;
}

async function getMessages() {
  return (await getLatestCoachMessages(services.database, 10)).reverse();
}

async function getTexts() {
  return (await getMessages()).map(message => message.text);
}

beforeEach(async () => {
  services = await startTestServices();
});

it('stores the trimmed question and its reply', async () => {
  await askQuestion(' Train? ');

  expect(await getMessages()).toMatchObject([
    { role: 'user', text: 'Train?', state: 'done' },
    { role: 'coach', text: 'Rest.', state: 'done', suggestions: ['Why?'] },
  ]);
});

it.each([
  ['blank', ' \n'],
  ['over 1,000 characters', 'a'.repeat(1001)],
])('rejects a question that is %s', async (_, text) => {
  await expect(saveCoachQuestion(services, text)).rejects.toMatchObject({ name: 'ZodError' });
});

it('sends the same install ID after the history is cleared', async () => {
  await askQuestion('First?');
  await clearCoachHistory(services);

  await askQuestion('Second?');

  const [firstRequest, secondRequest] = services.coachClient.requests;
  expect(secondRequest.installId).toBe(firstRequest.installId);
});

it('keeps the order of messages when the clock moves back', async () => {
  await askQuestion('First?');
  services.clock.setNowMs(parseTime('06:00'));

  await askQuestion('Second?');

  expect(await getTexts()).toEqual(['First?', 'Rest.', 'Second?', 'Rest.']);
});

it('stores no reply if the history is cleared during the request', async () => {
  jest.spyOn(services.coachClient, 'sendQuestion').mockImplementation(async () => {
    await clearCoachHistory(services);
    return ANSWER;
  });

  await askQuestion('Train?');

  expect(await getMessages()).toEqual([]);
});

describe('a failure', () => {
  it.each(['timeout', 'network', 'server'])('of type %s is stored', async status => {
    await askQuestion('Train?', { status });

    expect(await getMessages()).toMatchObject([{ state: 'error', failure: { reason: status } }]);
  });

  it('at the daily limit is stored with the reset time', async () => {
    await askQuestion('Train?', { status: 'dailyLimit', retryAfterSec: 3600 });

    expect(await getMessages()).toMatchObject([
      { failure: { reason: 'dailyLimit', resetAtMs: parseTime('08:30') } },
    ]);
  });

  it('is stored for a question that was sending at a restart', async () => {
    await saveCoachQuestion(services, 'Train?');

    services = await restartServices(services);

    expect(await getMessages()).toMatchObject([
      { state: 'error', failure: { reason: 'interrupted' } },
    ]);
  });

  it.each(['getRows', 'writeChanges'])(
    'of database.%s does not leave the question sending',
    async method => {
      const questionId = await saveCoachQuestion(services, 'Train?');
      jest.spyOn(services.database, method).mockRejectedValueOnce(new Error('disk I/O error'));

      await sendCoachQuestion(services, questionId);

      expect(await getMessages()).toMatchObject([{ state: 'error' }]);
    },
  );
});

describe('Retry', () => {
  it('puts the reply after the original question', async () => {
    const questionId = await askQuestion('First?', { status: 'timeout' });
    await askQuestion('Second?');

    await retryCoachQuestion(services, questionId);

    expect(await getTexts()).toEqual(['First?', 'Rest.', 'Second?', 'Rest.']);
  });

  it('sends one more request for two taps', async () => {
    const questionId = await askQuestion('Train?', { status: 'timeout' });

    await Promise.all([
      retryCoachQuestion(services, questionId),
      retryCoachQuestion(services, questionId),
    ]);

    expect(services.coachClient.requests).toHaveLength(2);
  });
});
