import type { AppServices } from '../../src/actions/AppServices';
import { connectHealth } from '../../src/actions/sync/connectHealth';
import { syncHealthData } from '../../src/actions/sync/syncHealthData';
import { saveSettings } from '../../src/database/settingsQueries';
import {
  extendDateRange,
  getLocalDate,
  getRangeEndingOn,
  getTimeOnDate,
  type LocalDate,
} from '../../src/domain/dates/localDate';
import type { FakeServices } from '../fakes/createFakeServices';
import type { FakeSample } from '../fakes/fakeSamples';
import { generateHealthData } from '../healthData/generateHealthData';
import type { Scenario } from './Scenario';

/** Later samples appear as the clock is moved forward. */
const FUTURE_DATE_COUNT = 21;

export function getScenarioTime({ time = [7, 42] }: Scenario, today: LocalDate): number {
  return getTimeOnDate(today, ...time);
}

export function createScenarioSamples(
  { dateCount = 100, sampleEdits = [] }: Scenario,
  today: LocalDate,
): FakeSample[] {
  const range = extendDateRange(getRangeEndingOn(today, dateCount), 0, FUTURE_DATE_COUNT);
  return sampleEdits.reduce(
    (samples, editSamples) => editSamples(samples, today),
    generateHealthData(range, today),
  );
}

/** Does what the user did before the scenario begins: onboarding, the first sync, and its actions. */
export async function seedScenario(
  scenario: Scenario,
  services: AppServices,
  fakes: FakeServices,
): Promise<void> {
  await saveSettings(services.database, {
    onboardingCompleted: true,
    age: 34,
    ...scenario.settings,
  });
  await connectHealth(services);
  if (!scenario.isSyncPending) {
    await syncHealthData(services, { isRefresh: true });
    await scenario.performActions?.(services, fakes, getLocalDate(services.clock.getNowMs()));
  }
}
