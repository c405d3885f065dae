import { screen, within } from '@testing-library/react-native';

import { createStagedNight, createVitalsHistory } from '../../../test/helpers/dailySamples';
import { renderScreen } from '../../../test/helpers/renderScreen';
import { setClockTime } from '../../../test/helpers/runningApp';
import {
  createBaselineSamples,
  createHrvSample,
  createSample,
  createScoreSamples,
  createSleepSample,
} from '../../../test/helpers/samples';
import { getButton, listSpokenTexts, queryButton } from '../../../test/helpers/screenQueries';
import { pressControl } from '../../../test/helpers/userActions';
import { DashboardScreen } from './DashboardScreen';

const renderDashboard = options => renderScreen(DashboardScreen, options);

describe('the score', () => {
  it.each([
    [25, 'Great, stress 25 of 100', 'Mascot, green and beaming'],
    [34, 'Good, stress 34 of 100', 'Mascot, green and smiling'],
    [50, 'Fair, stress 50 of 100', 'Mascot, yellow and neutral'],
    [66, 'Poor, stress 66 of 100', 'Mascot, red and grimacing'],
  ])('of %i reads "%s" under "%s"', async (stress, ...expectedTexts) => {
    await renderDashboard({ samples: createScoreSamples(stress) });

    expect(listSpokenTexts()).toEqual(expect.arrayContaining(expectedTexts));
  });

  it('has no Breathe banner at 45', async () => {
    await renderDashboard({ samples: createScoreSamples(45) });

    expect(queryButton(/^Breathe\./)).not.toBeOnTheScreen();
  });

  it('has a quiet Breathe banner at 46', async () => {
    await renderDashboard({ samples: createScoreSamples(46) });

    expect(getButton('Breathe. A quiet minute, any time')).toBeOnTheScreen();
  });

  it.each([
    ['Calibrating · 2 of 3 days', [...createBaselineSamples(2), createHrvSample('03:00', 40)]],
    ['Early estimate', [...createBaselineSamples(), createHrvSample('03:00', 40)]],
    ['From last evening', [...createBaselineSamples(), createHrvSample('2027-01-07 21:00', 40)]],
  ])('is labelled "%s"', async (expectedLabel, samples) => {
    await renderDashboard({ samples });

    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  });

  it('is replaced by a prompt when there is no HRV', async () => {
    await renderDashboard({ samples: [createSample('steps', 900, '07:00')] });

    expect(screen.getByRole('heading', { name: 'Wear your watch overnight' })).toBeOnTheScreen();
    expect(queryButton(/stress \d+ of 100/)).not.toBeOnTheScreen();
  });

  it('is announced for 05:00 during the first night', async () => {
    await renderDashboard({ now: '04:30', samples: [createHrvSample('03:00', 40)] });

    expect(screen.getByText(/It appears at 5:00 AM\.$/)).toBeOnTheScreen();
  });

  it('is not announced for 05:00 after that time', async () => {
    const { healthStore } = await renderDashboard({
      now: '04:30',
      samples: [createHrvSample('03:00', 40)],
    });
    healthStore.isLocked = true;

    await setClockTime('07:30');

    expect(screen.getByText(/as soon as I can read Apple Health\.$/)).toBeOnTheScreen();
  });

  it('gets another prompt when the mascot is tapped', async () => {
    await renderDashboard({ samples: createScoreSamples(50) });

    await pressControl(/^Mascot/);

    expect(screen.getByText('“My leaves would love some daylight.”')).toBeOnTheScreen();
  });
});

describe('the cards', () => {
  it('show today’s value of each of the ten metrics', async () => {
    await renderDashboard({
      samples: [
        ...createStagedNight(),
        createSample('activeEnergy', 412, '07:05'),
        createSample('exercise', 18, '07:05'),
        createSample('standHour', 'stood', '06:00', '07:00'),
        createSample('steps', 8240, '07:05'),
        createSample('daylight', 12, '07:05'),
        createSample('mindfulSession', null, '07:05', '07:10'),
        createSample('noise', 58, '07:05', '07:10'),
        createSample('water', 500, '07:05'),
        createSample('caffeine', 95, '07:05'),
      ],
    });

    expect(listSpokenTexts()).toEqual(
      expect.arrayContaining([
        'Sleep, 7 h 40 min, Quality 97 · Restful',
        'Active calories, 412 kcal',
        'Exercise, 18 min',
        'Stand hours, 1 h',
        'Steps, 8,240',
        'Daylight, 12 min',
        'Mindful minutes, 5 min',
        'Ambient noise, 58 dB',
        'Water, 500 ml',
        'Caffeine, 95 mg',
      ]),
    );
  });

  it('speak the values of the debrief, missing ones included', async () => {
    await renderDashboard({ samples: createScoreSamples(34) });

    expect(getButton(/^Your morning debrief/)).toHaveAccessibilityValue({
      text: 'HRV, 56 ms, Usually 40. Resting HR, no data. Deep sleep, no data, Goal 90',
    });
  });

  it('show a dash for a metric with no data', async () => {
    await renderDashboard({ samples: createScoreSamples(34) });

    expect(within(getButton('Steps, no data')).getByText('—')).toBeOnTheScreen();
  });

  it('show the time in bed when no sleep was recorded', async () => {
    await renderDashboard({ samples: [createSleepSample('inBed', '00:00', '07:00', 'phone')] });

    expect(getButton('Sleep, 7 h, Time in bed')).toBeOnTheScreen();
  });

  it('name two overnight vitals that are outside their range', async () => {
    await renderDashboard({ samples: createVitalsHistory({ heartRate: 66, respiratoryRate: 17 }) });

    expect(getButton(/Sleeping heart rate and breathing rate were outside/)).toBeOnTheScreen();
  });

  it('do not mention a single vital that is outside its range', async () => {
    await renderDashboard({ samples: createVitalsHistory({ heartRate: 66, respiratoryRate: 15 }) });

    expect(queryButton(/^Your body worked harder overnight/)).not.toBeOnTheScreen();
  });
});
