import { createNight } from '../../../test/helpers/domainRows';
import { describePartialNight, getNightLabel } from './describeNight';

const COMPLETE_NIGHT = createNight(['inBed', '00:00', '07:30'], ['core', '00:00', '07:00']);
const PARTIAL_NIGHT = createNight(['inBed', '00:00', '07:30'], ['core', '00:00', '02:00']);

describe('getNightLabel', () => {
  it('names the quality', () => {
    const quality = { score: 82, label: 'Solid', parts: [{ name: 'interruptions' }] };

    expect(getNightLabel(COMPLETE_NIGHT, quality)).toBe('Quality 82 · Solid');
  });

  it('calls the quality estimated when waking was not recorded', () => {
    const quality = { score: 100, label: 'Restful', parts: [{ name: 'duration' }] };

    expect(getNightLabel(COMPLETE_NIGHT, quality)).toBe('Quality 100 · Estimated');
  });

  it.each([
    ['Partly recorded', PARTIAL_NIGHT],
    ['Time in bed', createNight(['inBed', '00:00', '07:30'])],
  ])('returns "%s" as the reason for no quality', (expectedLabel, night) => {
    expect(getNightLabel(night, null)).toBe(expectedLabel);
  });
});

describe('describePartialNight', () => {
  it('names the time in bed', () => {
    expect(describePartialNight(PARTIAL_NIGHT)).toBe(
      'Only part of your 7 h 30 min in bed was recorded',
    );
  });

  it('returns null for a complete night', () => {
    expect(describePartialNight(COMPLETE_NIGHT)).toBeNull();
  });
});
