import Wind from 'lucide-react-native/icons/wind';

import { getLocalHour } from '../../domain/dates/time';
import { formatLongDate } from '../../domain/format/formatDate';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useClock, useToday } from '../../hooks/useClock';
import { IconButton } from '../../ui/controls/IconButton';
import { Column } from '../../ui/layout/Column';
import { Row } from '../../ui/layout/Row';
import { AppText } from '../../ui/text/AppText';
import { Caption } from '../../ui/text/Caption';

const GREETINGS = [
  { endHour: 5, greeting: 'Up late' },
  { endHour: 12, greeting: 'Good morning' },
  { endHour: 18, greeting: 'Good afternoon' },
];

function getGreeting(nowMs: number): string {
  return GREETINGS.find(({ endHour }) => getLocalHour(nowMs) < endHour)?.greeting ?? 'Good evening';
}

export function DashboardHeader() {
  const navigation = useAppNavigation();
  const today = useToday();
  const greeting = useClock(getGreeting);
  return (
    <Row style={{ zIndex: 1 }}>
      <Column isFlexible>
        <Caption>{formatLongDate(today)}</Caption>
        <AppText role="heading" variant="title">
          {greeting}
        </AppText>
      </Column>
      <IconButton
        label="Breathing exercises"
        icon={Wind}
        variant="backdrop"
        onPress={() => navigation.navigate('Breathing')}
      />
    </Row>
  );
}
