import { createDay, createMetricDays, YESTERDAY } from '../../../test/helpers/domainRows';
import { parseTime, TODAY } from '../../../test/helpers/samples';
import { computeCaffeineForecast, computeCaffeineMg } from './caffeineForecast';

function createDose(time, value) {
  return { atMs: parseTime(time), value };
}

function computeForecast(time, caffeineDoses = [], bedtimeMinutes = []) {
  const days = [
    ...createMetricDays(YESTERDAY, 'bedtimeMinute', bedtimeMinutes),
    createDay(TODAY, { caffeineDoses }),
  ];
  return computeCaffeineForecast(days, TODAY, parseTime(time));
}

describe('computeCaffeineMg', () => {
  it.each([
    [0, '07:59'],
    [80, '08:00'],
    [40, '13:00'],
    [20, '18:00'],
  ])('leaves %d mg at %s of 80 mg taken at 08:00', (expectedMg, time) => {
    expect(computeCaffeineMg([createDose('08:00', 80)], parseTime(time))).toBe(expectedMg);
  });

  it('adds the doses', () => {
    expect(
      computeCaffeineMg([createDose('08:00', 80), createDose('13:00', 100)], parseTime('18:00')),
    ).toBe(70);
  });
});

describe('computeCaffeineForecast', () => {
  it('assumes 23:00 with fewer than 3 nights', () => {
    expect(computeForecast('09:00', [], [-120, -120])).toMatchObject({
      bedtimeMs: parseTime('23:00'),
      isUsualBedtime: false,
    });
  });

  it.each([
    ['22:00', '09:00', -120],
    ['2027-01-09 01:00', '09:00', 60],
    ['01:00', '00:15', 60],
    ['08:00', '03:00', 480],
    ['2027-01-09 08:00', '17:00', 480],
  ])('expects bedtime at %s when it is %s and the usual minute is %d', (bedtime, time, minute) => {
    expect(computeForecast(time, [], [minute, minute, minute])).toMatchObject({
      bedtimeMs: parseTime(bedtime),
      isUsualBedtime: true,
    });
  });

  it('returns the amounts now and at bedtime', () => {
    expect(computeForecast('13:00', [createDose('08:00', 160)])).toMatchObject({
      currentMg: 80,
      bedtimeMg: 20,
    });
  });

  it('counts a drink after the usual bedtime', () => {
    expect(computeForecast('23:30', [createDose('23:30', 80)]).bedtimeMg).toBe(80);
  });

  it('starts the curve with what is left from yesterday', () => {
    const days = [createDay(YESTERDAY, { caffeineDoses: [createDose('2027-01-07 19:00', 80)] })];

    expect(computeCaffeineForecast(days, TODAY, parseTime('09:00')).curve[0]).toEqual(
      createDose('00:00', 40),
    );
  });

  it('includes the peak of a dose in the curve', () => {
    expect(computeForecast('09:00', [createDose('08:07', 80)]).curve).toContainEqual(
      createDose('08:07', 80),
    );
  });

  it('plots each half hour of the 25-hour date once', () => {
    const { curve } = computeCaffeineForecast([], '2026-11-01', parseTime('2026-11-01 09:00'));

    expect(curve.filter(point => point.atMs < parseTime('2026-11-02 00:00'))).toHaveLength(50);
  });

  it('allows a first cup until one half-life before bedtime', () => {
    expect(computeForecast('18:00').lastCupAtMs).toBe(parseTime('18:00'));
  });

  it('moves the last cup earlier after a drink', () => {
    expect(computeForecast('09:00', [createDose('08:00', 160)]).lastCupAtMs).toBe(
      parseTime('13:00'),
    );
  });

  it('has no last cup once its time has passed', () => {
    expect(computeForecast('18:01').lastCupAtMs).toBeNull();
  });

  it('has no last cup when 40 mg will be left at bedtime', () => {
    expect(computeForecast('08:00', [createDose('08:00', 320)]).lastCupAtMs).toBeNull();
  });
});
