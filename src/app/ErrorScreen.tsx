import { Button } from '../ui/controls/Button';
import { MascotHeading } from '../ui/layout/MascotHeading';
import { Screen } from '../ui/layout/Screen';
import { SLEEPING_MASCOT } from '../ui/mascot/mascotAppearance';
import { useTheme } from '../ui/theme/useTheme';

interface ErrorScreenProps {
  title: string;
  message: string;
  onRetry: () => void;
}

export function ErrorScreen({ title, message, onRetry }: ErrorScreenProps) {
  const theme = useTheme();
  return (
    <Screen
      backdropColor={theme.tones.sleep.backdrop}
      footer={<Button label="Try again" onPress={onRetry} />}
    >
      <MascotHeading
        appearance={{ ...SLEEPING_MASCOT, expression: 'grimacing' }}
        title={title}
        message={message}
      />
    </Screen>
  );
}
