import { renderScreen } from '../../../test/helpers/renderScreen';
import { createSample, createScoreSamples } from '../../../test/helpers/samples';
import { listSpokenTexts } from '../../../test/helpers/screenQueries';
import { pressControl } from '../../../test/helpers/userActions';
import { CoachDataScreen } from './CoachDataScreen';

beforeEach(() =>
  renderScreen(CoachDataScreen, {
    samples: [...createScoreSamples(34), createSample('steps', 8240, '2027-01-07 12:00')],
  }),
);

it('lists today’s numbers before any question is sent', () => {
  expect(listSpokenTexts()).toEqual(
    expect.arrayContaining(['Friday, January 8', 'Morning stress, 34', 'HRV, 56 ms']),
  );
});

it('pages to the numbers of an earlier day', async () => {
  await pressControl('Previous day');

  expect(listSpokenTexts()).toEqual(
    expect.arrayContaining(['Thursday, January 7', 'Steps, 8,240']),
  );
});
