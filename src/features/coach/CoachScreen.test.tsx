import { fireEvent, screen } from '@testing-library/react-native';

import { createPendingPromise } from '../../../test/helpers/fakeTimers';
import { advanceTimers, runAction } from '../../../test/helpers/rendering';
import { renderScreen } from '../../../test/helpers/renderScreen';
import { failNextDatabaseWrite, setClockTime, setOnline } from '../../../test/helpers/runningApp';
import {
  getButton,
  listAnnouncements,
  listSpokenTexts,
  listVisibleElements,
} from '../../../test/helpers/screenQueries';
import { enterText, pressControl } from '../../../test/helpers/userActions';
import { saveCoachQuestion, sendCoachQuestion } from '../../actions/coach/sendCoachQuestion';
import { CoachScreen } from './CoachScreen';

const FIELD = 'Your question';
const QUESTION = 'Why is my stress high?';

async function askQuestion({ question = QUESTION, result } = {}) {
  const { coachClient } = await renderScreen(CoachScreen);
  coachClient.result = result ?? coachClient.result;
  await enterText(FIELD, question);
  await pressControl('Send');
  return coachClient;
}

function receiveReply(reply, suggestions) {
  return askQuestion({ result: { status: 'answered', reply, suggestions } });
}

describe('asking', () => {
  it('clears the field', async () => {
    await askQuestion();

    expect(screen.getByLabelText(FIELD)).toHaveDisplayValue('');
  });

  it('lists the question above its reply', async () => {
    await askQuestion();

    expect(listSpokenTexts().join('\n')).toContain('Why is my stress high?\nTake it easy today.');
  });

  it('announces the reply', async () => {
    const result = new Promise(resolve =>
      setTimeout(resolve, 3000, { status: 'answered', reply: 'Rest today.' }),
    );
    await askQuestion({ result });

    await advanceTimers(3000);

    expect(listAnnouncements()).toEqual(['The coach replied']);
  });

  it('works from a suggested first question', async () => {
    const { coachClient } = await renderScreen(CoachScreen);

    await pressControl('How was my week?');

    expect(coachClient.requests).toMatchObject([{ question: 'How was my week?' }]);
  });

  it('works from a suggested follow-up', async () => {
    const coachClient = await receiveReply('Your HRV is low.', ['What is HRV?']);

    await pressControl('What is HRV?');

    expect(coachClient.requests.at(-1).question).toBe('What is HRV?');
  });

  it('shows a typing indicator until the reply comes', async () => {
    await askQuestion({ result: createPendingPromise() });

    expect(screen.getByRole('progressbar', { name: 'The coach is typing' })).toBeOnTheScreen();
  });

  it('is disabled until the reply comes', async () => {
    await askQuestion({ result: createPendingPromise() });

    await enterText(FIELD, 'And my sleep?');

    expect(getButton('Send')).toBeDisabled();
  });

  it('sends nothing from the return key while offline', async () => {
    const { coachClient } = await renderScreen(CoachScreen);
    await setOnline(false);
    await enterText(FIELD, QUESTION);

    await runAction(() => fireEvent(screen.getByLabelText(FIELD), 'submitEditing'));

    expect(coachClient.requests).toEqual([]);
  });

  it('is possible again when the connection returns', async () => {
    await renderScreen(CoachScreen);
    await setOnline(false);
    await enterText(FIELD, QUESTION);

    await setOnline(true);

    expect(getButton('Send')).toBeEnabled();
  });

  it('keeps the text in the field when it cannot be stored', async () => {
    await renderScreen(CoachScreen);
    await enterText(FIELD, QUESTION);
    failNextDatabaseWrite();

    await pressControl('Send');

    expect(screen.getByLabelText(FIELD)).toHaveDisplayValue(QUESTION);
  });
});

