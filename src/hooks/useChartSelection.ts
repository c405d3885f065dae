import { useState } from 'react';

import { useServices } from './useServices';

/** A chart's selected index, with a haptic tick. The selection clears when `chartKey` changes. */
export function useChartSelection(chartKey: string) {
  const { haptics } = useServices();
  const [selection, setSelection] = useState<{ chartKey: string; index: number | null }>({
    chartKey,
    index: null,
  });
  if (selection.chartKey !== chartKey) {
    setSelection({ chartKey, index: null });
  }
  return {
    selectedIndex: selection.index,
    onSelect: (index: number | null) => {
      haptics.playHaptic('selection');
      setSelection({ chartKey, index });
    },
  };
}
