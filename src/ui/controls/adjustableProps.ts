import type { ViewProps } from 'react-native';

/** Returns the props that let VoiceOver change a value by swiping up and down. */
export function getAdjustableProps(
  label: string,
  valueText: string,
  onStep: (direction: 1 | -1) => void,
): ViewProps {
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuetext': valueText,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: event => onStep(event.nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}
