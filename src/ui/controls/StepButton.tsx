import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useEffectEvent, useState } from 'react';

import { IconButton } from './IconButton';

const REPEAT_INTERVAL_MS = 110;

interface StepButtonProps {
  /** The name of the value: "age". */
  valueName: string;
  direction: 1 | -1;
  onStep: (direction: 1 | -1) => void;
  isDisabled?: boolean;
}

/** A plus or minus button that repeats while it is held. */
export function StepButton({ valueName, direction, onStep, isDisabled = false }: StepButtonProps) {
  const [isHeld, setIsHeld] = useState(false);
  if (isHeld && isDisabled) {
    setIsHeld(false);
  }
  const repeatStep = useEffectEvent(() => onStep(direction));
  useEffect(() => {
    if (!isHeld) {
      return;
    }
    const interval = setInterval(repeatStep, REPEAT_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isHeld]);

  return (
    <IconButton
      label={`${direction === 1 ? 'Increase' : 'Decrease'} ${valueName}`}
      icon={direction === 1 ? Plus : Minus}
      variant="control"
      disabled={isDisabled}
      onPress={() => onStep(direction)}
      onLongPress={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
    />
  );
}
