import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { Row } from '../layout/Row';
import { AppText } from '../text/AppText';
import { IconButton } from './IconButton';

interface PeriodPagerProps {
  title: string;
  /** "week", "night" */
  periodName: string;
  hasEarlier: boolean;
  hasLater: boolean;
  /** -1 is earlier. */
  onStep: (direction: 1 | -1) => void;
}

export function PeriodPager({ title, periodName, hasEarlier, hasLater, onStep }: PeriodPagerProps) {
  return (
    <Row justify="space-between" style={{ marginHorizontal: -12, marginVertical: -6 }}>
      <IconButton
        label={`Previous ${periodName}`}
        icon={ChevronLeft}
        disabled={!hasEarlier}
        onPress={() => onStep(-1)}
      />
      <AppText variant="callout" weight="semibold" align="center">
        {title}
      </AppText>
      <IconButton
        label={`Next ${periodName}`}
        icon={ChevronRight}
        disabled={!hasLater}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}
