import { screen } from '@testing-library/react-native';

import {
  createDailySamples,
  createStagedNights,
  repeatValue,
} from '../../../test/helpers/dailySamples';
import { runAction } from '../../../test/helpers/rendering';
import { renderScreen } from '../../../test/helpers/renderScreen';
import { failNextDatabaseWrite, setClockTime } from '../../../test/helpers/runningApp';
import { createHrvSample, createSample } from '../../../test/helpers/samples';
import {
  getAdjustable,
  getButton,
  getSpokenValue,
  listSpokenTexts,
} from '../../../test/helpers/screenQueries';
import {
  dragOverChart,
  incrementValue,
  layOutChart,
  listChartValues,
  pressControl,
  tapChart,
} from '../../../test/helpers/userActions';
import { toggleHabitTag } from '../../actions/toggleHabitTag';
import { InsightsScreen } from './InsightsScreen';

const CHART = /^Stress trend/;

// Stress is 50 on the 17 earlier dates, apart from the 3 oldest, and 22 today.
const STRESS_SAMPLES = createDailySamples('hrv', [...repeatValue(40, 17), 68]);

function renderInsights(samples = []) {
  return renderScreen(InsightsScreen, { samples });
}

describe('the stress trend', () => {
  it('opens on the week, with its average, delta and calmest moment', async () => {
    await renderInsights(STRESS_SAMPLES);

    expect(getSpokenValue('Stress trend, Jan 2 – Jan 8')).toBe('Average stress, 46 Fair');
    expect(listSpokenTexts()).toEqual(
      expect.arrayContaining(['4 lower than last week', 'Fri 3:00 AM · stress 22']),
    );
  });

  it('compares a day with yesterday, beside its morning score', async () => {
    await renderInsights(STRESS_SAMPLES);

    await pressControl('Day', 'radio');

    expect(listSpokenTexts()).toEqual(
      expect.arrayContaining(['28 lower than yesterday', 'Morning score 22']),
    );
  });

  it('pages to an earlier week', async () => {
    await renderInsights(STRESS_SAMPLES);

    await pressControl('Previous week');

    expect(getSpokenValue('Stress trend, Dec 26 – Jan 1')).toBe('Average stress, 50 Fair');
  });

  it('returns to the present when the period changes', async () => {
    await renderInsights(STRESS_SAMPLES);
    await pressControl('Previous week');

    await pressControl('Day', 'radio');

    expect(getAdjustable('Stress trend, Today')).toBeOnTheScreen();
  });

  it('has no delta and no earlier page without a previous period', async () => {
    await renderInsights([createHrvSample('03:00', 45)]);

    expect(screen.queryByText(/last week$/)).not.toBeOnTheScreen();
    expect(getButton('Previous week')).toBeDisabled();
  });

  it('has an empty state', async () => {
    await renderInsights();

    expect(screen.getByText('No readings for this week')).toBeOnTheScreen();
  });
});

describe('scrubbing', () => {
  async function renderChart() {
    const services = await renderInsights(STRESS_SAMPLES);
    await layOutChart(CHART);
    return services;
  }

  it('shows the day under the finger with its morning score', async () => {
    await renderChart();

    await dragOverChart(0.45);

    expect(getSpokenValue(CHART)).toBe('Average stress · Tue, Jan 5, 50 Fair');
    expect(getButton('Morning score 50')).toBeOnTheScreen();
  });

  it('plays one haptic for each day that the finger reaches', async () => {
    const { haptics } = await renderChart();

    await dragOverChart(0.45);
    await dragOverChart(0.46);
    await dragOverChart(0.6);

    expect(haptics.playedHaptics).toEqual(['selection', 'selection']);
  });

  it('ends with a second tap on the selected day', async () => {
    await renderChart();
    await tapChart(0.45);

    await tapChart(0.45);

    expect(getSpokenValue(CHART)).toBe('Average stress, 46 Fair');
  });

  it('ends on another page', async () => {
    await renderChart();
    await incrementValue(CHART);

    await pressControl('Previous week');

    expect(getSpokenValue(CHART)).toBe('Average stress, 50 Fair');
  });

  it('skips days without readings', async () => {
    await renderInsights(createDailySamples('hrv', [45, null, null, 90]));

    expect(await listChartValues(CHART)).toEqual([
      'Average stress · Tue, Jan 5, 50 Fair',
      'Average stress · Today, 10 Great',
    ]);
  });
});

