import Check from 'lucide-react-native/icons/check';

import { getQuantities } from '../../domain/format/formatNumber';
import type { DailyMetrics } from '../../domain/metrics/dailyMetrics';
import {
  countNightsAtGoal,
  GOAL_NIGHT_COUNT,
  suggestDeepSleepGoal,
} from '../../domain/sleep/deepSleepGoal';
import { getCompleteDeepMinutes, type SleepNight } from '../../domain/sleep/sleepNight';
import { computeUsualSleepValue } from '../../domain/sleep/usualSleep';
import { useSettings, useSettingsUpdate } from '../../hooks/useSettings';
import { Ring } from '../../ui/charts/Ring';
import { Button } from '../../ui/controls/Button';
import { Card } from '../../ui/layout/Card';
import { Column } from '../../ui/layout/Column';
import { Row } from '../../ui/layout/Row';
import { AppText } from '../../ui/text/AppText';
import { Caption } from '../../ui/text/Caption';
import { Paragraph } from '../../ui/text/Paragraph';
import { QuantityText } from '../../ui/text/QuantityText';
import { useTheme } from '../../ui/theme/useTheme';

export function DeepSleepCard({
  night,
  days,
}: {
  night: SleepNight;
  days: readonly DailyMetrics[];
}) {
  const theme = useTheme();
  const goalMin = useSettings().deepSleepGoalMin;
  const updateSettings = useSettingsUpdate();
  const deepMin = getCompleteDeepMinutes(night);
  if (deepMin === null) {
    return null;
  }
  const usualMin = computeUsualSleepValue(days, night.date, 'deepMin');
  const suggestedGoalMin = usualMin === null ? null : suggestDeepSleepGoal(usualMin, goalMin);
  const nightsAtGoal = countNightsAtGoal(days, night.date, goalMin);
  const percent = Math.floor((100 * deepMin) / goalMin);
  return (
    <Card>
      <Row gap={16}>
        <Ring
          fraction={deepMin / goalMin}
          tone="deep"
          size={84}
          label={`${percent} percent of the deep sleep goal`}
        >
          {deepMin >= goalMin ? (
            <Check color={theme.text} size={26} strokeWidth={2.6} />
          ) : (
            <AppText weight="bold" maxFontSizeMultiplier={1.2}>
              {percent}%
            </AppText>
          )}
        </Ring>
        <Column accessible isFlexible>
          <Paragraph weight="semibold">Deep sleep goal</Paragraph>
          <QuantityText quantities={getQuantities(deepMin, `of ${goalMin} min`)} />
          {usualMin !== null && <Caption>You usually get {usualMin} min</Caption>}
          {nightsAtGoal > 0 && (
            <Caption>
              Reached on {nightsAtGoal} of the last {GOAL_NIGHT_COUNT} nights
            </Caption>
          )}
        </Column>
      </Row>
      {suggestedGoalMin !== null && (
        <Button
          variant="secondary"
          label={`Set a goal that fits: ${suggestedGoalMin} min`}
          onPress={() => updateSettings({ deepSleepGoalMin: suggestedGoalMin })}
        />
      )}
    </Card>
  );
}
