import { createSeries } from '../../../test/helpers/domainRows';
import { TODAY } from '../../../test/helpers/samples';
import { assessVitals, findAlertVitals } from './vitalRanges';

const USUAL_VITALS = {
  hrvMs: 50,
  heartRate: 55,
  respiratoryRate: 14,
  wristTemperatureC: 36.1,
  oxygenPercent: 97,
};
const NO_VITALS = {
  hrvMs: null,
  heartRate: null,
  respiratoryRate: null,
  wristTemperatureC: null,
  oxygenPercent: null,
};

function createHrvNights(lastDate, values) {
  return createSeries(lastDate, values, (date, hrvMs) => ({ ...NO_VITALS, date, hrvMs }));
}

/** Assesses a night with `changes` after `nightCount` identical nights. */
function assessAfterUsualNights(nightCount, changes) {
  const nights = createSeries(TODAY, [...Array(nightCount).fill({}), changes], (date, fields) => ({
    date,
    ...USUAL_VITALS,
    ...fields,
  }));
  return assessVitals(nights, TODAY);
}

describe('assessVitals', () => {
  // The mean is 50 and the sample standard deviation is 5.
  const previousValues = [45, 55, 45, 55, 45, 55, 50];

  it.each([
    [39.9, 'below'],
    [40, 'within'],
    [60, 'within'],
    [60.1, 'above'],
  ])('reports %d as %s the mean ± 2 standard deviations', (value, position) => {
    expect(assessVitals(createHrvNights(TODAY, [...previousValues, value]), TODAY)).toEqual([
      {
        vitalKey: 'hrvMs',
        value,
        previousNightCount: 7,
        usual: { min: 40, max: 60, mean: 50, position },
      },
    ]);
  });

  it('has no range with 6 previous values', () => {
    expect(
      assessVitals(createHrvNights(TODAY, [45, 55, 45, 55, 45, 55, null, 50]), TODAY),
    ).toMatchObject([{ usual: null }]);
  });

  it('uses at most the 60 previous nights', () => {
    expect(assessVitals(createHrvNights(TODAY, Array(70).fill(50)), TODAY)).toMatchObject([
      { previousNightCount: 60 },
    ]);
  });

  it('returns nothing for a date without a night', () => {
    expect(assessVitals(createHrvNights('2027-01-07', previousValues), TODAY)).toEqual([]);
  });

  it('reports a negligible change in a constant vital as within range', () => {
    const assessments = assessAfterUsualNights(14, {
      hrvMs: 49,
      heartRate: 55.5,
      respiratoryRate: 14.1,
      wristTemperatureC: 36.15,
      oxygenPercent: 96.8,
    });

    expect(assessments.map(({ usual }) => usual.position)).toEqual(Array(5).fill('within'));
  });
});

describe('findAlertVitals', () => {
  const unfavorableVitals = {
    hrvMs: 30,
    heartRate: 70,
    respiratoryRate: 18,
    wristTemperatureC: 37.5,
    oxygenPercent: 92,
  };

  function findAlertKeys(nightCount, changes) {
    return findAlertVitals(assessAfterUsualNights(nightCount, changes)).map(
      ({ vitalKey }) => vitalKey,
    );
  }

  it.each([
    [0, 13],
    [5, 14],
  ])('returns %d of five unfavorable vitals after %d nights', (expectedCount, nightCount) => {
    expect(findAlertKeys(nightCount, unfavorableVitals)).toHaveLength(expectedCount);
  });

  it('returns two unfavorable vitals', () => {
    expect(findAlertKeys(14, { hrvMs: 30, heartRate: 70 })).toEqual(['hrvMs', 'heartRate']);
  });

  it('returns nothing for one unfavorable vital', () => {
    expect(findAlertKeys(14, { hrvMs: 30 })).toEqual([]);
  });

  it('returns nothing for outliers in the favorable direction', () => {
    expect(
      findAlertKeys(14, {
        hrvMs: 90,
        heartRate: 45,
        respiratoryRate: 11,
        wristTemperatureC: 35,
        oxygenPercent: 100,
      }),
    ).toEqual([]);
  });
});
