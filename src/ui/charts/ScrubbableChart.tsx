import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import Svg from 'react-native-svg';

import { getAdjustableProps } from '../controls/adjustableProps';
import { useLayoutWidth } from './useLayoutWidth';

export interface ChartSelection {
  selectedIndex: number | null;
  /** Called only when the index changes. */
  onSelect: (index: number | null) => void;
}

export interface ChartDescription {
  /** The spoken summary of the whole chart. */
  label: string;
  /** The spoken value of the selection. */
  selectionText: string;
}

interface ScrubbableChartProps extends ChartDescription {
  height: number;
  selection: ChartSelection;
  /** In ascending order. */
  selectableIndexes: readonly number[];
  findIndexAt: (x: number, width: number) => number | undefined;
  renderContent: (width: number) => ReactNode;
}

/** An SVG canvas in which dragging, tapping or a VoiceOver swipe selects one item. */
export function ScrubbableChart({
  label,
  selectionText,
  height,
  selection: { selectedIndex, onSelect },
  selectableIndexes,
  findIndexAt,
  renderContent,
}: ScrubbableChartProps) {
  const { width, onLayout } = useLayoutWidth();

  function selectIndex(index: number | undefined) {
    if (index !== undefined && index !== selectedIndex) {
      onSelect(index);
    }
  }

  function stepSelection(direction: 1 | -1) {
    if (selectedIndex === null) {
      selectIndex(selectableIndexes.at(direction === 1 ? 0 : -1));
    } else {
      selectIndex(selectableIndexes[selectableIndexes.indexOf(selectedIndex) + direction]);
    }
  }

  // `disableReanimated` keeps the callbacks, which call ordinary functions, off the UI thread.
  // A mostly vertical drag fails the pan, so that the screen still scrolls.
  const panGesture = usePanGesture({
    testID: 'chart-pan',
    disableReanimated: true,
    activeOffsetX: [-6, 6],
    failOffsetY: [-12, 12],
    onUpdate: event => selectIndex(findIndexAt(event.x, width)),
  });
  const tapGesture = useTapGesture({
    testID: 'chart-tap',
    disableReanimated: true,
    onActivate: event => {
      const index = findIndexAt(event.x, width) ?? null;
      onSelect(index === selectedIndex ? null : index);
    },
  });
  const gesture = useCompetingGestures(panGesture, tapGesture);

  return (
    <GestureDetector gesture={gesture}>
      <View
        onLayout={onLayout}
        style={{ height }}
        {...getAdjustableProps(label, selectionText, stepSelection)}
      >
        {width > 0 && (
          <Svg width={width} height={height}>
            {renderContent(width)}
          </Svg>
        )}
      </View>
    </GestureDetector>
  );
}
