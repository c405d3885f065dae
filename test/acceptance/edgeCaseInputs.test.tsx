import { screen } from '@testing-library/react-native';

import { createPendingPromise } from '../helpers/fakeTimers';
import { renderApp, restartApp } from '../helpers/renderApp';
import { deliverSamples, setClockTime, setForeground } from '../helpers/runningApp';
import {
  createHrvSample,
  createSample,
  createScoreSamples,
  createSleepSample,
  parseTime,
} from '../helpers/samples';
import { getButton, listSpokenTexts } from '../helpers/screenQueries';
import { listChartValues, openTab, pressControl, pullToRefresh } from '../helpers/userActions';

describe('sleep', () => {
  it('counts 00:00–06:00 from both the watch and a sleep app as 6 hours', async () => {
    await renderApp({
      samples: [
        createSleepSample('core', '00:00', '06:00'),
        createSleepSample('unspecified', '00:00', '06:00', 'sleep-app'),
      ],
    });

    expect(getButton(/^Sleep, 6 h,/)).toBeOnTheScreen();
  });

  it('keeps the stages under an unspecified sample from the same source', async () => {
    await renderApp({
      samples: [
        createSleepSample('unspecified', '2027-01-07 23:00', '06:00'),
        createSleepSample('core', '2027-01-07 23:00', '03:00'),
        createSleepSample('deep', '03:00', '04:00'),
        createSleepSample('rem', '04:00', '06:00'),
      ],
    });

    await pressControl(/^Sleep, 7 h,/);

    expect(listSpokenTexts()).toEqual(
      expect.arrayContaining(['Core, 240 min', 'Deep, 60 min', 'REM, 120 min']),
    );
  });

  it('shows 22:00–05:30 as one night on the wake date', async () => {
    await renderApp({ samples: [createSleepSample('core', '2027-01-07 22:00', '05:30')] });

    await pressControl(/^Sleep, 7 h 30 min,/);

    expect(screen.getByText('Last night')).toBeOnTheScreen();
    expect(getButton('Previous night')).toBeDisabled();
  });

  it('lists sleep from 14:00 to 15:30 as a nap and leaves the night unchanged', async () => {
    await renderApp({ samples: [createSleepSample('core', '2027-01-07 23:00', '07:00')] });

    await deliverSamples(createSleepSample('core', '14:00', '15:30'));
    await pressControl(/^Sleep, 8 h,/);

    expect(listSpokenTexts()).toContain('Nap, 2:00 PM – 3:30 PM, 1 h 30 min');
  });

  it('joins 23:00–02:00 and 03:15–07:00 into one night', async () => {
    await renderApp({
      samples: [
        createSleepSample('core', '2027-01-07 23:00', '02:00'),
        createSleepSample('core', '03:15', '07:00'),
      ],
    });

    expect(getButton(/^Sleep, 6 h 45 min,/)).toBeOnTheScreen();
  });
});

describe('the score', () => {
  it('covers the night to 07:30 when the app was opened at 05:10', async () => {
    await renderApp({ now: '05:10', samples: createScoreSamples(60) });

    await deliverSamples(
      createHrvSample('07:00', 70),
      createSleepSample('core', '2027-01-07 23:00', '07:30'),
    );

    expect(getButton('Fair, stress 50 of 100')).toBeOnTheScreen();
  });

  it('stays when a sample at 15:00 becomes the latest reading', async () => {
    await renderApp({ samples: [...createScoreSamples(34), createHrvSample('06:00', 56)] });

    await deliverSamples(createHrvSample('15:00', 10));

    expect(getButton('Latest reading, stress 80, HRV 10 ms · just now')).toBeOnTheScreen();
    expect(getButton('Good, stress 34 of 100')).toBeOnTheScreen();
  });
});

