import type { LocalDate } from '../../domain/dates/localDate';
import { formatShortWeekday } from '../../domain/format/formatDate';
import { Row } from '../layout/Row';
import { Caption } from '../text/Caption';

/** The axis of a MiniBars or a Sparkline. */
export function WeekdayInitials({ dates }: { dates: readonly LocalDate[] }) {
  return (
    <Row gap={0}>
      {dates.map(date => (
        <Caption key={date} align="center" maxFontSizeMultiplier={1.3} style={{ flex: 1 }}>
          {formatShortWeekday(date).charAt(0)}
        </Caption>
      ))}
    </Row>
  );
}
