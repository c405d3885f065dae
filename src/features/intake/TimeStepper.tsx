import { getStartOfDate } from '../../domain/dates/localDate';
import { MS_PER_MINUTE } from '../../domain/dates/time';
import { formatTime } from '../../domain/format/formatDate';
import { useCurrentMinute, useToday } from '../../hooks/useClock';
import { Stepper } from '../../ui/controls/Stepper';

const TIME_STEP_MS = 30 * MS_PER_MINUTE;

/** Steps from "Now" back through today's half hours. `atMs` is undefined for now. */
export function TimeStepper({
  atMs,
  onChange,
}: {
  atMs: number | undefined;
  onChange: (atMs: number | undefined) => void;
}) {
  const today = useToday();
  const nowMs = useCurrentMinute();
  const startMs = getStartOfDate(today);
  const nowIndex = Math.ceil((nowMs - startMs) / TIME_STEP_MS);
  const getTime = (index: number) => startMs + index * TIME_STEP_MS;
  return (
    <Stepper
      label="Time"
      value={atMs === undefined ? nowIndex : (atMs - startMs) / TIME_STEP_MS}
      range={{ min: 0, max: nowIndex }}
      formatValue={index => (index === nowIndex ? 'Now' : formatTime(getTime(index)))}
      onChange={index => onChange(index === nowIndex ? undefined : getTime(index))}
    />
  );
}