describe('the date on which clocks go back', () => {
  const now = '2026-11-02 07:30';

  it('has both of its 1 AM hours in the Day chart', async () => {
    const samples = [
      createHrvSample('2026-11-01 01:30-05:00', 45),
      createHrvSample('2026-11-01 01:30-06:00', 90),
      createHrvSample('2026-11-01 23:30', 45),
    ];
    await renderApp({ now, samples });
    await openTab('Insights');
    await pressControl('Day', 'radio');

    await pressControl('Previous day');

    expect(await listChartValues(/^Stress trend/)).toEqual([
      'Average stress · 1:00 AM, 50 Fair',
      'Average stress · 1:00 AM, 10 Great',
      'Average stress · 11:00 PM, 50 Fair',
    ]);
  });

  it('is one point of a Week chart, with the total of its 25 hours', async () => {
    const samples = [
      createSample('steps', 100, '2026-10-31 23:30'),
      createSample('steps', 200, '2026-11-01 00:10'),
      createSample('steps', 400, '2026-11-01 23:50'),
      createSample('steps', 800, '2026-11-02 00:30'),
    ];
    await renderApp({ now, samples });

    await pressControl('Steps, 800');

    expect(await listChartValues('Steps chart, Oct 27 – Nov 2')).toEqual([
      'Saturday, October 31, 100',
      'Sunday, November 1, 600',
      'Monday, November 2, 800',
    ]);
  });
});

describe('moving one time zone west', () => {
  it('keeps the date of a score from just after midnight', async () => {
    await renderApp({ samples: [createHrvSample('2027-01-07 00:30', 90)] });

    setTimeZone('America/Denver');
    await setForeground(true);
    await pullToRefresh();
    await openTab('Insights');

    expect(await listChartValues(/^Stress trend/)).toEqual([
      'Average stress · Yesterday, 10 Great',
    ]);
    expect(getButton('Morning score 10')).toBeOnTheScreen();
  });
});

describe('the sync', () => {
  it('shows 12,500 steps when the watch counts 12,500 and the phone 12,200', async () => {
    await renderApp({
      samples: [
        createSample('steps', 12_500, '06:00', '07:00'),
        createSample('steps', 12_200, '06:00', '07:00', 'phone'),
      ],
    });

    expect(getButton('Steps, 12,500')).toBeOnTheScreen();
  });

  it('keeps the stored score when a read fails on a locked phone', async () => {
    const { healthStore } = await renderApp({ samples: createScoreSamples(34) });
    healthStore.isLocked = true;

    await deliverSamples(createHrvSample('09:00', 30));

    expect(getButton('Good, stress 34 of 100')).toBeOnTheScreen();
  });

  it('reads the missed sample after the phone is unlocked', async () => {
    const { healthStore } = await renderApp({ samples: createScoreSamples(34) });
    healthStore.isLocked = true;
    await deliverSamples(createHrvSample('09:00', 30));

    healthStore.isLocked = false;
    await setForeground(true);

    expect(getButton(/^Latest reading, stress 60,/)).toBeOnTheScreen();
    expect(screen.queryByText('Couldn’t refresh')).not.toBeOnTheScreen();
  });
});

describe('intake', () => {
  it('has one sample when the app is killed right after the HealthKit write', async () => {
    const { healthStore } = await renderApp();
    const saveIntakeSample = healthStore.saveIntakeSample.bind(healthStore);
    jest.spyOn(healthStore, 'saveIntakeSample').mockImplementationOnce(async log => {
      await saveIntakeSample(log);
      return createPendingPromise();
    });
    await pressControl('Add 250 ml of water');

    await restartApp();
    await pressControl('Water, 250 ml');

    expect(listSpokenTexts()).toContain('250 ml, 7:30 AM');
    expect(healthStore.getAppSamples()).toHaveLength(1);
  });

  it('writes three drinks at their own times', async () => {
    const { healthStore } = await renderApp();
    const times = ['08:00', '10:15', '13:40'];

    for (const time of times) {
      await setClockTime(time);
      await pressControl('Add 250 ml of water');
    }
    await pressControl('Water, 750 ml');

    expect(listSpokenTexts().filter(text => text.startsWith('250 ml'))).toEqual([
      '250 ml, 1:40 PM',
      '250 ml, 10:15 AM',
      '250 ml, 8:00 AM',
    ]);
    expect(healthStore.getAppSamples().map(sample => sample.startMs)).toEqual(times.map(parseTime));
  });
});
