import { screen } from '@testing-library/react-native';

import { createPendingPromise } from '../../test/helpers/fakeTimers';
import { renderApp } from '../../test/helpers/renderApp';
import { advanceTimers, getCommitCount, renderElement } from '../../test/helpers/rendering';
import { closeApp, createOnboardedDevice } from '../../test/helpers/runningApp';
import { createScoreSamples } from '../../test/helpers/samples';
import { getButton } from '../../test/helpers/screenQueries';
import { createTestDevice } from '../../test/helpers/testServices';
import { openTab, pressControl } from '../../test/helpers/userActions';
import { App } from './App';
import { createStartup } from './startup';

describe('a database that fails to open', () => {
  beforeEach(async () => {
    const device = createTestDevice();
    jest.spyOn(device, 'createDatabaseAdapter').mockRejectedValueOnce(new Error('SQLITE_FULL'));
    await renderElement(<App startup={createStartup(device)} />);
  });

  it('is explained', () => {
    expect(screen.getByRole('heading', { name: 'Couldn’t load data' })).toBeOnTheScreen();
  });

  it('opens on "Try again"', async () => {
    await pressControl('Try again');

    expect(getButton('Get started')).toBeOnTheScreen();
  });
});

describe('a query that fails unexpectedly', () => {
  beforeEach(async () => {
    // React logs each error that a boundary catches.
    const errorLog = jest.spyOn(console, 'error').mockImplementation();
    const { database } = await renderApp({ samples: createScoreSamples(34) });
    const query = jest.spyOn(database, 'queryRows').mockRejectedValue(new Error('SQLITE_IOERR'));
    await openTab('Insights');
    query.mockRestore();
    errorLog.mockRestore();
  });

  it('shows the error screen', () => {
    expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
  });

  it('returns to the Dashboard on "Try again"', async () => {
    await pressControl('Try again');

    expect(getButton('Good, stress 34 of 100')).toBeOnTheScreen();
  });
});

describe('a launch', () => {
  it('after the first shows the Dashboard while every health read hangs', async () => {
    await renderApp({ samples: createScoreSamples(34) });
    const device = await closeApp();
    const read = jest
      .spyOn(device.healthStore, 'readSamples')
      .mockImplementation(createPendingPromise);

    await renderElement(<App startup={createStartup(device)} />);

    expect(read).toHaveBeenCalled();
    expect(getButton('Good, stress 34 of 100')).toBeOnTheScreen();
  });

  it('with nothing stored says that it is reading', async () => {
    const device = await createOnboardedDevice();
    device.healthStore.getSleepSamples = createPendingPromise;

    await renderElement(<App startup={createStartup(device)} />);

    expect(screen.getByRole('heading', { name: 'Reading your health data' })).toBeOnTheScreen();
  });

  it('shows the score while older history is still importing', async () => {
    const device = await createOnboardedDevice({ samples: createScoreSamples(34) });
    device.healthStore.getSleepSamples = jest.fn(createPendingPromise).mockResolvedValueOnce([]);

    await renderElement(<App startup={createStartup(device)} />);

    expect(getButton('Good, stress 34 of 100')).toBeOnTheScreen();
    expect(screen.getByRole('progressbar', { name: 'Importing your history' })).toBeOnTheScreen();
  });
});

describe('React commits', () => {
  async function countCommits(durationMs) {
    const initialCommitCount = getCommitCount();
    // Updates within one step share a commit, so a step is about one frame.
    await advanceTimers(durationMs, 20);
    return getCommitCount() - initialCommitCount;
  }

  it('do not occur while the mascot idles', async () => {
    await renderApp({ samples: createScoreSamples(34) });
    // The launch ends within the first second.
    await advanceTimers(1000);

    expect(await countCommits(10_000)).toBe(0);
  });

  it('occur once or twice a second while breathing', async () => {
    await renderApp({ samples: createScoreSamples(34) });
    await pressControl('Breathing exercises');
    await pressControl('Start');

    const commitsPerSecond = (await countCommits(16_000)) / 16;

    expect(commitsPerSecond).toBeGreaterThanOrEqual(1);
    expect(commitsPerSecond).toBeLessThanOrEqual(2);
  });
});
