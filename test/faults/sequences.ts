import fc from 'fast-check';

import { MINUTES_PER_DAY } from '../../src/domain/dates/time';
import { SERVICE_METHODS } from './AppProcess';

const TIME_ZONES = [
  'America/Chicago',
  'America/Denver',
  'Asia/Kolkata',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];
const CLOCK_MOVES_MIN = [5, 60, 235, 240, 600, MINUTES_PER_DAY, -60, -300, -MINUTES_PER_DAY];
const WRONG_YEAR_MIN = 730 * MINUTES_PER_DAY;

/** Includes the limits of each type and values beyond them. */
const SAMPLE_VALUES = {
  hrv: [0, 1, 500, 9999],
  restingHeartRate: [0, 25, 250],
  heartRate: [0, 55],
  sleep: ['core', 'unspecified', 'awake', 'inBed'],
  oxygenSaturation: [0, 0.97],
  noise: [0, 140],
  steps: [0, 500],
};

const anySample = fc.oneof(
  ...Object.entries(SAMPLE_VALUES).map(([type, values]) =>
    fc.record({
      type: fc.constant(type),
      value: fc.constantFrom(...values),
      durationMin: fc.constantFrom(0, 1, 420),
    }),
  ),
);

function createStep(action, argument = fc.constant(null)) {
  // A drink makes about 10 service calls, and a sync about 50.
  return fc.record({
    action: fc.constant(action),
    argument,
    callCount: fc.oneof(fc.nat(10), fc.nat(70)),
  });
}

const step = fc.oneof(
  ...[
    [3, createStep('syncData', fc.boolean())],
    [8, createStep('deliverSample', fc.constant({ type: 'hrv', value: 10, durationMin: 1 }))],
    [2, createStep('deliverSample', anySample)],
    [4, createStep('logDrink', fc.constantFrom('water', 'caffeine'))],
    [4, createStep('deleteDrink', fc.nat(9))],
    [2, createStep('retryFailedDrinks')],
    [
      4,
      createStep(
        'logOnWatch',
        fc.record({
          kind: fc.constantFrom('water', 'caffeine', 'breathing'),
          isDropped: fc.boolean(),
        }),
      ),
    ],
    [4, createStep('deliverWatchEntry', fc.nat(9))],
    [1, createStep('saveQuestion')],
    [1, createStep('sendQuestions')],
    [
      5,
      createStep('moveClock', fc.constantFrom(...CLOCK_MOVES_MIN, WRONG_YEAR_MIN, -WRONG_YEAR_MIN)),
    ],
    [1, createStep('changeTimeZone', fc.constantFrom(...TIME_ZONES))],
    [1, createStep('setLocked', fc.boolean())],
    [1, createStep('restartApp')],
  ].map(([weight, arbitrary]) => ({ weight, arbitrary })),
);

/** Fails a call of `methods`, or kills the process at it, after `skipCount` successful ones. */
function createFault(methods, maxSkipCount) {
  return fc.record({
    kind: fc.constantFrom('error', 'kill'),
    methods,
    skipCount: fc.nat(maxSkipCount),
  });
}

// Most calls are reads, so rare methods and database writes get their own share of the faults.
const fault = fc.oneof(
  fc.constant(null),
  createFault(fc.constant(SERVICE_METHODS), 80),
  createFault(fc.tuple(fc.constantFrom(...SERVICE_METHODS)), 1),
  createFault(fc.constant(['batch']), 3),
);

const round = fc.record({ steps: fc.array(step, { minLength: 1, maxLength: 6 }), fault });

export const faultSequence = fc.noBias(
  fc.record({
    seed: fc.nat(),
    /** The import is complete, or has two batches left. */
    oldestImportedDate: fc.constantFrom('2025-12-05', '2026-02-01'),
    rounds: fc.array(round, { minLength: 1, maxLength: 8 }),
  }),
);

/** Deletes all data during a sync, an import of a new type, a coach request, or several of them. */
export const deletionRound = fc
  .tuple(
    createStep('syncData', fc.boolean()),
    createStep('deliverSample', anySample),
    createStep('sendQuestions'),
  )
  .chain(steps => fc.shuffledSubarray(steps, { minLength: 1 }))
  .map(steps => ({ steps: [{ action: 'saveQuestion' }, ...steps, { action: 'deleteAllData' }] }));
