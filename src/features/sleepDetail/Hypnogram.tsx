import { minIndex, pairs } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { G, Line, Rect } from 'react-native-svg';

import { SLEEP_STAGES } from '../../domain/health/samples';
import type { SleepSegment, SleepSession } from '../../domain/sleep/sleepNight';
import { createTimeTicks } from '../../ui/charts/axes';
import { ChartLabel } from '../../ui/charts/ChartLabel';
import {
  type ChartDescription,
  type ChartSelection,
  ScrubbableChart,
} from '../../ui/charts/ScrubbableChart';
import { STAGE_STYLES } from '../../ui/theme/stageStyles';
import { useTheme } from '../../ui/theme/useTheme';

const ROW_HEIGHT = 31;
const BLOCK_HEIGHT = 22;
const MIN_BLOCK_WIDTH = 2;
const LABEL_WIDTH = 44;
const HEIGHT = SLEEP_STAGES.length * ROW_HEIGHT + 22;

/** Sleep of an unspecified stage is drawn on the Core row, in its own color. */
function getRowY(stage: SleepSegment['stage']): number {
  return (SLEEP_STAGES.indexOf(stage === 'unspecified' ? 'core' : stage) + 0.5) * ROW_HEIGHT;
}

interface HypnogramProps extends ChartDescription {
  session: SleepSession;
  selection: ChartSelection;
}

export function Hypnogram({ session, selection, ...description }: HypnogramProps) {
  const theme = useTheme();
  const { segments } = session;
  const createScale = (width: number) =>
    scaleLinear([session.startMs, session.endMs], [0, width - LABEL_WIDTH]);

  function findIndexAt(x: number, width: number) {
    const atMs = createScale(width).invert(x);
    return minIndex(segments, ({ startMs, endMs }) => Math.max(startMs - atMs, atMs - endMs));
  }

  function renderContent(width: number) {
    const getX = createScale(width);
    const plotWidth = width - LABEL_WIDTH;
    return (
      <>
        {SLEEP_STAGES.map(stage => (
          <G key={stage}>
            <Line x2={plotWidth} y1={getRowY(stage)} y2={getRowY(stage)} stroke={theme.separator} />
            <ChartLabel label={STAGE_STYLES[stage].name} x={plotWidth + 7} y={getRowY(stage)} />
          </G>
        ))}
        {pairs(segments).map(([previous, next], index) =>
          previous.endMs < next.startMs ? null : (
            <Line
              key={index}
              x1={getX(next.startMs)}
              x2={getX(next.startMs)}
              y1={getRowY(previous.stage)}
              y2={getRowY(next.stage)}
              stroke={theme.tones.core.muted}
            />
          ),
        )}
        {segments.map(({ stage, startMs, endMs }, index) => {
          const blockWidth = Math.max(MIN_BLOCK_WIDTH, getX(endMs) - getX(startMs));
          return (
            <Rect
              key={index}
              x={getX(startMs)}
              y={getRowY(stage) - BLOCK_HEIGHT / 2}
              width={blockWidth}
              height={BLOCK_HEIGHT}
              rx={Math.min(5, blockWidth / 2)}
              fill={theme.tones[STAGE_STYLES[stage].tone].fill}
              opacity={(selection.selectedIndex ?? index) === index ? 1 : 0.35}
            />
          );
        })}
        {createTimeTicks(session).map(tick => (
          <ChartLabel
            key={tick.position}
            label={tick.label}
            x={getX(tick.position)}
            y={HEIGHT - 8}
            centerWithin={plotWidth}
          />
        ))}
      </>
    );
  }

  return (
    <ScrubbableChart
      {...description}
      height={HEIGHT}
      selection={selection}
      selectableIndexes={[...segments.keys()]}
      findIndexAt={findIndexAt}
      renderContent={renderContent}
    />
  );
}
