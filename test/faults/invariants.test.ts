import { pairs } from 'd3-array';
import fc from 'fast-check';
import difference from 'lodash/difference';
import intersection from 'lodash/intersection';
import uniq from 'lodash/uniq';

import * as table from '../../src/database/table';
import { MS_PER_HOUR } from '../../src/domain/dates/time';
import { listNonEmptyTables } from '../helpers/testServices';
import { deletionRound, faultSequence } from './sequences';
import { Simulation } from './Simulation';

const SEQUENCE_COUNT = Number(process.env.FAULT_SEQUENCE_COUNT ?? 30);

fc.configureGlobal({ seed: 20270108, numRuns: SEQUENCE_COUNT });
// Includes the time to shrink a failing sequence.
jest.setTimeout(300_000 + SEQUENCE_COUNT * 2000);
jest.useFakeTimers({ doNotFake: ['nextTick'] });

async function runSequence({ rounds, ...initialState }) {
  jest.clearAllTimers();
  setTimeZone('America/Chicago');
  const simulation = new Simulation();
  await simulation.startSimulation(initialState);
  for (const round of rounds) {
    await simulation.runRound(round);
  }
  await simulation.runRecovery();
  return simulation;
}

function checkInvariant(checkSimulation) {
  return fc.assert(
    fc.asyncProperty(faultSequence, async sequence => checkSimulation(await runSequence(sequence))),
  );
}

function hasNonFiniteNumber(value) {
  if (typeof value === 'object' && value !== null) {
    return Object.values(value).some(hasNonFiniteNumber);
  }
  return /NaN|Infinity/.test(String(value));
}

afterEach(() => jest.restoreAllMocks());

it('loses no entry', () =>
  checkInvariant(({ confirmedAmounts, deletionAttemptAmounts, snapshots }) => {
    const { drinkAmounts, healthAmounts, sessionAmounts } = snapshots.at(-1);
    const keptAmounts = [...intersection(drinkAmounts, healthAmounts), ...sessionAmounts];

    expect(difference(confirmedAmounts, deletionAttemptAmounts, keptAmounts)).toEqual([]);
  }));

it('doubles no entry', () =>
  checkInvariant(({ snapshots }) => {
    for (const { drinkAmounts, sessionAmounts, healthAmounts, healthDays } of snapshots) {
      const amountLists = [drinkAmounts, sessionAmounts, healthAmounts];

      expect(amountLists).toEqual(amountLists.map(uniq));
      // No other app logs drinks, so such a total would count an entry a second time.
      expect(healthDays.filter(day => day.otherWaterMl || day.otherCaffeineMg)).toEqual([]);
    }
  }));

it('never restores a deleted entry', () =>
  checkInvariant(({ snapshots }) => {
    for (const { deletedAmounts, drinkAmounts, healthAmounts } of snapshots) {
      expect(intersection(deletedAmounts, [...drinkAmounts, ...healthAmounts])).toEqual([]);
    }
  }));

it('posts nudges at least 4 hours apart', () =>
  checkInvariant(simulation => {
    const gapsMs = pairs(
      simulation.getCalls('postNotification'),
      (earlier, later) => later.atMs - earlier.atMs,
    );

    expect(Math.min(...gapsMs)).toBeGreaterThanOrEqual(4 * MS_PER_HOUR);
  }));

it('stores and sends no NaN', () => {
  // JSON and WatermelonDB turn NaN into null, so the rows are checked before they are encoded.
  const encodeRow = jest.spyOn(table, 'encodeRow');

  return checkInvariant(simulation => {
    const rows = encodeRow.mock.calls.map(([, row]) => row);
    const outputCalls = ['publishState', 'scheduleNotification', 'sendQuestion'].flatMap(name =>
      simulation.getCalls(name),
    );
    encodeRow.mockClear();

    expect(rows).not.toHaveLength(0);
    expect([...rows, ...outputCalls].filter(hasNonFiniteNumber)).toEqual([]);
  });
});

it('leaves the database empty when all data is deleted during a sync or a coach request', () =>
  fc.assert(
    fc.asyncProperty(faultSequence, deletionRound, async (sequence, round) => {
      const simulation = await runSequence(sequence);

      await simulation.runRound(round);

      expect(await listNonEmptyTables(simulation.device)).toEqual([]);
    }),
  ));
