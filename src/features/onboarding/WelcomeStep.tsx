import Moon from 'lucide-react-native/icons/moon';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Wind from 'lucide-react-native/icons/wind';

import { Button } from '../../ui/controls/Button';
import { ListCard } from '../../ui/layout/ListCard';
import { ListRow } from '../../ui/layout/ListRow';
import { MascotHeading } from '../../ui/layout/MascotHeading';
import { SMILING_MASCOT } from '../../ui/mascot/mascotAppearance';
import { StepLayout } from './StepLayout';

export function WelcomeStep({ onContinue }: { onContinue: () => void }) {
  return (
    <StepLayout stepNumber={1} footer={<Button label="Get started" onPress={onContinue} />}>
      <MascotHeading
        appearance={SMILING_MASCOT}
        title="Know your stress"
        message="Your heart rhythm shows how well you recovered. I turn it into one clear score."
      />
      <ListCard>
        <ListRow
          icon={Sunrise}
          tone="steps"
          title="A stress score each morning"
          subtitle="From your heart rhythm overnight"
        />
        <ListRow
          icon={Moon}
          tone="sleep"
          title="The reasons behind it"
          subtitle="Sleep, trends and the habits that matter"
        />
        <ListRow
          icon={Wind}
          tone="mindful"
          title="Help when you need it"
          subtitle="Guided breathing and a coach to ask"
        />
      </ListCard>
    </StepLayout>
  );
}
