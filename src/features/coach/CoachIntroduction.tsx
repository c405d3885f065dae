import Lock from 'lucide-react-native/icons/lock';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { TouchableCard } from '../../ui/layout/Card';
import { CardHeader } from '../../ui/layout/CardHeader';
import { Column } from '../../ui/layout/Column';
import { useIsCompactHeight } from '../../ui/layout/useIsCompactHeight';
import { Mascot } from '../../ui/mascot/Mascot';
import { CHEERFUL_MASCOT } from '../../ui/mascot/mascotAppearance';
import { AppText } from '../../ui/text/AppText';
import { Caption } from '../../ui/text/Caption';
import { Paragraph } from '../../ui/text/Paragraph';

const SENT_DATA_SUMMARY =
  'Your words, 7 days of daily totals, your averages and a random ID. Never your age or single readings.';

export function CoachIntroduction() {
  const navigation = useAppNavigation();
  const mascotSize = useIsCompactHeight() ? 96 : 170;
  return (
    <>
      <Column align="center" gap={2} style={{ flexGrow: 1, justifyContent: 'center' }}>
        <Mascot appearance={CHEERFUL_MASCOT} size={mascotSize} />
        <AppText variant="heading" align="center">
          Ask me about your week
        </AppText>
        <Paragraph align="center">I answer with your own numbers.</Paragraph>
      </Column>
      <TouchableCard
        label="See exactly what is sent"
        accessibilityHint={SENT_DATA_SUMMARY}
        onPress={() => navigation.navigate('CoachData')}
        style={{ gap: 4 }}
      >
        <CardHeader
          icon={Lock}
          tone="Great"
          title="What a question sends"
          detail="See all"
          hasChevron
        />
        <Caption>{SENT_DATA_SUMMARY}</Caption>
      </TouchableCard>
    </>
  );
}