describe('the 7-day charts', () => {
  it('speak the average of each of the six metrics', async () => {
    await renderInsights([
      ...createDailySamples('hrv', [40, 50, null]),
      ...createStagedNights(2),
      ...createDailySamples('activeEnergy', [400, 500, null]),
      ...createDailySamples('steps', [8000, 9000, null]),
      createSample('mindfulSession', null, '2027-01-07 13:00', '2027-01-07 13:10'),
      ...createDailySamples('noise', [60, 60, null]),
    ]);

    expect(listSpokenTexts().filter(text => text.includes('7-day average'))).toEqual([
      'Heart rate variability, 7-day average 45 ms',
      'Time asleep, 7-day average 7 h 40 min',
      'Active calories, 7-day average 450 kcal',
      'Steps, 7-day average 8,500',
      'Mindful minutes, 7-day average 10 min',
      'Ambient noise, 7-day average 60 dB',
    ]);
  });

  it('leave today’s unfinished total out of the average', async () => {
    await renderInsights(createDailySamples('steps', [8000, 9000, 100]));

    expect(getButton('Steps, 7-day average 8,500')).toBeOnTheScreen();
  });
});

describe('a tag', () => {
  const getAlcoholTag = () => screen.getByRole('checkbox', { name: 'Alcohol' });

  beforeEach(() => renderInsights());

  it('is set by one tap', async () => {
    await pressControl('Alcohol', 'checkbox');

    expect(getAlcoholTag()).toBeChecked();
  });

  it('is removed by a second tap', async () => {
    await pressControl('Alcohol', 'checkbox');
    await pressControl('Alcohol', 'checkbox');

    expect(getAlcoholTag()).not.toBeChecked();
  });

  it('for yesterday does not mark today', async () => {
    await pressControl('Yesterday', 'radio');
    await pressControl('Alcohol', 'checkbox');

    await pressControl('Today', 'radio');

    expect(getAlcoholTag()).not.toBeChecked();
  });

  it('for today is yesterday’s after midnight', async () => {
    await pressControl('Alcohol', 'checkbox');

    await setClockTime('2027-01-09 00:00');
    await pressControl('Yesterday', 'radio');

    expect(getAlcoholTag()).toBeChecked();
  });

  it('that cannot be saved is reported', async () => {
    failNextDatabaseWrite();

    await pressControl('Alcohol', 'checkbox');

    expect(screen.getByText('Couldn’t save that tag. Try again.')).toBeOnTheScreen();
  });
});

describe('habit effects', () => {
  const alternateExercise = createDailySamples('exercise', repeatValue([45, 5], 10).flat());

  it('show a link when mornings after exercise are calmer', async () => {
    await renderInsights([
      ...alternateExercise,
      ...createDailySamples('hrv', repeatValue([36, 44], 15).flat()),
    ]);

    expect(listSpokenTexts()).toContain('30+ min exercise, 10 days with, 9 without, −10 points');
  });

  it('show no link when the mornings are alike', async () => {
    await renderInsights([...alternateExercise, ...createDailySamples('hrv', repeatValue(45, 20))]);

    expect(listSpokenTexts()).toContain('No clear link yet, 30+ min exercise');
  });

  it('list a tag with too few days as still learning', async () => {
    const services = await renderInsights(STRESS_SAMPLES);

    await runAction(() => toggleHabitTag(services, '2026-12-30', 'alcohol'));

    expect(listSpokenTexts()).toContain('Still learning, Alcohol');
  });

  it('explain how to start', async () => {
    await renderInsights();

    expect(screen.getByText(/^Tag your days above/)).toBeOnTheScreen();
  });
});
