import { sum } from 'd3-array';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useCallback } from 'react';

import { dailyScoresTable } from '../../database/tables';
import {
  BIO_AGE_DATE_COUNT,
  type BioAge,
  computeBioAge,
  describeBioAgeDelta,
  MAX_BIO_AGE_DELTA_YEARS,
} from '../../domain/bioAge/bioAge';
import { getRangeEndingOn } from '../../domain/dates/localDate';
import { formatNumber, formatSignedNumber } from '../../domain/format/formatNumber';
import { getScoreDate } from '../../domain/stress/dailyScore';
import { useClock } from '../../hooks/useClock';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useSettings, useSettingsUpdate } from '../../hooks/useSettings';
import { ContributionRow } from '../../ui/charts/ContributionRow';
import { AgeStepper } from '../../ui/controls/ProfileSteppers';
import { Card } from '../../ui/layout/Card';
import { Column } from '../../ui/layout/Column';
import { EmptyState } from '../../ui/layout/EmptyState';
import { ListCard } from '../../ui/layout/ListCard';
import { Screen } from '../../ui/layout/Screen';
import { ValueRow } from '../../ui/layout/ValueRow';
import { AppText } from '../../ui/text/AppText';
import { Badge } from '../../ui/text/Badge';
import { Caption } from '../../ui/text/Caption';
import type { ToneName } from '../../ui/theme/themes';
import { useTheme } from '../../ui/theme/useTheme';
import { AgeRuler } from './AgeRuler';

const MIN_SCALE_YEARS = 4;

const INPUT_LABELS = {
  hrv: { title: 'HRV', unit: ' ms' },
  restingHr: { title: 'Resting heart rate', unit: ' bpm' },
  stress: { title: 'Morning stress', unit: ' on average' },
};

function ContributionsCard({
  bioAge: { contributions, deltaYears, isCalibrating },
}: {
  bioAge: BioAge;
}) {
  const scaleYears = Math.max(
    MIN_SCALE_YEARS,
    ...contributions.map(({ years }) => Math.abs(years)),
  );
  const totalYears = sum(contributions, ({ years }) => years);
  return (
    <ListCard
      header={{
        icon: Hourglass,
        tone: 'Great',
        title: 'What shapes it',
      }}
      footnote={isCalibrating ? 'Typical values, until I have three days of yours.' : null}
    >
      {contributions.map(({ input, value, years }) => (
        <ContributionRow
          key={input}
          title={INPUT_LABELS[input].title}
          detail={
            value === null ? 'Not measured' : `${formatNumber(value)}${INPUT_LABELS[input].unit}`
          }
          valueText={`${formatSignedNumber(years, 1)} yrs`}
          fraction={years / scaleYears}
        />
      ))}
      {Math.abs(totalYears) > MAX_BIO_AGE_DELTA_YEARS && (
        <ValueRow
          title="End of the scale"
          detail={`The estimate stops at ±${MAX_BIO_AGE_DELTA_YEARS} years`}
          valueText={`${formatSignedNumber(deltaYears - totalYears, 1)} yrs`}
        />
      )}
    </ListCard>
  );
}

function getTone(bioAge: BioAge | null): ToneName {
  if (!bioAge || bioAge.isCalibrating) {
    return 'accent';
  }
  return bioAge.deltaYears > 0 ? 'Fair' : 'Great';
}

export function BioAgeScreen() {
  const { tones } = useTheme();
  const { age } = useSettings();
  const updateSettings = useSettingsUpdate();
  const scoreDate = useClock(getScoreDate);
  const scores = useDatabaseQuery(
    useCallback(
      database =>
        database.getRows(dailyScoresTable, getRangeEndingOn(scoreDate, BIO_AGE_DATE_COUNT)),
      [scoreDate],
    ),
  );
  if (!scores) {
    return null;
  }
  const bioAge = computeBioAge(age, scores, scoreDate);
  const tone = getTone(bioAge);
  return (
    <Screen backdropColor={tones[tone].backdrop}>
      {bioAge ? (
        <>
          <Column accessible align="center" gap={2}>
            {bioAge.isCalibrating && (
              <AppText weight="semibold" color="accent">
                Calibrating · a first guess
              </AppText>
            )}
            <AppText variant="hero" color={bioAge.isCalibrating ? 'secondary' : 'primary'}>
              {formatNumber(bioAge.estimatedAge, 1)}
            </AppText>
            <Badge
              variant="body"
              tone={tone}
              isOnBackdrop
              label={
                bioAge.deltaYears === 0
                  ? `Matches your age of ${age}`
                  : `${describeBioAgeDelta(bioAge.deltaYears)} than ${age}`
              }
            />
          </Column>
          <AgeRuler age={age} deltaYears={bioAge.deltaYears} tone={tone} />
          <ContributionsCard bioAge={bioAge} />
        </>
      ) : (
        <Card>
          <EmptyState
            title="No Bio Age yet"
            message="It needs a morning score from the last 7 days. Wear your watch overnight."
          />
        </Card>
      )}
      <Card>
        <AgeStepper
          label="Your age"
          value={age}
          onChange={nextAge => updateSettings({ age: nextAge })}
        />
      </Card>
      <Caption align="center">A 7-day wellness estimate, not a medical test.</Caption>
    </Screen>
  );
}
