import { screen } from '@testing-library/react-native';

import {
  createDailySamples,
  createStagedNights,
  createVitalsHistory,
  repeatValue,
} from '../../../test/helpers/dailySamples';
import { renderScreen } from '../../../test/helpers/renderScreen';
import { deliverSamples } from '../../../test/helpers/runningApp';
import {
  createBaselineSamples,
  createHrvSample,
  createSample,
  createScoreSamples,
  TODAY,
} from '../../../test/helpers/samples';
import { listSpokenTexts } from '../../../test/helpers/screenQueries';
import { ScoreDetailScreen } from './ScoreDetailScreen';

function renderScore(samples, date = TODAY) {
  return renderScreen(ScoreDetailScreen, { params: { date }, samples });
}

describe('the breakdown', () => {
  it('adds HRV and resting heart rate points up to the score', async () => {
    await renderScore([
      ...createScoreSamples(60),
      ...createDailySamples('restingHeartRate', [...repeatValue(60, 7), null]),
      createSample('restingHeartRate', 57, '00:30'),
    ]);

    expect(listSpokenTexts()).toEqual(
      expect.arrayContaining([
        'Starting point, Same for everyone, 50',
        'HRV, 30 ms, usually 40, +10',
        'Resting HR, 57 bpm, usually 60, −6',
        'Your score, Usually 51 · lower is calmer, 54',
      ]),
    );
    expect(screen.queryByText('End of the scale')).not.toBeOnTheScreen();
  });

  it('has a remainder row when a reading hit the end of the scale', async () => {
    await renderScore([...createBaselineSamples(), createHrvSample('03:00', 110)]);

    expect(listSpokenTexts()).toEqual(
      expect.arrayContaining([
        'Starting point, Same for everyone, 50',
        'HRV, 110 ms, usually 40, −70',
        'Resting HR, No recent reading, 0',
        'End of the scale, Readings stop at 0 and 100, +20',
        'Your score, Usually 52 · lower is calmer, 0',
      ]),
    );
  });

  it('compares with a typical adult while calibrating', async () => {
    await renderScore([createHrvSample('03:00', 36)]);

    expect(listSpokenTexts()).toEqual(
      expect.arrayContaining([
        'Starting point, Same for everyone, 50',
        'HRV, 36 ms, typical 45, +8',
      ]),
    );
  });
});

describe('the readings', () => {
  it('are those up to the cutoff', async () => {
    await renderScore(createScoreSamples(34));

    await deliverSamples(createHrvSample('15:00', 20));

    expect(listSpokenTexts().filter(text => /^\d+:\d\d [AP]M, HRV/.test(text))).toEqual([
      '1:00 AM, HRV 56 ms, 34',
      '3:00 AM, HRV 56 ms, 34',
      '4:30 AM, HRV 56 ms, 34',
    ]);
  });

  it('are counted in the heading', async () => {
    await renderScore([...createBaselineSamples(), createHrvSample('03:00', 40)]);

    expect(screen.getByRole('heading', { name: '1 reading used' })).toBeOnTheScreen();
  });

  it('have a footnote on variance when there is only one', async () => {
    await renderScore([...createBaselineSamples(), createHrvSample('03:00', 40)]);

    expect(screen.getByText(/^Single readings vary a lot/)).toBeOnTheScreen();
  });
});

describe('the summary', () => {
  it.each([
    [52, 'Calmer than 3 of 7 days'],
    [70, 'None of 7 recent days was higher'],
  ])('ranks a score of %i as "%s"', async (stress, expectedRank) => {
    await renderScore(createScoreSamples(stress));

    expect(screen.getByText(expectedRank)).toBeOnTheScreen();
  });

  it('does not call a score the highest when it equals every earlier one', async () => {
    await renderScore(createDailySamples('hrv', repeatValue(45, 8)));

    expect(screen.getByText('None of 7 recent days was higher')).toBeOnTheScreen();
  });

  it('shows a past day with its own score', async () => {
    await renderScore(createScoreSamples(70), '2027-01-05');

    expect(screen.getByText('Tue, Jan 5')).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: 'Stress 50 of 100' })).toBeOnTheScreen();
  });

  it('has an empty state for a day without a score', async () => {
    await renderScore([]);

    expect(screen.getByText('No score for this day')).toBeOnTheScreen();
  });
});

describe('overnight vitals', () => {
  it('report nothing unusual inside the range', async () => {
    await renderScore(createVitalsHistory({ heartRate: 55, respiratoryRate: 14.5 }));

    expect(screen.getByText('Nothing unusual')).toBeOnTheScreen();
  });

  it('place each measured vital against its range, and hide the others', async () => {
    await renderScore(createVitalsHistory({ heartRate: 66, respiratoryRate: 14.5 }));

    expect(
      listSpokenTexts().filter(text => /^(Sleeping|Breathing|Wrist|Blood)/.test(text)),
    ).toEqual(['Sleeping heart rate, 66 bpm, Above', 'Breathing rate, 14.5 /min, Typical']);
  });

  it('count the nights until there is a range', async () => {
    await renderScore([...createStagedNights(3), ...createDailySamples('heartRate', [54, 56, 55])]);

    expect(listSpokenTexts()).toContain('Sleeping heart rate, 55 bpm, 2 of 7 nights');
  });

  it('say what to do when none was measured', async () => {
    await renderScore(createScoreSamples(34));

    expect(screen.getByText(/^Sleep with your watch on/)).toBeOnTheScreen();
  });
});
