import phoneMessages from '../../../contracts/fixtures/phoneMessages.json';
import watchMessages from '../../../contracts/fixtures/watchMessages.json';
import {
  createBaselineSamples,
  createHrvSample,
  createScoreSamples,
  parseTime,
} from '../../../test/helpers/samples';
import { startTestServices, syncAtTime, waitUntilIdle } from '../../../test/helpers/testServices';
import { updateSettings } from '../settings/updateSettings';

const { stateWithReading, stateWithChangedScore, stateWhileCalibrating } = phoneMessages.valid;

function getPublishedState({ watchSession }) {
  return watchSession.publishedStates.at(-1);
}

describe('the readings of the shared fixtures', () => {
  beforeEach(() => setTimeZone('UTC'));

  function startAppWithScoreOf34() {
    const samples = [createHrvSample('04:00', 52), createHrvSample('06:06', 60.4)];
    return startTestServices({ samples: [...createBaselineSamples(), ...samples] });
  }

  it('publishes the score with the latest HRV', async () => {
    expect(getPublishedState(await startAppWithScoreOf34()).reading).toEqual(
      stateWithReading.reading,
    );
  });

  it('publishes a score that late samples changed', async () => {
    const services = await startAppWithScoreOf34();
    const lateTimes = ['00:30', '01:00', '02:00', '03:00'];

    await services.healthStore.deliverSamples(lateTimes.map(time => createHrvSample(time, 2)));

    expect(getPublishedState(services).reading).toEqual(stateWithChangedScore.reading);
  });

  it('publishes that the score is calibrating', async () => {
    const services = await startTestServices({ samples: [createHrvSample('06:06', 120)] });

    expect(getPublishedState(services).reading).toEqual(stateWhileCalibrating.reading);
  });
});

it('keeps the score when a sample after the cutoff updates the HRV', async () => {
  const samples = [...createScoreSamples(34), createHrvSample('15:00', 20)];
  const services = await startTestServices({ samples });

  await syncAtTime(services, '15:05');

  expect(getPublishedState(services).reading).toMatchObject({
    stress: 34,
    hrvMs: 20,
    updatedAtMs: parseTime('15:00'),
  });
});

it('publishes the score of yesterday before 05:00', async () => {
  const services = await startTestServices({ now: '04:59', samples: createScoreSamples(34) });

  expect(getPublishedState(services).reading).toMatchObject({ stress: 50 });
});

it('publishes a change of units', async () => {
  const services = await startTestServices();

  await updateSettings(services, { units: 'oz' });

  expect(getPublishedState(services).units).toBe('oz');
});

it('answers a state request', async () => {
  const services = await startTestServices();
  services.watchSession.publishedStates.length = 0;

  services.watchSession.deliverMessage(watchMessages.valid.stateRequest);
  await waitUntilIdle(services);

  expect(getPublishedState(services)).toEqual({ reading: null, units: 'ml', resetAtMs: null });
});
