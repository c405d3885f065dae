import { max } from 'd3-array';

import { getLocalDate } from '../../src/domain/dates/localDate';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import type { FakeSample } from '../fakes/fakeSamples';
import { parseHealthFile } from '../healthData/parseHealthFile';
import { createScenarioSamples, getScenarioTime } from '../scenarios/runScenario';
import type { Scenario } from '../scenarios/Scenario';
import { FIRST_LAUNCH_SCENARIO, SCENARIOS } from '../scenarios/scenarios';
import { enablePersistence } from './persistence';

/** Defined by vite.config.mts when HEALTH_DATA_FILE is set. */
declare const HEALTH_DATA_URL: string | null;

interface PreviewSetup {
  scenario: Scenario;
  fakes: FakeServices;
}

function createSetup(
  scenario: Scenario,
  nowMs: number,
  samples: readonly FakeSample[],
): PreviewSetup {
  const fakes = createFakeServices(nowMs);
  fakes.healthStore.addSamples(samples);
  scenario.configureFakes?.(fakes);
  return { scenario, fakes };
}

/** Returns the shift that shows the file's wall-clock times in the browser's time zone. */
function getTimeZoneShiftMs(fileText: string): number {
  const latestTime = fileText
    .match(/\d{4}-\d\d-\d\dT[\d:.]+[+-]\d\d:\d\d/g)
    ?.sort()
    .at(-1);
  return latestTime
    ? Date.parse(latestTime.slice(0, -'+00:00'.length)) - Date.parse(latestTime)
    : 0;
}

async function createFileSetup(url: string): Promise<PreviewSetup> {
  const fileText = await (await fetch(url)).text();
  const shiftMs = getTimeZoneShiftMs(fileText);
  const samples = parseHealthFile(fileText).map(sample => ({
    ...sample,
    startMs: sample.startMs + shiftMs,
    endMs: sample.endMs + shiftMs,
  }));
  return createSetup({}, max(samples, sample => sample.endMs) ?? Date.now(), samples);
}

/** Without a scenario or a data file, the preview is a first launch that persists across reloads. */
export async function createPreviewSetup(parameters: URLSearchParams): Promise<PreviewSetup> {
  const scenarioName = parameters.get('scenario');
  const requestedDate = parameters.get('date');
  const today = requestedDate ?? getLocalDate(Date.now());
  if (scenarioName !== null) {
    const scenario = new Map<string, Scenario>(Object.entries(SCENARIOS)).get(scenarioName);
    if (!scenario) {
      throw new Error(
        `scenario must be one of ${Object.keys(SCENARIOS).join(', ')}, received ${scenarioName}`,
      );
    }
    return createSetup(
      scenario,
      getScenarioTime(scenario, today),
      createScenarioSamples(scenario, today),
    );
  }
  if (HEALTH_DATA_URL !== null) {
    const setup = await createFileSetup(HEALTH_DATA_URL);
    if (requestedDate !== null) {
      setup.fakes.clock.setNowMs(getScenarioTime(setup.scenario, requestedDate));
    }
    return setup;
  }
  const setup = createSetup(
    FIRST_LAUNCH_SCENARIO,
    Date.now(),
    createScenarioSamples(FIRST_LAUNCH_SCENARIO, today),
  );
  enablePersistence(setup.fakes);
  return setup;
}
