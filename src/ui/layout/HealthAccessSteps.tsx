import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import ToggleRight from 'lucide-react-native/icons/toggle-right';
import UserRound from 'lucide-react-native/icons/user-round';

import { ListCard } from './ListCard';
import { ListRow } from './ListRow';

/** Where the switches for this app's access to Apple Health are. */
export function HealthAccessSteps() {
  return (
    <ListCard>
      <ListRow
        icon={UserRound}
        tone="hrv"
        title="In Health, tap your picture"
        subtitle="At the top right of Summary"
      />
      <ListRow
        icon={LayoutGrid}
        tone="accent"
        title="Under Privacy, choose Apps"
        subtitle="Then choose Stress Recovery"
      />
      <ListRow
        icon={ToggleRight}
        tone="Great"
        title="Turn on all categories"
        subtitle="Your history loads when you come back"
      />
    </ListCard>
  );
}
