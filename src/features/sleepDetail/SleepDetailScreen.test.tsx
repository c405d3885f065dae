import { screen } from '@testing-library/react-native';

import { createStagedNight, createStagedNights } from '../../../test/helpers/dailySamples';
import { renderScreen } from '../../../test/helpers/renderScreen';
import { createSample, createSleepSample, TODAY } from '../../../test/helpers/samples';
import { getAdjustable, getButton, listSpokenTexts } from '../../../test/helpers/screenQueries';
import {
  dragOverChart,
  layOutChart,
  listChartValues,
  pressControl,
} from '../../../test/helpers/userActions';
import { SleepDetailScreen } from './SleepDetailScreen';

const TIME_IN_BED = createSleepSample('inBed', '2027-01-07 23:00', '07:00', 'phone');

function renderSleep(samples) {
  return renderScreen(SleepDetailScreen, { params: { date: TODAY }, samples });
}

describe('a night with stages', () => {
  it('has a hypnogram with the minutes of each stage as its summary', async () => {
    await renderSleep(createStagedNight());

    expect(listSpokenTexts()).toContain(
      'Sleep stages, 11:00 PM – 7:00 AM: Awake 20 minutes, REM 100 minutes, Core 300 minutes, Deep 60 minutes',
    );
  });

  it('steps through its stages in time order', async () => {
    await renderSleep(createStagedNight());
    await layOutChart(/^Sleep stages/);

    expect(await listChartValues(/^Sleep stages/)).toEqual([
      'Core · 11:00 PM – 1:00 AM',
      'Deep · 1:00 AM – 2:00 AM',
      'Awake · 2:00 AM – 2:20 AM',
      'Core · 2:20 AM – 5:20 AM',
      'REM · 5:20 AM – 7:00 AM',
    ]);
  });

  it('names the stage under a dragging finger', async () => {
    await renderSleep(createStagedNight());
    await layOutChart(/^Sleep stages/);

    await dragOverChart(0.27);

    expect(screen.getByText('Deep · 1:00 AM – 2:00 AM')).toBeOnTheScreen();
  });

  it('lists quality parts that add up to the score', async () => {
    await renderSleep(createStagedNights(4));

    expect(listSpokenTexts()).toEqual(
      expect.arrayContaining([
        '98 of 100',
        'Duration, 7 h 40 min asleep, 50 of 50',
        'Bedtime, At your usual time, 30 of 30',
        'Interruptions, 20 min not asleep, 18 of 20',
      ]),
    );
  });
});

describe('the deep sleep ring', () => {
  beforeEach(() => renderSleep(createStagedNights(4)));

  it('shows the progress toward the goal', () => {
    expect(
      screen.getByRole('img', { name: '66 percent of the deep sleep goal' }),
    ).toBeOnTheScreen();
  });

  it('has the usual amount beside it', () => {
    expect(listSpokenTexts()).toContain('Deep sleep goal, 60 of 90 min, You usually get 60 min');
  });

  it('takes a goal that fits in one tap', async () => {
    await pressControl('Set a goal that fits: 60 min');

    expect(screen.getByText('60 of 60 min')).toBeOnTheScreen();
  });
});

describe('the overnight heart rate', () => {
  it('has its average and its lowest point as the summary', async () => {
    await renderSleep([
      ...createStagedNight(),
      createSample('heartRate', 60, '00:00'),
      createSample('heartRate', 48, '03:00'),
      createSample('heartRate', 57, '06:00'),
    ]);

    expect(getAdjustable('Overnight heart rate. Average 55 bpm. Lowest 48')).toBeOnTheScreen();
  });

  it('is explained when it is missing', async () => {
    await renderSleep(createStagedNight());

    expect(screen.getByText(/^No heart rate was recorded/)).toBeOnTheScreen();
  });
});

describe('an incomplete night', () => {
  it('without stages has no deep sleep ring', async () => {
    await renderSleep([createSleepSample('unspecified', '00:00', '07:00')]);

    expect(screen.getByText(/^This night was recorded without stages/)).toBeOnTheScreen();
    expect(screen.queryByText('Deep sleep goal')).not.toBeOnTheScreen();
  });

  it('with only time in bed shows that time', async () => {
    await renderSleep([TIME_IN_BED]);

    expect(screen.getByText('In bed 11:00 PM – 7:00 AM')).toBeOnTheScreen();
  });

  it('that is partly recorded shows both times', async () => {
    await renderSleep([TIME_IN_BED, createSleepSample('core', '2027-01-07 23:00', '02:00')]);

    expect(listSpokenTexts()).toContain(
      '3 h, Partly recorded, Only part of your 8 h in bed was recorded',
    );
  });

  it('with no sleep has an empty state', async () => {
    await renderSleep([]);

    expect(screen.getByText('No sleep recorded')).toBeOnTheScreen();
  });
});

describe('the night pager', () => {
  beforeEach(() =>
    renderSleep([
      createSleepSample('core', '2027-01-06 00:00', '2027-01-06 06:15'),
      ...createStagedNight(),
    ]),
  );

  it('does not go past last night', () => {
    expect(getButton('Next night')).toBeDisabled();
  });

  it('reaches an earlier night across a night without sleep', async () => {
    await pressControl('Previous night');
    await pressControl('Previous night');

    expect(screen.getByText('Tue to Wed, Jan 6')).toBeOnTheScreen();
    expect(screen.getByText('6 h 15 min')).toBeOnTheScreen();
  });

  it('returns to last night', async () => {
    await pressControl('Previous night');
    await pressControl('Next night');

    expect(screen.getByText('7 h 40 min')).toBeOnTheScreen();
  });
});