describe('the length of a question', () => {
  beforeEach(() => renderScreen(CoachScreen));

  it('must be more than white space', async () => {
    await enterText(FIELD, ' \n ');

    expect(getButton('Send')).toBeDisabled();
  });

  it('is not counted at 799 characters', async () => {
    await enterText(FIELD, 'a'.repeat(799));

    expect(screen.queryByText(/\/ 1,000$/)).not.toBeOnTheScreen();
  });

  it('is counted at 1,000 characters', async () => {
    await enterText(FIELD, 'a'.repeat(1000));

    expect(screen.getByText('1,000 / 1,000')).toBeOnTheScreen();
  });

  it('is accepted at 1,000 characters', async () => {
    await enterText(FIELD, 'a'.repeat(1000));

    expect(getButton('Send')).toBeEnabled();
  });

  it('is rejected at 1,001 characters', async () => {
    await enterText(FIELD, 'a'.repeat(1001));

    expect(screen.getByText('Too long to send · 1,001 / 1,000')).toBeOnTheScreen();
    expect(getButton('Send')).toBeDisabled();
  });
});

describe('a failed question', () => {
  it.each([
    ['timeout', 'The coach took too long to answer.'],
    ['network', 'Couldn’t reach the coach.'],
    ['server', 'The coach couldn’t answer just now.'],
  ])('explains a %s failure', async (status, expectedText) => {
    await askQuestion({ result: { status } });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('is answered after Retry without appearing twice', async () => {
    const coachClient = await askQuestion({ result: { status: 'server' } });
    coachClient.result = { status: 'answered', reply: 'Rest today.' };

    await pressControl('Retry');

    expect(screen.getAllByText(QUESTION)).toHaveLength(1);
    expect(screen.getByText('Rest today.')).toBeOnTheScreen();
  });

  it.each([
    [7200, 'That’s all 30 questions for the day. The limit resets today at 9:30 AM.'],
    [86_400, 'That’s all 30 questions for the day. The limit resets tomorrow at 7:30 AM.'],
    [null, 'That’s all 30 questions for the day. Ask again tomorrow.'],
  ])('with a Retry-After of %s says "%s"', async (retryAfterSec, expectedText) => {
    await askQuestion({ result: { status: 'dailyLimit', retryAfterSec } });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('says when the daily limit has reset', async () => {
    await askQuestion({ result: { status: 'dailyLimit', retryAfterSec: 7200 } });

    await setClockTime('09:30');

    expect(screen.getByText('The daily limit has reset.')).toBeOnTheScreen();
  });
});

describe('Markdown', () => {
  it('sets strong text in the bold font', async () => {
    await receiveReply('Your HRV is **48 ms** today.');

    expect(screen.getByText('48 ms')).toHaveStyle({ fontFamily: 'Figtree-Bold' });
  });

  it('keeps the punctuation that HTML escapes', async () => {
    await receiveReply(`It's "fine": 5 < 6 & 7 > 6.`);

    expect(screen.getByText(`It's "fine": 5 < 6 & 7 > 6.`)).toBeOnTheScreen();
  });

  it.each([
    ['an image', 'Rest. ![chart](https://example.invalid/a.png)'],
    ['a linked image', 'Rest. [![chart](https://example.invalid/a.png)](https://example.invalid)'],
    ['inline HTML', 'Rest. <img src="https://example.invalid/a.png">'],
    ['an HTML block', 'Rest.\n\n<script src="https://example.invalid/a.js"></script>'],
  ])('drops %s', async (_description, reply) => {
    await receiveReply(reply);

    expect(screen.getByText('Rest.')).toBeOnTheScreen();
    expect(screen.queryByText(/example\.invalid/)).not.toBeOnTheScreen();
    expect(listVisibleElements(({ type }) => type === 'Image')).toEqual([]);
  });

  it('shows a link as plain text', async () => {
    await receiveReply('[Read more](https://example.invalid)');

    expect(screen.getByText('Read more')).toBeOnTheScreen();
    expect(screen.queryByRole('link')).not.toBeOnTheScreen();
  });

  it('is not applied to the user’s text', async () => {
    await askQuestion({ question: '**Why** <b>me</b>?' });

    expect(screen.getByText('**Why** <b>me</b>?')).toBeOnTheScreen();
  });
});

it('shows messages before the latest 30 on request', async () => {
  const services = await renderScreen(CoachScreen);
  await runAction(async () => {
    for (let number = 1; number <= 16; number += 1) {
      await sendCoachQuestion(services, await saveCoachQuestion(services, `Question ${number}`));
    }
  });
  expect(screen.queryByText('Question 1')).not.toBeOnTheScreen();

  await pressControl('Show earlier messages');

  expect(screen.getByText('Question 1')).toBeOnTheScreen();
});
