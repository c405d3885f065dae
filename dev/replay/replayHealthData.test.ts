import {
  createHrvSample,
  createSample,
  createScoreSamples,
  createSleepSample,
  parseTime,
} from '../../test/helpers/samples';
import { replayHealthData } from './replayHealthData';

function replaySamplesUntilNoon(samples) {
  return replayHealthData(samples, parseTime('12:00'));
}

describe('replayHealthData', () => {
  it('returns no days without samples', async () => {
    expect(await replaySamplesUntilNoon([])).toEqual([]);
  });

  it('returns the score of a day, and null for each missing value', async () => {
    const days = await replaySamplesUntilNoon(createScoreSamples(70));

    expect(days.at(-1)).toEqual({
      date: '2027-01-08',
      stress: 70,
      grade: 'Poor',
      isCalibrating: false,
      baselineHrv: 40,
      meanSampleStress: 70,
      sleepMin: null,
      coreMin: null,
      deepMin: null,
      remMin: null,
      awakeMin: null,
      inBedMin: null,
      steps: null,
      activeKcal: null,
      exerciseMin: null,
      standH: null,
      daylightMin: null,
      mindfulMin: null,
      noiseDb: null,
    });
  });

  it('uses only the samples that end at or before nowMs', async () => {
    const days = await replaySamplesUntilNoon([
      createSample('steps', 100, '11:00', '12:00'),
      createSample('steps', 900, '11:30', '12:01'),
    ]);

    expect(days).toMatchObject([{ steps: 100 }]);
  });

  it('totals the largest source of each hour', async () => {
    const days = await replaySamplesUntilNoon([
      createSample('steps', 300, '08:00', '08:10'),
      createSample('steps', 200, '08:55', '09:05'),
      createSample('steps', 450, '08:00', '08:59', 'phone'),
      createSample('steps', 70, '09:30', '09:40', 'phone'),
    ]);

    expect(days).toMatchObject([{ steps: 570 }]);
  });

  it('returns time in bed for an in-bed-only night', async () => {
    const days = await replaySamplesUntilNoon([
      createSleepSample('inBed', '2027-01-07 23:00', '07:00', 'phone'),
    ]);

    expect(days).toMatchObject([{ date: '2027-01-08', sleepMin: null, inBedMin: 480 }]);
  });

  it('calibrates again after a gap of more than 30 dates', async () => {
    const dates = ['2026-11-20', '2026-11-21', '2026-11-22', '2026-11-23', '2027-01-08'];
    const days = await replaySamplesUntilNoon(
      dates.map(date => createHrvSample(`${date} 03:00`, 80)),
    );

    expect(days.map(day => day.isCalibrating)).toEqual([true, true, true, false, true]);
  });

  it('uses samples before the 400 dates only for baselines', async () => {
    const dates = ['2025-12-02', '2025-12-03', '2025-12-04', '2025-12-05'];
    const days = await replaySamplesUntilNoon(
      dates.map(date => createHrvSample(`${date} 03:00`, 80)),
    );

    expect(days).toMatchObject([{ date: '2025-12-05', baselineHrv: 80 }]);
  });
});
