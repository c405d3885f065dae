import { Pressable, Text, useColorScheme, View } from 'react-native';

import { generateHealthData } from '../../dev/healthData/generateHealthData';
import { listAccessibilityViolations } from '../../test/helpers/accessibilityChecks';
import { createVitalsHistory } from '../../test/helpers/dailySamples';
import { launchApp, renderApp } from '../../test/helpers/renderApp';
import { advanceTimers, renderElement } from '../../test/helpers/rendering';
import { setOnline } from '../../test/helpers/runningApp';
import { createScoreSamples, TODAY } from '../../test/helpers/samples';
import { createTestDevice } from '../../test/helpers/testServices';
import {
  enterText,
  goBack,
  incrementValue,
  openTab,
  pressControl,
  toggleSwitch,
} from '../../test/helpers/userActions';
import { getRangeEndingOn } from '../domain/dates/localDate';
import { GradientFill } from '../ui/layout/GradientFill';
import { App } from './App';
import { createStartup } from './startup';

function renderFullHistory() {
  return renderApp({
    now: '14:15',
    samples: generateHealthData(getRangeEndingOn(TODAY, 9), TODAY),
  });
}

function expectNoViolations() {
  expect(listAccessibilityViolations()).toEqual([]);
}

/** Checks the screen that each of `steps` leads to. */
async function expectNoViolationsAfterEach(...steps) {
  for (const runStep of steps) {
    await runStep();
    expectNoViolations();
  }
}

describe.each(['light', 'dark'])('roles, labels, targets and contrast in %s mode', colorScheme => {
  beforeEach(() => {
    useColorScheme.mockReturnValue(colorScheme);
  });

  it('are valid in onboarding and on the Dashboard without health data', async () => {
    await expectNoViolationsAfterEach(
      () => launchApp(createTestDevice()),
      () => pressControl('Get started'),
      () => pressControl('Continue'),
      () => pressControl('Connect health data'),
    );
  });

  it.each([18, 34, 52, 70])(
    'are valid on the Dashboard and Score Detail at stress %i',
    async stress => {
      await expectNoViolationsAfterEach(
        () => renderApp({ samples: createScoreSamples(stress) }),
        () => pressControl(/stress \d+ of 100/),
      );
    },
  );

  it('are valid with overnight vitals outside their range', async () => {
    await expectNoViolationsAfterEach(
      () => renderApp({ samples: createVitalsHistory({ heartRate: 66, respiratoryRate: 17 }) }),
      () => pressControl(/^Your body worked harder/),
    );
  });

  it('are valid on Sleep Detail, Metric Detail and Bio Age', async () => {
    await expectNoViolationsAfterEach(
      renderFullHistory,
      () => pressControl(/^Bio Age,/),
      goBack,
      () => pressControl(/^Sleep,/),
      () => pressControl('Sleep trends'),
    );
  });

  it('are valid on Insights', async () => {
    await renderFullHistory();

    await expectNoViolationsAfterEach(
      () => openTab('Insights'),
      () => incrementValue(/^Stress trend/),
      () => pressControl('Alcohol', 'checkbox'),
    );
  });

  it('are valid on the toast, the intake log and the amount sheet', async () => {
    const { healthStore } = await renderApp();
    healthStore.isWriteDenied = true;

    await expectNoViolationsAfterEach(
      () => pressControl('Add 80 mg of caffeine'),
      () => pressControl('Caffeine, 80 mg'),
      () => pressControl('Add caffeine'),
      () => enterText('Amount in milligrams', '4200'),
    );
  });

  it('are valid on the Breathing screen', async () => {
    await renderApp();

    await expectNoViolationsAfterEach(
      () => pressControl('Breathing exercises'),
      () => pressControl('Start'),
      () => pressControl('Pause'),
      () => pressControl('Resume'),
      () => advanceTimers(64_000, 64_000),
      () => pressControl('Done'),
      () => pressControl('Breathing exercises'),
    );
  });

  it('are valid on the Coach screens', async () => {
    const { coachClient } = await renderApp({ samples: createScoreSamples(34) });
    coachClient.result = { status: 'answered', reply: '# Week\n\n**Calm**\n\n- Sleep\n- `HRV`' };
    jest.spyOn(coachClient, 'sendQuestion').mockResolvedValueOnce({ status: 'server' });

    await expectNoViolationsAfterEach(
      () => openTab('Coach'),
      () => pressControl('How was my week?'),
      () => pressControl('Retry'),
      () => setOnline(false),
      () => enterText('Your question', 'a'.repeat(1001)),
      () => pressControl('See what a question sends'),
    );
  });

  it('are valid on the Settings screens', async () => {
    await renderApp();

    await expectNoViolationsAfterEach(
      () => openTab('Settings'),
      () => toggleSwitch('Weekly summary'),
      () => pressControl(/^Delivered/),
      goBack,
      () => pressControl(/^Apple Health/),
      goBack,
      () => pressControl('Privacy'),
    );
  });

  it('are valid on the error screen', async () => {
    const createDatabaseAdapter = () => Promise.reject(new Error('SQLITE_FULL'));
    const startup = createStartup({ ...createTestDevice(), createDatabaseAdapter });

    await renderElement(<App startup={startup} />);

    expectNoViolations();
  });
});

it('reports each violation of an inaccessible control', async () => {
  await renderElement(
    <View accessible>
      <GradientFill startColor="white" endColor="#777777" />
      <Pressable onPress={jest.fn()}>
        <Text style={{ color: '#555555' }}>Save</Text>
      </Pressable>
    </View>,
  );

  expect(listAccessibilityViolations()).toEqual([
    'Save: no role',
    'Save: no label',
    'Save: target under 44 points',
    'Save: unreachable with VoiceOver',
    'Save: contrast under 4.5:1',
  ]);
});
