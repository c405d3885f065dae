import { formatMetric } from './formatMetric';

describe('formatMetric', () => {
  it.each([
    ['sleepMin', 452, '7 h 32 min'],
    ['inBedMin', 480, '8 h'],
    ['steps', 8240, '8,240'],
    ['activeKcal', 412, '412 kcal'],
    ['noiseDb', 61.5, '62 dB'],
    ['standH', 0, '0 h'],
    ['standH', null, '—'],
    ['waterMl', 1250, '1,250 ml'],
  ])('formats %s of %s as "%s"', (metric, value, expectedText) => {
    expect(formatMetric(metric, value, 'ml')).toBe(expectedText);
  });

  it('formats water in ounces', () => {
    expect(formatMetric('waterMl', 1250, 'oz')).toBe('42.3 oz');
  });
});
