import { parseHealthFile } from './parseHealthFile';

const SLEEP_TYPE = 'HKCategoryTypeIdentifierSleepAnalysis';

function createLine(fields = {}) {
  return JSON.stringify({
    type: 'HKQuantityTypeIdentifierHeartRateVariabilitySDNN',
    start: '2027-01-08T06:12:00-06:00',
    end: '2027-01-08T06:13:00-06:00',
    value: 48.2,
    unit: 'ms',
    source: 'watch',
    ...fields,
  });
}

describe('parseHealthFile', () => {
  it('parses a quantity sample and ignores other fields', () => {
    expect(parseHealthFile(createLine({ device: 'Series 9' }))).toEqual([
      {
        type: 'hrv',
        startMs: Date.parse('2027-01-08T12:12:00Z'),
        endMs: Date.parse('2027-01-08T12:13:00Z'),
        value: 48.2,
        sourceId: 'watch',
      },
    ]);
  });

  it.each([
    '2027-01-08T12:12:00Z',
    '2027-01-08T12:12:00.000Z',
    '2027-01-08T17:42:00+0530',
    '2027-01-08T06:12:00',
    '2027-01-08 06:12:00-06:00',
  ])('parses the time %s', start => {
    expect(parseHealthFile(createLine({ start }))[0].startMs).toBe(
      Date.parse('2027-01-08T12:12:00Z'),
    );
  });

  it.each([
    ['AppleSleepingWristTemperature', 96.8, 'degF', 36],
    ['ActiveEnergyBurned', 12, 'Cal', 12],
    ['ActiveEnergyBurned', 41.84, 'kJ', 10],
    ['DietaryWater', 0.5, 'L', 500],
    ['DietaryWater', 8, 'fl_oz_us', 236.59],
  ])('converts %s from %d %s', (name, value, unit, expectedValue) => {
    const [sample] = parseHealthFile(
      createLine({ type: `HKQuantityTypeIdentifier${name}`, value, unit }),
    );

    expect(sample.value).toBeCloseTo(expectedValue);
  });

  it.each([
    ['sleep', 'deep', SLEEP_TYPE, 'HKCategoryValueSleepAnalysisAsleepDeep'],
    ['sleep', 'unspecified', SLEEP_TYPE, 'HKCategoryValueSleepAnalysisAsleep'],
    ['sleep', 'inBed', SLEEP_TYPE, 'HKCategoryValueSleepAnalysisInBed'],
    [
      'standHour',
      'idle',
      'HKCategoryTypeIdentifierAppleStandHour',
      'HKCategoryValueAppleStandHourIdle',
    ],
    [
      'mindfulSession',
      null,
      'HKCategoryTypeIdentifierMindfulSession',
      'HKCategoryValueNotApplicable',
    ],
  ])('parses a %s sample with the value %s', (expectedType, expectedValue, type, value) => {
    expect(parseHealthFile(createLine({ type, value, unit: undefined }))).toMatchObject([
      { type: expectedType, value: expectedValue },
    ]);
  });

  it('ignores the case and surrounding spaces of a source', () => {
    expect(parseHealthFile(createLine({ source: ' Watch' }))[0].sourceId).toBe('watch');
  });

  it('skips a type that the app does not read', () => {
    expect(parseHealthFile('{"type":"HKQuantityTypeIdentifierAppleStandTime"}')).toEqual([]);
  });

  it('accepts CRLF and empty lines', () => {
    expect(parseHealthFile(`${createLine()}\r\n \r\n${createLine()}\r\n`)).toHaveLength(2);
  });

  it('keeps an implausible value for the app to filter', () => {
    expect(parseHealthFile(createLine({ value: 0 }))).toMatchObject([{ value: 0 }]);
  });

  it('names the line that is not JSON', () => {
    expect(() => parseHealthFile(`${createLine()}\n\n{"type":`)).toThrow(/^Line 3: .*JSON/);
  });

  it.each([
    [{ unit: 's' }, 'Line 1: unit must be ms, received s'],
    [{ value: '48,2' }, 'Line 1: value: Expected number, received string'],
    [{ source: undefined }, 'Line 1: source: Required'],
    [{ start: '01/08/2027 06:12' }, 'Line 1: start: Expected an ISO 8601 time'],
    [{ end: '2027-01-08T06:13:00-6:00' }, 'Line 1: end: Expected an ISO 8601 time'],
    [{ type: SLEEP_TYPE, value: 'Deep' }, 'received Deep'],
  ])('rejects %j', (fields, expectedMessage) => {
    expect(() => parseHealthFile(createLine(fields))).toThrow(expectedMessage);
  });
});
