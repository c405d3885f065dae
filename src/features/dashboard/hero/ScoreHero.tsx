import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { getLocalHour } from '../../../domain/dates/time';
import { listMascotPrompts } from '../../../domain/mascot/mascotPrompts';
import type { DailyScore } from '../../../domain/stress/dailyScore';
import { getGrade } from '../../../domain/stress/grade';
import { getScoreQualifiers } from '../../../domain/stress/scoreLabels';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useClock } from '../../../hooks/useClock';
import { useServices } from '../../../hooks/useServices';
import { Touchable } from '../../../ui/controls/Touchable';
import { Column } from '../../../ui/layout/Column';
import { Row } from '../../../ui/layout/Row';
import { AppText } from '../../../ui/text/AppText';
import { Badge } from '../../../ui/text/Badge';
import { Paragraph } from '../../../ui/text/Paragraph';
import { PILL_RADIUS } from '../../../ui/theme/tokens';
import { useTheme } from '../../../ui/theme/useTheme';
import type { Dashboard } from '../loadDashboard';
import { Scene } from './Scene';

export function ScoreHero({ dashboard, score }: { dashboard: Dashboard; score: DailyScore }) {
  const theme = useTheme();
  const navigation = useAppNavigation();
  const { haptics } = useServices();
  const hour = useClock(getLocalHour);
  const [tapCount, setTapCount] = useState(0);

  const { today, previousStress, baselineStress, week } = dashboard;
  const { stress, date, isFromLastEvening } = score;
  const grade = getGrade(stress);
  const day = week.find(weekDay => weekDay.date === date);
  const prompts = day
    ? listMascotPrompts({ stress, isFromLastEvening, previousStress, baselineStress, hour, day })
    : [];
  const getPrompt = (index: number) => prompts[index % prompts.length] ?? '';
  const qualifiers = [
    ...(date === today ? [] : ['Yesterday’s score']),
    ...getScoreQualifiers(score, today),
  ];

  function handleMascotPress() {
    haptics.playHaptic('selection');
    setTapCount(tapCount + 1);
    AccessibilityInfo.announceForAccessibility(getPrompt(tapCount + 1));
  }

  return (
    <>
      <Scene stress={stress} onMascotPress={handleMascotPress} />
      <Column align="center" gap={8}>
        <Touchable
          label={`${grade}, stress ${stress} of 100`}
          accessibilityHint="Explains the score"
          onPress={() => navigation.navigate('ScoreDetail', { date })}
          style={styles.score}
        >
          <AppText variant="display" weight="extrabold">
            {grade}
          </AppText>
          <Row gap={2} style={[styles.valuePill, { backgroundColor: theme.backdropControl }]}>
            <Paragraph weight="medium">
              Stress{' '}
              <AppText variant="callout" weight="bold">
                {stress}
              </AppText>{' '}
              of 100
            </Paragraph>
            <ChevronRight color={theme.secondaryText} size={16} />
          </Row>
        </Touchable>
        {qualifiers.length > 0 && (
          <Row isWrapping justify="center" gap={6}>
            {qualifiers.map(qualifier => (
              <Badge key={qualifier} label={qualifier} tone="accent" />
            ))}
          </Row>
        )}
        <Paragraph weight="medium" align="center">
          “{getPrompt(tapCount)}”
        </Paragraph>
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  score: { alignItems: 'center', gap: 2 },
  valuePill: { borderRadius: PILL_RADIUS, paddingVertical: 5, paddingLeft: 14, paddingRight: 9 },
});
