import { useHealthAccessAction } from '../../hooks/useHealthAccessAction';
import { Button } from '../../ui/controls/Button';

export const NO_HEALTH_DATA_TITLE = 'No health data — open settings';

export function HealthSettingsButton({ variant }: { variant: 'primary' | 'secondary' }) {
  const accessAction = useHealthAccessAction();
  return <Button variant={variant} {...accessAction} />;
}
