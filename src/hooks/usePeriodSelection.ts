import { useMemo, useState } from 'react';

import { getPeriodRange, type Period } from '../domain/trends/periods';
import { useToday } from './useClock';

/** The state of a period switch with a pager. Switching the period returns to the current one. */
export function usePeriodSelection<SelectedPeriod extends Period>(initialPeriod: SelectedPeriod) {
  const today = useToday();
  const [{ period, periodsAgo }, setSelection] = useState({ period: initialPeriod, periodsAgo: 0 });
  const range = useMemo(
    () => getPeriodRange(period, today, periodsAgo),
    [period, today, periodsAgo],
  );
  return {
    period,
    range,
    today,
    selectPeriod: (nextPeriod: SelectedPeriod) =>
      setSelection({ period: nextPeriod, periodsAgo: 0 }),
    stepPeriod: (direction: 1 | -1) => setSelection({ period, periodsAgo: periodsAgo - direction }),
  };
}
