import Lock from 'lucide-react-native/icons/lock';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Button } from '../../ui/controls/Button';
import { Column } from '../../ui/layout/Column';
import { Notice } from '../../ui/layout/Notice';
import { useIsCompactHeight } from '../../ui/layout/useIsCompactHeight';
import { Mascot } from '../../ui/mascot/Mascot';
import { CHEERFUL_MASCOT } from '../../ui/mascot/mascotAppearance';
import { AppText } from '../../ui/text/AppText';
import { Paragraph } from '../../ui/text/Paragraph';

export function CoachIntroduction() {
  const navigation = useAppNavigation();
  const mascotSize = useIsCompactHeight() ? 72 : 140;
  return (
    <>
      <Column align="center" gap={2} style={{ flexGrow: 1, justifyContent: 'center' }}>
        <Mascot appearance={CHEERFUL_MASCOT} size={mascotSize} />
        <AppText variant="heading" align="center">
          Ask me about your week
        </AppText>
        <Paragraph align="center">I answer with your own numbers.</Paragraph>
      </Column>
      <Notice
        icon={Lock}
        tone="Great"
        title="What a question sends"
        message="Your words, 7 days of daily totals, your usual levels and a random ID. Never your age or single readings."
      >
        <Button
          variant="secondary"
          label="See exactly what is sent"
          onPress={() => navigation.navigate('CoachData')}
        />
      </Notice>
    </>
  );
}
