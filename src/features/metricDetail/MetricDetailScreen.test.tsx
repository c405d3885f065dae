import { screen } from '@testing-library/react-native';

import { createWatchBreathing } from '../../../dev/scenarios/userActions';
import { createDailySamples, repeatValue } from '../../../test/helpers/dailySamples';
import { renderScreen } from '../../../test/helpers/renderScreen';
import { deliverWatchMessage } from '../../../test/helpers/runningApp';
import { parseTime } from '../../../test/helpers/samples';
import { getButton, getSpokenValue, listSpokenTexts } from '../../../test/helpers/screenQueries';
import {
  decrementValue,
  layOutChart,
  pressControl,
  tapChart,
} from '../../../test/helpers/userActions';
import { MetricDetailScreen } from './MetricDetailScreen';

const STEP_SAMPLES = createDailySamples('steps', [
  ...repeatValue(6000, 7),
  ...[8000, 5000, 11_000, 8000, 8000, 8000, 100],
]);

function renderMetric(metric, samples, settings) {
  return renderScreen(MetricDetailScreen, { params: { metric }, samples, settings });
}

describe('two weeks of steps', () => {
  beforeEach(async () => {
    await renderMetric('steps', STEP_SAMPLES);
    await layOutChart(/^Steps chart/);
  });

  it('have statistics that leave out today’s unfinished total', () => {
    expect(listSpokenTexts()).toEqual(
      expect.arrayContaining([
        'Average, 8,000',
        'Change, From last week, 2,000 higher',
        'Highest day, Mon, Jan 4, 11,000',
        'Lowest day, Sun, Jan 3, 5,000',
        'Today isn’t over, so it’s left out of the average.',
      ]),
    );
  });

  it('have a usual range', () => {
    expect(listSpokenTexts()).toContain('Usual range, Shaded, 6,000 – 8,000');
  });

  it.each([
    ['Month', 'Steps chart, Dec 10 – Jan 8'],
    ['Year', 'Steps chart, Jan 10, 2026 – Jan 8, 2027'],
  ])('are averaged together under %s', async (period, expectedLabel) => {
    await pressControl(period, 'radio');

    expect(getSpokenValue(expectedLabel)).toBe('Daily average, 6,923');
  });

  it('page back to the first week and no further', async () => {
    await pressControl('Previous week');

    expect(getSpokenValue('Steps chart, Dec 26 – Jan 1')).toBe('Daily average, 6,000');
    expect(getButton('Previous week')).toBeDisabled();
  });

  it('compare a tapped day with the usual range', async () => {
    await tapChart(0.3);

    expect(getSpokenValue(/^Steps chart/)).toBe('Monday, January 4, 11,000');
    expect(screen.getByText('Above your usual')).toBeOnTheScreen();
  });

  it('mark today as unfinished when it is selected', async () => {
    await decrementValue(/^Steps chart/);

    expect(screen.getByText('So far today')).toBeOnTheScreen();
  });
});

it('shows today’s total when it is the only point', async () => {
  await renderMetric('steps', createDailySamples('steps', [100]));

  expect(getSpokenValue(/^Steps chart/)).toBe('Friday, January 8, 100');
});

it('does not count a day without data as 0', async () => {
  await renderMetric('hrvMs', createDailySamples('hrv', [40, null, null, 60]));

  expect(listSpokenTexts()).toContain('Average, 50 ms');
});

it('shows water in ounces', async () => {
  await renderMetric('waterMl', createDailySamples('water', [1500, 2500, null]), { units: 'oz' });

  expect(listSpokenTexts()).toContain('Average, 67.6 oz');
});

it('pages back to a breathing session that is older than any health data', async () => {
  const { createUuid } = await renderMetric('mindfulMin', []);

  await deliverWatchMessage(createWatchBreathing(createUuid(), parseTime('2026-12-30 08:00')));

  expect(getButton('Previous week')).toBeEnabled();
});

it('has an empty state', async () => {
  await renderMetric('noiseDb', []);

  expect(screen.getByText('Nothing for this week')).toBeOnTheScreen();
});
