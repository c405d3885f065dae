import type { AppServices } from '../../src/actions/AppServices';
import type { LocalDate } from '../../src/domain/dates/localDate';
import type { Settings } from '../../src/domain/settings/settings';
import type { FakeServices } from '../fakes/createFakeServices';
import type { FakeSample } from '../fakes/fakeSamples';

export type SampleEdit = (samples: FakeSample[], today: LocalDate) => FakeSample[];

/** A state of the phone. Every field is relative to the date on which the scenario runs. */
export interface Scenario {
  /** The wall-clock time; 07:42 by default. */
  time?: [hours: number, minutes: number];
  /** The number of dates with generated data; 100 by default. */
  dateCount?: number;
  sampleEdits?: SampleEdit[];
  /** Starts at onboarding with an empty database. */
  isFirstLaunch?: boolean;
  /** Shows the app while its first sync is still running. */
  isSyncPending?: boolean;
  settings?: Partial<Settings>;
  /** Runs before the app starts. */
  configureFakes?: (fakes: FakeServices) => void;
  /** Runs after the first sync. */
  performActions?: (services: AppServices, fakes: FakeServices, today: LocalDate) => Promise<void>;
}
