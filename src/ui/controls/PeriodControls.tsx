import upperFirst from 'lodash/upperFirst';

import type { DateRange, LocalDate } from '../../domain/dates/localDate';
import { formatPeriod, type Period } from '../../domain/trends/periods';
import { PeriodPager } from './PeriodPager';
import { SegmentedControl } from './SegmentedControl';

interface PeriodControlsProps<SelectedPeriod extends Period> {
  periods: readonly SelectedPeriod[];
  selection: {
    period: SelectedPeriod;
    range: DateRange;
    today: LocalDate;
    selectPeriod: (period: SelectedPeriod) => void;
    stepPeriod: (direction: 1 | -1) => void;
  };
  hasEarlier: boolean;
}

/** A period switch above its pager. */
export function PeriodControls<SelectedPeriod extends Period>({
  periods,
  selection: { period, range, today, selectPeriod, stepPeriod },
  hasEarlier,
}: PeriodControlsProps<SelectedPeriod>) {
  const options = periods.map(value => ({ value, label: upperFirst(value) }));
  return (
    <>
      <SegmentedControl label="Period" options={options} value={period} onChange={selectPeriod} />
      <PeriodPager
        title={formatPeriod(period, range, today)}
        periodName={period}
        hasEarlier={hasEarlier}
        hasLater={range.lastDate < today}
        onStep={stepPeriod}
      />
    </>
  );
}
