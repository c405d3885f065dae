import Lock from 'lucide-react-native/icons/lock';
import { useCallback, useState } from 'react';

import type { CoachDay } from '../../../contracts/coach';
import { getCoachSummary } from '../../actions/coach/getCoachSummary';
import { formatLongDate } from '../../domain/format/formatDate';
import { getQuantities, joinQuantities } from '../../domain/format/formatNumber';
import { useToday } from '../../hooks/useClock';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useSettings } from '../../hooks/useSettings';
import { PeriodPager } from '../../ui/controls/PeriodPager';
import { Card } from '../../ui/layout/Card';
import { Notice } from '../../ui/layout/Notice';
import { Row } from '../../ui/layout/Row';
import { Screen } from '../../ui/layout/Screen';
import { AppText } from '../../ui/text/AppText';
import { GroupLabel } from '../../ui/text/GroupLabel';
import { Paragraph } from '../../ui/text/Paragraph';
import { useTheme } from '../../ui/theme/useTheme';

type SentField = Exclude<keyof CoachDay, 'date'>;

/** The type requires a label for every field of the contract. */
const FIELD_LABELS: Record<SentField, [name: string, unit?: string]> = {
  stress: ['Morning stress'],
  hrvMs: ['HRV', 'ms'],
  restingHr: ['Resting heart rate', 'bpm'],
  averageStress: ['Average stress'],
  averageHrvMs: ['All-day HRV', 'ms'],
  sleepMin: ['Sleep', 'min'],
  deepMin: ['Deep sleep', 'min'],
  remMin: ['REM sleep', 'min'],
  coreMin: ['Core sleep', 'min'],
  awakeMin: ['Awake at night', 'min'],
  inBedMin: ['Time in bed', 'min'],
  sleepQuality: ['Sleep quality'],
  steps: ['Steps'],
  activeKcal: ['Active calories', 'kcal'],
  exerciseMin: ['Exercise', 'min'],
  standH: ['Stand hours', 'h'],
  daylightMin: ['Daylight', 'min'],
  mindfulMin: ['Mindful minutes', 'min'],
  noiseDb: ['Ambient noise', 'dB'],
  noiseDurationMin: ['Noise measured for', 'min'],
  waterMl: ['Water', 'ml'],
  caffeineMg: ['Caffeine', 'mg'],
};

const SENT_FIELDS = Object.keys(FIELD_LABELS) as SentField[];

function SentValues({ values = {} }: { values?: Partial<Record<SentField, number | null>> }) {
  const presentFields = SENT_FIELDS.filter(field => typeof values[field] === 'number');
  if (presentFields.length === 0) {
    return <Paragraph align="center">Nothing to send</Paragraph>;
  }
  return presentFields.map(field => {
    const [name, unit] = FIELD_LABELS[field];
    return (
      <Row key={field} accessible justify="space-between">
        <Paragraph>{name}</Paragraph>
        <AppText variant="callout" weight="semibold">
          {joinQuantities(getQuantities(values[field] ?? null, unit))}
        </AppText>
      </Row>
    );
  });
}

export function CoachDataScreen() {
  const { tones } = useTheme();
  const { installId, units } = useSettings();
  const today = useToday();
  const summary = useDatabaseQuery(
    useCallback(database => getCoachSummary(database, today), [today]),
  );
  const [daysAgo, setDaysAgo] = useState(0);
  const day = summary?.days.at(-1 - daysAgo);
  if (!summary || !day) {
    return null;
  }
  return (
    <Screen backdropColor={tones.accent.backdrop}>
      <Notice
        icon={Lock}
        tone="accent"
        title="This is everything"
        message={`Your question, the numbers below, your water unit (${units}), and a random ID that counts your questions (${installId ?? 'made when you first ask'}).`}
      />
      <GroupLabel>Each of the last 7 days</GroupLabel>
      <Card>
        <PeriodPager
          title={formatLongDate(day.date)}
          periodName="day"
          hasEarlier={daysAgo < summary.days.length - 1}
          hasLater={daysAgo > 0}
          onStep={direction => setDaysAgo(daysAgo - direction)}
        />
        <SentValues values={day} />
      </Card>
      <GroupLabel>Your usual levels</GroupLabel>
      <Card>
        <SentValues values={summary.baselines} />
      </Card>
      <GroupLabel>Averages of the week before</GroupLabel>
      <Card>
        <SentValues values={summary.previousWeek} />
      </Card>
    </Screen>
  );
}
